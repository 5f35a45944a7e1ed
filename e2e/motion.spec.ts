import { expect, test } from './support/fixtures';
import {
  getButton,
  getOrderCard,
  getVisibleByTestId,
} from './support/locators';

// The other specs run with Reduce Motion on.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('an order is opened, accepted and assigned while screens and sheets animate', async ({
  pendingOrderList: { page, order },
}) => {
  await getOrderCard(page, order.number).getByText(`#${order.number}`).click();
  await page.getByRole('heading', { name: `Order #${order.number}` }).waitFor();

  await getButton(page, 'Accept').click();
  await getButton(page, 'Assign picker').click();
  await page.getByRole('button', { name: /Jonas/ }).click();

  await expect(getVisibleByTestId(page, 'order-status')).toHaveText(
    'Preparing',
  );
});
