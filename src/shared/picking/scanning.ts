import type { OrderItem } from '../api/schema.generated';
import { matchesCode } from '../utils/barcode';
import { listPickTargets } from './orderItems';

/** Scanned units by item id, and then by product id. */
export type ScanCounts = Record<string, Record<string, number> | undefined>;

export type ScanResult =
  | { kind: 'wrong'; code: string }
  | { kind: 'surplus' | 'unavailable'; name: string }
  | { kind: 'counted'; name: string; scannedQty: number; qty: number }
  | { kind: 'completed'; name: string; item: OrderItem };

/** Counts one unit of `code` on the first open line that needs it. A completed line leaves `counts`. */
export function applyScan(
  items: OrderItem[],
  counts: ScanCounts,
  code: string,
): { result: ScanResult; counts: ScanCounts } {
  const matches = items.flatMap(item =>
    listPickTargets(item)
      .filter(target => matchesCode(target, code))
      .map(target => ({
        item,
        target,
        scannedQty: counts[item.id]?.[target.productId] ?? 0,
      })),
  );
  if (matches.length === 0) {
    return { result: { kind: 'wrong', code }, counts };
  }
  const openMatch = matches.find(
    ({ item, target, scannedQty }) =>
      !item.picked && !item.unavailable && scannedQty < target.qty,
  );
  if (!openMatch) {
    const kind = matches.some(({ item }) => item.unavailable)
      ? 'unavailable'
      : 'surplus';
    return { result: { kind, name: matches[0].target.name }, counts };
  }

  const {
    item,
    target: { productId, name, qty },
  } = openMatch;
  const scannedQty = openMatch.scannedQty + 1;
  const itemCounts = { ...counts[item.id], [productId]: scannedQty };
  const isComplete = listPickTargets(item).every(
    target => (itemCounts[target.productId] ?? 0) >= target.qty,
  );
  return isComplete
    ? {
        result: { kind: 'completed', name, item },
        counts: { ...counts, [item.id]: undefined },
      }
    : {
        result: { kind: 'counted', name, scannedQty, qty },
        counts: { ...counts, [item.id]: itemCounts },
      };
}
