import { randomUUID } from 'node:crypto';
import { createUniqueEmail } from '../support/accounts';
import { expect } from '../support/fixtures';
import {
  defineScene,
  defineScreenScenes,
  type SceneContext,
} from './defineScene';

async function openTeam({ backend, store, openApp }: SceneContext) {
  const asRetailer = await backend.signIn(store.retailer, 'retailer');
  const phone = '020 7946 0018';
  await asRetailer('POST', '/team', {
    role: 'picker',
    name: 'Maximiliana-Guadalupe de los Ángeles Featherstonehaugh',
    phone,
    email: createUniqueEmail('max'),
  });
  const { id } = await asRetailer<{ id: string }>('POST', '/team', {
    role: 'driver',
    name: 'Ana Costa',
    phone,
  });
  await asRetailer('PATCH', `/team/${id}`, { active: false });
  await backend.createOrder(store, 'preparing');
  await backend.createOrder(store, 'packed', { customerFirstName: 'Tom' });
  const page = await openApp(store.retailer, 'retailer', '/team');
  await expect(page.getByText('Free right now')).toBeVisible();
  return page;
}

async function openMemberSheet(
  context: SceneContext,
  name: RegExp,
  action?: string,
) {
  const page = await openTeam(context);
  await page.getByRole('button', { name }).click();
  if (action) {
    await page
      .getByRole('dialog')
      .getByRole('button', { name: action })
      .click();
  }
  return page;
}

defineScreenScenes('team', openTeam);

defineScene('team-empty', async ({ backend, openApp }) => {
  const store = await backend.createStore({ isEmpty: true });
  const page = await openApp(store.retailer, 'retailer', '/team');
  await expect(page.getByText('Build your team')).toBeVisible();
  return page;
});

defineScene('team-options', context =>
  openMemberSheet(context, /^Maximiliana/),
);
defineScene('team-options-deactivated', context =>
  openMemberSheet(context, /^Ana Costa/),
);
defineScene('team-remove', context =>
  openMemberSheet(context, /^Nadia/, 'Remove from team'),
);
defineScene('team-reassign', async context => {
  const page = await openMemberSheet(context, /^Jonas/, 'Deactivate');
  await expect(page.getByText('Reassign to')).toBeVisible();
  return page;
});

defineScene('member-add', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/team/member');
  await expect(page.getByLabel('Name')).toBeVisible();
  return page;
});

defineScene('member-add-invalid', async ({ store, openApp }) => {
  const page = await openApp(store.retailer, 'retailer', '/team/member');
  await page.getByRole('button', { name: 'Send invite' }).click();
  return page;
});

defineScene('member-missing', async ({ store, openApp }) => {
  const page = await openApp(
    store.retailer,
    'retailer',
    `/team/member?memberId=${randomUUID()}`,
  );
  await expect(page.getByText('Member not found')).toBeVisible();
  return page;
});

defineScreenScenes('member-edit', async ({ store, openApp }) => {
  const page = await openApp(
    store.retailer,
    'retailer',
    `/team/member?memberId=${store.picker.memberId}`,
  );
  await expect(page.getByLabel('Name')).toHaveValue('Jonas');
  return page;
});
