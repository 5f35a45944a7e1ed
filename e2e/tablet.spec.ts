import type { Page } from '@playwright/test';
import { NARROW_TABLET, TABLET } from './support/displays';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getOrderButton,
  getOrderCard,
  getVisibleByTestId,
} from './support/locators';
import { createGroceryOrder, scanCode } from './support/picking';

const WIDEST_PHONE = { width: 679, height: 1024 };
const SELECTION_RING = /0px 0px 0px 3px/;

test.use({ viewport: TABLET });

const getDetailPane = (page: Page) => page.getByTestId('detail-pane');
const getOrderHeading = (page: Page, orderNumber = '1001') =>
  getDetailPane(page).getByRole('heading', { name: `Order #${orderNumber}` });
const selectOrder = (page: Page, orderNumber = '1001') =>
  getOrderButton(page, orderNumber).click();

test('the selected order is marked in the list and shown beside it', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.placeOrder(store);
  await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await expect(getDetailPane(page)).toContainText('No order selected');

  await selectOrder(page, '1001');
  await selectOrder(page, '1002');

  await expect(getOrderHeading(page, '1002')).toBeVisible();
  await expect(getOrderCard(page, '1002')).toHaveCSS(
    'box-shadow',
    SELECTION_RING,
  );
  await expect(getOrderCard(page, '1001')).not.toHaveCSS(
    'box-shadow',
    SELECTION_RING,
  );
});

test('the detail pane asks for a selection only once the list has an order', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await expect(
    page.getByRole('heading', { name: 'No orders here yet' }),
  ).toBeVisible();
  await expect(getDetailPane(page)).toHaveText('Order details appear here.');

  await backend.placeOrder(store);

  await expect(getDetailPane(page)).toContainText('Tap an order in the list');
});

test('a picker’s card counts the lines as they are picked', async ({
  backend,
  store,
  openApp,
}) => {
  await createGroceryOrder(backend, store, 'preparing');
  const page = await openApp(store.picker, 'picker');
  await selectOrder(page);

  await page.getByRole('checkbox', { name: 'Whole milk' }).click();

  await expect(getOrderCard(page, '1001')).toContainText('1 of 3 picked');
});

test('a retailer takes an order from pending to completed without leaving the split view', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.placeOrder(store, {
    fulfilment: 'pickup',
    items: [{ productId: store.products[0].id, qty: 1 }],
  });
  const page = await openApp(store.retailer, 'retailer', '/orders');
  await selectOrder(page);

  await getDetailPane(page).getByRole('button', { name: 'Accept' }).click();
  await getButton(page, 'Pick it myself').click();
  await page.getByRole('checkbox', { name: 'Whole milk' }).click();
  await getButton(page, 'Mark packed').click();
  await getButton(page, 'Mark completed').click();

  await expect(
    getVisibleByTestId(getDetailPane(page), 'order-status'),
  ).toContainText('Completed');
  await expect(
    page.getByRole('heading', { name: 'Orders', exact: true }),
  ).toBeVisible();
});

test('the assignment sheet opens the Team tab from the detail pane', async ({
  backend,
  store,
  openApp,
}) => {
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  await createGroceryOrder(backend, store, 'packed');
  await asRetailer('PATCH', `/team/${store.driver.memberId}`, {
    active: false,
  });
  const page = await openApp(store.retailer, 'retailer', '/history');
  await selectOrder(page);

  await getButton(page, 'Assign driver').click();
  await getButton(page, 'Go to Team').click();

  await expect(
    page.getByRole('tab', { name: 'Team', selected: true }),
  ).toBeVisible();
});

test('a picker packs an order beside the queue', async ({
  backend,
  store,
  openApp,
}) => {
  await createGroceryOrder(backend, store, 'preparing');
  const page = await openApp(store.picker, 'picker', '/queue');
  await selectOrder(page);

  for (const name of ['Whole milk', 'Sourdough', 'Ripe avocado']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Mark packed').click();

  await expect(
    getVisibleByTestId(getDetailPane(page), 'order-status'),
  ).toContainText('Packed');
  await expect(page.getByText('No orders here yet')).toBeVisible();
});

test('rotating and resizing keep the selection and its scan counts', async ({
  backend,
  store,
  openApp,
}) => {
  await createGroceryOrder(backend, store, 'preparing');
  const page = await openApp(store.picker, 'picker', '/queue');
  await selectOrder(page);
  await expect(page.getByRole('textbox')).toBeFocused();
  await scanCode(page, store.products[2].sku);

  for (const viewport of [NARROW_TABLET, WIDEST_PHONE, TABLET]) {
    await page.setViewportSize(viewport);
    await expect(getOrderCard(page, '1001')).toHaveCount(
      viewport === WIDEST_PHONE ? 0 : 1,
    );
    await expect(getOrderHeading(page)).toBeVisible();
    await expect(getDetailPane(page)).toContainText('1 of 6');
  }
});

test('Back returns to the list when the window has become too narrow for both', async ({
  pendingOrderList: { page },
}) => {
  await selectOrder(page);
  await page.setViewportSize(WIDEST_PHONE);

  await getButton(page, 'Back').click();

  await expect(getOrderCard(page, '1001')).toBeVisible();
  await expect(getDetailPane(page)).toHaveCount(0);
});

test('a new order gets its banner while the detail hides the pending list', async ({
  backend,
  store,
  pendingOrderList: { page },
}) => {
  await selectOrder(page);
  await page.setViewportSize(WIDEST_PHONE);

  await backend.placeOrder(store);

  await expect(page.getByTestId('pending-order-banner')).toContainText('#1002');
});
