import { expect, test } from './support/fixtures';
import { getOrderCard } from './support/locators';

test.use({ viewport: { width: 1440, height: 900 } });

test('an order placed in the simulator appears in the phone frame', async ({
  store,
  openApp,
}) => {
  const page = await openApp(
    store.retailer,
    'retailer',
    `/?storeId=${store.id}`,
  );

  await page.getByRole('button', { name: 'Place delivery' }).click();

  await expect(getOrderCard(page.frameLocator('iframe'), '1001')).toBeVisible();
});

for (const [status, buttonName, expectedMessage] of [
  ['pending', 'Cancel', 'The customer cancelled order #1001'],
  ['dispatched', 'Confirm delivery', 'Order #1001 was delivered'],
  ['completed', 'Refund 25%', 'Refunded $2.10 of order #1001'],
  ['completed', 'Pay out', 'Paid out $7.56'],
] as const) {
  test(`the simulator’s “${buttonName}” succeeds for a ${status} order`, async ({
    backend,
    store,
    page,
  }) => {
    await backend.advanceOrder(store, await backend.placeOrder(store), status);
    await page.goto(`/?storeId=${store.id}`);

    await page.getByRole('button', { name: buttonName, exact: true }).click();

    await expect(page.getByRole('status')).toHaveText(expectedMessage);
  });
}
