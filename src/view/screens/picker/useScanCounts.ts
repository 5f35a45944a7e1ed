import { useState } from 'react';
import { Vibration } from 'react-native';
import type { OrderItem } from '../../../shared/api/schema.generated';
import {
  applyScan,
  type ScanCounts,
  type ScanResult,
} from '../../../shared/picking/scanning';

interface ScanState {
  counts: ScanCounts;
  result?: ScanResult;
}

/** Counts scanned units on this screen, and calls `onComplete` with a line once all of its units are scanned. */
export function useScanCounts(
  items: OrderItem[],
  onComplete: (item: OrderItem) => void,
) {
  const [state, setState] = useState<ScanState>({ counts: {} });

  function scanCode(code: string): void {
    const next = applyScan(items, state.counts, code);
    setState(next);
    if (next.result.kind === 'completed') {
      onComplete(next.result.item);
    } else if (next.result.kind !== 'counted') {
      Vibration.vibrate();
    }
  }

  const resetItem = (itemId: string) =>
    setState(({ counts }) => ({ counts: { ...counts, [itemId]: undefined } }));
  return { ...state, scanCode, resetItem };
}
