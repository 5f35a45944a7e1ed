import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Icon, SPACING, Touchable } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { hasWeekdayLabels, type ChartBar, type ChartData } from './chartData';
import { useReportFormatters } from './useReportFormatters';

interface BarBadgeProps {
  data: ChartData;
  bar: ChartBar;
  isExpanded: boolean;
  onPress: () => void;
}

/** The highlighted bar's net earnings. It opens BarDetails, so that no bar has to be hit. */
export function BarBadge({ data, bar, isExpanded, onPress }: BarBadgeProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatWeekday, formatDay, formatMonth } = useReportFormatters();
  const period = {
    day: hasWeekdayLabels(data) ? formatWeekday(bar.from) : formatDay(bar.from),
    week: t('wallet.dateRange', {
      from: formatDay(bar.from),
      to: formatDay(bar.to),
    }),
    month: formatMonth(bar.from),
  }[data.unit];
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.button}
    >
      <Badge
        tone={bar.netMinor < 0 ? 'danger' : 'info'}
        label={t('wallet.chart.badge', {
          period,
          amount: formatMoney(bar.netMinor),
        })}
      />
      <Icon
        icon={isExpanded ? ChevronUp : ChevronDown}
        size={16}
        color="textSecondary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
