import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './tokens';

/** Returns a hook that selects the theme's style sheet. Both sheets are built once, so a render allocates no style and React Native can compare them by identity. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle>,
>(createStyles: (colors: ThemeColors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useThemedStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Returns one style for each token, under the token's name. */
export function mapTokens<Name extends string, Value, Style>(
  tokens: Record<Name, Value>,
  createStyle: (value: Value) => Style,
): Record<Name, Style> {
  return Object.fromEntries(
    Object.entries<Value>(tokens).map(([name, value]) => [
      name,
      createStyle(value),
    ]),
  ) as Record<Name, Style>;
}
