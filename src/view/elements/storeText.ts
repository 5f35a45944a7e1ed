import type { Store } from '../../shared/api/schema.generated';
import { i18n } from '../../shared/i18n';
import { addDays } from '../../shared/utils/dateRange';
import {
  formatCalendarDate,
  splitDateTime,
} from '../../shared/utils/wallClock';

/** Returns the values of a message that has a `today`, a `tomorrow` and a `later` form. */
function getMoment(dateTime: string, today: string) {
  const { date, time } = splitDateTime(dateTime);
  const values = { time, date: formatCalendarDate(date, i18n.language) };
  if (date === today) {
    return { day: 'today', values } as const;
  }
  return {
    day: date === addDays(today, 1) ? 'tomorrow' : 'later',
    values,
  } as const;
}

export function formatDateTime(dateTime: string, today: string): string {
  const { day, values } = getMoment(dateTime, today);
  return i18n.t(`store.moment.${day}`, values);
}

/** Says how long the store's status lasts, such as "Open until 22:00". */
export function formatStatusDuration({
  status,
  localTimes: { today, statusChangesAt },
}: Pick<Store, 'status' | 'localTimes'>): string {
  if (!statusChangesAt) {
    return i18n.t(`store.statusDuration.${status}.indefinite`);
  }
  if (status !== 'closed' && statusChangesAt === `${addDays(today, 1)}T00:00`) {
    return i18n.t(`store.statusDuration.${status}.midnight`);
  }
  const { day, values } = getMoment(statusChangesAt, today);
  return i18n.t(`store.statusDuration.${status}.${day}`, values);
}
