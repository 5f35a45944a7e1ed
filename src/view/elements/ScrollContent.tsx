import type { PropsWithChildren, Ref } from 'react';
import { RefreshControl, ScrollView, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SIZE, SPACING, useLayout, useTheme } from '../../design-system';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

// Keeps the focused field, and its error, above a footer that sits on the keyboard.
const KEYBOARD_OFFSET = SIZE.mainButton + SPACING.xxl * 2;

/** Keeps the straight edge of scrolled content off the round corners of the header and the tab bar. */
export const SCROLL_MARGIN = 6;

/** The padding of a Screen's scrolling child. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: useLayout().gutter,
    paddingTop: SPACING.md - SCROLL_MARGIN,
    paddingBottom: SPACING.lg,
  };
}

export interface ScrollContentProps extends PropsWithChildren {
  ref?: Ref<ScrollView>;
  onRefresh?: () => unknown;
}

/** A Screen's scrolling child, with pull-to-refresh when it has `onRefresh`. */
export function ScrollContent({
  ref,
  onRefresh,
  children,
}: ScrollContentProps) {
  const { colors } = useTheme();
  const refresh = usePullToRefresh(() => onRefresh?.());
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={[useContentPadding(), { gap: SPACING.md }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl {...refresh} tintColor={colors.link} />
      }
    >
      {children}
    </ScrollView>
  );
}

/** A Screen's scrolling child that keeps the focused field clear of the keyboard. */
export function FormContent({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<KeyboardAwareScrollViewRef> }>) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      contentContainerStyle={[useContentPadding(), { gap: SPACING.md }]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
