import { useEffect } from 'react';
import { selectClockOffsetMs } from '../../shared/redux/connectionSlice';
import { useGetDashboardQuery } from '../../shared/redux/dashboardApi';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { refreshTags } from '../../shared/redux/refreshTags';

// Paces the refetch while the estimate of the server's clock is slightly ahead of it.
const MIN_DELAY_MS = 500;
const RETRY_DELAY_MS = 5000;

/** Refetches the store and wallet when the server's clock reaches its next status change or its midnight. */
export function StoreClockRefresher() {
  const dispatch = useAppDispatch();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const { data, isFetching, isError } = useGetDashboardQuery();

  useEffect(() => {
    if (!data || isFetching) {
      return;
    }
    const changeTimeMs = Math.min(
      Date.parse(data.dayEndsAt),
      Date.parse(data.store.statusChangesAt ?? data.dayEndsAt),
    );
    const timer = setTimeout(
      () => dispatch(refreshTags(['Dashboard', 'Store', 'Wallet'])),
      Math.max(
        changeTimeMs - Date.now() - clockOffsetMs,
        isError ? RETRY_DELAY_MS : MIN_DELAY_MS,
      ),
    );
    return () => clearTimeout(timer);
  }, [data, isFetching, isError, clockOffsetMs, dispatch]);

  return null;
}
