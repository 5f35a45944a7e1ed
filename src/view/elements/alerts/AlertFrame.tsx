import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  Column,
  SIZE,
  SPACING,
  useLayout,
  useTheme,
} from '../../../design-system';

/** Shows `banner` above the navigator. It pushes the screen down, so it never covers a Back button. */
export function AlertFrame({
  banner,
  children,
}: PropsWithChildren<{ banner: ReactNode }>) {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const hasBanner = !!banner;
  const screenInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left + gutter,
    paddingRight: insets.right + gutter,
  };
  return (
    <Column fill>
      {hasBanner && (
        <View
          style={[
            styles.bar,
            padding,
            { backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          <Column
            gap="sm"
            style={[
              styles.column,
              { maxWidth: SIZE.maxContentWidth - 2 * gutter },
            ]}
          >
            {banner}
          </Column>
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        <Column fill>{children}</Column>
      </SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: SPACING.sm, borderBottomWidth: 1 },
  column: { width: '100%', alignSelf: 'center' },
});
