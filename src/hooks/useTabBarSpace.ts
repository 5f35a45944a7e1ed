import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../design-system';

/** Returns the distance from the window's bottom edge to the top of the floating tab bar. */
export function useTabBarSpace(): number {
  return SIZE.tabBar + Math.max(useSafeAreaInsets().bottom, SPACING.md);
}
