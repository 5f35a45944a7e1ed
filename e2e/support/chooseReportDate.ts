import type { Page } from '@playwright/test';

/** Sets one field of the wallet's open custom range sheet. */
export async function chooseReportDate(
  page: Page,
  label: 'First day' | 'Last day',
  date: string,
): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByTestId('date-time-input').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByTestId('date-time-input').waitFor({ state: 'detached' });
}
