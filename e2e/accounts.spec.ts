import type { Page } from '@playwright/test';
import {
  createUniqueEmail,
  inviteRetailer,
  NEW_PASSWORD,
  openMail,
  setPasswordFromMail,
  signOut,
  submitSignIn,
} from './support/accounts';
import type { Backend, Person } from './support/Backend';
import { expect, test } from './support/fixtures';

async function failTenSignIns(backend: Backend, person: Person): Promise<void> {
  for (let index = 0; index < 10; index++) {
    await expect(
      backend.createSession({ ...person, password: 'wrong' }, 'picker'),
    ).rejects.toThrow('401');
  }
}

async function expectPickerQueue(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Preparing' })).toBeVisible();
}

test('a new retailer goes from the invite mail, through the hours, to a picker who signs in from their own invite', async ({
  backend,
  browser,
  page,
}) => {
  const retailerEmail = await inviteRetailer(backend);
  await openMail(page, backend, retailerEmail);
  await setPasswordFromMail(page);
  await submitSignIn(
    page,
    { email: retailerEmail, password: NEW_PASSWORD },
    'Retailer',
  );

  await page.getByRole('button', { name: 'Set hours' }).click();
  await page.getByRole('button', { name: 'Add hours on Monday' }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('button', { name: 'Copy to all days' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('1 of 3 done')).toBeVisible();

  const pickerEmail = createUniqueEmail('theo');
  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('button', { name: 'Add your first picker' }).click();
  await page.getByLabel('Name').fill('Theo');
  await page.getByLabel('Email').fill(pickerEmail);
  await page.getByLabel('Phone').fill('020 7946 0018');
  await page.getByRole('button', { name: 'Send invite' }).click();
  const pickerRow = page.getByRole('button', { name: /^Theo/ });
  await expect(pickerRow).toContainText('Invite sent');

  const pickerPage = await browser.newPage();
  await openMail(pickerPage, backend, pickerEmail);
  await setPasswordFromMail(pickerPage);
  await submitSignIn(
    pickerPage,
    { email: pickerEmail, password: NEW_PASSWORD },
    'Picker',
  );

  await expectPickerQueue(pickerPage);
  await expect(pickerRow).toContainText('Free');
  await pickerPage.close();
});

test('a forgotten password is reset by mail, which signs other devices out', async ({
  backend,
  store,
  openApp,
  page,
}) => {
  const otherDevice = await openApp(store.picker, 'picker', '/queue');
  await expectPickerQueue(otherDevice);
  await page.goto('/sign-in');
  await page.getByLabel('Email').fill(store.picker.email);

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await openMail(page, backend, store.picker.email);
  await setPasswordFromMail(page);
  await submitSignIn(
    page,
    { ...store.picker, password: NEW_PASSWORD },
    'Picker',
  );

  await expectPickerQueue(page);
  await expect(otherDevice.getByText('Sign in to your store')).toBeVisible();
});

test('a used link offers to send a new one', async ({ backend, page }) => {
  const email = await inviteRetailer(backend);
  await openMail(page, backend, email);
  await setPasswordFromMail(page);

  await page.reload();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send a new link' }).click();

  await expect(
    page.getByRole('heading', { name: 'Check your email' }),
  ).toBeVisible();
  await openMail(page, backend, email, 2);
});

test('the password page puts the token in no request’s URL or referrer', async ({
  backend,
  page,
}) => {
  await openMail(page, backend, await inviteRetailer(backend));
  const loggableValues: string[] = [];
  page.on('request', request =>
    loggableValues.push(request.url(), request.headers().referer ?? ''),
  );

  await setPasswordFromMail(page);

  const [, token] = page.url().split('#token=');
  expect(loggableValues.join()).toContain('/auth/link/redeem');
  expect(loggableValues.join()).not.toContain(token);
});

test('a changed password works at the next sign-in', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.picker, 'picker', '/help/password');

  await page.getByLabel('Current password').fill(store.picker.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expectPickerQueue(page);
  const session = await backend.createSession(
    { ...store.picker, password: NEW_PASSWORD },
    'picker',
  );
  expect(session.account.email).toBe(store.picker.email);
});

test('after ten failures the sign-in screen says how long to wait', async ({
  backend,
  store,
  page,
}) => {
  await failTenSignIns(backend, store.picker);

  await submitSignIn(page, store.picker, 'Picker');

  await expect(
    page.getByText(/Too many failed attempts. Try again in 15 min/),
  ).toBeVisible();
});

test('a stranger’s failures do not block a device that has signed in before', async ({
  backend,
  store,
  page,
}) => {
  await submitSignIn(page, store.picker, 'Picker');
  await expectPickerQueue(page);
  await page.goto('/help');
  await signOut(page);
  await expect(page.getByText('Sign in to your store')).toBeVisible();
  await failTenSignIns(backend, store.picker);

  await submitSignIn(page, store.picker, 'Picker');

  await expectPickerQueue(page);
});
