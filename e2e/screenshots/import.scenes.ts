import type { Page } from '@playwright/test';
import { expect } from '../support/fixtures';
import { chooseFile, confirmImport, IMPORT_PATH } from '../support/importFile';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { defineScene, type SceneContext } from './defineScene';

const MIXED_FILE = `Name,SKU,Price,Stock,Category
Greek yoghurt 500 g,1244,2.40,36,Dairy and eggs
Stone-ground organic wholemeal spelt flour from a family mill in the hills 1.5 kg,7710,4.95,18,Pantry
Orange juice 1 L,5120,3.20,41,Drinks
Butter croissant,2207,1.80,22,Bakery
Fresh basil,4885,1.50,9,Fruit and veg
Carrots 1 kg,4562,1.10,60,Fruit and veg
Whole milk 1 L,1180,2.10,58,Dairy and eggs
Fairtrade banana,4011,0.40,184,Fruit and veg
Basmati rice 1 kg,6020,ask,12,Pantry
Greek yoghurt 1 kg,1244,4.20,10,Dairy and eggs
`;
const UNKNOWN_HEADERS_FILE = 'Artikel;Nummer;Preis\nVollmilch;1180;1,99\n';

async function openImport({ store, openApp }: SceneContext): Promise<Page> {
  const page = await openApp(store.retailer, 'retailer', IMPORT_PATH);
  await expect(page.getByText('Files that work')).toBeVisible();
  return page;
}

/** Defines a scene that chooses `file`, runs `act`, and waits for `expectedText`. */
function defineFileScene(
  name: string,
  file: string,
  expectedText: string,
  act?: (page: Page, context: SceneContext) => Promise<unknown>,
): void {
  defineScene(`import-${name}`, async context => {
    const page = await openImport(context);
    await chooseFile(page, file, 'January prices.csv');
    await act?.(page, context);
    await page.getByText(expectedText).last().scrollIntoViewIfNeeded();
    return page;
  });
}

defineScene('import-start', openImport);
defineScene('import-uploading', async context => {
  const page = await openImport(context);
  await stallRequests(page, '**/products/imports');
  await chooseFile(page, MIXED_FILE);
  await expect(page.getByRole('progressbar')).toBeVisible();
  return page;
});
defineFileScene('failed', 'Name,Price\n"Tea,1\n', 'quotation mark');
defineFileScene('preview', MIXED_FILE, 'New products');
defineFileScene('offline', MIXED_FILE, 'Offline, showing', async page => {
  await expect(page.getByText('Row 2')).toBeVisible();
  await goOffline(page);
});
defineFileScene('changed', MIXED_FILE, 'Row 9', page =>
  page.getByRole('tab', { name: 'Changed' }).click(),
);
defineFileScene('skipped', MIXED_FILE, 'Row 11', page =>
  page.getByRole('tab', { name: 'Skipped' }).click(),
);
defineFileScene('all-rows', MIXED_FILE, 'Carrots', page =>
  page.getByRole('button', { name: 'See all' }).click(),
);
defineScene('import-rows-failed', async context => {
  const page = await openImport(context);
  await failRequests(page, '**/rows?*');
  await chooseFile(page, MIXED_FILE);
  await page.getByRole('button', { name: 'See all' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  return page;
});
defineFileScene('unchanged', 'SKU,Price\n1180,1.90\n', 'nothing to add');
defineFileScene('invalid', 'Name,Price\nTea,2\n', 'Enter a', confirmImport);
defineFileScene('unknown-columns', UNKNOWN_HEADERS_FILE, 'Which column');
defineFileScene('column-sheet', UNKNOWN_HEADERS_FILE, 'Column for', page =>
  page.getByRole('button', { name: 'Name Not imported' }).click(),
);
defineFileScene('ambiguous-price', 'Name;Price\nHam;1,800\n', 'What does');
defineFileScene('saving', MIXED_FILE, '60%', async page => {
  await stallRequests(page, '**/confirmation');
  await page.route('**/progress', route =>
    route.fulfill({ json: { percent: 60 } }),
  );
  await confirmImport(page);
});
defineFileScene(
  'result',
  MIXED_FILE,
  'Kept as they were',
  async (page, { backend, store }) => {
    await page.getByRole('switch').click();
    await backend.placeOrder(store);
    await confirmImport(page);
  },
);
