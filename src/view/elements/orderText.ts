import type { TFunction } from 'i18next';
import type { Order } from '../../shared/api/schema.generated';
import { listUndecidedItems } from '../../shared/picking/orderItems';
import type { Formatters } from '../../shared/utils/formatters';

export function isInProgress({ status }: Order): boolean {
  return status === 'accepted' || status === 'preparing' || status === 'packed';
}

export function countItems(order: Order): number {
  return order.items.reduce((count, item) => count + item.qty, 0);
}

export function countResolvedItems(order: Order): number {
  return order.items.filter(item => item.picked || item.unavailable).length;
}

/** Says how many of the order's lines need no more picking. */
export function describePickedCount(order: Order, t: TFunction): string {
  return t(
    order.items.some(item => item.unavailable)
      ? 'picking.checklist.doneCount'
      : 'orders.progress.pickedCount',
    { pickedCount: countResolvedItems(order), count: order.items.length },
  );
}

/** The system's reasons are translated by code; a person's reason is shown as they wrote it. */
function describeCancellation(
  { cancelReasonCode: code, cancelReason }: Order,
  t: TFunction,
): string {
  if (code === 'missed' || code === 'items_unavailable') {
    return t(`orders.cancelReasons.${code}`);
  }
  return code === 'customer_cancelled'
    ? `${t(`orders.cancelReasons.${code}`)}: ${cancelReason}`
    : (cancelReason ?? '');
}

/** Says in a few words what the order is waiting for, or how it ended. */
export function describeProgress(
  order: Order,
  t: TFunction,
  { formatTime }: Formatters,
): string {
  const isDelivery = order.fulfilment === 'delivery';
  const undecidedCount = listUndecidedItems(order).length;
  if (undecidedCount > 0) {
    return t('picking.decision.summary', { count: undecidedCount });
  }
  switch (order.status) {
    case 'pending':
      return t('orders.progress.pending', { time: formatTime(order.acceptBy) });
    case 'accepted':
      return t('orders.progress.needsPicker');
    case 'preparing':
      return order.assignedToCaller
        ? t('picking.self.progress')
        : t('orders.progress.picking', { name: order.pickerName });
    case 'packed':
      if (!isDelivery) {
        return t('orders.progress.readyForPickup');
      }
      return order.allowedActions.includes('dispatch')
        ? t('orders.progress.readyForDriver', { name: order.driverName })
        : t('orders.progress.waitingForDriver');
    case 'dispatched':
      return t('orders.progress.dispatched', { name: order.driverName });
    case 'completed':
      return t(
        isDelivery ? 'orders.progress.delivered' : 'orders.progress.collected',
      );
    case 'cancelled':
      return describeCancellation(order, t);
  }
}
