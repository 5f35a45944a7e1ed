import { expect, type Page } from '@playwright/test';
import { getOfflineBanner } from './locators';

export const API_REQUESTS = '**/api/**';
export const STREAM_REQUESTS = '**/api/orders/stream';

/** Answers the requests that match `urlPattern` with a server error. */
export async function failRequests(
  page: Page,
  urlPattern = API_REQUESTS,
): Promise<void> {
  await page.route(urlPattern, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal', message: '', fieldErrors: [] },
    }),
  );
}

/** Leaves the requests that match `urlPattern` unanswered. */
export async function stallRequests(
  page: Page,
  urlPattern = API_REQUESTS,
): Promise<void> {
  await page.route(urlPattern, () => undefined);
}

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
}
