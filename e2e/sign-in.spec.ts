import { signOut, submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getOrderCard } from './support/locators';

test('check 1: role mismatch, a picker who signs in as a retailer gets an error and no retailer screen', async ({
  page,
  store,
}) => {
  await submitSignIn(page, store.picker, 'Retailer');

  await expect(page.getByText('This login is for pickers')).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Orders/ })).toHaveCount(0);
});

test('a picker who signs in sees their queue', async ({ page, store }) => {
  await submitSignIn(page, store.picker, 'Picker');

  await expect(page.getByRole('heading', { name: 'My orders' })).toBeVisible();
});

test('a wrong password is reported, and the email is kept', async ({
  page,
  store,
}) => {
  await submitSignIn(
    page,
    { ...store.retailer, password: 'wrong' },
    'Retailer',
  );

  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue(
    store.retailer.email,
  );
});

test('the session survives a restart after the access token has expired', async ({
  backend,
  page,
  store,
}) => {
  await submitSignIn(page, store.retailer, 'Retailer');
  await expect(page.getByText('Today’s earnings')).toBeVisible();
  await backend.advanceClock(3600);
  await backend.placeOrder(store);

  await page.reload();

  await expect(getOrderCard(page, '1001')).toBeVisible();
});

test('a sign-out survives a restart', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help');
  await signOut(page);
  await expect(page.getByText('Sign in to your store')).toBeVisible();

  await page.goto('/home');

  await expect(page.getByText('Sign in to your store')).toBeVisible();
});
