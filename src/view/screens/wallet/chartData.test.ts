import type { ReportDay } from '../../../shared/api/schema.generated';
import { addDays } from '../../../shared/utils/dateRange';
import { buildChartData, findNotableBar, layoutBars } from './chartData';

function createDays(firstDate: string, dayCount: number): ReportDay[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(firstDate, index),
    orderCount: 1,
    cancelledCount: 0,
    grossMinor: 120,
    feesMinor: 12,
    refundsMinor: 8,
    netMinor: 100,
  }));
}

test('31 days have a bar each', () => {
  expect(buildChartData(createDays('2027-01-01', 31)).bars).toHaveLength(31);
});

test('weeks are counted back from the last day', () => {
  const { bars } = buildChartData(createDays('2027-01-01', 37));

  expect(bars.map(bar => bar.netMinor)).toEqual([200, 700, 700, 700, 700, 700]);
});

test('a year has a bar per calendar month', () => {
  const { bars } = buildChartData(createDays('2026-01-15', 365));

  expect(bars).toHaveLength(13);
  expect(bars[1]).toEqual({
    from: '2026-02-01',
    to: '2026-02-28',
    orderCount: 28,
    grossMinor: 3360,
    feesMinor: 336,
    refundsMinor: 224,
    netMinor: 2800,
  });
});

test('a negative bar hangs below the baseline', () => {
  expect(layoutBars([75, -25], 106)).toEqual({
    baselineY: 78,
    rects: [
      { y: 0, height: 78 },
      { y: 78, height: 28 },
    ],
  });
});

test('a bar of zero stays visible', () => {
  expect(layoutBars([0], 100).rects).toEqual([{ y: 97, height: 3 }]);
});

test('a range with only a refund highlights the day of the refund', () => {
  const [firstDay, secondDay] = createDays('2027-01-01', 2);
  const { bars } = buildChartData([
    { ...firstDay, netMinor: -460 },
    { ...secondDay, netMinor: 0 },
  ]);

  expect(findNotableBar(bars).from).toBe('2027-01-01');
});
