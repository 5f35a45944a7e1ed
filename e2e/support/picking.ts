import type { Page } from '@playwright/test';
import type {
  NewOrder,
  Order,
  OrderStatus,
} from '../../src/shared/api/schema.generated';
import type { Backend, FixtureStore } from './Backend';

/** Creates a delivery of 2 milk, 1 loaf and 6 avocados ($20.40) in `status`. */
export function createGroceryOrder(
  backend: Backend,
  store: FixtureStore,
  status: OrderStatus,
  fields: Partial<NewOrder> = {},
): Promise<Order> {
  const [milk, loaf, avocado] = store.products;
  return backend.createOrder(store, status, {
    items: [
      { productId: milk.id, qty: 2, preference: 'remove' },
      { productId: loaf.id, qty: 1 },
      { productId: avocado.id, qty: 6, note: 'Ready to eat, please' },
    ],
    ...fields,
  });
}

/** Places `count` orders and lets them expire. */
export async function missOrders(
  backend: Backend,
  store: FixtureStore,
  count: number,
): Promise<void> {
  for (let index = 0; index < count; index++) {
    await backend.placeOrder(store);
  }
  await backend.advanceClock(5 * 60);
}

/** Types as a handheld scanner does, into whatever has the focus. */
export async function scanCode(page: Page, code: string): Promise<void> {
  await page.keyboard.type(`${code}\n`);
}
