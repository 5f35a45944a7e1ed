import type { Page } from '@playwright/test';

export const IMPORT_PATH = '/inventory/import';

/** Picks a file with `content` on the import screen. */
export async function chooseFile(
  page: Page,
  content: string | Buffer,
  name = 'products.csv',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

export async function confirmImport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Import products' }).click();
}

export async function selectColumn(
  page: Page,
  fieldLabel: string,
  header: string,
): Promise<void> {
  await page
    .getByRole('button', { name: `${fieldLabel} Not imported` })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: header }).click();
  await page.getByRole('button', { name: `${fieldLabel} ${header}` }).waitFor();
}
