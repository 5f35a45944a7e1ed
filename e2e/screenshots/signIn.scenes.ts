import { expect } from '../support/fixtures';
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
  await page.goto('/sign-in');
  await page.getByLabel('Email').fill(store.picker.email);
  await page
    .getByLabel('Password', { exact: true })
    .fill(store.picker.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('This login is for pickers')).toBeVisible();
  return page;
});
