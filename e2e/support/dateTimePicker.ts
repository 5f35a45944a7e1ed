import type { Locator } from '@playwright/test';
import { expect } from './fixtures';

/** Opens `field`'s picker and confirms `value`, which is HH:MM or YYYY-MM-DD. */
export async function pickDateTime(
  field: Locator,
  value: string,
): Promise<void> {
  const page = field.page();
  const input = page.getByTestId('date-time-input');
  await field.click();
  await input.fill(value);
  await page
    .getByRole('dialog')
    .filter({ has: input })
    .getByRole('button', { name: 'Done' })
    .click();
  await expect(input).toBeHidden();
}
