import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';
import type { AccountRole } from '../../src/shared/api/schema.generated';
import type { Backend, FixtureStore, Person } from '../support/Backend';
import {
  applyDisplay,
  PHONE,
  SMALL_PHONE,
  TABLET,
  TEXT_DISPLAYS,
  type Display,
} from '../support/displays';
import { expect, test } from '../support/fixtures';
import { listClippedTexts } from '../support/listClippedTexts';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { PROJECT_ROOT } from '../support/paths';

export interface SceneContext {
  backend: Backend;
  store: FixtureStore;
  /** A device on which nobody is signed in. */
  page: Page;
  openApp: (person: Person, role: AccountRole, path?: string) => Promise<Page>;
}

type ArrangeScene = (context: SceneContext) => Promise<Page>;

const LAYOUT_DELAY_MS = 350;

/** Returns a light and a dark display for each of `viewports`, named <theme>.<viewport>. */
export function createThemedDisplays(
  viewports: Record<string, ViewportSize>,
): Record<string, Display> {
  return Object.fromEntries(
    Object.entries(viewports).flatMap(([name, viewport]) => [
      [`light.${name}`, { viewport, colorScheme: 'light' }],
      [`dark.${name}`, { viewport, colorScheme: 'dark' }],
    ]),
  );
}

const DEFAULT_DISPLAYS = {
  ...createThemedDisplays({ 390: PHONE, 320: SMALL_PHONE, tablet: TABLET }),
  ...TEXT_DISPLAYS,
};

/** Saves screenshots/<name>.<display>.png of the page that `arrange` returns, and fails on clipped text. */
export function defineScene(
  name: string,
  arrange: ArrangeScene,
  displays: Record<string, Display> = DEFAULT_DISPLAYS,
): void {
  test(name, async ({ backend, store, page: signedOutPage, openApp }) => {
    const page = await arrange({
      backend,
      store,
      page: signedOutPage,
      openApp,
    });
    for (const [displayName, display] of Object.entries(displays)) {
      await applyDisplay(page, display);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(PROJECT_ROOT, `screenshots/${name}.${displayName}.png`),
      });
      expect.soft(await listClippedTexts(page), displayName).toEqual([]);
    }
  });
}

/** Defines the filled, offline, loading and failed scenes of a screen that `arrange` opens by its path and waits for. */
export function defineScreenScenes(name: string, arrange: ArrangeScene): void {
  defineScene(`${name}-filled`, arrange);
  defineScene(`${name}-offline`, async context => {
    const page = await arrange(context);
    await goOffline(page);
    return page;
  });
  defineScene(`${name}-loading`, async context => {
    const page = await arrange(context);
    await stallRequests(page);
    await reloadWithoutCache(page);
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }).first(),
    ).toBeVisible();
    return page;
  });
  defineScene(`${name}-failed`, async context => {
    const page = await arrange(context);
    await failRequests(page);
    await reloadWithoutCache(page);
    await expect(
      page.getByRole('button', { name: 'Retry' }).first(),
    ).toBeVisible();
    return page;
  });
}

async function reloadWithoutCache(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.keys(localStorage)
      .filter(key => key !== 'session' && !key.startsWith('preference:'))
      .forEach(key => localStorage.removeItem(key));
  });
  await page.reload();
}
