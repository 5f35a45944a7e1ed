import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushPermission } from '../services/PushService';
import type { AppThunk } from './store';

/** The system settings that decide whether an alert reaches the user. */
interface AlertCapabilities {
  permission: PushPermission | 'unknown';
  isBatteryOptimized: boolean;
}

const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';
const initialState: AlertCapabilities = {
  permission: 'unknown',
  isBatteryOptimized: false,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    capabilitiesRead: (_state, { payload }: PayloadAction<AlertCapabilities>) =>
      payload,
  },
  selectors: { selectAlertCapabilities: state => state },
});

export const { selectAlertCapabilities } = alertsSlice.selectors;

export function readAlertCapabilities(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { push, power } }) => {
    const [permission, isBatteryOptimized] = await Promise.all([
      push.getPermission(),
      power.isBatteryOptimized(),
    ]);
    dispatch(
      alertsSlice.actions.capabilitiesRead({ permission, isBatteryOptimized }),
    );
  };
}

/** Prompts once per installation. Android reports "not asked yet" as denied, so the app keeps its own record. */
export function requestPermissionOnce(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { push, preferences } }) => {
    if (preferences.getValue(PERMISSION_REQUESTED_KEY) === null) {
      await push.requestPermission();
      preferences.setValue(PERMISSION_REQUESTED_KEY, 'true');
    }
    await dispatch(readAlertCapabilities());
  };
}

export function savePushToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { client, services: { push } }) => {
    await client.sendRequest({
      method: 'PATCH',
      url: '/me',
      data: { pushToken: await push.getToken() },
    });
  };
}
