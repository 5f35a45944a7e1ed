import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { RADIUS } from '../tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  surface?: 'summary' | 'card';
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  surface = 'summary',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const [trackColor, fillColor] =
    surface === 'summary'
      ? [colors.summaryTrack, colors.accent]
      : [colors.inset, colors.primary];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: fillColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.full },
});
