// Wall-clock values are text in store time: a date is YYYY-MM-DD, a time HH:MM, and a date-time joins them with T.

import { addDays } from './dateRange';

export function splitDateTime(dateTime: string): {
  date: string;
  time: string;
} {
  const [date, time] = dateTime.split('T');
  return { date, time };
}

/** Returns the first date-time after `today` at `currentTime` that has `time`. */
export function getNextOccurrence(
  time: string,
  today: string,
  currentTime: string,
): string {
  return `${time > currentTime ? today : addDays(today, 1)}T${time}`;
}

/** Returns the start of the hour that is `hourCount` after `time`, up to 24:00. */
export function addHours(time: string, hourCount: number): string {
  const hour = Math.min(24, Number(time.slice(0, 2)) + hourCount);
  return `${String(hour).padStart(2, '0')}:00`;
}

export function formatCalendarDate(date: string, locale: string): string {
  return new Date(date).toLocaleDateString(locale, {
    timeZone: 'UTC',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
}
