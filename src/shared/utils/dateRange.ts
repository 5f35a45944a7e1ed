/** Two calendar dates as YYYY-MM-DD, both included. They are store days already, so no timezone applies. */
export interface DateRange {
  from: string;
  to: string;
}

export const MIN_DATE = '2000-01-01';
const MAX_RANGE_YEARS = 2;

const toDateText = (date: Date) => date.toISOString().slice(0, 10);

export function addDays(dateText: string, dayCount: number): string {
  const date = new Date(dateText);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return toDateText(date);
}

export function getRangeEndingOn(to: string, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

/** Returns the error code with which the server would refuse `range`, if any. */
export function findRangeError({
  from,
  to,
}: DateRange): 'range_reversed' | 'range_too_long' | undefined {
  if (to < from) {
    return 'range_reversed';
  }
  const limit = new Date(from);
  limit.setUTCFullYear(limit.getUTCFullYear() + MAX_RANGE_YEARS);
  return to >= toDateText(limit) ? 'range_too_long' : undefined;
}
