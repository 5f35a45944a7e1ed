import { useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import { LINKING } from './linking';

/**
 * Returns the linking options of `role`. Linking reports the launch URL for as long as the app runs,
 * so only the first NavigationContainer receives it: that of a later account starts on its first screen.
 */
export function useLinking(role: keyof typeof LINKING) {
  const hasReadLaunchUrlRef = useRef(false);
  return useMemo(
    () => ({
      ...LINKING[role],
      getInitialURL() {
        if (hasReadLaunchUrlRef.current) {
          return null;
        }
        hasReadLaunchUrlRef.current = true;
        return Linking.getInitialURL();
      },
    }),
    [role],
  );
}
