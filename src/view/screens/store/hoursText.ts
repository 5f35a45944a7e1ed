import type { TimeRange } from '../../../shared/api/schema.generated';
import { i18n } from '../../../shared/i18n';
import { isOpenAllDay } from './timeRanges';

const WEEKDAY_KEYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export function formatWeekday(
  weekday: number,
  width: 'short' | 'long',
): string {
  return i18n.t(`store.weekdays.${WEEKDAY_KEYS[weekday]}.${width}`);
}

/** Returns one text for each range, or "Closed" or "All day" alone. */
export function formatRanges(ranges: TimeRange[]): string[] {
  if (isOpenAllDay(ranges)) {
    return [i18n.t('store.hours.allDay')];
  }
  return ranges.length > 0
    ? ranges.map(({ open, close }) => `${open} – ${close}`)
    : [i18n.t('store.hours.closed')];
}
