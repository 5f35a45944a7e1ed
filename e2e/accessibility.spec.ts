import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { TABLET } from './support/displays';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { chooseFile, confirmImport, IMPORT_PATH } from './support/importFile';
import { goOffline } from './support/network';
import { createGroceryOrder } from './support/picking';

const IMPORT_FILE = `Name,SKU,Price,Stock\n${[1, 2, 3, 4, 5, 6, 7]
  .map(index => `Tea ${index},900${index},2.40,36\n`)
  .join('')}`;

// axe measures the contrast only of text that is scrolled into view.
test.use({ viewport: { width: 390, height: 1800 } });
test.slow();

async function checkScreen(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await expectAccessible(page, path);
}

async function checkAfterPress(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' = 'button',
): Promise<void> {
  await page.getByRole(role, { name }).last().click();
  await expectAccessible(page, `${page.url()} after ${name}`);
}

async function checkSheet(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' = 'button',
): Promise<void> {
  await page.getByRole(role, { name }).first().click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await expectAccessible(page, `the sheet of ${name}`);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('the signed-out screens are accessible', async ({ page }) => {
  await checkScreen(page, '/sign-in');
  await checkAfterPress(page, 'Sign in');
  for (const path of ['/forgot-password', '/terms', '/privacy']) {
    await checkScreen(page, path);
  }
  await page.goto('/forgot-password?email=maria.fernandez@greencorner.test');
  await getButton(page, 'Send reset link').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await expectAccessible(page, 'the sent reset link');
});

test('the retailer’s order screens and sheets are accessible', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'accepted');
  const cancelledOrder = await createGroceryOrder(backend, store, 'cancelled');
  const pendingOrder = await createGroceryOrder(backend, store, 'pending');
  const page = await openApp(store.retailer, 'retailer');

  await expectAccessible(page, 'Dashboard');
  await checkSheet(page, 'Pause orders');
  await checkSheet(page, 'Busy mode');
  await checkAfterPress(page, /^Orders/, 'tab');
  await checkSheet(page, 'Reject');
  await checkAfterPress(page, 'Search order history');
  await checkScreen(page, `/orders/${order.id}`);
  await checkSheet(page, 'Assign picker');
  await checkSheet(page, 'Options for Ripe avocado');
  await checkSheet(page, 'Cancel order');
  await checkScreen(page, `/orders/${pendingOrder.id}`);
  await checkScreen(page, `/orders/${cancelledOrder.id}`);
  await page.setViewportSize(TABLET);
  await checkScreen(page, `/orders?tab=active&orderId=${order.id}`);
});

test('the sheets of an unavailable item are accessible', async ({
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

  await expectAccessible(page, 'an undecided item');
  await checkSheet(page, 'Substitute');
  await checkSheet(page, 'Found fewer');
});

test('the Dashboard of a new store is accessible', async ({
  backend,
  openApp,
}) => {
  const { retailer } = await backend.createStore({ isEmpty: true });

  await expectAccessible(
    await openApp(retailer, 'retailer'),
    'the setup checklist',
  );
});

test('the store and team screens and sheets are accessible', async ({
  backend,
  store,
  openApp,
}) => {
  await createGroceryOrder(backend, store, 'preparing');
  const page = await openApp(store.retailer, 'retailer', '/store');

  await expectAccessible(page, 'Store');
  await checkSheet(page, /^Monday:/);
  await checkSheet(page, 'Add a special date');
  await checkAfterPress(page, 'Automation');
  await checkScreen(page, '/team');
  await checkSheet(page, /^Jonas/);

  await page.getByRole('button', { name: /^Jonas/ }).click();
  await checkSheet(page, 'Deactivate');
  await checkScreen(page, '/team/member');
  await checkAfterPress(page, 'Send invite');
});

test('the wallet screens and sheets are accessible', async ({
  backend,
  store,
  openApp,
}) => {
  await createGroceryOrder(backend, store, 'completed');
  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await expectAccessible(page, 'Wallet');
  await checkAfterPress(page, '30 days', 'tab');
  await checkAfterPress(page, /\d · \$18\.36$/);
  await checkSheet(page, 'Custom', 'tab');
  await checkSheet(page, 'Share statement');
  await checkScreen(page, '/wallet/transactions');
});

test('the inventory screens and sheets are accessible', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/inventory');

  await expectAccessible(page, 'Inventory');
  await checkSheet(page, 'All categories');
  await checkAfterPress(page, 'Select');
  await checkScreen(
    page,
    `/inventory/product?productId=${store.products[0].id}`,
  );
  await checkSheet(page, 'Add a photo');
  await checkSheet(page, 'Availability');
  await checkSheet(page, 'Delete product');
  await checkScreen(page, '/inventory/product');
  await checkAfterPress(page, 'Add product');
  await checkScreen(page, IMPORT_PATH);
  await chooseFile(page, IMPORT_FILE);
  await expect(page.getByText('Row 2')).toBeVisible();
  await expectAccessible(page, 'the import preview');
  await checkAfterPress(page, 'See all');
  await getButton(page, 'Back').click();
  await confirmImport(page);
  await expect(getButton(page, 'Import products')).toHaveCount(0);
  await expectAccessible(page, 'the import result');
});

test('the picker’s screens and the help screens are accessible', async ({
  backend,
  store,
  openApp,
}) => {
  await createGroceryOrder(backend, store, 'preparing');
  const page = await openApp(store.picker, 'picker', '/queue');

  await expectAccessible(page, 'the queue');
  await checkAfterPress(page, '#1001');
  await checkSheet(page, 'Options for Ripe avocado');
  await checkScreen(page, '/help');
  await checkSheet(page, 'Sign out');
  for (const path of ['/help/support', '/help/password', '/help/alerts']) {
    await checkScreen(page, path);
  }
  await goOffline(page);
  await expectAccessible(page, 'the offline state');
});

test('an open sheet hides the screen behind it from screen readers', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.picker, 'picker', '/help');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await expect(page.getByRole('heading')).toHaveCount(1);
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Back')).toBeVisible();
});
