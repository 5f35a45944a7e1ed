import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { chooseFile, confirmImport, IMPORT_PATH } from './support/importFile';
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
});

test('the retailer’s order screens and sheets are accessible', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await createGroceryOrder(backend, store, 'accepted');
  await createGroceryOrder(backend, store, 'cancelled');
  await createGroceryOrder(backend, store, 'pending');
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
  await page.setViewportSize({ width: 1024, height: 768 });
  await checkScreen(page, `/orders?tab=active&orderId=${order.id}`);
});

test('the store, team and wallet screens and sheets are accessible', async ({
  backend,
  store,
  openApp,
}) => {
  await createGroceryOrder(backend, store, 'completed');
  const page = await openApp(store.retailer, 'retailer', '/store');

  await expectAccessible(page, 'Store');
  await checkSheet(page, /^Monday:/);
  await checkAfterPress(page, 'Automation');
  await checkScreen(page, '/team');
  await checkSheet(page, /^Jonas/);
  await checkScreen(page, '/team/member');
  await checkAfterPress(page, 'Send invite');
  await checkScreen(page, '/wallet');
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
  await checkSheet(page, 'Availability');
  await checkSheet(page, 'Delete product');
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
  await page.context().setOffline(true);
  await expect(
    page.getByRole('alert').filter({ hasText: 'Offline' }),
  ).toBeVisible();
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
