import type { Page } from '@playwright/test';

/** The long names in the fixtures, which a row may shorten, and addresses, which may wrap anywhere. */
const UNBOUNDED_TEXT = /Maximiliana|Genovese|Stone-ground|\w@\w/;

/** Lists each visible text that is truncated, overflows its container, or wraps inside a word. */
export async function listClippedTexts(page: Page): Promise<string[]> {
  const faults = await page.evaluate(() => {
    const TOLERANCE = 1.5;

    function isTruncated(element: Element): boolean {
      return (
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + 2 * TOLERANCE)
      );
    }

    /** Compares with each ancestor up to the first that scrolls sideways. */
    function overflowsAncestor(element: Element): boolean {
      const { left, right } = element.getBoundingClientRect();
      for (
        let parent = element.parentElement;
        parent && getComputedStyle(parent).overflowX !== 'auto';
        parent = parent.parentElement
      ) {
        const { position, display } = getComputedStyle(parent);
        const bounds = parent.getBoundingClientRect();
        if (
          display !== 'contents' &&
          (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE)
        ) {
          return true;
        }
        if (position === 'absolute') {
          break;
        }
      }
      return false;
    }

    function wrapsInsideWord(node: Node): boolean {
      const words = (node.textContent ?? '').matchAll(/[\p{L}\d$.,:]+/gu);
      return [...words].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ y }) => y)).size > 1;
      });
    }

    return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter(element => element.checkVisibility({ visibilityProperty: true }))
      .flatMap(element =>
        [
          isTruncated(element) && 'truncated',
          overflowsAncestor(element) && 'overflowing',
          [...element.childNodes]
            .filter(node => node.nodeType === Node.TEXT_NODE)
            .some(wrapsInsideWord) && 'split word',
        ]
          .filter(Boolean)
          .map(fault => `${fault}: ${element.textContent}`),
      );
  });
  return faults.filter(fault => !UNBOUNDED_TEXT.test(fault));
}
