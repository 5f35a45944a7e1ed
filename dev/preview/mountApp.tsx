import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { getDeviceLocale } from '../../src/device/getDeviceLocale';
import { createXhrNetwork } from '../../src/shared/api/xhrNetwork';
import { createFakeServices } from '../stand-ins/createFakeServices';
import { exposeAlertServices } from './exposeAlertServices';

/** Runs the app in the browser, against the real API behind Vite's proxy. */
export function mountApp(container: HTMLElement): void {
  enableScreens(); // Hides inactive screens, as the phone does.
  document.fonts.forEach(font => font.load()); // A phone has its fonts offline too.
  container.style.userSelect = 'none'; // A press on a phone places no caret in text.
  const services = createFakeServices(
    createXhrNetwork(`${location.origin}/api`),
    localStorage,
    getDeviceLocale(),
  );
  exposeAlertServices(services);
  createRoot(container).render(<App services={services} />);
}
