import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { applyDisplay, TEXT_DISPLAYS } from './displays';
import { listClippedTexts } from './listClippedTexts';

const MIN_TARGET_SIZE = 44;
const BLOCKING_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  'button, input, select, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
// The chart's badge and the buttons of its details reach every bar.
const EXEMPT_SELECTOR = '[data-testid=chart-bar]';

async function listViolations(page: Page): Promise<string[]> {
  // The app has no iframe, so axe needs no second page to merge results in.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    );
}

/** Measures layout sizes, which exclude the scale of a control that is being pressed. */
function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .and(page.locator(`:not(${EXEMPT_SELECTOR})`))
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function expectTextFits(page: Page, stateName: string): Promise<void> {
  const viewport = page.viewportSize()!;
  for (const [displayName, display] of Object.entries(TEXT_DISPLAYS)) {
    await applyDisplay(page, display);
    await expect
      .configure({ soft: true })
      .poll(
        async () => [
          ...(await listClippedTexts(page)),
          ...(await listSmallTargets(page)),
        ],
        `layout of ${stateName}, ${displayName}`,
      )
      .toEqual([]);
  }
  await applyDisplay(page, { viewport });
}

/** Checks what `page` shows, in both themes, in Spanish and with large text. A failure names `stateName` and lets the test continue. */
export async function expectAccessible(
  page: Page,
  stateName: string,
): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  expect
    .soft(await listSmallTargets(page), `small targets in ${stateName}`)
    .toEqual([]);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The theme follows the media query in the next frame.
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => setTimeout(resolve)),
        ),
    );
    expect
      .soft(
        await listViolations(page),
        `violations in ${stateName}, ${colorScheme}`,
      )
      .toEqual([]);
  }
  await expectTextFits(page, stateName);
}
