import type { Page } from '@playwright/test';

/** A row may shorten the long names in the fixtures, and an email address may wrap anywhere. */
const ACCEPTED_FAULT =
  /^(truncated|split word): .*(Maximiliana|Genovese|Stone-ground|\w@\w)/;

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

    /** Returns each word's rectangles, of which there is one for each line that it is on. */
    function measureWords(element: Element): DOMRect[][] {
      return [...element.childNodes]
        .filter(node => node instanceof Text)
        .flatMap(node =>
          [...node.data.matchAll(/[\p{L}\d$.,:]+/gu)].map(
            ({ 0: word, index }) => {
              const range = new Range();
              range.setStart(node, index);
              range.setEnd(node, index + word.length);
              return [...range.getClientRects()];
            },
          ),
        );
    }

    /** Returns the boxes around `element`, up to one that is positioned or scrolls sideways. */
    function measureContainers({ parentElement: parent }: Element): DOMRect[] {
      if (!parent) {
        return [];
      }
      const { display, overflowX, position } = getComputedStyle(parent);
      if (overflowX === 'auto') {
        return [];
      }
      return [
        ...(display === 'contents' ? [] : [parent.getBoundingClientRect()]),
        ...(position === 'absolute' ? [] : measureContainers(parent)),
      ];
    }

    function findFault(element: Element): string | undefined {
      if (isTruncated(element)) {
        return 'truncated';
      }
      const words = measureWords(element);
      if (words.some(rects => new Set(rects.map(({ y }) => y)).size > 1)) {
        return 'split word';
      }
      const isOverflowing = measureContainers(element).some(box =>
        words
          .flat()
          .some(
            ({ left, right }) =>
              left < box.left - TOLERANCE || right > box.right + TOLERANCE,
          ),
      );
      return isOverflowing ? 'overflowing' : undefined;
    }

    return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter(element => element.checkVisibility({ visibilityProperty: true }))
      .flatMap(element => {
        const fault = findFault(element);
        return fault ? [`${fault}: ${element.textContent}`] : [];
      });
  });
  return faults.filter(fault => !ACCEPTED_FAULT.test(fault));
}
