import type { Currency } from '../api/schema.generated';

export interface Formatters {
  formatMoney(amountMinor: number): string;
  formatNumber(value: number): string;
  /** The time of day in the store's timezone. */
  formatTime(instant: string | number): string;
  /** The day and month in the store's timezone. */
  formatDate(instant: string | number): string;
  /** The weekday's short name in the store's timezone. */
  formatWeekday(instant: string | number): string;
  /** The time alone if `instant` is on the same store day as `nowMs`, and otherwise with its date. */
  formatMoment(instant: string | number, nowMs: number): string;
}

function createMoneyFormatter(
  locale: string,
  { code, digits }: Currency,
): Formatters['formatMoney'] {
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: code,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  const minorPerMajor = 10 ** digits;
  const zeroFraction = new RegExp(`0{${digits}}(?=\\D*$)`);
  // Only the integer part goes through Intl, so that no amount is ever a fraction in floating point.
  return amountMinor => {
    const fraction = Math.abs(amountMinor) % minorPerMajor;
    const whole = format.format(
      (Math.abs(amountMinor) - fraction) / minorPerMajor,
    );
    const text =
      digits > 0
        ? whole.replace(zeroFraction, String(fraction).padStart(digits, '0'))
        : whole;
    return amountMinor < 0 ? `−${text}` : text;
  };
}

export function createFormatters(
  locale: string,
  timeZone: string,
  currency: Currency,
): Formatters {
  const createDateFormatter = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, { timeZone, ...options });
    return (instant: string | number) => format.format(new Date(instant));
  };
  const numberFormat = new Intl.NumberFormat(locale);
  const formatTime = createDateFormatter({
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const formatDate = createDateFormatter({ day: 'numeric', month: 'short' });
  const formatFullDate = createDateFormatter({
    day: 'numeric',
    month: 'numeric',
    year: 'numeric',
  });
  return {
    formatMoney: createMoneyFormatter(locale, currency),
    formatNumber: value => numberFormat.format(value),
    formatTime,
    formatDate,
    formatWeekday: createDateFormatter({ weekday: 'short' }),
    formatMoment: (instant, nowMs) =>
      formatFullDate(instant) === formatFullDate(nowMs)
        ? formatTime(instant)
        : `${formatDate(instant)}, ${formatTime(instant)}`,
  };
}
