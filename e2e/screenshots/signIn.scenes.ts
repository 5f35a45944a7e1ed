import { submitSignIn } from '../support/accounts';
import { expect } from '../support/fixtures';
import { API_REQUESTS, stallRequests } from '../support/network';
import { defineScene } from './defineScene';

defineScene('sign-in-empty', async ({ page }) => {
  await page.goto('/sign-in');
  await expect(page.getByText('Sign in to your store')).toBeVisible();
  return page;
});

defineScene('sign-in-invalid', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).click();
  return page;
});

defineScene('sign-in-failed', async ({ page, store }) => {
  await submitSignIn(page, store.picker, 'Retailer');
  await expect(page.getByText('This login is for pickers')).toBeVisible();
  return page;
});

defineScene('sign-in-loading', async ({ page, store }) => {
  await stallRequests(page);
  await submitSignIn(page, store.retailer, 'Retailer');
  return page;
});

defineScene('sign-in-offline', async ({ page, store }) => {
  await page.route(API_REQUESTS, route => route.abort());
  await submitSignIn(page, store.retailer, 'Retailer');
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});
