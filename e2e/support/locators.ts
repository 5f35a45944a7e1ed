import type { FrameLocator, Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the same text on covered and preloaded screens, which are mounted too. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getVisibleByTestId(
  scope: Page | Locator | FrameLocator,
  testId: string,
): Locator {
  return scope.getByTestId(testId).filter({ visible: true });
}

export function getOrderCard(
  scope: Page | FrameLocator,
  orderNumber: string,
): Locator {
  return getVisibleByTestId(scope, `order-${orderNumber}`);
}

/** Returns the part of an order's card that opens the order. */
export function getOrderButton(page: Page, orderNumber: string): Locator {
  return page.getByRole('button', { name: `#${orderNumber} ·` });
}

export function getOfflineBanner(page: Page): Locator {
  return getVisibleText(page, 'Offline, showing last update');
}
