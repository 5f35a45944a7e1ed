import type { TimeRange } from '../../../shared/api/schema.generated';
import { addHours } from '../../../shared/utils/wallClock';

export const MAX_RANGE_COUNT = 2;

const DEFAULT_RANGE: TimeRange = { open: '09:00', close: '18:00' };

export function isOpenAllDay(ranges: TimeRange[]): boolean {
  return (
    ranges.length === 1 &&
    ranges[0].open === '00:00' &&
    ranges[0].close === '24:00'
  );
}

export function canAppendRange(ranges: TimeRange[]): boolean {
  return ranges.length < MAX_RANGE_COUNT && !isOpenAllDay(ranges);
}

/** Appends a range as a starting point: the default for a closed day, and otherwise one after the last. */
export function appendRange(ranges: TimeRange[]): TimeRange[] {
  const last = ranges[ranges.length - 1];
  if (!last) {
    return [DEFAULT_RANGE];
  }
  const open = last.close < '22:00' ? addHours(last.close, 1) : '23:00';
  return [...ranges, { open, close: addHours(open, 3) }];
}
