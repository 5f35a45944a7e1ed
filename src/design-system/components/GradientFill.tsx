import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GradientStops } from '../tokens';

/** Fills its parent, which must clip with `overflow: 'hidden'`, with a diagonal gradient. */
export const GradientFill = memo(function GradientFillView({
  stops,
}: {
  stops: GradientStops;
}) {
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.fill]} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.6">
            <Stop offset="0" stopColor={stops[0]} />
            <Stop offset="0.55" stopColor={stops[1]} />
            <Stop offset="1" stopColor={stops[2]} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { pointerEvents: 'none' } });
