import { test as base, type BrowserContext, type Page } from '@playwright/test';
import type { AccountRole, Order } from '../../src/shared/api/schema.generated';
import { Backend, type FixtureStore, type Person } from './Backend';
import { getOrderCard, getVisibleText } from './locators';
import { startStack, type Stack } from './startStack';

export { expect } from '@playwright/test';

interface TestFixtures {
  backend: Backend;
  /** A new store that is open all day, with a team and six products. */
  store: FixtureStore;
  /** Opens the app at `path` on a device of its own, already signed in. */
  openApp: (person: Person, role: AccountRole, path?: string) => Promise<Page>;
  /** The retailer's Orders tab, which has loaded and has no order. */
  emptyOrderList: Page;
  /** The retailer's Orders tab, which shows one pending order. */
  pendingOrderList: { page: Page; order: Order };
}

/** Each worker has a server and a clock of its own, and each test a store of its own. */
export const test = base.extend<TestFixtures, { stack: Stack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ stack }, provide) => provide(stack.previewUrl),
  backend: ({ stack }, provide) => provide(new Backend(stack.apiUrl)),
  store: async ({ backend }, provide) => provide(await backend.createStore()),
  openApp: async ({ backend, browser, stack }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (person, role, path = '/home') => {
      const session = {
        name: 'session',
        value: JSON.stringify(await backend.createSession(person, role)),
      };
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: stack.previewUrl, localStorage: [session] }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    base.expect(pageErrors).toEqual([]);
  },
  emptyOrderList: async ({ store, openApp }, provide) => {
    const page = await openApp(store.retailer, 'retailer', '/orders');
    await getVisibleText(page, 'No orders here yet').waitFor();
    await provide(page);
  },
  pendingOrderList: async ({ backend, store, openApp }, provide) => {
    const order = await backend.placeOrder(store);
    const page = await openApp(store.retailer, 'retailer', '/orders');
    await getOrderCard(page, order.number).waitFor();
    await provide({ page, order });
  },
});
