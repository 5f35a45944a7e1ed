import type { Page } from '@playwright/test';
import { pickDateTime } from './dateTimePicker';
import { expect } from './fixtures';

/** Sets the ranges of a day that has one range, on the Store screen. */
export async function enterHours(
  page: Page,
  day: string,
  ranges: { open: string; close: string }[],
): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${day}: `) }).click();
  const sheet = page.getByRole('dialog', { name: day });
  for (const [index, { open, close }] of ranges.entries()) {
    if (index > 0) {
      await sheet.getByRole('button', { name: 'Add hours' }).click();
    }
    const getField = (name: RegExp) =>
      sheet.getByRole('button', { name }).nth(index);
    await pickDateTime(getField(/^Opens/), open);
    await pickDateTime(getField(/^Closes/), close);
  }
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
}

export const OVERLAPPING_RANGES = [
  { open: '09:00', close: '13:00' },
  { open: '12:00', close: '18:00' },
];
