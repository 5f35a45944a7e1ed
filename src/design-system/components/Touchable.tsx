import { useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION, SIZE } from '../tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a full-size touch target that shrinks and dims while it is pressed. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));
  const animatePress = (toValue: number) =>
    Animated.timing(pressProgress, {
      toValue,
      duration: isMotionReduced ? 0 : MOTION.pressDurationMs,
      useNativeDriver: true,
    }).start();
  // New interpolations would be attached to the native driver again on every render.
  const pressStyle = useMemo(() => {
    const interpolatePress = (pressedValue: number) =>
      pressProgress.interpolate({
        inputRange: [0, 1],
        outputRange: [1, pressedValue],
      });
    return {
      opacity: interpolatePress(0.85),
      transform: [
        { scale: interpolatePress(isMotionReduced ? 1 : MOTION.pressScale) },
      ],
    };
  }, [pressProgress, isMotionReduced]);

  return (
    <AnimatedPressable
      role={role}
      onPress={() => onPress()}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[styles.target, style, pressStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
});
