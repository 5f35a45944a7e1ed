import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { MOTION, RADIUS, SPACING } from '../tokens';
import { IconButton } from './IconButton';
import { useIsSheetCovered } from './SheetProvider';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Leaves vertical drags on the content to a native picker wheel. */
  hasWheel?: boolean;
  onClose: () => void;
}

const MAX_SHEET_WIDTH = 560;
const ANIMATION_CONFIG = { duration: MOTION.enterDurationMs };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: useTheme().colors.card },
      ]}
    />
  );
}

function Handle() {
  return (
    <View
      style={[
        styles.handle,
        { backgroundColor: useTheme().colors.controlTrack },
      ]}
    />
  );
}

/** A bottom sheet that is open while it is mounted. Its children render in a portal, outside the screen's navigation context. */
export function Sheet({
  title,
  subtitle,
  hasWheel = false,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const isCovered = useIsSheetCovered();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The modal also reports the dismissal that follows an unmount, when another sheet may be open already.
      onDismiss={() => isMountedRef.current && onClose()}
      stackBehavior="push"
      enableContentPanningGesture={!hasWheel}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + SPACING.lg}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal={!isCovered}
          aria-hidden={isCovered}
          aria-label={title}
          gap="lg"
          style={[
            styles.content,
            {
              paddingBottom:
                Math.max(insets.bottom, keyboardHeight) + SPACING.lg,
            },
          ]}
        >
          <Column>
            <Row gap="sm">
              <Text
                role="heading"
                variant="title"
                maxFontSizeMultiplier={1.4}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton
                icon={X}
                accessibilityLabel={t('common.close')}
                onPress={onClose}
              />
            </Row>
            {!!subtitle && <Text color="textSecondary">{subtitle}</Text>}
          </Column>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.full,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: 20 },
});
