import type { Product } from '../api/schema.generated';
import { normalizeText } from './searchText';

/** The device's copy of a store's products. */
export interface ProductList {
  /** Sorted by name. */
  products: readonly Product[];
  /** The list has every change up to this revision. */
  revision: number;
}

export interface ProductChanges {
  items: readonly Product[];
  deletedIds: readonly string[];
}

/** Returns products with changes applied. A product is never replaced by an older copy of itself. */
export function applyChanges(
  products: readonly Product[],
  { items, deletedIds }: ProductChanges,
): readonly Product[] {
  if (items.length === 0 && deletedIds.length === 0) {
    return products;
  }
  const unmatchedItems = new Map(items.map(item => [item.id, item]));
  let hasRename = false;
  const updatedProducts = products.map(product => {
    const item = unmatchedItems.get(product.id);
    unmatchedItems.delete(product.id);
    if (!item || item.revision < product.revision) {
      return product;
    }
    hasRename ||= item.name !== product.name;
    return item;
  });
  const deletedIdSet = new Set(deletedIds);
  const result = updatedProducts
    .concat([...unmatchedItems.values()])
    .filter(product => !deletedIdSet.has(product.id));
  return hasRename || unmatchedItems.size > 0 ? sortByName(result) : result;
}

// On Hermes each Intl.Collator comparison calls into the platform, which is too slow for 50,000 names.
function sortByName(products: readonly Product[]): Product[] {
  return products
    .map(product => ({
      product,
      key: `${normalizeText(product.name)}\0${product.id}`,
    }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ product }) => product);
}
