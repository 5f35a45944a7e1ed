import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { RADIUS, SPACING, type Tone } from '../tokens';
import { Pulse } from './Pulse';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  dot?: 'static' | 'pulsing';
  testID?: string;
}

export function Badge({ label, tone = 'neutral', dot, testID }: BadgeProps) {
  const palette = useTheme().colors.tones[tone];
  const Dot = dot === 'pulsing' ? Pulse : View;
  return (
    <View
      style={[styles.badge, { backgroundColor: palette.background }]}
      testID={testID}
    >
      {dot && (
        <Dot style={[styles.dot, { backgroundColor: palette.foreground }]} />
      )}
      <Text
        variant="captionBold"
        maxFontSizeMultiplier={1.4}
        style={{ color: palette.foreground }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.full },
});
