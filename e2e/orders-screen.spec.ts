import type { Backend, FixtureStore } from './support/Backend';
import { expect, test } from './support/fixtures';
import {
  getOrderButton,
  getOrderCard,
  getVisibleByTestId,
} from './support/locators';
import { API_REQUESTS } from './support/network';

const LAST_UPDATE_TEXT = /^Last update \d\d:\d\d$/;

async function placeOrders(
  backend: Backend,
  store: FixtureStore,
  orderCount: number,
): Promise<void> {
  for (let index = 0; index < orderCount; index++) {
    await backend.placeOrder(store, {
      items: [{ productId: store.products[0].id, qty: 1 }],
    });
  }
}

test('the header says when the list was last updated once the app is offline', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await expect(
    page.getByRole('heading', { name: 'No orders here yet' }),
  ).toBeVisible();
  await expect(page.getByText(LAST_UPDATE_TEXT)).toBeHidden();

  await page.context().setOffline(true);

  await expect(page.getByText(LAST_UPDATE_TEXT)).toBeVisible();
});

test('an offline launch on a later day shows the date of the cached list', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await expect(
    page.getByRole('heading', { name: 'No orders here yet' }),
  ).toBeVisible();
  await page.route(API_REQUESTS, route => route.abort());
  await page.clock.setSystemTime(new Date('2099-06-15T12:00:00Z'));

  await page.reload();

  await expect(
    page.getByText(/^Last update \w{3} \d+, \d\d:\d\d$/),
  ).toBeVisible();
});

test('the Pending list keeps its scroll position during a visit to Active', async ({
  backend,
  store,
  openApp,
}) => {
  await placeOrders(backend, store, 6);
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await getOrderButton(page, '1005').scrollIntoViewIfNeeded();

  await page.getByRole('tab', { name: 'Active' }).click();
  await expect(getOrderCard(page, '1005')).toBeHidden();
  await page.getByRole('tab', { name: 'Pending' }).click();

  await expect(getOrderButton(page, '1005')).toBeInViewport();
});

test('an order of 60 lines shows its last line and its timeline', async ({
  backend,
  openApp,
}) => {
  const store = await backend.createStore({
    products: Array.from({ length: 60 }, (_, index) => ({
      name: `Product ${index + 1}`,
      sku: String(1000 + index),
      priceMinor: 100,
      stockCount: 1,
    })),
  });
  await backend.placeOrder(store, {
    items: store.products.map(({ id }) => ({ productId: id, qty: 1 })),
  });
  const page = await openApp(store.retailer, 'retailer', '/orders');

  await getOrderButton(page, '1001').click();

  await expect(
    page.getByText(/^Product \d+$/).filter({ visible: true }),
  ).toHaveCount(60);
  await expect(getVisibleByTestId(page, 'order-timeline')).toBeVisible();
});

test('the first frame of a short order already has the cards under its lines', async ({
  backend,
  store,
  openApp,
}) => {
  // Without an open order nothing is preloaded, so the press mounts the screen.
  await backend.advanceOrder(
    store,
    await backend.placeOrder(store),
    'completed',
  );
  const page = await openApp(store.retailer, 'retailer', '/history');
  // The observer runs at the end of the task that mounts the order, before its frame is painted.
  const observation = await page.evaluateHandle(() => ({
    hasTimeline: new Promise<boolean>(resolve =>
      new MutationObserver(() => {
        if (document.querySelector('[data-testid="order-total"]')) {
          resolve(!!document.querySelector('[data-testid="order-timeline"]'));
        }
      }).observe(document.body, { childList: true, subtree: true }),
    ),
  }));

  await getOrderButton(page, '1001').click();

  expect(await observation.evaluate(({ hasTimeline }) => hasTimeline)).toBe(
    true,
  );
});
