import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While the screen is focused and `isEnabled`, Android's Back calls `onBack`, which must be stable, and does not navigate. */
export function useBackPress(onBack: () => void, isEnabled = true): void {
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onBack();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [isEnabled, onBack]),
  );
}
