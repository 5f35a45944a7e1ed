import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import {
  RADIUS,
  SIZE,
  SPACING,
  type ColorName,
  type ThemeColors,
} from '../tokens';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `lg` is for a screen's one main action. */
  size?: 'md' | 'lg';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  danger: 'onFill',
  link: 'link',
};

function getSurfaceStyle(
  variant: ButtonVariant,
  isDisabled: boolean,
  colors: ThemeColors,
): ViewStyle {
  if (variant === 'link') {
    return styles.link;
  }
  if (isDisabled || variant === 'secondary') {
    return {
      backgroundColor: isDisabled ? colors.inset : colors.card,
      borderColor: colors.border,
      borderWidth: 1,
    };
  }
  return {
    backgroundColor: variant === 'danger' ? colors.dangerFill : colors.primary,
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textTertiary' : LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        getSurfaceStyle(variant, isDisabled, colors),
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <GradientFill stops={colors.primaryGradient} />
      )}
      {isLoading && (
        <ActivityIndicator
          size="small"
          color={colors[labelColor]}
          aria-hidden
        />
      )}
      {icon && !isLoading && <Icon icon={icon} size={18} color={labelColor} />}
      <Text
        variant={variant === 'link' ? 'label' : 'rowTitle'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    overflow: 'hidden',
  },
  md: { minHeight: SIZE.button, borderRadius: RADIUS.control },
  lg: { minHeight: SIZE.mainButton, borderRadius: SIZE.mainButton / 2 },
  link: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.xs,
    borderRadius: 0,
  },
  label: { flexShrink: 1 },
});
