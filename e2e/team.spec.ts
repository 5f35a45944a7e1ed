import type { Page } from '@playwright/test';
import { createUniqueEmail, openMail, submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';

function getMemberRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

async function selectMemberAction(
  page: Page,
  name: string,
  action: string,
): Promise<void> {
  await getMemberRow(page, name).click();
  await page
    .getByRole('dialog', { name, exact: true })
    .getByRole('button', { name: action })
    .click();
}

async function confirmAction(
  page: Page,
  name: string,
  action: string,
): Promise<void> {
  await page
    .getByRole('dialog', { name: `${action} ${name}?` })
    .getByRole('button', { name: action })
    .click();
}

test('a driver is added without an email', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/team');

  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByLabel('Role').selectOption('Driver');
  await page.getByLabel('Name').fill('Ana Costa');
  await page.getByLabel('Phone').fill('020 7946 0018');
  await page.getByRole('button', { name: 'Add driver' }).click();

  await expect(getMemberRow(page, 'Ana Costa')).toContainText('Free');
});

test('a taken email is refused beside its field, and the form keeps its text', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/team/member');
  await page.getByLabel('Name').fill('Theo');
  await page.getByLabel('Email').fill(store.picker.email);
  await page.getByLabel('Phone').fill('020 7946 0018');

  await page.getByRole('button', { name: 'Send invite' }).click();

  await expect(
    page.getByText('This email already has a Pickbay account.'),
  ).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Theo');
});

test('leaving a changed member form asks first', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/team/member');
  await page.getByLabel('Name').fill('Theo');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('an edit shows in the list', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/team');

  await selectMemberAction(page, 'Jonas', 'Edit details');
  await page.getByLabel('Name').fill('Jonas Berg');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(getMemberRow(page, 'Jonas Berg')).toBeVisible();
});

test('an edit of the phone keeps the name that another device saved meanwhile', async ({
  backend,
  store,
  openApp,
}) => {
  const { memberId } = store.picker;
  const page = await openApp(store.retailer, 'retailer', '/team');
  await selectMemberAction(page, 'Jonas', 'Edit details');
  await page.getByLabel('Phone').fill('020 7946 0999');
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  await asRetailer('PATCH', `/team/${memberId}`, { name: 'Jonas Berg' });

  await page.getByRole('button', { name: 'Save changes' }).click();

  await getMemberRow(page, 'Jonas Berg').click();
  await expect(page.getByRole('dialog')).toContainText('020 7946 0999');
});

test('saving an unchanged member returns to the list', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer', '/team');
  await selectMemberAction(page, 'Jonas', 'Edit details');

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(getMemberRow(page, 'Jonas')).toBeVisible();
});

test('a resent invite opens the password page', async ({
  backend,
  store,
  openApp,
  page: mailPage,
}) => {
  const email = createUniqueEmail('theo');
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  await asRetailer('POST', '/team', {
    role: 'picker',
    name: 'Theo',
    phone: '020 7946 0018',
    email,
  });
  await openMail(mailPage, backend, email);
  const page = await openApp(store.retailer, 'retailer', '/team');

  await selectMemberAction(page, 'Theo', 'Resend invite');

  await openMail(mailPage, backend, email, 2);
  await mailPage.getByRole('link').click();
  await expect(
    mailPage.getByText('Welcome to Green Corner Market'),
  ).toBeVisible();
});

test('a blocked deactivation lists the orders, and goes on once they are reassigned', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.createOrder(store, 'preparing');
  await backend.createOrder(store, 'packed');
  const page = await openApp(store.retailer, 'retailer', '/team');

  await selectMemberAction(page, 'Jonas', 'Deactivate');
  const sheet = page.getByRole('dialog', { name: 'Reassign orders first' });
  await expect(sheet.getByText(/^Order #/)).toHaveText([
    'Order #1001',
    'Order #1002',
  ]);
  await sheet.getByRole('button', { name: 'Nadia' }).click();
  await confirmAction(page, 'Jonas', 'Deactivate');

  await expect(getMemberRow(page, 'Jonas')).toContainText('Deactivated');
  await expect(getMemberRow(page, 'Nadia')).toContainText('2 open orders');
});

test('a deactivated picker’s open stream and next request are both refused', async ({
  backend,
  store,
  openApp,
}) => {
  const { accessToken } = await backend.createSession(store.picker, 'picker');
  const fetchAsPicker = (path: string) =>
    fetch(backend.apiUrl + path, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
  const stream = await fetchAsPicker('/orders/stream');
  expect(stream.status).toBe(200);
  const page = await openApp(store.retailer, 'retailer', '/team');

  await selectMemberAction(page, 'Jonas', 'Deactivate');
  await confirmAction(page, 'Jonas', 'Deactivate');

  // The body is complete only once the server has closed the stream.
  expect(await stream.text()).toContain('event: ping');
  expect((await fetchAsPicker('/orders?tab=preparing')).status).toBe(401);
  expect((await fetchAsPicker('/orders/stream')).status).toBe(401);
});

test('a deactivated picker’s app signs out by itself, and cannot sign in again', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.picker, 'picker', '/queue');
  await expect(page.getByRole('tab', { name: 'Preparing' })).toBeVisible();
  const asRetailer = await backend.signIn(store.retailer, 'retailer');

  await asRetailer('PATCH', `/team/${store.picker.memberId}`, {
    active: false,
  });

  await expect(page.getByText('Sign in to your store')).toBeVisible();
  await submitSignIn(page, store.picker, 'Picker');
  await expect(
    page.getByText('Partner account inactive, contact support'),
  ).toBeVisible();
});

test('a deactivated member is reactivated', async ({
  backend,
  store,
  openApp,
}) => {
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  await asRetailer('PATCH', `/team/${store.driver.memberId}`, {
    active: false,
  });
  const page = await openApp(store.retailer, 'retailer', '/team');

  await selectMemberAction(page, 'Diego', 'Reactivate');

  await expect(getMemberRow(page, 'Diego')).toContainText('Free');
});

test('a removed member leaves the list', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/team');

  await selectMemberAction(page, 'Diego', 'Remove from team');
  await confirmAction(page, 'Diego', 'Remove');

  await expect(page.getByText('2 members')).toBeVisible();
  await expect(getMemberRow(page, 'Diego')).toBeHidden();
});
