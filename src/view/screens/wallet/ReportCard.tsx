import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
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
import { BarBadge } from './BarBadge';
import { BarDetails } from './BarDetails';
import {
  buildChartData,
  findNotableBar,
  hasEarnings,
  type ChartBar,
} from './chartData';
import { EarningsChart } from './EarningsChart';
import { Figure } from './Figure';
import { useReportFormatters } from './useReportFormatters';

export function ReportCard({
  report: { current, previous, days },
}: {
  report: Report;
}) {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useLayout();
  const { formatMoney, formatNumber } = useFormatters();
  const { formatPercent, formatRange } = useReportFormatters();
  // A single bar has no scale, so one day is charted beside the previous one.
  const chart = useMemo(
    () =>
      buildChartData(
        days.length === 1
          ? [{ ...previous, date: previous.from }, ...days]
          : days,
      ),
    [days, previous],
  );
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedBar = chart.bars.find(bar => bar.from === selectedDate);
  const defaultBar =
    days.length === 1 ? chart.bars[1] : findNotableBar(chart.bars);
  const highlightedBar = selectedBar ?? defaultBar;
  const toggleBar = (bar: ChartBar) =>
    setSelectedDate(bar === selectedBar ? undefined : bar.from);

  const hasPrevious =
    previous.orderCount > 0 ||
    previous.grossMinor > 0 ||
    previous.refundsMinor > 0;
  const phoneColumnCount = isCompact ? 2 : 3;
  const comparePeriods = (format: (period: ReportPeriod) => string) => ({
    value: format(current),
    previous: hasPrevious ? format(previous) : undefined,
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
          {hasEarnings(chart) && (
            <BarBadge
              data={chart}
              bar={highlightedBar}
              isExpanded={selectedBar !== undefined}
              onPress={() => toggleBar(highlightedBar)}
            />
          )}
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
          {hasPrevious
            ? t('wallet.figures.comparison', {
                range: formatRange(current),
                previousRange: formatRange(previous),
              })
            : formatRange(current)}
        </Text>
      </Column>
    </Card>
  );
}
