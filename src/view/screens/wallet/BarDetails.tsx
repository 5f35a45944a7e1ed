import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconButton,
  RADIUS,
  Row,
  SPACING,
  Text,
  useLayout,
  useTheme,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ChartBar } from './chartData';
import { Figure } from './Figure';
import { useReportFormatters } from './useReportFormatters';

interface BarDetailsProps {
  bars: readonly ChartBar[];
  bar: ChartBar;
  onSelect: (bar: ChartBar) => void;
}

/** One bar's figures. Its buttons reach a neighbouring bar that is narrower than a touch target. */
export function BarDetails({ bars, bar, onSelect }: BarDetailsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatNumber } = useFormatters();
  const { formatRange } = useReportFormatters();
  const { isCompact } = useLayout();
  const index = bars.indexOf(bar);
  const figures = [
    { name: 'gross', value: formatMoney(bar.grossMinor) },
    { name: 'fees', value: formatMoney(bar.feesMinor) },
    { name: 'refunds', value: formatMoney(bar.refundsMinor) },
    { name: 'orders', value: formatNumber(bar.orderCount) },
  ] as const;
  return (
    <Column
      testID="bar-details"
      style={[styles.panel, { backgroundColor: colors.inset }]}
    >
      <Row>
        <Column fill>
          <Text variant="label" aria-live="polite">
            {formatRange(bar)}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('wallet.chart.previousBar')}
          isDisabled={index === 0}
          onPress={() => onSelect(bars[index - 1])}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t('wallet.chart.nextBar')}
          isDisabled={index === bars.length - 1}
          onPress={() => onSelect(bars[index + 1])}
        />
      </Row>
      <Row wrap>
        {figures.map(({ name, value }) => (
          <Figure
            key={name}
            label={t(`wallet.figures.${name}`)}
            value={value}
            columnCount={isCompact ? 2 : figures.length}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADIUS.tile,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
