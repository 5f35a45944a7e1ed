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
  const index = bars.indexOf(bar);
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
      <Row wrap justify="space-between">
        <Figure
          label={t('wallet.figures.orders')}
          value={formatNumber(bar.orderCount)}
        />
        <Figure
          label={t('wallet.figures.gross')}
          value={formatMoney(bar.grossMinor)}
        />
        <Figure
          label={t('wallet.figures.fees')}
          value={formatMoney(bar.feesMinor)}
        />
        <Figure
          label={t('wallet.figures.refunds')}
          value={formatMoney(bar.refundsMinor)}
        />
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
