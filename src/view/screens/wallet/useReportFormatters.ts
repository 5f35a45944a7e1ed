import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../shared/utils/dateRange';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Returns formatters for YYYY-MM-DD dates, rates and durations. */
export function useReportFormatters() {
  const { t, i18n } = useTranslation();
  return useMemo(() => {
    const createDateFormatter = (options: Intl.DateTimeFormatOptions) => {
      // A date without a time parses as UTC, so formatting it in UTC keeps its day on any phone.
      const format = new Intl.DateTimeFormat(i18n.language, {
        timeZone: 'UTC',
        ...options,
      });
      return (date: string) => format.format(new Date(date));
    };
    const formatDay = createDateFormatter({ day: 'numeric', month: 'short' });
    const formatDayWithYear = createDateFormatter({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    const percentFormat = new Intl.NumberFormat(i18n.language, {
      style: 'percent',
      maximumFractionDigits: 1,
    });

    function formatRange({ from, to }: DateRange): string {
      if (from === to) {
        return formatDayWithYear(to);
      }
      const isSameYear = from.slice(0, 4) === to.slice(0, 4);
      return t('wallet.dateRange', {
        from: isSameYear ? formatDay(from) : formatDayWithYear(from),
        to: formatDayWithYear(to),
      });
    }

    function formatDuration(seconds: number | null): string {
      if (seconds === null) {
        return t('wallet.insights.noDuration');
      }
      const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
      if (minutes >= MINUTES_PER_HOUR) {
        return t('wallet.insights.hoursAndMinutes', {
          hours: Math.floor(minutes / MINUTES_PER_HOUR),
          minutes: minutes % MINUTES_PER_HOUR,
        });
      }
      return minutes > 0
        ? t('wallet.insights.minutesAndSeconds', {
            minutes,
            seconds: seconds % SECONDS_PER_MINUTE,
          })
        : t('wallet.insights.seconds', { seconds });
    }

    return {
      formatDay,
      formatDayWithYear,
      formatWeekday: createDateFormatter({ weekday: 'short' }),
      formatMonth: createDateFormatter({ month: 'short', year: 'numeric' }),
      formatRange,
      formatPercent: (rate: number) => percentFormat.format(rate),
      formatDuration,
    };
  }, [t, i18n.language]);
}
