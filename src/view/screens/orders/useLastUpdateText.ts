import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { OrderTab } from '../../../shared/api/schema.generated';
import { selectClockOffsetMs } from '../../../shared/redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { getListUpdateTimeMs } from '../../../shared/redux/offlineCache';

/** While the app is offline, returns the text that says when the list of `tab` was last received. */
export function useLastUpdateText(tab: OrderTab): string | undefined {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [updateTimeMs, setUpdateTimeMs] = useState<number>();

  useEffect(() => {
    setUpdateTimeMs(isOffline ? dispatch(getListUpdateTimeMs(tab)) : undefined);
  }, [dispatch, isOffline, tab]);

  return updateTimeMs === undefined
    ? undefined
    : t('orders.lastUpdate', {
        time: formatMoment(updateTimeMs, Date.now() + clockOffsetMs),
      });
}
