import type { Page } from '@playwright/test';
import type { Order } from '../src/shared/api/schema.generated';
import { expect, test } from './support/fixtures';
import { getButton, getOrderCard, getVisibleText } from './support/locators';

async function assignMember(
  page: Page,
  role: 'picker' | 'driver',
  name: string,
): Promise<void> {
  await getButton(page, `Assign ${role}`).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function acceptAndAssignPicker(retailerPage: Page): Promise<void> {
  await getButton(retailerPage, 'Accept').click();
  await retailerPage.getByRole('tab', { name: /^Active/ }).click();
  await getVisibleText(retailerPage, '#1001 · Amira').click();
  await assignMember(retailerPage, 'picker', 'Jonas');
}

async function pickAndPack(pickerPage: Page): Promise<void> {
  await pickerPage.getByText('#1001 · Amira').click();
  await pickerPage.getByRole('checkbox', { name: 'Whole milk' }).click();
  await pickerPage.getByRole('checkbox', { name: 'Sourdough' }).click();
  await getButton(pickerPage, 'Mark packed').click();
}

async function expectEarningsToday(
  retailerPage: Page,
  amount: string,
): Promise<void> {
  await retailerPage.goto('/home');
  await expect(getVisibleText(retailerPage, amount)).toBeVisible();
}

test('a delivery goes from the marketplace to the door', async ({
  backend,
  store,
  openApp,
  emptyOrderList: retailerPage,
}) => {
  const pickerPage = await openApp(store.picker, 'picker', '/queue');
  await backend.placeOrder(store);

  await acceptAndAssignPicker(retailerPage);
  await pickAndPack(pickerPage);
  await expect(getVisibleText(pickerPage, 'Waiting for driver')).toBeVisible();
  await assignMember(retailerPage, 'driver', 'Diego');
  await getButton(retailerPage, 'Mark dispatched').click();
  await getButton(retailerPage, 'Mark completed').click();

  await expect(getVisibleText(retailerPage, 'Delivered')).toBeVisible();
  await expectEarningsToday(retailerPage, '$7.56');
});

test('a pickup goes from the marketplace to the counter', async ({
  backend,
  store,
  openApp,
  emptyOrderList: retailerPage,
}) => {
  const pickerPage = await openApp(store.picker, 'picker', '/queue');
  await backend.placeOrder(store, { fulfilment: 'pickup' });

  await acceptAndAssignPicker(retailerPage);
  await pickAndPack(pickerPage);
  await getButton(pickerPage, 'Mark completed').click();

  await expect(getVisibleText(retailerPage, 'Collected')).toBeVisible();
  await expectEarningsToday(retailerPage, '$7.56');
});

test('check 3: auto-cancel, the system cancels an order that waits 5 minutes', async ({
  backend,
  store,
  openApp,
}) => {
  const { id } = await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer', `/orders/${id}`);
  await expect(getButton(page, 'Accept')).toBeVisible();

  await backend.advanceClock(300);

  await expect(getVisibleText(page, 'Not accepted in time')).toBeVisible();
  const order = await backend.sendAsMarketplace<Order>(
    'GET',
    `/marketplace/stores/${store.id}/orders/${id}`,
  );
  expect(order.events.at(-1)).toMatchObject({
    from: 'pending',
    to: 'cancelled',
    by: 'system',
  });
});

test('check 4: assign picker, the order becomes preparing and appears in the picker’s Preparing tab', async ({
  backend,
  store,
  openApp,
}) => {
  const { id } = await backend.createOrder(store, 'accepted');
  const retailerPage = await openApp(
    store.retailer,
    'retailer',
    `/orders/${id}`,
  );
  const pickerPage = await openApp(store.picker, 'picker', '/queue');
  await expect(pickerPage.getByText('No orders here yet')).toBeVisible();

  await assignMember(retailerPage, 'picker', 'Jonas');

  await expect(getVisibleText(retailerPage, /^Jonas is picking/)).toBeVisible();
  await expect(
    pickerPage.getByRole('tab', { name: /^Preparing/, selected: true }),
  ).toBeVisible();
  await expect(getOrderCard(pickerPage, '1001')).toBeVisible();
});

test.describe('check 5: packed guard', () => {
  let page: Page;

  test.beforeEach(async ({ backend, store, openApp }) => {
    const { id } = await backend.createOrder(store, 'preparing');
    page = await openApp(store.picker, 'picker', `/orders/${id}`);
    await page.getByRole('checkbox', { name: 'Whole milk' }).click();
    await expect(
      page.getByText('Pick 1 more item, or mark it unavailable'),
    ).toBeVisible();
  });

  test('Mark packed is blocked while an item is unpicked', async () => {
    await expect(getButton(page, 'Mark packed')).toBeDisabled();
  });

  test('checking the item unblocks Mark packed', async () => {
    await page.getByRole('checkbox', { name: 'Sourdough' }).click();
    await getButton(page, 'Mark packed').click();

    await expect(getVisibleText(page, 'Waiting for driver')).toBeVisible();
  });

  test('marking the item unavailable unblocks Mark packed', async () => {
    await getButton(page, 'Options for Sourdough loaf').click();
    await getButton(page, 'Mark unavailable').click();
    await getButton(page, 'Mark packed').click();

    await expect(getVisibleText(page, 'Waiting for driver')).toBeVisible();
  });
});

test('a rejected order is listed under Cancelled with its reason', async ({
  pendingOrderList: { page },
}) => {
  await getButton(page, 'Reject').click();
  await page.getByRole('radio', { name: 'Out of stock' }).click();
  await page.getByLabel('In your own words').fill('No bread today');
  await getButton(page, 'Reject order').click();
  await page.getByRole('tab', { name: 'Cancelled' }).click();

  await expect(getOrderCard(page, '1001')).toContainText(
    'Out of stock: No bread today',
  );
});
