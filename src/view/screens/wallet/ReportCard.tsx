import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  Divider,
  Row,
  Text,
  useLayout,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type {
  Report,
  ReportPeriod,
} from '../../../shared/api/schema.generated';
import { BarDetails } from './BarDetails';
import {
  buildChartData,
  findExtremes,
  type BarUnit,
  type ChartBar,
} from './chartData';
import { EarningsChart, MAX_WEEKDAY_LABELS } from './EarningsChart';
import { Figure } from './Figure';
import { useReportFormatters } from './useReportFormatters';

function BarBadge({
  bar,
  unit,
  barCount,
}: {
  bar: ChartBar;
  unit: BarUnit;
  barCount: number;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatWeekday, formatDay, formatMonth } = useReportFormatters();
  const period = {
    day:
      barCount <= MAX_WEEKDAY_LABELS
        ? formatWeekday(bar.from)
        : formatDay(bar.from),
    week: t('wallet.dateRange', {
      from: formatDay(bar.from),
      to: formatDay(bar.to),
    }),
    month: formatMonth(bar.from),
  }[unit];
  return (
    <Badge
      tone={bar.netMinor < 0 ? 'danger' : 'info'}
      label={t('wallet.chart.badge', {
        period,
        amount: formatMoney(bar.netMinor),
      })}
    />
  );
}

export function ReportCard({
  report: { current, previous, days },
}: {
  report: Report;
}) {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useLayout();
  const { formatMoney, formatNumber } = useFormatters();
  const { formatPercent, formatRange } = useReportFormatters();
  const chart = useMemo(() => buildChartData(days), [days]);
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedBar = chart.bars.find(bar => bar.from === selectedDate);
  const highlightedBar = selectedBar ?? findExtremes(chart.bars).highest;
  const toggleBar = (bar: ChartBar) =>
    setSelectedDate(bar === selectedBar ? undefined : bar.from);

  const phoneColumnCount = isCompact ? 2 : 3;
  const comparePeriods = (format: (period: ReportPeriod) => string) => ({
    value: format(current),
    previous: format(previous),
  });
  const figures = [
    {
      name: 'gross',
      ...comparePeriods(period => formatMoney(period.grossMinor)),
    },
    {
      name: 'fees',
      ...comparePeriods(period => formatMoney(period.feesMinor)),
    },
    {
      name: 'refunds',
      ...comparePeriods(period => formatMoney(period.refundsMinor)),
    },
    {
      name: 'orders',
      ...comparePeriods(period => formatNumber(period.orderCount)),
    },
    {
      name: 'cancellationRate',
      ...comparePeriods(period => formatPercent(period.cancellationRate)),
    },
  ] as const;

  return (
    <Card>
      <Column gap="sm">
        <Row wrap justify="space-between">
          <Figure
            variant="headline"
            label={t('wallet.figures.net')}
            {...comparePeriods(period => formatMoney(period.netMinor))}
          />
          <BarBadge
            bar={highlightedBar}
            unit={chart.unit}
            barCount={chart.bars.length}
          />
        </Row>
        <EarningsChart
          data={chart}
          highlightedBar={highlightedBar}
          onSelect={toggleBar}
        />
        {selectedBar ? (
          <BarDetails
            bars={chart.bars}
            bar={selectedBar}
            onSelect={toggleBar}
          />
        ) : (
          <Divider />
        )}
        <Row wrap align="flex-start">
          {figures.map(({ name, ...values }) => (
            <Figure
              key={name}
              label={t(`wallet.figures.${name}`)}
              columnCount={isTablet ? figures.length : phoneColumnCount}
              {...values}
            />
          ))}
        </Row>
        <Text variant="caption" color="textTertiary">
          {t('wallet.figures.comparison', {
            range: formatRange(current),
            previousRange: formatRange(previous),
          })}
        </Text>
      </Column>
    </Card>
  );
}
