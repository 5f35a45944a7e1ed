import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Order } from '../../shared/api/schema.generated';

/** Has the screen reader announce each of `pendingOrders` once, whichever screen is showing. */
export function useNewOrderAnnouncement(pendingOrders: Order[]): void {
  const { t } = useTranslation();
  const announcedOrderIds = useRef(new Set<string>());
  useEffect(() => {
    const newOrders = pendingOrders.filter(
      ({ id }) => !announcedOrderIds.current.has(id),
    );
    announcedOrderIds.current = new Set(pendingOrders.map(({ id }) => id));
    if (newOrders.length > 0) {
      AccessibilityInfo.announceForAccessibility(
        t('orders.announcement', {
          count: newOrders.length,
          number: newOrders[0].number,
        }),
      );
    }
  }, [pendingOrders, t]);
}
