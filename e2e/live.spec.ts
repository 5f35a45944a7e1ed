import type { Page } from '@playwright/test';
import {
  expectNotifications,
  expectAlertPlaying,
  relaunchApp,
  setVisibility,
} from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getOrderCard, getVisibleText } from './support/locators';
import { stallRequests, STREAM_REQUESTS } from './support/network';

function getConnectionBadge(page: Page, label: 'Live' | 'Reconnecting') {
  return page.getByText(label, { exact: true }).filter({ visible: true });
}

test('check 2: a new order appears in Pending within 5 s, and the counter increases', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  await expect(page.getByRole('button', { name: 'Pending: 0' })).toBeVisible();

  const order = await backend.placeOrder(store);

  await expect(getOrderCard(page, order.number)).toBeVisible({ timeout: 5000 });
  await expect(page.getByRole('button', { name: 'Pending: 1' })).toBeVisible();
});

test('check 2: a new order shows a notification while the app is in the background', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  await relaunchApp(page);
  await setVisibility(page, 'hidden');

  await backend.placeOrder(store);

  await expectNotifications(page, ['New order #1001']);
});

test('while the stream is down, polling shows a new order and notifies of it', async ({
  backend,
  store,
  emptyOrderList: page,
}) => {
  await page.route(STREAM_REQUESTS, route => route.abort());
  await relaunchApp(page);
  await expect(getConnectionBadge(page, 'Reconnecting')).toBeVisible();
  await setVisibility(page, 'hidden');

  const order = await backend.placeOrder(store);

  await expect(getOrderCard(page, order.number)).toBeVisible();
  await expectNotifications(page, ['New order #1001']);
});

test('a cancellation and a placement during an outage are each right once afterwards', async ({
  backend,
  store,
  pendingOrderList: { page, order: cancelledOrder },
}) => {
  await page.context().setOffline(true);
  await backend.advanceOrder(store, cancelledOrder, 'cancelled');
  const placedOrder = await backend.placeOrder(store);

  await page.context().setOffline(false);

  await expect(getConnectionBadge(page, 'Live')).toBeVisible();
  await expect(getOrderCard(page, placedOrder.number)).toHaveCount(1);
  await expect(getOrderCard(page, cancelledOrder.number)).toHaveCount(0);
});

test('a stream that stays silent gives way to polling, and the new order rings', async ({
  backend,
  store,
  emptyOrderList: page,
}) => {
  await stallRequests(page, STREAM_REQUESTS);
  await page.reload();
  await expect(getVisibleText(page, 'No orders here yet')).toBeVisible();

  const order = await backend.placeOrder(store);

  await expect(getOrderCard(page, order.number)).toBeVisible({
    timeout: 30_000,
  });
  await expectAlertPlaying(page, true);
});

test('accepting an order that another device rejected says so, and refreshes', async ({
  backend,
  store,
  pendingOrderList: { page, order },
}) => {
  await page.route('**/transition', async route => {
    await backend.advanceOrder(store, order, 'cancelled');
    await route.continue();
  });

  await getButton(getOrderCard(page, order.number), 'Accept').click();

  await expect(page.getByText('Order updated elsewhere')).toBeVisible();
  await expect(getOrderCard(page, order.number)).toHaveCount(0);
});

test('requests and the stream that get 401 together share one refresh', async ({
  backend,
  store,
  emptyOrderList: page,
}) => {
  await expect(getConnectionBadge(page, 'Live')).toBeVisible();
  await page.goto('about:blank');
  await backend.advanceClock(16 * 60);
  const order = await backend.placeOrder(store);
  let refreshCount = 0;
  await page.route('**/auth/refresh', route => {
    refreshCount += 1;
    return route.continue();
  });

  await page.goto('/orders');

  await expect(getConnectionBadge(page, 'Live')).toBeVisible();
  await expect(getOrderCard(page, order.number)).toBeVisible();
  expect(refreshCount).toBe(1);
});
