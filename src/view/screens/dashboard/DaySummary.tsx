import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  Row,
  SPACING,
  SummaryCard,
  Text,
  Touchable,
  useLayout,
  useTheme,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Dashboard } from '../../../shared/api/schema.generated';

const COUNTS = [
  { name: 'pending', tab: 'pending' },
  { name: 'preparing', tab: 'active' },
  { name: 'packed', tab: 'active' },
  { name: 'dispatched', tab: 'dispatched' },
  { name: 'cancelled', tab: 'cancelled' },
] as const;

export function DaySummary({
  dashboard: { earningsTodayMinor, counts },
}: {
  dashboard: Dashboard;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact, hasLargeText } = useLayout();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  return (
    <SummaryCard>
      <Touchable
        onPress={() => navigation.navigate('Tabs', { screen: 'Wallet' })}
      >
        <Row>
          <Column fill>
            <Text variant="overline" color="accent">
              {t('dashboard.earningsToday')}
            </Text>
            <Text
              variant="figure"
              color="onSummary"
              maxFontSizeMultiplier={1.4}
            >
              {formatMoney(earningsTodayMinor)}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="onSummary" />
        </Row>
      </Touchable>
      <Row
        wrap
        justify={hasLargeText ? 'flex-start' : 'space-between'}
        style={[styles.counts, { borderColor: colors.summaryTrack }]}
      >
        {COUNTS.map(({ name, tab }) => (
          <Touchable
            key={name}
            aria-label={`${t(`dashboard.counts.${name}`)}: ${counts[name]}`}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Orders', params: { tab } })
            }
            style={[styles.count, hasLargeText && styles.wrappedCount]}
          >
            <Text
              variant="title"
              color={
                name === 'pending' && counts.pending > 0
                  ? 'accent'
                  : 'onSummary'
              }
            >
              {counts[name]}
            </Text>
            <Text
              variant="caption"
              color="onSummaryMuted"
              style={isCompact && styles.compactLabel}
            >
              {t(`dashboard.counts.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  counts: {
    borderTopWidth: 1,
    paddingTop: SPACING.md,
    rowGap: SPACING.sm,
  },
  count: { alignItems: 'center' },
  wrappedCount: { minWidth: '33%', flexGrow: 1 },
  compactLabel: { fontSize: 11, letterSpacing: -0.2 },
});
