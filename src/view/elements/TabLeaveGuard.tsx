import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type RefObject,
} from 'react';
import { useBackPress } from '../../hooks/useBackPress';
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
      return () => {
        interceptorRef.current = null;
      };
    }, [interceptorRef]),
  );
  useBackPress(
    useCallback(() => setBlocked({ leave: navigation.goBack }), [navigation]),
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
