import {
  readAlertCapabilities,
  selectAlertCapabilities,
} from '../../shared/redux/alertsSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { useServices } from '../useServices';

/** Returns what stands in the way of alerts on this device, with the system screens that fix it. */
export function useAlertCapabilities() {
  const dispatch = useAppDispatch();
  const { push, power } = useServices();
  const { permission, isBatteryOptimized } = useAppSelector(
    selectAlertCapabilities,
  );
  const rereadCapabilities = () => dispatch(readAlertCapabilities());
  return {
    isPermissionDenied: permission === 'denied',
    isBatteryOptimized,
    openNotificationSettings: () =>
      push.openSettings().then(rereadCapabilities),
    openBatterySettings: () =>
      power.openBatterySettings().then(rereadCapabilities),
  };
}
