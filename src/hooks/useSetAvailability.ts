import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../design-system';
import type { Availability } from '../shared/api/schema.generated';
import { useSetAvailabilityMutation } from '../shared/redux/productsApi';
import { useFormatters } from './useFormatters';
import { useRunAction } from './useRunAction';

/** Switches products together, and reports in a toast how many were switched or skipped. */
export function useSetAvailability() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const showToast = useToast();
  const runAction = useRunAction();
  const [sendRequest, { isLoading, originalArgs }] =
    useSetAvailabilityMutation();
  const setAvailability = useCallback(
    (productIds: string[], availability: Availability) =>
      runAction(async () => {
        const { switchedCount } = await sendRequest({
          productIds,
          availability,
        }).unwrap();
        const skippedCount = productIds.length - switchedCount;
        if (availability === 'available' && skippedCount > 0) {
          showToast(
            t('inventory.availability.skipped', {
              count: skippedCount,
              total: formatNumber(skippedCount),
            }),
            { tone: 'error' },
          );
        } else {
          showToast(
            t(`inventory.availability.done.${availability}`, {
              count: switchedCount,
              total: formatNumber(switchedCount),
            }),
          );
        }
      }),
    [formatNumber, runAction, sendRequest, showToast, t],
  );
  return {
    setAvailability,
    pendingAvailability: isLoading ? originalArgs?.availability : undefined,
  };
}
