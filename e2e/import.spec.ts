import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { ProductPage } from '../src/shared/api/schema.generated';
import type { Backend, FixtureStore } from './support/Backend';
import { expect, test as base } from './support/fixtures';
import {
  chooseFile,
  confirmImport,
  IMPORT_PATH,
  selectColumn,
} from './support/importFile';

const TEA_FILE = 'Name,SKU,Price,Stock\nGreen tea,T1,2.50,8\n';
const RECOUNT_FILE = 'SKU,Stock\n1180,40\n2201,30\n';

const test = base.extend<{ app: Page }>({
  app: async ({ openApp, store }, provide) =>
    provide(await openApp(store.retailer, 'retailer', IMPORT_PATH)),
});

async function findProduct(backend: Backend, store: FixtureStore, sku: string) {
  const { items } = await backend.sendAsMarketplace<ProductPage>(
    'GET',
    `/marketplace/stores/${store.id}/products`,
  );
  return items.find(product => product.sku === sku);
}

async function finishImport(app: Page): Promise<void> {
  await confirmImport(app);
  await expect(app.getByText('Your products are saved')).toBeVisible();
}

test('the preview shows new, changed and skipped rows, and saves nothing', async ({
  app,
  backend,
  store,
}) => {
  await chooseFile(app, `${TEA_FILE}Banana,4011,0.40,\nRice,R1,free,1\n`);

  await expect(app.getByText('$2.50 · 8 in stock')).toBeVisible();
  await app.getByRole('tab', { name: 'Changed' }).click();
  await expect(app.getByText('Price: $0.35 → $0.40')).toBeVisible();
  await app.getByRole('tab', { name: 'Skipped' }).click();
  await expect(app.getByText('Price “free” isn’t a number.')).toBeVisible();
  await expect(app.getByText('Row 4 · SKU R1')).toBeVisible();
  expect(await findProduct(backend, store, 'T1')).toBeUndefined();
});

test('an imported product appears in the inventory', async ({ app }) => {
  await chooseFile(app, TEA_FILE);
  await finishImport(app);
  await app.getByRole('button', { name: 'View products' }).click();

  await expect(app).toHaveURL(/\/inventory$/);
  await expect(app.getByText('Green tea')).toBeVisible();
});

test('stock counts are kept unless the retailer replaces them', async ({
  app,
  backend,
  store,
}) => {
  await chooseFile(app, 'SKU,Price,Stock\n1180,2.10,40\n');
  await expect(app.getByRole('switch')).not.toBeChecked();
  await finishImport(app);

  expect(await findProduct(backend, store, '1180')).toMatchObject({
    priceMinor: 210,
    stockCount: 500,
  });
});

test('a count that changed after the preview is kept and reported', async ({
  app,
  backend,
  store,
}) => {
  await chooseFile(app, RECOUNT_FILE);
  await app.getByRole('switch', { name: 'Replace stock counts' }).click();
  await backend.placeOrder(store, {
    items: [{ productId: store.products[0].id, qty: 2 }],
  });
  await finishImport(app);

  await expect(app.getByText('Its stock changed to 498')).toBeVisible();
  expect((await findProduct(backend, store, '1180'))?.stockCount).toBe(498);
  expect((await findProduct(backend, store, '2201'))?.stockCount).toBe(30);
});

test('new products without a count need a starting count', async ({
  app,
  backend,
  store,
}) => {
  await chooseFile(app, 'Name,SKU,Price\nGreen tea,T1,2.50\n');
  await confirmImport(app);
  await expect(app.getByText('Enter a whole number')).toBeVisible();
  await app.getByLabel('Starting stock count').fill('12');
  await finishImport(app);

  expect((await findProduct(backend, store, 'T1'))?.stockCount).toBe(12);
});

test('the retailer chooses the columns of unknown headers', async ({ app }) => {
  await chooseFile(app, 'Artikel;Preis\nTee;1,99\n');
  await selectColumn(app, 'Name', 'Artikel');
  await selectColumn(app, 'Price', 'Preis');

  await expect(app.getByText('$1.99 · No count')).toBeVisible();
});

test('the retailer chooses between the columns of two locations', async ({
  app,
}) => {
  await chooseFile(
    app,
    'Token,Item Name,Price,Current Quantity North,Current Quantity South\nA1,Tea,2.00,5,9\n',
  );
  await app.getByRole('button', { name: 'Current Quantity South' }).click();

  await expect(app.getByText('$2.00 · 9 in stock')).toBeVisible();
});

test('the retailer says what an ambiguous price means', async ({ app }) => {
  await chooseFile(app, 'Name;SKU;Price;Stock\nHam;H1;1,800;1\n');
  await expect(app.getByText('What does “1,800” mean?')).toBeVisible();
  await app.getByRole('button', { name: 'Read it as 1.8' }).click();

  await expect(app.getByText('$1.80 · 1 in stock')).toBeVisible();
});

test('every row can be reached, beyond the first page', async ({ app }) => {
  const rows = Array.from(
    { length: 120 },
    (_, index) => `Tea ${index},T${index},1,1`,
  );
  await chooseFile(app, ['Name,SKU,Price,Stock', ...rows].join('\n'));
  await app.getByRole('button', { name: 'See all 120' }).click();
  await app.getByText('Tea 5', { exact: true }).hover();

  await expect(async () => {
    await app.mouse.wheel(0, 5000);
    await expect(app.getByText('Row 121 · SKU T119')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('an unreadable file gets a message that names the fix', async ({
  app,
}) => {
  await chooseFile(app, Buffer.from('Name,Price\nCrème,1\n', 'latin1'));

  await expect(app.getByRole('alert')).toContainText('Save it as “CSV UTF-8”');
});

test('a confirmation whose answer was lost can be repeated', async ({
  app,
}) => {
  await chooseFile(app, TEA_FILE);
  await app.route(
    '**/confirmation',
    async route => {
      await route.fetch();
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );
  await confirmImport(app);
  await expect(app.getByRole('alert')).toContainText('Please try again');
  await finishImport(app);

  await expect(app.getByRole('group', { name: 'Added: 1' })).toBeVisible();
});

test('an export imports back unchanged', async ({ app }) => {
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    app.getByRole('button', { name: 'Export products' }).click(),
  ]);
  await chooseFile(app, await readFile(await download.path()));

  await expect(
    app.getByText('6 products are already up to date.'),
  ).toBeVisible();
  await expect(
    app.getByText('There is nothing to add or change.'),
  ).toBeVisible();
});
