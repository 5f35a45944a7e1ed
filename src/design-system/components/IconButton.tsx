import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import { RADIUS } from '../tokens';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'inset' | 'primary' | 'plain';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON_COLORS = {
  inset: 'textPrimary',
  primary: 'onPrimary',
  plain: 'textSecondary',
} as const;

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'inset',
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        variant !== 'plain' && { backgroundColor: colors.inset },
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <GradientFill stops={colors.primaryGradient} />
      )}
      <Icon
        icon={icon}
        color={isDisabled ? 'controlBorder' : ICON_COLORS[variant]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
});
