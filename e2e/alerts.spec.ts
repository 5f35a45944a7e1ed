import { signOut } from './support/accounts';
import {
  expectNotifications,
  expectAlertPlaying,
  relaunchApp,
  setVisibility,
} from './support/device';
import { applyDisplay, TEXT_DISPLAYS } from './support/displays';
import { expect, test } from './support/fixtures';
import { listClippedTexts } from './support/listClippedTexts';
import { getButton, getOrderCard } from './support/locators';

test('the alert rings until no order is pending, whichever device answers', async ({
  backend,
  store,
  openApp,
}) => {
  const [firstOrder, secondOrder] = [
    await backend.placeOrder(store),
    await backend.placeOrder(store),
  ];
  const page = await openApp(store.retailer, 'retailer', '/orders');

  await getButton(getOrderCard(page, firstOrder.number), 'Accept').click();
  await expect(getOrderCard(page, firstOrder.number)).toHaveCount(0);
  await expectAlertPlaying(page, true);

  await backend.advanceOrder(store, secondOrder, 'accepted');
  await expectAlertPlaying(page, false);
});

test('the banner accepts a new order from another screen', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/history');
  const banner = page.getByTestId('pending-order-banner');

  await backend.placeOrder(store);
  await expect(banner.getByRole('timer')).toBeVisible();
  await banner.getByRole('button', { name: 'Accept order 1001' }).click();

  await expect(banner).toBeHidden();
  await expect(getOrderCard(page, '1001')).toContainText('Accepted');
});

test('the banner shows a large amount in full, in Spanish on a small phone', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.placeOrder(store, {
    items: [{ productId: store.products[1].id, qty: 99 }],
  });
  const page = await openApp(store.retailer, 'retailer', '/help');
  const banner = page.getByTestId('pending-order-banner');
  await expect(banner).toBeVisible();

  await applyDisplay(page, TEXT_DISPLAYS.spanish);

  await expect(banner).toContainText('455,40 US$');
  await expect.poll(() => listClippedTexts(page)).toEqual([]);
});

test('a notification disappears when another device answers its order', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  await relaunchApp(page);
  await setVisibility(page, 'hidden');
  const order = await backend.placeOrder(store);
  await expectNotifications(page, ['New order #1001']);
  await expectAlertPlaying(page, true);

  await backend.advanceOrder(store, order, 'accepted');

  await expectNotifications(page, []);
});

test('tapping a notification on a cold start opens its order', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await backend.placeOrder(store);
  const page = await openApp(store.retailer, 'retailer');
  await page.evaluate(
    orderId => sessionStorage.setItem('tappedOrderId', orderId),
    order.id,
  );

  await relaunchApp(page, ({ push }) =>
    push.reportOpen({
      id: 'tapped',
      kind: 'new_order',
      orderId: sessionStorage.tappedOrderId,
    }),
  );

  await expect(
    page.getByRole('heading', { name: 'Order #1001' }),
  ).toBeVisible();
});

test('a picker is told when the order in hand is cancelled, and cannot pick further', async ({
  backend,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(store, 'preparing');
  const page = await openApp(store.picker, 'picker', `/orders/${order.id}`);
  await relaunchApp(page);
  await expect(page.getByRole('checkbox', { disabled: false })).toHaveCount(2);

  await backend.advanceOrder(store, order, 'cancelled');

  await expect(page.getByTestId('notice-banner')).toContainText(
    'Order #1001 was cancelled',
  );
  await expect(page.getByRole('checkbox', { disabled: false })).toHaveCount(0);
});

test('a picker hears of an assignment, and can open it', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.picker, 'picker', '/queue');
  await relaunchApp(page);
  await setVisibility(page, 'hidden');
  await backend.createOrder(store, 'preparing');
  await expectNotifications(page, ['Order #1001 is yours']);

  await page.evaluate(() => {
    const { push } = window.alertServices;
    push.reportOpen(push.notifications[0]!.message);
  });

  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

test('a denied permission shows the Dashboard banner until it is granted in the settings', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  await relaunchApp(page, ({ push }) => {
    push.permission = 'denied';
  });
  const banner = page.getByText(
    'New orders will only appear while the app is open.',
  );
  await expect(banner).toBeVisible();

  await page.getByRole('button', { name: 'Turn on' }).click();

  await expect(banner).toBeHidden();
});

test('the alert settings play a test sound', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help/alerts');

  await page.getByRole('button', { name: 'Play test sound' }).click();

  await expect
    .poll(() => page.evaluate(() => window.alertServices.alertPlayer.playCount))
    .toBe(1);
});

test('a device without background alerts keeps its screen on until that is switched off', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/help/alerts');
  await relaunchApp(page, ({ power }) => {
    power.supportsBackground = false;
  });
  const isKeptAwake = () =>
    page.evaluate(() => window.alertServices.power.isKeptAwake);
  await expect.poll(isKeptAwake).toBe(true);

  await page.getByRole('switch', { name: 'Keep the screen on' }).click();

  await expect.poll(isKeptAwake).toBe(false);
});

test('after store A signs out and store B signs in, nothing of A rings or shows', async ({
  backend,
  store,
  openApp,
}) => {
  const otherStore = await backend.createStore({ name: 'Harbour Grocer' });
  await backend.placeOrder(store, { customerFirstName: 'Zelda' });
  const page = await openApp(store.retailer, 'retailer', '/help');
  await expectAlertPlaying(page, true);
  await signOut(page);
  await page
    .getByLabel('Email', { exact: true })
    .fill(otherStore.retailer.email);
  await page
    .getByLabel('Password', { exact: true })
    .fill(otherStore.retailer.password);
  const tokenResponse = page.waitForResponse('**/api/me');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await tokenResponse;
  await expectAlertPlaying(page, false);
  await setVisibility(page, 'hidden');

  await backend.placeOrder(store, { customerFirstName: 'Zelda' });
  await backend.placeOrder(otherStore);

  await expectNotifications(page, ['New order #1001']);
  await expect(page.getByText('Zelda')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Zelda',
  );
});
