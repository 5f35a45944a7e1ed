import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Backend } from './Backend';
import { getButton } from './locators';

export interface ReceivedMail {
  to: string;
  text: string;
  html: string;
}

export const NEW_PASSWORD = 'correct horse battery';

/** Returns an address that no other test on the worker's server uses. */
export function createUniqueEmail(name: string): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.test`;
}

/** Has the marketplace create Harbour Foods, and returns its invited retailer's address. */
export async function inviteRetailer(backend: Backend): Promise<string> {
  const retailerEmail = createUniqueEmail('ines');
  await backend.sendAsMarketplace('POST', '/marketplace/stores', {
    name: 'Harbour Foods',
    timezone: 'Europe/London',
    currency: 'GBP',
    feeBasisPoints: 1000,
    retailerName: 'Ines',
    retailerEmail,
  });
  return retailerEmail;
}

/** Waits for the `mailCount`th mail to `address`, and shows its HTML in `page`. */
export async function openMail(
  page: Page,
  backend: Backend,
  address: string,
  mailCount = 1,
): Promise<void> {
  const listMail = async () =>
    (
      await backend.sendAsMarketplace<ReceivedMail[]>('GET', '/dev/mail')
    ).filter(({ to }) => to === address);
  await expect.poll(listMail).toHaveLength(mailCount);
  await page.goto('about:blank');
  await page.setContent((await listMail())[mailCount - 1].html);
}

/** Follows the link of the mail that `page` shows, and saves NEW_PASSWORD. */
export async function setPasswordFromMail(page: Page): Promise<void> {
  await page.getByRole('link').click();
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(
    page.getByRole('heading', { name: 'You’re all set' }),
  ).toBeVisible();
}

/** Opens, fills in and submits the sign-in screen. */
export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
  role: 'Retailer' | 'Picker',
): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('tab', { name: role }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Signs out from the Help screen, which `page` must show. */
export async function signOut(page: Page): Promise<void> {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
}
