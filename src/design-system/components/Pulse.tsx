import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { MOTION } from '../tokens';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: MOTION.pulseDurationMs,
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
};

/** Fades in and out continuously, unless Reduce Motion is on. */
export function Pulse({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, !isMotionReduced && PULSE_ANIMATION]}>
      {children}
    </Animated.View>
  );
}
