import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import { RADIUS, SIZE, type Tone } from '../tokens';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** Drawn over the icon, and clipped to the tile. */
  overlay?: ReactNode;
}

export const IconTile = memo(function IconTileView({
  icon: Glyph,
  tone = 'info',
  size = SIZE.touchTarget,
  isRound = false,
  overlay,
}: IconTileProps) {
  const palette = useTheme().colors.tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.full : Math.min(RADIUS.tile, size / 3),
  };
  return (
    <View
      style={[
        styles.tile,
        shape,
        !!overlay && styles.clipped,
        { backgroundColor: palette.background },
      ]}
      aria-hidden
    >
      <Glyph size={Math.round(size * 0.48)} color={palette.foreground} />
      {overlay}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
});
