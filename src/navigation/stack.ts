import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import type { StackParamList } from '../shared/routes';

export const Stack = createStackNavigator<StackParamList>();

export function useStackOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    // `animation: 'none'` would give the covered screen `display: 'none'`, where a FlashList
    // measures every row as 0 points high and mounts them all.
    cardStyleInterpolator: useReducedMotion()
      ? CardStyleInterpolators.forFadeFromCenter
      : undefined,
  };
}
