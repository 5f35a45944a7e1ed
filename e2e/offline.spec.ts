import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const API_REQUESTS = '**/api/**';

function getOfflineBanner(page: Page) {
  return page
    .getByText('Offline, showing last update')
    .filter({ visible: true });
}

function getOrderCard(page: Page, orderNumber: string) {
  return page.getByTestId(`order-${orderNumber}`).filter({ visible: true });
}

test('check 10: airplane mode shows the banner, keeps the list and disables Accept', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer', '/orders');
  const acceptButton = getOrderCard(page, order.number).getByRole('button', {
    name: 'Accept',
    exact: true,
  });
  await expect(acceptButton).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getOrderCard(page, order.number)).toBeVisible();
  await expect(acceptButton).toBeDisabled();
});

test('an order placed while offline appears when the network returns', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  const order = await backend.placeOrder(store);

  await page.context().setOffline(false);

  await expect(getOrderCard(page, order.number)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a cold start with an unreachable server shows the cached list read-only', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await expect(getOrderCard(page, order.number)).toBeVisible();

  await page.route(API_REQUESTS, route => route.abort());
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(
    getOrderCard(page, order.number).getByRole('button', {
      name: 'Accept',
      exact: true,
    }),
  ).toBeDisabled();
});

test('the cached list shows on launch before the server has answered', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await expect(getOrderCard(page, order.number)).toBeVisible();

  await page.route(API_REQUESTS, () => undefined);
  await page.reload();

  await expect(getOrderCard(page, order.number)).toBeVisible();
});
