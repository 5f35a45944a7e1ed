import type {
  Order,
  OrderItem,
  OrderItemSubstitute,
} from '../api/schema.generated';

/** A product, and how many units of it to pick. */
export type PickTarget = OrderItemSubstitute;

/** Returns how many units of its own product a line supplies. */
export function getFoundQty(item: OrderItem): number {
  return item.unavailable ? 0 : (item.foundQty ?? item.qty);
}

/** Returns what a line is picked from: its product, its substitute or both. An unavailable line has its product. */
export function listPickTargets(item: OrderItem): PickTarget[] {
  const ownTarget = { ...item, qty: item.foundQty ?? item.qty };
  return [ownTarget, item.substitute].filter(
    (target): target is PickTarget => !!target && target.qty > 0,
  );
}

/** Returns the lines that a picker marked unavailable, and on which the caller has still to decide. */
export function listUndecidedItems({
  items,
  changes = [],
  allowedActions,
}: Order): OrderItem[] {
  if (!allowedActions.includes('adjustItems')) {
    return [];
  }
  const lastKindByItemId = new Map(
    changes.map(({ itemId, kind }) => [itemId, kind]),
  );
  return items.filter(
    item =>
      item.unavailable && lastKindByItemId.get(item.id) === 'item_unavailable',
  );
}
