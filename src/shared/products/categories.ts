import { normalizeText } from './searchText';

/** Returns the distinct categories of products in alphabetical order. */
export function listCategories(
  products: readonly { category: string }[],
): string[] {
  return [...new Set(products.map(product => product.category))]
    .filter(category => category !== '')
    .sort((first, second) =>
      normalizeText(first) < normalizeText(second) ? -1 : 1,
    );
}

/** Returns the first `maxCount` categories that contain `text`. */
export function suggestCategories(
  categories: readonly string[],
  text: string,
  maxCount: number,
): string[] {
  const normalizedText = normalizeText(text.trim());
  return categories
    .filter(category => normalizeText(category).includes(normalizedText))
    .slice(0, maxCount);
}
