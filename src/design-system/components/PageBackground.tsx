import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme';

export const PageBackground = memo(function PageBackgroundView() {
  const { colors } = useTheme();
  const idPrefix = useId();
  const glows = [
    { id: `${idPrefix}top`, corner: '0', color: colors.topGlow },
    { id: `${idPrefix}bottom`, corner: '1', color: colors.bottomGlow },
  ];
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
      aria-hidden
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          {glows.map(({ id, corner, color }) => (
            <RadialGradient
              key={id}
              id={id}
              cx={corner}
              cy={corner}
              fx={corner}
              fy={corner}
              r="0.7"
            >
              <Stop offset="0" stopColor={color} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ id }) => (
          <Rect key={id} width="1" height="1" fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
});
