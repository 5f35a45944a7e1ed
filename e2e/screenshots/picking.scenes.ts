import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type {
  AccountRole,
  OrderItemUpdate,
  OrderStatus,
} from '../../src/shared/api/schema.generated';
import { expect } from '../support/fixtures';
import {
  getButton,
  getOrderCard,
  getVisibleByTestId,
} from '../support/locators';
import { createGroceryOrder, missOrders, scanCode } from '../support/picking';
import {
  defineScene,
  defineScreenScenes,
  type SceneContext,
} from './defineScene';

interface OrderScene {
  role: AccountRole;
  status?: OrderStatus;
  /** The picker marks the avocados unavailable, or the retailer substitutes two of them. */
  avocados?: 'unavailable' | 'substituted';
  isLate?: boolean;
}

async function openOrder(
  { backend, store, openApp }: SceneContext,
  { role, status = 'preparing', avocados, isLate }: OrderScene,
): Promise<Page> {
  const order = await createGroceryOrder(backend, store, status, {
    deliveryNote: 'Ring twice',
  });
  if (avocados) {
    const editor = avocados === 'unavailable' ? 'picker' : 'retailer';
    const update: OrderItemUpdate =
      avocados === 'unavailable'
        ? { unavailable: true }
        : { foundQty: 4, substitute: { productId: store.products[3].id } };
    const sendRequest = await backend.signIn(store[editor], editor);
    await sendRequest(
      'PATCH',
      `/orders/${order.id}/items/${order.items[2].id}`,
      update,
    );
  }
  if (isLate) {
    await backend.advanceClock(26 * 60);
  }
  const page = await openApp(store[role], role, `/orders/${order.id}`);
  await expect(getVisibleByTestId(page, 'order-status')).toBeVisible();
  return page;
}

function defineOrderScene(
  name: string,
  scene: OrderScene,
  buttonNames: string[] = [],
): void {
  defineScene(name, async context => {
    const page = await openOrder(context, scene);
    for (const buttonName of buttonNames) {
      await getButton(page, buttonName).click();
    }
    return page;
  });
}

defineScreenScenes('order', context =>
  openOrder(context, {
    role: 'retailer',
    status: 'packed',
    avocados: 'substituted',
  }),
);
defineOrderScene('order-pending', { role: 'retailer', status: 'pending' });
defineOrderScene('order-accepted', { role: 'retailer', status: 'accepted' });
defineOrderScene('order-cancelled', { role: 'retailer', status: 'cancelled' });
defineOrderScene('order-dispatched', {
  role: 'retailer',
  status: 'dispatched',
});
defineOrderScene('order-completed', { role: 'retailer', status: 'completed' });
defineOrderScene('order-cancellation', { role: 'retailer' }, ['Cancel order']);
defineScene('order-missing', async ({ store, openApp }) => {
  const page = await openApp(store.picker, 'picker', `/orders/${randomUUID()}`);
  await expect(page.getByText('This order isn’t available')).toBeVisible();
  return page;
});
defineScene('order-assignment-empty', async context => {
  const { backend, store } = context;
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  await asRetailer('PATCH', `/team/${store.driver.memberId}`, {
    active: false,
  });
  const page = await openOrder(context, { role: 'retailer' });
  await getButton(page, 'Assign driver').last().click();
  await expect(getButton(page, 'Go to Team')).toBeVisible();
  return page;
});
defineScene('order-substitute-no-match', async context => {
  const page = await openOrder(context, {
    role: 'retailer',
    avocados: 'unavailable',
  });
  await getButton(page, 'Substitute').click();
  await page.getByLabel('Search all products').fill('quince');
  await expect(page.getByText('No match in stock')).toBeVisible();
  return page;
});
defineScene(
  'order-found-quantity-invalid',
  async ({ backend, store, openApp }) => {
    const order = await backend.createOrder(store, 'accepted', {
      items: [{ productId: store.products[2].id, qty: 40 }],
    });
    const page = await openApp(
      store.retailer,
      'retailer',
      `/orders/${order.id}`,
    );
    await getButton(page, 'Options for Ripe avocado').click();
    await page.getByRole('button', { name: 'Found fewer' }).click();
    await getButton(page, 'Save changes').click();
    await expect(page.getByText('Enter a number from 1 to 39.')).toBeVisible();
    return page;
  },
);
defineOrderScene('order-assignment', { role: 'retailer', status: 'accepted' }, [
  'Assign picker',
]);
defineOrderScene('order-decision', {
  role: 'retailer',
  avocados: 'unavailable',
});
defineOrderScene(
  'order-found-quantity',
  { role: 'retailer', avocados: 'unavailable' },
  ['Found fewer'],
);
defineOrderScene(
  'order-substitute',
  { role: 'retailer', avocados: 'unavailable' },
  ['Substitute'],
);
defineOrderScene(
  'order-item-options',
  { role: 'retailer', avocados: 'substituted' },
  ['Options for Ripe avocado'],
);
defineScene('order-timeline', async context => {
  const page = await openOrder(context, {
    role: 'retailer',
    avocados: 'substituted',
  });
  await getButton(page, 'Add 5 minutes').click();
  await getVisibleByTestId(page, 'order-timeline').scrollIntoViewIfNeeded();
  return page;
});

defineScreenScenes('checklist', async context => {
  const page = await openOrder(context, {
    role: 'picker',
    avocados: 'substituted',
  });
  await page.getByRole('checkbox', { name: 'Sourdough' }).click();
  await scanCode(page, '4046');
  return page;
});
defineOrderScene('checklist-item-options', { role: 'picker' }, [
  'Options for Ripe avocado',
]);
defineScene('checklist-last-item', async ({ backend, store, openApp }) => {
  const order = await backend.createOrder(store, 'preparing', {
    items: [{ productId: store.products[2].id, qty: 1 }],
  });
  const page = await openApp(store.picker, 'picker', `/orders/${order.id}`);
  await getButton(page, 'Options for Ripe avocado').click();
  await expect(getButton(page, 'Cancel order')).toBeVisible();
  return page;
});
defineOrderScene('checklist-packed', { role: 'picker', status: 'packed' });
defineScene('checklist-wrong-scan', async context => {
  const page = await openOrder(context, {
    role: 'picker',
    avocados: 'unavailable',
    isLate: true,
  });
  await scanCode(page, '5000112637922');
  return page;
});

defineScreenScenes('queue', async ({ backend, store, openApp }) => {
  await createGroceryOrder(backend, store, 'preparing');
  await backend.advanceClock(26 * 60);
  await createGroceryOrder(backend, store, 'preparing', {
    customerFirstName: 'Tom',
    fulfilment: 'pickup',
  });
  const page = await openApp(store.picker, 'picker', '/queue');
  await expect(getOrderCard(page, '1002')).toBeVisible();
  return page;
});
defineScene('queue-empty', async ({ store, openApp }) => {
  const page = await openApp(store.picker, 'picker', '/queue');
  await expect(page.getByText('No orders here yet')).toBeVisible();
  return page;
});

defineScreenScenes('automation', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/store/automation');
  await expect(page.getByRole('switch').first()).toBeVisible();
  return page;
});

for (const [name, autoPause] of [
  ['unattended-offer', false],
  ['unattended-paused', true],
] as const) {
  defineScene(name, async ({ backend, store, openApp }) => {
    const asRetailer = await backend.signIn(store.retailer, 'retailer');
    await asRetailer('PATCH', '/store/automation', { autoPause });
    await missOrders(backend, store, 3);
    const page = await openApp(store.retailer, 'retailer');
    await expect(page.getByTestId('unattended-notice')).toBeVisible();
    return page;
  });
}
