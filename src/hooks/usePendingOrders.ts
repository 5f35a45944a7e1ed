import { useMemo } from 'react';
import { useListOrdersInfiniteQuery } from '../shared/redux/ordersApi';

/** Returns the query of the retailer's pending orders, most urgent first. */
export function usePendingOrders() {
  const { data, error, isFetching, refetch } = useListOrdersInfiniteQuery({
    tab: 'pending',
  });
  const orders = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  return { data: orders, error, isFetching, refetch };
}
