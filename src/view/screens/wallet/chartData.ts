import type { ReportDay } from '../../../shared/api/schema.generated';
import type { DateRange } from '../../../shared/utils/dateRange';

export type BarUnit = 'day' | 'week' | 'month';

/** The summed figures of consecutive days. */
export type ChartBar = DateRange & Omit<ReportDay, 'date' | 'cancelledCount'>;

export interface ChartData {
  unit: BarUnit;
  bars: ChartBar[];
}

const DAYS_PER_WEEK = 7;
const MAX_DAILY_BARS = 31;
const MAX_WEEKLY_BARS = 26;
const MAX_WEEKDAY_LABELS = 7;
const MIN_BAR_HEIGHT = 3;

function selectUnit(dayCount: number): BarUnit {
  if (dayCount <= MAX_DAILY_BARS) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_BARS * DAYS_PER_WEEK ? 'week' : 'month';
}

/** Groups a long range into weeks, counted back from its last day, or into calendar months. */
export function buildChartData(days: readonly ReportDay[]): ChartData {
  const unit = selectUnit(days.length);
  const bars: ChartBar[] = [];
  days.forEach((day, index) => {
    const startsBar = {
      day: true,
      week: (days.length - index) % DAYS_PER_WEEK === 0,
      month: day.date.endsWith('-01'),
    }[unit];
    if (index === 0 || startsBar) {
      bars.push({
        from: day.date,
        to: day.date,
        orderCount: 0,
        grossMinor: 0,
        feesMinor: 0,
        refundsMinor: 0,
        netMinor: 0,
      });
    }
    const bar = bars[bars.length - 1];
    bar.to = day.date;
    bar.orderCount += day.orderCount;
    bar.grossMinor += day.grossMinor;
    bar.feesMinor += day.feesMinor;
    bar.refundsMinor += day.refundsMinor;
    bar.netMinor += day.netMinor;
  });
  return { unit, bars };
}

export function hasWeekdayLabels({ unit, bars }: ChartData): boolean {
  return unit === 'day' && bars.length <= MAX_WEEKDAY_LABELS;
}

/** Reports whether any bar has a sale or a refund. */
export function hasEarnings({ bars }: ChartData): boolean {
  return bars.some(bar => bar.grossMinor !== 0 || bar.refundsMinor !== 0);
}

/** Returns the bars with the highest and the lowest net earnings; of equal ones, the latest. */
export function findExtremes(bars: readonly ChartBar[]): {
  highest: ChartBar;
  lowest: ChartBar;
} {
  return {
    highest: bars.reduce((best, bar) =>
      bar.netMinor >= best.netMinor ? bar : best,
    ),
    lowest: bars.reduce((worst, bar) =>
      bar.netMinor <= worst.netMinor ? bar : worst,
    ),
  };
}

/** Returns the bar to highlight until one is selected: the highest, or the lowest if none is above zero. */
export function findNotableBar(bars: readonly ChartBar[]): ChartBar {
  const { highest, lowest } = findExtremes(bars);
  return highest.netMinor > 0 ? highest : lowest;
}

/** Scales `values` into a chart of `height`. Negative bars hang below the baseline, and every bar stays visible. */
export function layoutBars(
  values: readonly number[],
  height: number,
): { baselineY: number; rects: { y: number; height: number }[] } {
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);
  const minHeightSum = minValue < 0 ? 2 * MIN_BAR_HEIGHT : MIN_BAR_HEIGHT;
  const scale = (height - minHeightSum) / (maxValue - minValue || 1);
  const getHeight = (value: number) => MIN_BAR_HEIGHT + Math.abs(value) * scale;
  const baselineY = minValue < 0 ? height - getHeight(minValue) : height;
  return {
    baselineY,
    rects: values.map(value => ({
      y: value < 0 ? baselineY : baselineY - getHeight(value),
      height: getHeight(value),
    })),
  };
}
