import type { Page } from '@playwright/test';
import type { Store, StoreUpdate } from '../../src/shared/api/schema.generated';
import { addDays } from '../../src/shared/utils/dateRange';
import { expect } from '../support/fixtures';
import { getOrderCard, getVisibleByTestId } from '../support/locators';
import { failRequests } from '../support/network';
import { enterHours, OVERLAPPING_RANGES } from '../support/storeSettings';
import {
  defineScene,
  defineScreenScenes,
  type SceneContext,
} from './defineScene';

const BUSY: StoreUpdate = {
  busyMode: true,
  busyExtraMinutes: 20,
  busyForMinutes: 60,
};
const PAUSED: StoreUpdate = { paused: true, pausedForMinutes: 30 };

async function openWithSettings(
  { backend, store, openApp }: Omit<SceneContext, 'page'>,
  path: string,
  update: StoreUpdate,
): Promise<Page> {
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  const { today } = (await asRetailer<Store>('GET', '/store')).localTimes;
  await asRetailer('PATCH', '/store', {
    specialDates: [
      { date: addDays(today, 20), label: 'Stocktake', ranges: [] },
      {
        date: addDays(today, 45),
        label: '',
        ranges: [{ open: '10:00', close: '14:00' }],
      },
    ],
    ...update,
  });
  const page = await openApp(store.retailer, 'retailer', path);
  await expect(getVisibleByTestId(page, 'store-status')).toBeVisible();
  return page;
}

function defineSheetScene(
  name: string,
  path: string,
  buttonName: RegExp,
): void {
  defineScene(name, async context => {
    const page = await openWithSettings(context, path, BUSY);
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    return page;
  });
}

defineScreenScenes('store', context =>
  openWithSettings(context, '/store', BUSY),
);
defineScene('store-hours', context =>
  openWithSettings(context, '/store', {
    hours: [
      { weekday: 1, ranges: [{ open: '08:00', close: '22:00' }] },
      {
        weekday: 2,
        ranges: [
          { open: '08:00', close: '13:00' },
          { open: '16:00', close: '20:00' },
        ],
      },
      { weekday: 3, ranges: [{ open: '00:00', close: '24:00' }] },
    ],
  }),
);
defineScene('store-paused', context =>
  openWithSettings(context, '/store', PAUSED),
);
defineScene('store-special-dates', async context => {
  const page = await openWithSettings(context, '/store', {});
  await page.getByText('Automation').scrollIntoViewIfNeeded();
  return page;
});
defineScene('store-invalid', async context => {
  const page = await openWithSettings(context, '/store', {});
  await enterHours(page, 'Tuesday', OVERLAPPING_RANGES);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText(/These times overlap/)).toBeVisible();
  return page;
});
defineScene('store-save-failed', async context => {
  const page = await openWithSettings(context, '/store', {});
  await page.getByRole('switch', { name: 'Closed today' }).click();
  await failRequests(page);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});
defineScene('store-empty', async ({ backend, openApp }) => {
  const store = await backend.createStore({ isEmpty: true });
  const page = await openApp(store.retailer, 'retailer', '/store');
  await expect(page.getByText('No opening hours set')).toBeVisible();
  return page;
});
defineSheetScene('store-day-sheet', '/store', /^Monday:/);
defineSheetScene('store-special-date-sheet', '/store', /10:00 – 14:00/);

defineSheetScene('dashboard-pause-sheet', '/home', /Pause orders/);
defineSheetScene('dashboard-busy-sheet', '/home', /Busy mode/);
defineScene('dashboard-paused', context =>
  openWithSettings(context, '/home', PAUSED),
);
defineScreenScenes('dashboard', async ({ backend, store, openApp }) => {
  await backend.createOrder(store, 'completed');
  await backend.createOrder(store, 'preparing');
  await backend.placeOrder(store, {
    customerFirstName: 'Tom',
    fulfilment: 'pickup',
  });
  await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer');
  await getOrderCard(page, '1004').waitFor();
  return page;
});
defineScene('dashboard-busy', async context => {
  await context.backend.placeOrder(context.store);
  return openWithSettings(context, '/home', BUSY);
});
defineScene('dashboard-new-store', async ({ backend, openApp }) => {
  const store = await backend.createStore({
    isEmpty: true,
    name: 'Harbour Grocer',
  });
  return openWithSettings({ backend, store, openApp }, '/home', {
    hours: [{ weekday: 3, ranges: [{ open: '10:00', close: '18:00' }] }],
  });
});
