import { relaunchApp } from '../support/device';
import { expect } from '../support/fixtures';
import { defineScene } from './defineScene';

defineScene('alert-settings-android', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help/alerts');
  await relaunchApp(page, ({ push, power }) => {
    push.permission = 'denied';
    power.hasBatteryExemption = false;
  });
  await expect(page.getByText('Battery saving is on')).toBeVisible();
  return page;
});

defineScene('alert-settings-ios', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help/alerts');
  await relaunchApp(page, ({ power }) => {
    power.supportsBackground = false;
  });
  await expect(page.getByText('Notifications are on')).toBeVisible();
  return page;
});

defineScene('alert-permission-denied', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer');
  await relaunchApp(page, ({ push }) => {
    push.permission = 'denied';
  });
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  return page;
});

defineScene('alert-battery-saving', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer');
  await relaunchApp(page, ({ power }) => {
    power.hasBatteryExemption = false;
  });
  await expect(page.getByRole('button', { name: 'Fix' })).toBeVisible();
  return page;
});

defineScene('alert-pending-order', async ({ backend, store, openApp }) => {
  await backend.placeOrder(store);
  await backend.placeOrder(store, { customerFirstName: 'Tom' });
  const page = await openApp(store.retailer, 'retailer', '/orders?tab=active');
  await expect(page.getByTestId('pending-order-banner')).toBeVisible();
  return page;
});

defineScene(
  'alert-picker-cancellation',
  async ({ backend, store, openApp }) => {
    const order = await backend.createOrder(store, 'preparing');
    const page = await openApp(store.picker, 'picker', `/orders/${order.id}`);
    await relaunchApp(page);
    await backend.advanceOrder(store, order, 'cancelled');
    await expect(page.getByTestId('notice-banner')).toBeVisible();
    return page;
  },
);
