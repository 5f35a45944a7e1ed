import type { Page } from '@playwright/test';
import type { AlertServices } from '../../dev/stand-ins/getAlertServices';
import { expect } from './fixtures';

/** Sends the app to the background or brings it back, through the API behind react-native-web's AppState. */
export async function setVisibility(
  page: Page,
  state: DocumentVisibilityState,
): Promise<void> {
  await page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Starts the app again, after `configure` has run in the page, and waits until it can receive push messages. */
export async function relaunchApp(
  page: Page,
  configure: (services: AlertServices) => void = () => undefined,
): Promise<void> {
  await page.addInitScript(`window.configureAlertServices = ${configure}`);
  await page.reload({ waitUntil: 'commit' });
  await Promise.all([
    page.waitForResponse('**/api/me'),
    page.waitForResponse('**/api/me/push-messages'),
  ]);
}

export async function expectAlertPlaying(
  page: Page,
  isExpected: boolean,
): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => window.alertServices.alertPlayer.isLooping))
    .toBe(isExpected);
}

export async function expectNotifications(
  page: Page,
  expectedTitles: string[],
): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.alertServices.push.notifications.map(({ title }) => title),
      ),
    )
    .toEqual(expectedTitles);
}
