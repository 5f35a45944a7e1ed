import { memo } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { createThemedStyles, mapTokens } from '../styleSheets';
import {
  getSingleColors,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof alignStyles;
}

export const Text = memo(function TextView({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && alignStyles[align],
        style,
      ]}
      {...props}
    />
  );
});

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const useColorStyles = createThemedStyles(colors =>
  mapTokens(getSingleColors(colors), color => ({ color })),
);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
