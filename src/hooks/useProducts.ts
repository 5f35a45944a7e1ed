import { useEffect, useMemo } from 'react';
import {
  getSearchIndex,
  searchProducts,
} from '../shared/products/productSearch';
import { useListProductsQuery } from '../shared/redux/productsApi';

/** Returns the query of the store's products, sorted by name and kept current. Only a retailer may call it. */
export function useProducts() {
  const { data, error, isFetching, refetch } = useListProductsQuery();
  return { data: data?.products, error, isFetching, refetch };
}

/** Is useProducts with only the products that match `searchText` as `data`, best first. */
export function useProductSearch(searchText: string) {
  const query = useProducts();
  const products = query.data;
  // Indexing ahead of time keeps the first keystroke as fast as the others.
  useEffect(() => {
    getSearchIndex(products ?? []);
  }, [products]);
  const matches = useMemo(
    () => products && searchProducts(products, searchText),
    [products, searchText],
  );
  return { ...query, data: matches };
}
