import type { Page } from '@playwright/test';
import { PHONE, TABLET } from './support/displays';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getOrderButton,
  getVisibleByTestId,
} from './support/locators';
import { createTouchInput } from './support/touch';

test.use({ hasTouch: true });

const getHiddenHeadings = (page: Page, orderNumber: string) =>
  page.getByText(`Order #${orderNumber}`).filter({ visible: false });

for (const [device, viewport] of Object.entries({
  phone: PHONE,
  tablet: TABLET,
})) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });
    let page: Page;

    test.beforeEach(async ({ backend, store, openApp }) => {
      await backend.placeOrder(store);
      await backend.placeOrder(store);
      page = await openApp(store.retailer, 'retailer', '/orders');
      await getHiddenHeadings(page, '1001')
        .first()
        .waitFor({ state: 'attached' });
    });

    test('an order is rendered, and still hidden, while a finger rests on it', async () => {
      const touchInput = await createTouchInput(getOrderButton(page, '1002'));

      await touchInput.start();

      await expect(getHiddenHeadings(page, '1002')).toHaveCount(1);
      await expect(
        page.getByRole('heading', { name: 'Order #1002' }),
      ).toHaveCount(0);
    });

    test('Accept applies to the tapped order, not to the one preloaded before', async ({
      backend,
      store,
    }) => {
      await getOrderButton(page, '1002').tap();
      await page.getByRole('heading', { name: 'Order #1002' }).waitFor();

      await getButton(page, 'Accept').last().tap();

      await expect(getVisibleByTestId(page, 'order-status')).toHaveText(
        'Accepted',
      );
      const asRetailer = await backend.signIn(store.retailer, 'retailer');
      expect(await asRetailer('GET', '/orders?tab=active')).toMatchObject({
        items: [{ number: '1002' }],
      });
    });
  });
}

test('a tablet shows the next selected order from its top', async ({
  backend,
  store,
  openApp,
}) => {
  const items = store.products.map(({ id }) => ({ productId: id, qty: 1 }));
  await backend.placeOrder(store, { items });
  await backend.placeOrder(store, { items });
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await page.setViewportSize(TABLET);
  await getOrderButton(page, '1001').tap();
  await getVisibleByTestId(page, 'order-timeline').scrollIntoViewIfNeeded();
  await expect(getVisibleByTestId(page, 'order-status')).not.toBeInViewport();

  await getOrderButton(page, '1002').tap();

  await expect(getVisibleByTestId(page, 'order-status')).toBeInViewport();
});
