import type { TextProps } from 'react-native';

/** The part of a React fiber that leads from an element to the props of the components that rendered it. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

// react-native-web sets dir="auto" on every Text and TextInput, except on a nested Text.
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

const scaledTextSheet = new CSSStyleSheet();
scaledTextSheet.replaceSync(`${TEXT_SELECTOR} {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`);

/** Reads the limit from React's tree, because react-native-web drops both props before they reach the DOM. */
function getMaxFontScale(element: HTMLElement): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (
    let parent = fiber?.return;
    parent && typeof parent.type !== 'string';
    parent = parent.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      parent.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleLength(length: string, scale: number): string {
  return length === 'normal' ? length : `${parseFloat(length) * scale}px`;
}

/** Scales the font size and line height of each text now in the document, up to its own limit, as a phone does. */
export function applyFontScale(fontScale: number): void {
  document.adoptedStyleSheets = [];
  if (fontScale === 1) {
    return;
  }
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map(
    element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    },
  );
  for (const { element, fontSize, lineHeight } of texts) {
    const { style } = element;
    const scale = Math.min(fontScale, getMaxFontScale(element));
    style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
  }
  document.adoptedStyleSheets = [scaledTextSheet];
}
