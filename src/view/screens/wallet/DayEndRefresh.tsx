import { useEffect } from 'react';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { refreshTags } from '../../../shared/redux/refreshTags';

const CHECK_INTERVAL_MS = 30_000;

/** Refreshes the wallet once the store's day has ended, so that "today" moves on a screen that stays open. */
export function DayEndRefresh({ dayEndsAt }: { dayEndsAt: string }) {
  const dispatch = useAppDispatch();
  const nowMs = useServerTime(CHECK_INTERVAL_MS);
  const overdueIntervalCount = Math.floor(
    (nowMs - Date.parse(dayEndsAt)) / CHECK_INTERVAL_MS,
  );
  useEffect(() => {
    if (overdueIntervalCount >= 0) {
      dispatch(refreshTags(['Wallet']));
    }
  }, [dispatch, overdueIntervalCount]);
  return null;
}
