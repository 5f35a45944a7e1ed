import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';
import type { AccountRole } from '../../src/shared/api/schema.generated';
import type { Backend, FixtureStore, Person } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { PROJECT_ROOT } from '../support/paths';

export interface SceneContext {
  backend: Backend;
  store: FixtureStore;
  /** A device on which nobody is signed in. */
  page: Page;
  openApp: (person: Person, role: AccountRole, path?: string) => Promise<Page>;
}

type ArrangeScene = (context: SceneContext) => Promise<Page>;

const VIEWPORTS = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 640 },
  tablet: { width: 1024, height: 768 },
};
const LAYOUT_DELAY_MS = 350;
const API_REQUESTS = '**/api/**';

/** Saves screenshots/<name>.<theme>.<viewport>.png of the page that `arrange` returns. */
export function defineScene(
  name: string,
  arrange: ArrangeScene,
  viewports: Record<string, ViewportSize> = VIEWPORTS,
): void {
  test(name, async ({ backend, store, page: signedOutPage, openApp }) => {
    const page = await arrange({
      backend,
      store,
      page: signedOutPage,
      openApp,
    });
    for (const [viewportName, viewport] of Object.entries(viewports)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({
          path: path.join(
            PROJECT_ROOT,
            `screenshots/${name}.${colorScheme}.${viewportName}.png`,
          ),
        });
      }
    }
  });
}

/** Defines the filled, offline, loading and failed scenes of a screen that `arrange` opens by its path and waits for. */
export function defineScreenScenes(name: string, arrange: ArrangeScene): void {
  defineScene(`${name}-filled`, arrange);
  defineScene(`${name}-offline`, async context => {
    const page = await arrange(context);
    await page.context().setOffline(true);
    await expect(
      page.getByText('Offline, showing last update').filter({ visible: true }),
    ).toBeVisible();
    return page;
  });
  defineScene(`${name}-loading`, async context => {
    const page = await arrange(context);
    await page.route(API_REQUESTS, () => undefined);
    await reloadWithoutCache(page);
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }).first(),
    ).toBeVisible();
    return page;
  });
  defineScene(`${name}-failed`, async context => {
    const page = await arrange(context);
    await page.route(API_REQUESTS, route =>
      route.fulfill({
        status: 500,
        json: { code: 'internal', message: '', fieldErrors: [] },
      }),
    );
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
