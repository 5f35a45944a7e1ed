import { expect, test } from './support/fixtures';
import { getOrderCard, getVisibleText } from './support/locators';

test('an order placed while the dashboard is open can be accepted from it', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  await expect(getVisibleText(page, 'No orders here yet')).toBeVisible();

  await backend.placeOrder(store);
  await getOrderCard(page, '1001')
    .getByRole('button', { name: 'Accept', exact: true })
    .click();

  await expect(
    page.getByRole('button', { name: 'Preparing: 1' }),
  ).toBeVisible();
});
