import { signOut } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a picker’s message becomes an open ticket', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.picker, 'picker', '/queue');
  await page.getByRole('button', { name: 'Help' }).click();
  await page.getByRole('button', { name: /Contact support/ }).click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Scanner');
  await page.getByRole('textbox', { name: 'Message' }).fill('It beeps twice.');

  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(
    page.getByRole('button', { name: /Scanner.*Open/ }),
  ).toBeVisible();
});

test('a message without a subject is refused and kept', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/help/support');
  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('The payout is missing.');

  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(page.getByText('This can’t be empty.')).toBeVisible();
  await expect(message).toHaveValue('The payout is missing.');
});

for (const { link, heading } of [
  { link: 'Terms', heading: 'Who can use Pickbay' },
  { link: 'Privacy', heading: 'Who holds your data' },
]) {
  test(`${link} opens before sign-in`, async ({ page }) => {
    await page.goto('/sign-in');

    await page.getByRole('button', { name: link }).click();

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  });
}

test('the chosen theme survives a restart', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help');
  await page.getByText('Dark', { exact: true }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Help' })).toHaveCSS(
    'color',
    'rgb(248, 250, 252)',
  );
});

test('signing out returns to sign-in', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help');

  await signOut(page);

  await expect(page.getByText('Sign in to your store')).toBeVisible();
});
