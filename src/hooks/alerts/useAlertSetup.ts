import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import {
  readAlertCapabilities,
  requestPermissionOnce,
  savePushToken,
  selectAlertCapabilities,
} from '../../shared/redux/alertsSlice';
import { selectIsOffline } from '../../shared/redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { useServices } from '../useServices';

const TOKEN_RETRY_DELAY_MS = 5000;

/** Asks for the notification permission, and rereads the system's settings on each return to the app. */
export function useNotificationPermission(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(requestPermissionOnce());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(readAlertCapabilities());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}

/** Retries until the server has the token, because a session without one is sent no message. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let isStopped = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    function registerToken(): void {
      dispatch(savePushToken()).catch(() => {
        if (!isStopped) {
          retryTimer = setTimeout(registerToken, TOKEN_RETRY_DELAY_MS);
        }
      });
    }
    registerToken();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
    };
  }, [dispatch]);
}

/** Keeps the stream open in the background, under a notification that says whether orders can arrive. */
export function useBackgroundService(storeName: string): void {
  const { t } = useTranslation();
  const { power } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const { permission } = useAppSelector(selectAlertCapabilities);
  const title = t(
    isOffline
      ? 'alerts.backgroundService.offline'
      : 'alerts.backgroundService.live',
  );

  // Android shows the service's notification only if it is posted after the permission was granted.
  useEffect(() => {
    power
      .startBackgroundService({ title, body: storeName })
      .catch(error =>
        console.warn('The background service did not start', error),
      );
  }, [power, title, storeName, permission]);
  useEffect(
    () => () => {
      power.stopBackgroundService();
    },
    [power],
  );
}
