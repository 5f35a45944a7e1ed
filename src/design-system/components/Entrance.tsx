import type { PropsWithChildren } from 'react';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { MOTION, SPACING } from '../tokens';

const ENTRANCE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: SPACING.md }] },
  },
  animationDuration: MOTION.enterDurationMs,
  animationTimingFunction: 'ease-out',
};

/** Rises and fades in on mount, unless Reduce Motion is on. */
export function Entrance({ children }: PropsWithChildren) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isMotionReduced ? undefined : ENTRANCE_ANIMATION}>
      {children}
    </Animated.View>
  );
}
