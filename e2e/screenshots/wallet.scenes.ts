import { addDays } from '../../src/shared/utils/dateRange';
import { chooseReportDate } from '../support/chooseReportDate';
import { expect } from '../support/fixtures';
import { getVisibleText } from '../support/locators';
import { WalletBackend } from '../support/WalletBackend';
import {
  defineScene,
  defineScreenScenes,
  type SceneContext,
} from './defineScene';

const TRANSACTIONS_PATH = '/wallet/transactions';

/** Posts a sale on each of 7 days that are `dayStep` apart, except one day that has only a refund. */
async function postHistory({ backend, store }: SceneContext, dayStep = 1) {
  const wallet = new WalletBackend(backend, store);
  const sellEach = (qty: number) =>
    wallet.completeOrder(
      store.products.slice(0, 5).map(({ id }) => ({ productId: id, qty })),
    );
  const firstOrder = await sellEach(40);
  for (const qty of [46, 38, 0, 62, 80, 55]) {
    await wallet.advanceDays(dayStep);
    await (qty > 0 ? sellEach(qty) : wallet.refundOrder(firstOrder, 12_000));
  }
  await wallet.createPayout(120_000);
  await wallet.refundOrder(firstOrder, 460, 'Bruised avocados');
  return wallet;
}

async function openWallet({ store, openApp }: SceneContext) {
  const page = await openApp(store.retailer, 'retailer', '/wallet');
  await expect(page.getByText('Net earnings')).toBeVisible();
  return page;
}

async function openFilledWallet(context: SceneContext) {
  await postHistory(context);
  return openWallet(context);
}

defineScreenScenes('wallet', openFilledWallet);
defineScene('wallet-empty', openWallet);

defineScene('wallet-negative', async context => {
  const wallet = new WalletBackend(context.backend, context.store);
  const order = await wallet.completeOrder();
  await wallet.createPayout(756);
  await wallet.advanceDays(7);
  await wallet.refundOrder(order, 460);
  return openWallet(context);
});

defineScene('wallet-today', async context => {
  const page = await openFilledWallet(context);
  await page.getByRole('tab', { name: 'Today' }).click();
  return page;
});

defineScene('wallet-month-bar', async context => {
  await postHistory(context, 4);
  const page = await openWallet(context);
  await page.getByRole('tab', { name: '30 days' }).click();
  await page.getByRole('button', { name: /, −\$120\.00$/ }).click();
  return page;
});

defineScene('wallet-year', async context => {
  const { today } = await (await postHistory(context, 55)).getWallet();
  const page = await openWallet(context);
  await page.getByRole('tab', { name: 'Custom' }).click();
  await chooseReportDate(page, 'First day', addDays(today, -364));
  await page.getByRole('button', { name: 'Show report' }).click();
  await expect(page.getByText('One bar per month')).toBeVisible();
  return page;
});

defineScene('wallet-range-invalid', async context => {
  const page = await openWallet(context);
  await page.getByRole('tab', { name: 'Custom' }).click();
  await chooseReportDate(page, 'Last day', '2026-01-01');
  return page;
});

defineScene('wallet-statement', async context => {
  const page = await openFilledWallet(context);
  await page.getByRole('button', { name: 'Share statement' }).click();
  return page;
});

defineScene('wallet-insights', async context => {
  const { backend, store } = context;
  await postHistory(context);
  const order = await backend.createOrder(store, 'accepted');
  const sendAsRetailer = await backend.signIn(store.retailer, 'retailer');
  await sendAsRetailer(
    'PATCH',
    `/orders/${order.id}/items/${order.items[1].id}`,
    { unavailable: true },
  );
  await backend.advanceOrder(store, order, 'cancelled');
  await backend.placeOrder(store);
  await backend.advanceClock(300);
  const page = await openWallet(context);
  await expect(page.getByText('Top products')).toBeVisible();
  await page
    .getByText('What to fix next')
    .evaluate(heading => heading.scrollIntoView());
  return page;
});

defineScreenScenes('transactions', async context => {
  await postHistory(context);
  const page = await context.openApp(
    context.store.retailer,
    'retailer',
    TRANSACTIONS_PATH,
  );
  await expect(page.getByRole('heading', { name: /^Today/ })).toBeVisible();
  return page;
});

defineScene('transactions-empty', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', TRANSACTIONS_PATH);
  await expect(getVisibleText(page, 'No transactions yet')).toBeVisible();
  return page;
});

defineScene('transactions-no-match', async ({ backend, store, openApp }) => {
  await backend.createOrder(store, 'completed');
  const page = await openApp(store.retailer, 'retailer', TRANSACTIONS_PATH);
  await page.getByRole('tab', { name: 'Refunds' }).click();
  await expect(page.getByText('No refunds')).toBeVisible();
  return page;
});
