import type { Locator } from '@playwright/test';

export interface TouchInput {
  start(): Promise<unknown>;
  end(): Promise<unknown>;
}

/** Returns a touch input at the centre of `control`. Unlike Locator.tap, it can be held, and runs no script in the page. */
export async function createTouchInput(control: Locator): Promise<TouchInput> {
  const page = control.page();
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  return {
    start: () =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
      }),
    end: () =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      }),
  };
}
