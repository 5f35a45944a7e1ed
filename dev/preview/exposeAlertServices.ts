import type { DeviceServices } from '../../src/shared/services/DeviceServices';
import {
  getAlertServices,
  type AlertServices,
} from '../stand-ins/getAlertServices';

const ALERT_SOUND_URL = new URL(
  '../../assets/sounds/order_alert.wav',
  import.meta.url,
).href;

declare global {
  interface Window {
    alertServices: AlertServices;
    /** A browser test sets this, to configure the stand-ins before the app starts. */
    configureAlertServices?: (services: AlertServices) => void;
  }
}

/** Makes the alert audible, and puts its stand-ins on `window` for the console and the browser tests. */
export function exposeAlertServices(services: DeviceServices): void {
  window.alertServices = getAlertServices(services);
  window.alertServices.alertPlayer.audio = new Audio(ALERT_SOUND_URL);
  window.configureAlertServices?.(window.alertServices);
}
