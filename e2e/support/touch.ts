import type { Locator } from '@playwright/test';

export interface Finger {
  touch(): Promise<unknown>;
  release(): Promise<unknown>;
}

/** Returns a finger over the centre of `control`. Unlike Locator.tap, it can rest there, and runs no script in the page. */
export async function createFinger(control: Locator): Promise<Finger> {
  const page = control.page();
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  return {
    touch: () =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
      }),
    release: () =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      }),
  };
}
