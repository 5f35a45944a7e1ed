import type { Page, ViewportSize } from '@playwright/test';
import type { TextSettings } from '../../dev/testing/exposeTextSettings';

/** The settings of a device that change how a screen is laid out or coloured. */
export interface Display extends Partial<TextSettings> {
  viewport: ViewportSize;
  colorScheme?: 'light' | 'dark';
}

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
export const TABLET = { width: 1024, height: 768 };
export const NARROW_TABLET = { width: 680, height: 1024 };

/** The displays on which text has the least room. They are tall, so that they show what a phone scrolls to. */
export const TEXT_DISPLAYS: Record<string, Display> = {
  spanish: { viewport: { width: 320, height: 1400 }, locale: 'es' },
  'large-text': { viewport: { width: 390, height: 1400 }, fontScale: 2 },
  'spanish-large-text': {
    viewport: { width: 390, height: 1400 },
    locale: 'es',
    fontScale: 2,
  },
};

/** The pages of the server, such as the invite page, have no text settings. */
export async function applyDisplay(
  page: Page,
  { viewport, colorScheme = 'light', locale = 'en-US', fontScale = 1 }: Display,
): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(settings => window.setTextSettings?.(settings), {
    locale,
    fontScale,
  });
}
