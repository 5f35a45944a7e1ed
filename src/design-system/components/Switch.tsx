import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../theme';
import { MOTION, RADIUS } from '../tokens';
import { Touchable } from './Touchable';

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 20;

export function Switch({
  value,
  onChange,
  accessibilityLabel,
  isDisabled = false,
}: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Track value={value} isDisabled={isDisabled} />
    </Touchable>
  );
}

// A recycled list row usually changes only the label, so the animated part is memoized.
const Track = memo(function TrackView({
  value,
  isDisabled,
}: Pick<SwitchProps, 'value' | 'isDisabled'>) {
  const { colors } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : MOTION.pressDurationMs;
  const thumbStyle = {
    backgroundColor: colors.onFill,
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration,
  } as const;
  return (
    <View
      style={[
        styles.track,
        isDisabled && styles.disabled,
        {
          backgroundColor: value ? colors.positiveFill : colors.controlTrack,
        },
      ]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 48, padding: 3, borderRadius: RADIUS.full },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full },
  disabled: { opacity: 0.45 },
});
