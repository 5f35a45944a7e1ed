import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { RADIUS, useTheme } from '../../design-system';

const NOTCH_SIZE = 16;

/** A dashed line across a card, with a notch in each edge. */
export function Perforation() {
  const { colors } = useTheme();
  const notchColors = {
    backgroundColor: colors.page,
    borderColor: colors.border,
  };
  return (
    <View aria-hidden style={styles.perforation}>
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          y1="1"
          x2="100%"
          y2="1"
          stroke={colors.border}
          strokeWidth={1.5}
          strokeDasharray={[4, 3]}
        />
      </Svg>
      <View style={[styles.notch, styles.leftNotch, notchColors]} />
      <View style={[styles.notch, styles.rightNotch, notchColors]} />
    </View>
  );
}

const styles = StyleSheet.create({
  perforation: { justifyContent: 'center' },
  notch: {
    position: 'absolute',
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
  leftNotch: { left: -NOTCH_SIZE / 2 },
  rightNotch: { right: -NOTCH_SIZE / 2 },
});
