import type { OrderStatus } from '../../src/shared/api/schema.generated';
import { expect } from '../support/fixtures';
import { getOrderCard } from '../support/locators';
import {
  defineScene,
  defineScreenScenes,
  type SceneContext,
} from './defineScene';

async function openOrders(
  { backend, store, openApp }: SceneContext,
  path: string,
  statuses: OrderStatus[],
) {
  const customerNames = [
    'Amira',
    'Tom',
    'Maximiliana-Guadalupe de los Ángeles',
  ];
  for (const [index, status] of statuses.entries()) {
    const order = await backend.placeOrder(store, {
      customerFirstName: customerNames[index],
      items: store.products
        .slice(index)
        .map(({ id }) => ({ productId: id, qty: 2 })),
    });
    await backend.advanceOrder(store, order, status);
  }
  const page = await openApp(store.retailer, 'retailer', path);
  const content =
    statuses.length > 0
      ? getOrderCard(page, '1001')
      : page.getByText('No orders here yet');
  await expect(content.filter({ visible: true })).toBeVisible();
  return page;
}

defineScreenScenes('orders', context =>
  openOrders(context, '/orders', ['pending', 'pending', 'pending']),
);
defineScene('orders-empty', context => openOrders(context, '/orders', []));
defineScene('orders-active', context =>
  openOrders(context, '/orders?tab=active', [
    'accepted',
    'preparing',
    'packed',
  ]),
);

defineScene('orders-reject-invalid', async context => {
  const page = await openOrders(context, '/orders', ['pending']);
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Reject order' }).click();
  return page;
});

defineScreenScenes('history', context =>
  openOrders(context, '/history', ['completed', 'cancelled', 'dispatched']),
);

defineScene('history-no-match', async context => {
  const page = await openOrders(context, '/history', ['completed']);
  await page.getByRole('textbox').fill('Zoe');
  await expect(page.getByText('No matching orders')).toBeVisible();
  return page;
});

defineScene('history-empty', context => openOrders(context, '/history', []));
