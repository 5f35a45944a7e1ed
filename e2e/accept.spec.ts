import { expect, test } from './support/fixtures';

test('an order placed while the dashboard is open can be accepted from it', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  await expect(page.getByText('No orders here yet')).toBeVisible();

  await backend.placeOrder(store);
  await page
    .getByTestId('order-1001')
    .getByRole('button', { name: 'Accept', exact: true })
    .click();

  await expect(
    page.getByRole('button', { name: 'Preparing: 1' }),
  ).toBeVisible();
});
