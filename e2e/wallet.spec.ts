import { readFile } from 'node:fs/promises';
import { addDays } from '../src/shared/utils/dateRange';
import { chooseReportDate } from './support/chooseReportDate';
import { test as base, expect } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { WalletBackend } from './support/WalletBackend';

const test = base.extend<{ wallet: WalletBackend }>({
  wallet: ({ backend, store }, provide) =>
    provide(new WalletBackend(backend, store)),
});

test('check 9: a picker who opens the wallet route lands on the queue', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.picker, 'picker', '/wallet');

  await expect(page).toHaveURL(/\/queue$/);
  await expect(page.getByRole('tab', { name: 'Preparing' })).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveCount(0);
});

test('check 9: the server refuses a picker’s read of the wallet', async ({
  backend,
  store,
}) => {
  const sendAsPicker = await backend.signIn(store.picker, 'picker');

  await expect(sendAsPicker('GET', '/wallet')).rejects.toThrow('answered 403');
});

test('check 11: an earning of 50, a fee of 5 and a refund of 10 leave 35', async ({
  store,
  wallet,
  openApp,
}) => {
  const order = await wallet.completeOrder([
    { productId: store.products[4].id, qty: 20 },
  ]);
  await wallet.refundOrder(order, 1000);

  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await expect(page.getByTestId('balance')).toHaveText('$35.00');
  for (const name of [
    'Net earnings: $35.00',
    'Gross sales: $50.00',
    'Fees: $5.00',
    'Refunds: $10.00',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
});

test('a payout changes the balance without a reload', async ({
  store,
  wallet,
  openApp,
}) => {
  await wallet.completeOrder();
  const page = await openApp(store.retailer, 'retailer', '/wallet');
  await expect(page.getByTestId('balance')).toHaveText('$7.56');

  await wallet.createPayout(500);

  await expect(page.getByTestId('balance')).toHaveText('$2.56');
});

test('a currency with three decimals shows all of them', async ({
  backend,
  openApp,
}) => {
  const store = await backend.createStore({ currency: 'JOD' });
  await new WalletBackend(backend, store).completeOrder();

  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await expect(page.getByTestId('balance')).toHaveText('JOD 0.756');
});

test('today is compared with yesterday', async ({ store, wallet, openApp }) => {
  await wallet.completeOrder();
  await wallet.advanceDays(1);
  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await page.getByRole('tab', { name: 'Today' }).click();

  await expect(
    page.getByRole('group', { name: 'Net earnings: $0.00, previously $7.56' }),
  ).toBeVisible();
});

test('tapping a bar shows its figures', async ({ store, wallet, openApp }) => {
  await wallet.completeOrder();
  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await page.getByRole('button', { name: /, \$7\.56$/ }).click();

  await expect(
    page
      .getByTestId('bar-details')
      .getByRole('group', { name: 'Gross sales: $8.40' }),
  ).toBeVisible();
});

test('a bar of the 30-day chart is reached with full-size buttons alone', async ({
  store,
  wallet,
  openApp,
}) => {
  await wallet.completeOrder([{ productId: store.products[0].id, qty: 1 }]);
  await wallet.advanceDays(1);
  await wallet.completeOrder();
  const page = await openApp(store.retailer, 'retailer', '/wallet');
  await page.getByRole('tab', { name: '30 days' }).click();

  await page
    .getByRole('button', { name: /\d · \$7\.56$/, expanded: false })
    .click();
  await page.getByRole('button', { name: 'Earlier' }).click();

  await expect(
    page
      .getByTestId('bar-details')
      .getByRole('group', { name: 'Gross sales: $1.90' }),
  ).toBeVisible();
});

test('the chart of today has yesterday beside it', async ({
  store,
  wallet,
  openApp,
}) => {
  await wallet.completeOrder();
  await wallet.advanceDays(1);
  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await page.getByRole('tab', { name: 'Today' }).click();

  const bars = page.getByTestId('chart-bar');
  await expect(bars).toHaveCount(2);
  await expect(bars.first()).toHaveAccessibleName(/, \$7\.56$/);
});

test('a custom range of a year has a described chart of months', async ({
  store,
  wallet,
  openApp,
}) => {
  await wallet.completeOrder();
  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await page.getByRole('tab', { name: 'Custom' }).click();
  await chooseReportDate(
    page,
    'First day',
    addDays((await wallet.getWallet()).today, -364),
  );
  await page.getByRole('button', { name: 'Show report' }).click();

  await expect(
    page.getByRole('img', {
      name: /net earnings per month.*Highest: .*\$7\.56/,
    }),
  ).toBeVisible();
});

test('a range of more than 2 years cannot be applied', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await page.getByRole('tab', { name: 'Custom' }).click();
  await chooseReportDate(page, 'First day', '2020-01-01');

  await expect(page.getByText('Choose 2 years or less.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Show report' }),
  ).toBeDisabled();
});

test('a missed order is listed under what to fix next', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.placeOrder(store);
  await backend.advanceClock(300);

  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await expect(page.getByText('1 missed order')).toBeVisible();
});

test('transactions are grouped by store day', async ({
  store,
  wallet,
  openApp,
}) => {
  await wallet.completeOrder();
  await wallet.advanceDays(1);
  await wallet.createPayout(100);

  const page = await openApp(
    store.retailer,
    'retailer',
    '/wallet/transactions',
  );

  await expect(page.getByRole('heading', { name: /^Today/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Yesterday/ })).toBeVisible();
});

test('scrolling loads the next page of transactions', async ({
  store,
  wallet,
  openApp,
}) => {
  await wallet.completeOrder();
  await Promise.all(Array.from({ length: 55 }, () => wallet.createPayout(1)));
  const page = await openApp(
    store.retailer,
    'retailer',
    '/wallet/transactions',
  );
  await getVisibleText(page, 'Payout to you').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('+$8.40')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the filter leaves only transactions of one type', async ({
  store,
  wallet,
  openApp,
}) => {
  await wallet.refundOrder(await wallet.completeOrder(), 190);
  const page = await openApp(
    store.retailer,
    'retailer',
    '/wallet/transactions',
  );

  await page.getByRole('tab', { name: 'Refunds' }).click();

  await expect(page.getByRole('button', { name: /Order #1001/ })).toHaveText([
    /−\$1\.90/,
  ]);
});

test('a transaction opens its order', async ({ store, wallet, openApp }) => {
  const order = await wallet.completeOrder();
  const page = await openApp(store.retailer, 'retailer', '/wallet');

  await page.getByRole('button', { name: /Order #1001.*Earning/ }).click();

  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('the statement of the chosen range reaches the share sheet', async ({
  store,
  wallet,
  openApp,
}) => {
  await wallet.completeOrder();
  const { today } = await wallet.getWallet();
  const page = await openApp(store.retailer, 'retailer', '/wallet');
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share statement' }).click();
  await page.getByRole('button', { name: 'Share CSV file' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(
    `statement-${addDays(today, -6)}-to-${today}.csv`,
  );
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFDate,.*,Closing balance,,,,7\.56,USD\n$/s,
  );
});
