import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import type { ColorName } from '../tokens';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function IconView({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden size={size} color={colors[color]} style={styles.icon} />
  );
});

const styles = StyleSheet.create({
  icon: { position: 'relative', flexShrink: 0 },
});
