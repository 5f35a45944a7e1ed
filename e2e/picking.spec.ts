import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getVisibleByTestId,
  getVisibleText,
} from './support/locators';
import { createGroceryOrder, missOrders, scanCode } from './support/picking';

const ITEM_REQUESTS = '**/items/*';

const getLine = (page: Page, name: string) =>
  page.getByRole('checkbox', { name });

async function markUnavailable(page: Page, name: string): Promise<void> {
  await getButton(page, `Options for ${name}`).click();
  await getButton(page, 'Mark unavailable').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a lone owner takes an order from acceptance to completion', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'pending', {
    fulfilment: 'pickup',
  });
  const page = await openApp(store.retailer, 'retailer', `/orders/${order.id}`);

  await getButton(page, 'Accept').click();
  await getButton(page, 'Pick it myself').click();
  await getLine(page, 'Whole milk').click();
  await getLine(page, 'Sourdough').click();
  await getButton(page, 'Options for Ripe avocado').click();
  await page.getByRole('button', { name: 'Found fewer' }).click();
  await getButton(page, 'Found 4 of 6').click();
  await getButton(page, 'Mark packed').click();
  await expect(getVisibleByTestId(page, 'order-total')).toBeVisible();
  await getButton(page, 'Mark completed').click();

  await expect(getVisibleByTestId(page, 'order-status')).toHaveText(
    'Completed',
  );
  await expect(getVisibleByTestId(page, 'order-total')).toHaveText('$16.40');
});

test('a picker and a retailer handle a short quantity, a substitute and a wrong scan', async ({
  backend,
  store,
  openApp,
}) => {
  const path = `/orders/${(await createGroceryOrder(backend, store, 'preparing')).id}`;
  const picker = await openApp(store.picker, 'picker', path);
  const retailer = await openApp(store.retailer, 'retailer', path);

  await test.step('the retailer records a short quantity', async () => {
    await markUnavailable(picker, 'Ripe avocado');
    await retailer
      .getByTestId('undecided-item')
      .getByRole('button', { name: 'Found fewer' })
      .click();
    await getButton(retailer, 'Found 4 of 6').click();
    await expect(getLine(picker, '4 × Ripe avocado')).toContainText(
      'Found 4 of 6',
    );
  });

  await test.step('the retailer searches for a substitute', async () => {
    await markUnavailable(picker, 'Sourdough loaf');
    await getButton(retailer, 'Substitute').click();
    await retailer
      .getByRole('textbox', { name: 'Search all products' })
      .fill('mango');
    await retailer.getByRole('button', { name: '1 × Mango' }).click();
    await expect(getLine(picker, '1 × Mango')).toContainText(
      'Substitute for Sourdough loaf',
    );
    await expect(getVisibleByTestId(retailer, 'order-total')).toHaveText(
      '$14.30',
    );
  });

  await test.step('the picker scans', async () => {
    await scanCode(picker, '5000112637922');
    await expect(picker.getByText('Wrong item. 5000112637922')).toBeVisible();
    await scanCode(picker, '036000291452');
    await expect(getLine(picker, 'Whole milk')).toContainText('1 of 2 scanned');
    for (const code of [
      '0036000291452',
      '4051',
      '4046',
      '4046',
      '4046',
      '4046',
    ]) {
      await scanCode(picker, code);
    }
    await expect(getVisibleByTestId(picker, 'order-status')).toHaveText(
      '3 of 3 picked',
    );
    await expect(picker.locator('body')).not.toContainText('$');
  });

  await getButton(picker, 'Mark packed').click();
  await expect(getVisibleByTestId(retailer, 'order-status')).toHaveText(
    'Packed',
  );
});

test('a suggested substitute takes two taps, costs no more and can be undone', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'preparing');
  const asPicker = await backend.signIn(store.picker, 'picker');
  await asPicker('PATCH', `/orders/${order.id}/items/${order.items[2].id}`, {
    unavailable: true,
  });
  const page = await openApp(store.retailer, 'retailer', `/orders/${order.id}`);

  await getButton(page, 'Substitute').click();
  await page.getByRole('button', { name: '6 × Mango' }).click();
  await expect(
    getVisibleText(page, 'Substitute: 6 × Mango at $2.00'),
  ).toBeVisible();
  await getButton(page, 'Options for Ripe avocado').click();
  await getButton(page, 'Undo changes').click();

  await expect(getVisibleByTestId(page, 'order-timeline')).toContainText(
    'Ripe avocado back as ordered',
  );
});

test('fast taps show at once and reach the server in order', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'preparing');
  const page = await openApp(store.picker, 'picker', `/orders/${order.id}`);
  let releaseRequest = () => {};
  const release = new Promise<void>(resolve => (releaseRequest = resolve));
  await page.route(ITEM_REQUESTS, route =>
    release.then(() => route.continue()),
  );
  const sentFlags: boolean[] = [];
  page.on('request', request => {
    if (request.url().includes('/items/')) {
      sentFlags.push(request.postDataJSON().picked);
    }
  });

  for (const name of [
    'Whole milk',
    'Whole milk',
    'Whole milk',
    'Sourdough',
    'Ripe avocado',
  ]) {
    await getLine(page, name).click();
  }
  await expect(getVisibleByTestId(page, 'order-status')).toHaveText(
    '3 of 3 picked',
  );
  await getButton(page, 'Mark packed').click();
  expect(sentFlags).toEqual([true]);
  releaseRequest();

  await expect(getVisibleByTestId(page, 'order-status')).toHaveText('Packed');
  expect(sentFlags).toEqual([true, false, true, true, true]);
});

test('a refused pick rolls back with a message', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'preparing');
  const page = await openApp(store.picker, 'picker', `/orders/${order.id}`);
  await page.route(ITEM_REQUESTS, async route => {
    await backend.advanceOrder(store, order, 'cancelled');
    await route.continue();
  });

  await getLine(page, 'Whole milk').click();

  await expect(page.getByText('Order updated elsewhere')).toBeVisible();
  await expect(getLine(page, 'Whole milk')).not.toBeChecked();
});

test('a packed order leads the picker back to the queue', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'packed');
  const page = await openApp(store.picker, 'picker', `/orders/${order.id}`);

  await getButton(page, 'Go to my orders').click();

  await expect(page.getByRole('heading', { name: 'My orders' })).toBeVisible();
});

test('adding time makes a late order on time again', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'preparing');
  await backend.advanceClock(22 * 60);
  const page = await openApp(store.retailer, 'retailer', `/orders/${order.id}`);
  const lateBadge = page
    .getByText('Late', { exact: true })
    .filter({ visible: true });
  await expect(lateBadge).toBeVisible();

  await getButton(page, 'Add 10 minutes').click();

  await expect(lateBadge).toBeHidden();
});

test('the delivery details go to the share sheet', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'packed', {
    deliveryNote: 'Ring twice',
  });
  const page = await openApp(store.retailer, 'retailer', `/orders/${order.id}`);
  const sharedTexts: string[] = [];
  page.on('dialog', dialog => {
    sharedTexts.push(dialog.message());
    return dialog.accept();
  });

  await getButton(page, 'Send details to the driver').click();

  await expect
    .poll(() => sharedTexts)
    .toEqual([
      'Green Corner Market: order #1001 for Amira\n12 Harbour Road\nNote: Ring twice',
    ]);
});

test('with automation on, a new order goes straight to a picker', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/store');
  await page.getByRole('button', { name: 'Automation' }).click();
  for (const name of [
    'Accept orders automatically',
    'Assign pickers automatically',
  ]) {
    const saved = page.waitForResponse(
      response =>
        response.request().method() === 'PATCH' &&
        response.url().endsWith('/automation'),
    );
    await page.getByRole('switch', { name }).click();
    await saved;
  }

  const order = await backend.placeOrder(store);

  expect(order).toMatchObject({ status: 'preparing', pickerName: 'Jonas' });
});

test('the Dashboard offers the automatic pause, explains it and resumes', async ({
  backend,
  store,
  openApp,
}) => {
  await missOrders(backend, store, 1);
  const page = await openApp(store.retailer, 'retailer');
  await page
    .getByTestId('unattended-notice')
    .getByRole('button', { name: 'Turn on' })
    .click();
  await expect(
    page.getByText('Your store will pause when unattended'),
  ).toBeVisible();

  await missOrders(backend, store, 2);
  await expect(page.getByText('We paused your store')).toBeVisible();
  await page
    .getByTestId('unattended-notice')
    .getByRole('button', { name: 'Resume orders' })
    .click();

  await expect(page.getByTestId('unattended-notice')).toBeHidden();
  expect((await backend.placeOrder(store)).status).toBe('pending');
});
