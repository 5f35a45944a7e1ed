import type { Page } from '@playwright/test';
import { expect } from '../support/fixtures';
import {
  defineScene,
  defineScreenScenes,
  type SceneContext,
} from './defineScene';

async function openHelp({ store, openApp }: SceneContext): Promise<Page> {
  const page = await openApp(store.retailer, 'retailer', '/help');
  await expect(page.getByText('Appearance')).toBeVisible();
  return page;
}

async function openTickets({
  backend,
  store,
  openApp,
}: SceneContext): Promise<Page> {
  const asPicker = await backend.signIn(store.picker, 'picker');
  for (const subject of ['Wrong aisle on a product', 'Scanner beeps twice']) {
    await asPicker('POST', '/support', {
      subject,
      message: 'It started this morning, on order #1042.',
    });
  }
  const page = await openApp(store.picker, 'picker', '/help/support');
  await expect(page.getByText('Scanner beeps twice')).toBeVisible();
  return page;
}

defineScene('help', openHelp);
defineScene('help-sign-out', async context => {
  const page = await openHelp(context);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});

defineScreenScenes('support', openTickets);
defineScene('support-ticket', async context => {
  const page = await openTickets(context);
  await page.getByText('Scanner beeps twice').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});
defineScene('support-discard', async context => {
  const page = await openTickets(context);
  await page.getByLabel('Subject').fill('Scanner');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});
defineScene('support-invalid', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/help/support');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByText('This can’t be empty.')).toHaveCount(2);
  return page;
});

for (const name of ['terms', 'privacy']) {
  defineScene(name, async ({ page }) => {
    await page.goto(`/${name}`);
    await expect(page.getByText('In short')).toBeVisible();
    return page;
  });
}
