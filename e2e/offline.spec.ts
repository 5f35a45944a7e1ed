import { expect, test } from './support/fixtures';
import {
  getButton,
  getOfflineBanner,
  getOrderCard,
  getVisibleText,
} from './support/locators';
import { API_REQUESTS, goOffline, stallRequests } from './support/network';

test('check 10: airplane mode shows the banner, keeps the list and disables Accept', async ({
  pendingOrderList: { page, order },
}) => {
  const acceptButton = getButton(getOrderCard(page, order.number), 'Accept');
  await expect(acceptButton).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getOrderCard(page, order.number)).toBeVisible();
  await expect(acceptButton).toBeDisabled();
});

test('an order placed while offline appears when the network returns', async ({
  backend,
  store,
  emptyOrderList: page,
}) => {
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await goOffline(page);
  const order = await backend.placeOrder(store);

  await page.context().setOffline(false);

  await expect(getOrderCard(page, order.number)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a cold start with an unreachable server shows the cached list read-only', async ({
  pendingOrderList: { page, order },
}) => {
  await page.route(API_REQUESTS, route => route.abort());
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(
    getButton(getOrderCard(page, order.number), 'Accept'),
  ).toBeDisabled();
});

test('the cached list shows on launch before the server has answered', async ({
  pendingOrderList: { page, order },
}) => {
  await stallRequests(page);
  await page.reload();

  await expect(getOrderCard(page, order.number)).toBeVisible();
});

test('an open order can be read after a cold start with no network', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(store, 'preparing');
  const page = await openApp(store.retailer, 'retailer');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.includes('"active"')),
  );

  await page.route(API_REQUESTS, route => route.abort());
  await page.goto(`/orders/${order.id}`);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getVisibleText(page, 'Whole milk')).toBeVisible();
});

test('a slow server shows Retry after 15 s', async ({
  emptyOrderList: page,
}) => {
  await stallRequests(page, '**/api/orders?tab=cancelled*');

  await page.getByRole('tab', { name: 'Cancelled' }).click();

  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await expect(
    page.getByText('The server is taking too long to answer.'),
  ).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
