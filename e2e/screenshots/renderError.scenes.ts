import { expect } from '../support/fixtures';
import { defineScene } from './defineScene';

defineScene('render-error', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/orders');
  // The Team screen throws on a response that breaks the API's contract.
  await page.route('**/api/team', route => route.fulfill({ json: 0 }));
  await page.goto('/team');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  return page;
});
