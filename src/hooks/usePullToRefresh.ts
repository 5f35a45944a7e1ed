import { useState } from 'react';

/** Returns a list's pull-to-refresh props. The spinner shows for a pull, not for a live update. */
export function usePullToRefresh(refetch: () => unknown): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
}
