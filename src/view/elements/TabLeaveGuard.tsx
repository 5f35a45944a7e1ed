import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type RefObject,
} from 'react';
import { BackHandler } from 'react-native';
import { DiscardChangesSheet } from './DiscardChangesGuard';

export type LeaveInterceptor = (leave: () => void) => void;

/** Holds the focused tab's interceptor, which the tab navigator calls instead of switching tabs. */
export const TabLeaveContext = createContext<
  RefObject<LeaveInterceptor | null>
>({ current: null });

/** While it is mounted, asks before its tab is left. A tab is never removed, so DiscardChangesGuard cannot do this. */
export function TabLeaveGuard({ onDiscard }: { onDiscard: () => void }) {
  const navigation = useNavigation();
  const interceptorRef = useContext(TabLeaveContext);
  const [blocked, setBlocked] = useState<{ leave: () => void } | null>(null);

  useFocusEffect(
    useCallback(() => {
      interceptorRef.current = leave => setBlocked({ leave });
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setBlocked({ leave: navigation.goBack });
          return true;
        },
      );
      return () => {
        interceptorRef.current = null;
        subscription.remove();
      };
    }, [interceptorRef, navigation]),
  );

  return (
    blocked && (
      <DiscardChangesSheet
        onDiscard={() => {
          onDiscard();
          blocked.leave();
        }}
        onClose={() => setBlocked(null)}
      />
    )
  );
}
