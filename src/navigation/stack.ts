import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { StackParamList } from '../shared/routes';

export const Stack = createStackNavigator<StackParamList>();

export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};
