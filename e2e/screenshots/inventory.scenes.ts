import { randomUUID } from 'node:crypto';
import { expect } from '../support/fixtures';
import { failRequests } from '../support/network';
import { PROJECT_ROOT } from '../support/paths';
import {
  defineScene,
  defineScreenScenes,
  type SceneContext,
} from './defineScene';

async function openInventory(
  { backend, store, openApp }: SceneContext,
  path = '/inventory',
) {
  const send = await backend.signIn(store.retailer, 'retailer');
  await send('POST', '/products', {
    name: 'Fresh organic Genovese basil from the hills of Liguria, large pot',
    sku: '4885',
    priceMinor: 220,
    stockCount: 0,
    category: 'Fruit and veg',
  });
  await send('POST', '/products/availability', {
    productIds: [store.products[5].id],
    availability: 'unavailable_until_tomorrow',
  });
  const page = await openApp(store.retailer, 'retailer', path);
  await expect(
    page.getByText(path === '/inventory' ? '7 products' : 'Stock count'),
  ).toBeVisible();
  return page;
}

const openProduct = (context: SceneContext) =>
  openInventory(
    context,
    `/inventory/product?productId=${context.store.products[0].id}`,
  );

defineScreenScenes('inventory', openInventory);
defineScreenScenes('product', openProduct);

defineScene('inventory-empty', async ({ backend, openApp }) => {
  const { retailer } = await backend.createStore({ isEmpty: true });
  const page = await openApp(retailer, 'retailer', '/inventory');
  await expect(page.getByText('No products yet')).toBeVisible();
  return page;
});

defineScene('inventory-no-match', async context => {
  const page = await openInventory(context);
  await page.getByLabel('Search name or SKU').fill('5000112637922');
  return page;
});

defineScene('inventory-categories', async context => {
  const page = await openInventory(context);
  await page.getByRole('button', { name: 'All categories' }).click();
  return page;
});

defineScene('inventory-selection', async context => {
  const page = await openInventory(context);
  await page.getByRole('button', { name: 'Select' }).click();
  await page.getByRole('checkbox', { name: 'Banana' }).click();
  return page;
});

defineScene('product-add', context =>
  openInventory(context, '/inventory/product'),
);

defineScene('product-with-photo', async context => {
  const page = await openProduct(context);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose from library' }).click(),
  ]);
  await chooser.setFiles(`${PROJECT_ROOT}/assets/icon/app-icon.svg`);
  await expect(page.getByText('Change photo')).toBeVisible();
  return page;
});

defineScene('product-missing', async ({ store, openApp }) => {
  const page = await openApp(
    store.retailer,
    'retailer',
    `/inventory/product?productId=${randomUUID()}`,
  );
  await expect(page.getByText('This product is gone')).toBeVisible();
  return page;
});

defineScene('product-save-failed', async context => {
  const page = await openProduct(context);
  await page.getByLabel('Stock count').fill('12');
  await failRequests(page);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('product-invalid', async context => {
  const page = await openInventory(context, '/inventory/product');
  await page.getByRole('button', { name: 'Add product' }).last().click();
  return page;
});

for (const [name, buttonName] of Object.entries({
  availability: 'Availability',
  photo: 'Add a photo',
  deletion: 'Delete product',
})) {
  defineScene(`product-${name}`, async context => {
    const page = await openProduct(context);
    await page.getByRole('button', { name: buttonName }).click();
    return page;
  });
}
