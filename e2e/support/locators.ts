import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the same text on the screens behind the current one, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getOrderCard(page: Page, orderNumber: string): Locator {
  return page.getByTestId(`order-${orderNumber}`).filter({ visible: true });
}

export function getOfflineBanner(page: Page): Locator {
  return getVisibleText(page, 'Offline, showing last update');
}
