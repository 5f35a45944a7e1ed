import {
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
    // Left undefined, each platform uses its own transition.
    animation: useReducedMotion() ? 'none' : undefined,
  };
}
