import { useEffect } from 'react';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectPreferences } from '../../shared/redux/preferencesSlice';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

/** Until the user chooses, it is on for a retailer whose device gets no alert once its screen locks. */
export function useIsKeepAwakeEnabled(): boolean {
  const { power } = useServices();
  const { role } = useAccount();
  const { keepAwake } = useAppSelector(selectPreferences);
  return keepAwake ?? (role === 'retailer' && !power.supportsBackground);
}

/** Keeps the screen on while `isExpectingOrders` is true and the setting is on. */
export function useKeepAwake(isExpectingOrders: boolean): void {
  const { power } = useServices();
  const isActive = useIsKeepAwakeEnabled() && isExpectingOrders;
  useEffect(() => {
    if (isActive) {
      power.setKeepAwake(true);
      return () => power.setKeepAwake(false);
    }
  }, [power, isActive]);
}
