import {
  inviteRetailer,
  openMail,
  setPasswordFromMail,
} from '../support/accounts';
import { expect } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { defineScene } from './defineScene';

defineScene('forgot-password-empty', async ({ page }) => {
  await page.goto('/forgot-password');
  await expect(page.getByText('Send reset link')).toBeVisible();
  return page;
});

defineScene('forgot-password-failed', async ({ page }) => {
  await failRequests(page);
  await page.goto('/forgot-password?email=maria@example.test');
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('forgot-password-sending', async ({ page }) => {
  await stallRequests(page);
  await page.goto('/forgot-password?email=maria@example.test');
  const button = page.getByRole('button', { name: 'Send reset link' });
  await button.click();
  await expect(button).toHaveAttribute('aria-busy', 'true');
  return page;
});

defineScene('forgot-password-offline', async ({ page }) => {
  await page.goto('/forgot-password?email=maria@example.test');
  await expect(page.getByText('Send reset link')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('forgot-password-invalid', async ({ page }) => {
  await page.goto('/forgot-password?email=maria');
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Enter an email address like')).toBeVisible();
  return page;
});

defineScene('forgot-password-sent', async ({ page, store }) => {
  await page.goto(`/forgot-password?email=${store.retailer.email}`);
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  return page;
});

defineScene('change-password-offline', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help/password');
  await expect(page.getByLabel('New password')).toBeVisible();
  await goOffline(page);
  return page;
});

defineScene('change-password-failed', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help/password');
  await page.getByLabel('Current password').fill(store.retailer.password);
  await page.getByLabel('New password').fill('a long new password');
  await failRequests(page);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(
    page.getByText('Something went wrong on our side'),
  ).toBeVisible();
  return page;
});

defineScene('change-password-invalid', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help/password');
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('a long new password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(
    page.getByText('That isn’t your current password.'),
  ).toBeVisible();
  return page;
});

defineScene('invite-mail', async ({ backend, page }) => {
  await openMail(page, backend, await inviteRetailer(backend));
  return page;
});

defineScene('invite-page-invalid', async ({ backend, page }) => {
  await openMail(page, backend, await inviteRetailer(backend));
  await page.getByRole('link').click();
  await page.getByLabel('New password').fill('short');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  return page;
});

defineScene('invite-page-done', async ({ backend, page }) => {
  await openMail(page, backend, await inviteRetailer(backend));
  await setPasswordFromMail(page);
  return page;
});

defineScene('invite-page-expired', async ({ backend, page }) => {
  await page.goto(`${backend.apiUrl}/account/invite#token=unknown`);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  return page;
});
