import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastOptions {
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

type ToastContent = ToastOptions & { message: string };
type ShowToast = (message: string, options?: ToastOptions) => void;

const DURATION_MS = { success: 3000, error: 7000 };

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, options) => setToast({ message, ...options }),
    [],
  );

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        DURATION_MS[toast.tone ?? 'success'],
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <ToastView
          key={toast.message}
          toast={toast}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

function ToastView({
  toast: { message, tone, action },
  onDismiss,
}: {
  toast: ToastContent;
  onDismiss: () => void;
}) {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + SIZE.tabBar + SPACING.xxl;
  useAnnouncement(message);
  return (
    <View style={[styles.anchor, !action && styles.passive, { bottom }]}>
      <Entrance>
        <Row
          gap="md"
          style={[
            styles.toast,
            {
              backgroundColor: colors.toastBackground,
              boxShadow: colors.floatingShadow,
            },
          ]}
        >
          <Icon
            icon={tone === 'error' ? CircleAlert : CircleCheck}
            color="accent"
          />
          <Text
            role="alert"
            variant="bodyMedium"
            color="onSummary"
            style={styles.message}
          >
            {message}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            >
              <Text variant="label" color="accent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignSelf: 'center', maxWidth: '92%' },
  passive: { pointerEvents: 'none' },
  toast: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.control },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { justifyContent: 'center' },
});
