import type { Page } from '@playwright/test';
import type { Store, StoreHours } from '../src/shared/api/schema.generated';
import type { Backend, FixtureStore } from './support/Backend';
import { pickDateTime } from './support/dateTimePicker';
import { SMALL_PHONE } from './support/displays';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getVisibleByTestId,
  getVisibleText,
} from './support/locators';
import { enterHours, OVERLAPPING_RANGES } from './support/storeSettings';

const getChip = (page: Page) => getVisibleByTestId(page, 'store-status');

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function saveSettings(page: Page): Promise<void> {
  await pressButton(page, 'Save changes');
  await expect(page).toHaveURL(/\/home$/);
}

function getStore(backend: Backend, store: FixtureStore): Promise<Store> {
  return backend.sendAsMarketplace('GET', `/marketplace/stores/${store.id}`);
}

async function getHours(
  backend: Backend,
  store: FixtureStore,
): Promise<StoreHours> {
  return (await backend.signIn(store.retailer, 'retailer'))('GET', '/hours');
}

test('check 6: a pause of 30 minutes stops intake, and the store reopens by itself', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  await expect(getChip(page)).toHaveText('Open');

  await pressButton(page, 'Pause orders');
  await pressButton(page, '30 min');

  await expect(getChip(page)).toHaveText('Paused');
  await backend.advanceClock(28 * 60);
  await expect(backend.placeOrder(store)).rejects.toThrow(
    'store_not_accepting_orders',
  );
  await backend.advanceClock(2 * 60);
  await expect(getChip(page)).toHaveText('Open');
  expect((await backend.placeOrder(store)).status).toBe('pending');
});

test('check 7: overlapping ranges show an error, and nothing is saved', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/store');
  await page.getByRole('switch', { name: 'Closed today' }).click();
  await enterHours(page, 'Sunday', OVERLAPPING_RANGES);
  await page.getByText('Pause new orders').scrollIntoViewIfNeeded();

  await pressButton(page, 'Save changes');

  await expect(
    page.getByText('These times overlap from 12:00 to 13:00'),
  ).toBeInViewport();
  expect((await getStore(backend, store)).closedToday).toBe(false);
  expect((await getHours(backend, store)).hours[0].ranges).toEqual([
    { open: '00:00', close: '24:00' },
  ]);
});

test('busy mode takes two taps and shows on another device', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  const otherDevice = await openApp(store.retailer, 'retailer');
  await expect(getChip(otherDevice)).toHaveText('Open');

  await pressButton(page, 'Busy mode');
  await pressButton(page, '+20 min');

  await expect(getChip(otherDevice)).toHaveText('Busy +20 min');
});

test('a paused store resumes with one tap', async ({
  backend,
  store,
  openApp,
}) => {
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  await asRetailer('PATCH', '/store', { paused: true });
  const page = await openApp(store.retailer, 'retailer');

  await pressButton(page, 'Resume orders');

  await expect(getChip(page)).toHaveText('Open');
});

test('the chip reopens at the store’s midnight after closed today', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/store');
  await page.getByRole('switch', { name: 'Closed today' }).click();
  await saveSettings(page);
  await expect(getChip(page)).toHaveText('Closed');

  await backend.advanceClock(24 * 60 * 60);

  await expect(getChip(page)).toHaveText('Open');
});

test('a resume time is picked in store time', async ({ backend, openApp }) => {
  const store = await backend.createStore({ timezone: 'Asia/Kathmandu' });
  const page = await openApp(store.retailer, 'retailer', '/store');
  await page.getByRole('switch', { name: 'Pause new orders' }).click();

  await pickDateTime(page.getByRole('button', { name: /^Resumes/ }), '08:00');
  await saveSettings(page);

  expect((await getStore(backend, store)).pausedUntil).toMatch(/T02:15:00Z$/);
});

test('hours until midnight are copied to all days', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/store');
  await enterHours(page, 'Monday', [{ open: '08:30', close: '00:00' }]);

  await pressButton(page, 'Copy to all days');
  await saveSettings(page);

  const { hours } = await getHours(backend, store);
  expect(hours.map(day => day.ranges)).toEqual(
    Array(7).fill([{ open: '08:30', close: '24:00' }]),
  );
});

test('a special date is saved with its name', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/store');
  await pressButton(page, /Add a special date/);
  await page.getByLabel('Name (optional)').fill('Stocktake');

  await pressButton(page, 'Done');
  await saveSettings(page);

  expect((await getHours(backend, store)).specialDates).toMatchObject([
    { label: 'Stocktake', ranges: [] },
  ]);
});

test('saving the preparation time keeps a pause from another device', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/store');
  await page
    .getByRole('combobox', { name: 'Usual preparation time' })
    .selectOption('45');
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  await asRetailer('PATCH', '/store', { paused: true });

  await saveSettings(page);

  expect(await getStore(backend, store)).toMatchObject({
    paused: true,
    preparationMinutes: 45,
  });
});

test.describe('leaving the Store tab with unsaved changes', () => {
  async function startLeaving(page: Page): Promise<void> {
    await page.getByRole('switch', { name: 'Closed today' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
  }

  test('keeps them after Keep editing', async ({ store, openApp }) => {
    const page = await openApp(store.retailer, 'retailer', '/store');
    await startLeaving(page);

    await pressButton(page, 'Keep editing');

    await expect(
      page.getByRole('switch', { name: 'Closed today' }),
    ).toBeChecked();
  });

  test('drops them after Discard changes', async ({ store, openApp }) => {
    const page = await openApp(store.retailer, 'retailer', '/store');
    await startLeaving(page);

    await pressButton(page, 'Discard changes');
    await expect(page).toHaveURL(/\/home$/);
    await page.getByRole('tab', { name: 'Store' }).click();

    await expect(
      page.getByRole('switch', { name: 'Closed today' }),
    ).not.toBeChecked();
  });
});

test('a new store’s checklist leads to the hours and counts them as done', async ({
  backend,
  openApp,
}) => {
  const store = await backend.createStore({ isEmpty: true });
  const page = await openApp(store.retailer, 'retailer');
  await expect(page.getByText('0 of 3 done')).toBeVisible();

  await pressButton(page, /Set hours/);
  await pressButton(page, 'Add hours on Monday');
  await pressButton(page, 'Done');
  await saveSettings(page);

  await expect(page.getByText('1 of 3 done')).toBeVisible();
});

test('a small phone shows the Dashboard’s first Accept without scrolling', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer');

  await page.setViewportSize(SMALL_PHONE);

  await expect(getButton(page, 'Accept')).toBeInViewport({
    ratio: 1,
  });
});

test('a paused store’s empty list says that orders are paused', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');

  await pressButton(page, 'Pause orders');
  await pressButton(page, '30 min');

  await expect(
    getVisibleText(
      page,
      'Orders are paused. New ones can arrive once you resume.',
    ),
  ).toBeVisible();
});
