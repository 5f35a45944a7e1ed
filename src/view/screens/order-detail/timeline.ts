import type { TFunction } from 'i18next';
import type { ColorName } from '../../../design-system';
import type { Order } from '../../../shared/api/schema.generated';

export interface TimelineEntry {
  at: string;
  label: string;
  color: ColorName;
  isAutomatic: boolean;
}

/** Merges an order's status events and its other changes, oldest first. */
export function buildTimeline(
  { events, changes = [], items }: Order,
  t: TFunction,
): TimelineEntry[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const eventEntries = events.map(({ at, by, from, to }): TimelineEntry => ({
    at,
    label: from ? t(`orders.status.${to}`) : t('orders.placed'),
    color: to === 'cancelled' ? 'danger' : 'primary',
    isAutomatic: !!from && by === 'system',
  }));
  const changeEntries = changes.map(
    ({
      at,
      kind,
      itemId = '',
      foundQty,
      substituteName,
      substituteQty,
      minutes,
    }): TimelineEntry => {
      const item = itemsById.get(itemId);
      const values = {
        name: item?.name,
        qty: item?.qty,
        foundQty,
        substituteName,
        substituteQty,
        minutes,
      };
      return {
        at,
        label: t(`picking.changes.${kind}`, { replace: values }),
        color: 'warningFill',
        isAutomatic: false,
      };
    },
  );
  // Changes go first, because removing the last item has the same time as the cancellation that it causes.
  return [...changeEntries, ...eventEntries].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
}
