import type {
  AccountRole,
  OrderStatus,
} from '../../src/shared/api/schema.generated';
import { NARROW_TABLET, TABLET } from '../support/displays';
import { expect } from '../support/fixtures';
import { createGroceryOrder } from '../support/picking';
import { createThemedDisplays, defineScene } from './defineScene';

const TABLET_DISPLAYS = {
  ...createThemedDisplays({ tablet: TABLET, portrait: NARROW_TABLET }),
  spanish: { viewport: NARROW_TABLET, locale: 'es' },
  'large-text': { viewport: TABLET, fontScale: 2 },
};

interface SplitScene {
  role: AccountRole;
  path: string;
  status: OrderStatus;
  hasSelection?: boolean;
}

function defineSplitScene(
  name: string,
  { role, path, status, hasSelection = true }: SplitScene,
): void {
  defineScene(
    `split-${name}`,
    async ({ backend, store, openApp }) => {
      for (const customerFirstName of ['Amira', 'Tom', 'Guadalupe']) {
        await createGroceryOrder(backend, store, status, { customerFirstName });
      }
      const page = await openApp(store[role], role, path);
      await page.setViewportSize(TABLET);
      await expect(page.getByText('No order selected')).toBeVisible();
      const listItem = page.getByRole('button', { name: '#1002 · Tom' });
      await (hasSelection ? listItem.click() : listItem.waitFor());
      return page;
    },
    TABLET_DISPLAYS,
  );
}

defineSplitScene('orders', {
  role: 'retailer',
  path: '/orders',
  status: 'pending',
});
defineSplitScene('no-selection', {
  role: 'retailer',
  path: '/orders?tab=active',
  status: 'accepted',
  hasSelection: false,
});
defineSplitScene('history', {
  role: 'retailer',
  path: '/history',
  status: 'packed',
});
defineSplitScene('queue', {
  role: 'picker',
  path: '/queue',
  status: 'preparing',
});
