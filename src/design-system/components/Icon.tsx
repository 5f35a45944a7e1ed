import { View } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import type { ColorName } from '../tokens';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
