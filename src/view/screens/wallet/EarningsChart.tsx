import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import {
  Column,
  Row,
  Text,
  useTheme,
  type ColorName,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  findExtremes,
  hasEarnings,
  hasWeekdayLabels,
  layoutBars,
  type ChartBar,
  type ChartData,
} from './chartData';
import { useReportFormatters } from './useReportFormatters';

const CHART_HEIGHT = 104;
const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_FRACTION = 0.76;
const MAX_BAR_RADIUS = 7;

interface EarningsChartProps {
  data: ChartData;
  highlightedBar: ChartBar;
  onSelect: (bar: ChartBar) => void;
}

function getBarColor(bar: ChartBar, isHighlighted: boolean): ColorName {
  if (bar.netMinor < 0) {
    return isHighlighted ? 'danger' : 'chartBarNegative';
  }
  return isHighlighted ? 'primary' : 'chartBar';
}

function Bars({
  data: { bars },
  highlightedBar,
  width,
}: Omit<EarningsChartProps, 'onSelect'> & { width: number }) {
  const { colors } = useTheme();
  const { baselineY, rects } = layoutBars(
    bars.map(bar => bar.netMinor),
    CHART_HEIGHT,
  );
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_FRACTION);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {bars.map((bar, index) => (
        <Rect
          key={bar.from}
          {...rects[index]}
          x={(index + 0.5) * slotWidth - barWidth / 2}
          width={barWidth}
          rx={Math.min(MAX_BAR_RADIUS, barWidth / 3, rects[index].height / 2)}
          fill={colors[getBarColor(bar, bar === highlightedBar)]}
        />
      ))}
      {baselineY < CHART_HEIGHT && (
        <Line
          x1={0}
          x2={width}
          y1={baselineY}
          y2={baselineY}
          stroke={colors.controlBorder}
        />
      )}
    </Svg>
  );
}

function AxisLabels({ data }: { data: ChartData }) {
  const { bars, unit } = data;
  const { t } = useTranslation();
  const { formatWeekday, formatDay, formatMonth } = useReportFormatters();
  const formatEdge = unit === 'month' ? formatMonth : formatDay;
  const hasWeekdays = hasWeekdayLabels(data);
  const labels = hasWeekdays
    ? bars.map(bar => formatWeekday(bar.from))
    : [
        formatEdge(bars[0].from),
        unit === 'day'
          ? formatDay(bars[Math.floor(bars.length / 2)].from)
          : t(`wallet.chart.unit.${unit}`),
        formatEdge(bars[bars.length - 1].to),
      ];
  return (
    <Row justify="space-between" aria-hidden>
      {labels.map(label => (
        <Text
          key={label}
          variant="caption"
          color="textTertiary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={hasWeekdays && styles.slot}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}

/** A bar chart of net earnings. A screen reader reads its summary, and then each bar as a button. */
export function EarningsChart({
  data,
  highlightedBar,
  onSelect,
}: EarningsChartProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatRange } = useReportFormatters();
  const [width, setWidth] = useState(0);
  const { bars, unit } = data;
  const { highest, lowest } = findExtremes(bars);
  const describeBar = (bar: ChartBar) =>
    t('wallet.chart.bar', {
      period: formatRange(bar),
      amount: formatMoney(bar.netMinor),
    });
  const summary = t(`wallet.chart.summary.${unit}`, {
    range: formatRange({ from: bars[0].from, to: bars[bars.length - 1].to }),
    highest: describeBar(highest),
    lowest: describeBar(lowest),
  });

  return (
    <Column gap="xs">
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View accessible role="img" aria-label={summary}>
          <Bars data={data} highlightedBar={highlightedBar} width={width} />
        </View>
        {!hasEarnings(data) && (
          <Column justify="center" style={StyleSheet.absoluteFill}>
            <Text color="textTertiary" align="center">
              {t('wallet.chart.empty')}
            </Text>
          </Column>
        )}
        <Row align="stretch" style={StyleSheet.absoluteFill}>
          {bars.map(bar => (
            <Pressable
              key={bar.from}
              testID="chart-bar"
              role="button"
              aria-label={describeBar(bar)}
              onPress={() => onSelect(bar)}
              style={styles.slot}
            />
          ))}
        </Row>
      </View>
      <AxisLabels data={data} />
    </Column>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 } });
