import { expect, test } from './support/fixtures';
import { getOrderCard } from './support/locators';

test('scrolling history loads the next page', async ({
  backend,
  store,
  openApp,
}) => {
  await Promise.all(
    Array.from({ length: 30 }, () => backend.placeOrder(store)),
  );
  const page = await openApp(store.retailer, 'retailer', '/history');
  await getOrderCard(page, '1030').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getOrderCard(page, '1001')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

for (const [searchKind, search] of [
  ['order number', '1002'],
  ['the start of the customer’s name', 'to'],
]) {
  test(`history finds a completed pickup by ${searchKind}`, async ({
    backend,
    store,
    openApp,
  }) => {
    await backend.placeOrder(store);
    await backend.advanceOrder(
      store,
      await backend.placeOrder(store, {
        customerFirstName: 'Tom',
        fulfilment: 'pickup',
      }),
      'completed',
    );
    const page = await openApp(store.retailer, 'retailer', '/history');

    await page.getByLabel('Order number or customer name').fill(search);

    await expect(
      page.getByTestId(/^order-/).filter({ visible: true }),
    ).toHaveText([/#1002 · Tom/]);
  });
}

test('a history search without a match says so', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer', '/history');

  await page.getByLabel('Order number or customer name').fill('Zoe');

  await expect(page.getByText('No matching orders')).toBeVisible();
});

test('Show all orders clears a search without a match', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer', '/history');
  await page.getByLabel('Order number or customer name').fill('Zoe');

  await page.getByRole('button', { name: 'Show all orders' }).click();

  await expect(getOrderCard(page, '1001')).toBeVisible();
});
