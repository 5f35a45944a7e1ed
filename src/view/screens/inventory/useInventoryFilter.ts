import { useCallback, useMemo, useState } from 'react';
import { useProductSearch } from '../../../hooks/useProducts';
import type { Product } from '../../../shared/api/schema.generated';

export interface InventoryFilter {
  searchText: string;
  stock: 'all' | 'inStock' | 'outOfStock';
  category: string | null;
}

export const NO_FILTER: InventoryFilter = {
  searchText: '',
  stock: 'all',
  category: null,
};

function matchesFilter(
  product: Product,
  stock: InventoryFilter['stock'],
  category: string | null,
): boolean {
  const productStock = product.stockCount > 0 ? 'inStock' : 'outOfStock';
  return (
    (stock === 'all' || stock === productStock) &&
    (category === null || product.category === category)
  );
}

/** Holds the search text and filters, and returns the products that pass them. */
export function useInventoryFilter() {
  const [filter, setFilter] = useState(NO_FILTER);
  const { searchText, stock, category } = filter;
  const matches = useProductSearch(searchText).data;
  const visibleProducts = useMemo(
    () =>
      stock === 'all' && category === null
        ? matches
        : matches?.filter(product => matchesFilter(product, stock, category)),
    [matches, stock, category],
  );
  const changeFilter = useCallback(
    (changes: Partial<InventoryFilter>) =>
      setFilter(current => ({ ...current, ...changes })),
    [],
  );
  return { filter, changeFilter, visibleProducts };
}
