import type { Page } from '@playwright/test';
import type { ProductChangePage } from '../src/shared/api/schema.generated';
import { expect, test as base } from './support/fixtures';

const test = base.extend<{ inventory: Page }>({
  inventory: async ({ openApp, store }, provide) => {
    const page = await openApp(store.retailer, 'retailer', '/inventory');
    await expect(page.getByText('6 products')).toBeVisible();
    await provide(page);
  },
});

const getSwitch = (page: Page, name: string) =>
  page.getByRole('switch', { name: `${name} on sale` });
const getStockField = (page: Page, name: string) =>
  page.getByLabel(`Stock of ${name}`);
const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name });
const getRows = (page: Page) => page.getByTestId('product-row');

async function enterStock(page: Page, name: string, text: string) {
  await getStockField(page, name).fill(text);
  await getStockField(page, name).press('Enter');
}

test('check 8: a stock of 0 switches the product off and locks it until stock is 1', async ({
  inventory,
}) => {
  await enterStock(inventory, 'Banana', '0');
  await expect(getSwitch(inventory, 'Banana')).not.toBeChecked();
  await expect(getSwitch(inventory, 'Banana')).toBeDisabled();

  await enterStock(inventory, 'Banana', '1');
  await expect(getSwitch(inventory, 'Banana')).toBeEnabled();
  await expect(getSwitch(inventory, 'Banana')).not.toBeChecked();
});

test('an order lowers the stock on screen, and a restart without the server still shows it', async ({
  backend,
  store,
  inventory,
}) => {
  await backend.placeOrder(store);
  await expect(getStockField(inventory, 'Whole milk 1 L')).toHaveValue('498');

  await inventory.route('**/api/**', route => route.abort());
  await inventory.reload();

  await expect(getStockField(inventory, 'Whole milk 1 L')).toHaveValue('498');
  await expect(getSwitch(inventory, 'Whole milk 1 L')).toBeDisabled();
});

test('a new name keeps the stock that sold while the form was open', async ({
  backend,
  store,
  inventory,
}) => {
  await getButton(inventory, 'Whole milk 1 L').click();
  await inventory.getByLabel('Name', { exact: true }).fill('Fresh milk');
  await backend.placeOrder(store);
  await getButton(inventory, 'Save changes').click();

  await expect(getStockField(inventory, 'Fresh milk')).toHaveValue('498');
});

test('a count typed while an order arrives is refused with the current count', async ({
  backend,
  store,
  inventory,
}) => {
  await getStockField(inventory, 'Whole milk 1 L').fill('20');
  await backend.placeOrder(store);
  await getStockField(inventory, 'Whole milk 1 L').press('Enter');

  await expect(inventory.getByText('The stock changed to 498')).toBeVisible();
});

test('selected products are switched off until tomorrow together', async ({
  inventory,
}) => {
  await getButton(inventory, 'Select').click();
  await inventory.getByRole('checkbox', { name: 'Banana' }).click();
  await inventory.getByRole('checkbox', { name: 'Mango' }).click();
  await getButton(inventory, 'Switch on or off').click();
  await getButton(inventory, 'Off until tomorrow').click();

  await expect(getRows(inventory).getByText('Off until tomorrow')).toHaveCount(
    2,
  );
});

test('the stock filter separates products with and without stock', async ({
  inventory,
}) => {
  await enterStock(inventory, 'Banana', '0');

  await inventory.getByRole('tab', { name: 'Out of stock 1' }).click();
  await expect(getRows(inventory)).toHaveText([/Banana/]);

  await inventory.getByRole('tab', { name: 'In stock' }).click();
  await expect(getRows(inventory)).toHaveCount(5);
  await expect(getStockField(inventory, 'Banana')).toBeHidden();
});

test('the category filter narrows the search results', async ({
  inventory,
}) => {
  await inventory.getByLabel('Search name or SKU').fill('m');
  await expect(getRows(inventory)).toHaveCount(3);

  await getButton(inventory, 'All categories').click();
  await inventory.getByRole('dialog').getByText('Fruit and veg').click();

  await expect(getRows(inventory)).toHaveText([/Mango/]);
});

test('an order lowers the stock of a search result', async ({
  backend,
  store,
  inventory,
}) => {
  await inventory.getByLabel('Search name or SKU').fill('mlik');
  await backend.placeOrder(store);

  await expect(getStockField(inventory, 'Whole milk 1 L')).toHaveValue('498');
  await expect(getRows(inventory)).toHaveCount(1);
});

test('a typed count never moves to the product that takes over its row', async ({
  backend,
  store,
  inventory,
}) => {
  const send = await backend.signIn(store.retailer, 'retailer');
  await inventory.getByLabel('Search name or SKU').fill('banana');
  await getStockField(inventory, 'Banana').fill('20');
  await send('POST', '/products', {
    name: 'Dried banana',
    sku: '4012',
    category: 'Snacks',
    priceMinor: 150,
    stockCount: 7,
  });
  await send('DELETE', `/products/${store.products[3].id}`);

  await expect(getRows(inventory)).toHaveText([/Dried banana/]);
  await expect(getStockField(inventory, 'Dried banana')).toHaveValue('7');
  await expect(getStockField(inventory, 'Dried banana')).not.toBeFocused();
});

test('a list that is ahead of a restored server is fetched again in full', async ({
  store,
  inventory,
}) => {
  // The device receives a deletion at a revision that the server does not have, as after a restore from backup.
  const lostChanges: ProductChangePage = {
    items: [],
    deletedIds: [store.products[0].id],
    revision: 1000,
    nextCursor: null,
  };
  await inventory.route(/\/products\?sinceRevision=/, route =>
    route.fulfill({ json: lostChanges }),
  );
  await inventory.reload();
  await expect(inventory.getByText('5 products')).toBeVisible();

  await inventory.unrouteAll();
  await inventory.reload();

  await expect(inventory.getByText('6 products')).toBeVisible();
});

test('a scanned barcode opens its product', async ({ inventory }) => {
  await inventory.getByLabel('Search name or SKU').fill('0036000291452');
  await inventory.keyboard.press('Enter');

  await expect(inventory.getByLabel('Name', { exact: true })).toHaveValue(
    'Whole milk 1 L',
  );
});

test('a product is deleted after confirmation', async ({ inventory }) => {
  await getButton(inventory, 'Mango').click();
  await getButton(inventory, 'Delete product').click();
  await inventory
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete product' })
    .click();

  await expect(inventory.getByText('5 products')).toBeVisible();
});

test('the first product is added with a decimal comma and a photo', async ({
  backend,
  openApp,
}) => {
  const { retailer } = await backend.createStore({ isEmpty: true });
  const page = await openApp(retailer, 'retailer', '/inventory');
  await getButton(page, 'Add your first product').click();
  await page.getByLabel('Name', { exact: true }).fill('Fresh basil');
  await page.getByLabel('SKU', { exact: true }).fill('B1');
  await page.getByLabel('Price (USD)').fill('1,50');
  await page.getByLabel('Stock count').fill('4');
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Add product').last().click();

  await expect(page.getByText('$1.50 · B1')).toBeVisible();
  await expect(getRows(page).locator('img')).toHaveAttribute(
    'src',
    /size=thumbnail/,
  );
});

test('scrolling reaches the last product of a long list', async ({
  backend,
  openApp,
}) => {
  const products = Array.from({ length: 250 }, (_, index) => ({
    name: `Item ${100 + index}`,
    sku: String(index),
    priceMinor: 100,
    stockCount: 1,
  }));
  const { retailer } = await backend.createStore({ products });
  const page = await openApp(retailer, 'retailer', '/inventory');
  await page.getByText('Item 100').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Item 349')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a search typed while the products load filters them once they arrive', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route('**/api/products**', async route => {
    await release;
    await route.continue();
  });
  await page.getByRole('tab', { name: 'Inventory' }).click();

  await page.getByLabel('Search name or SKU').fill('banana');
  releaseRequests();

  await expect(getRows(page).filter({ visible: true })).toHaveText([/Banana/]);
});
