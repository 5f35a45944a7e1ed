import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  SectionHeader,
  SPACING,
  Text,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type {
  CancellationCount,
  Report,
} from '../../../shared/api/schema.generated';
import { Figure } from './Figure';
import { useReportFormatters } from './useReportFormatters';

function MissedOrders({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return count > 0 ? (
    <ListRow
      leading={<IconTile icon={BellOff} tone="danger" />}
      title={t('wallet.insights.missed', { count })}
      subtitle={t('wallet.insights.missedAdvice')}
      onPress={() => navigation.navigate('AlertSettings')}
    />
  ) : (
    <ListRow
      leading={<IconTile icon={CircleCheck} tone="success" />}
      title={t('wallet.insights.noMissed')}
      subtitle={t('wallet.insights.noMissedDetail')}
    />
  );
}

function CancellationReasons({
  cancellations,
}: {
  cancellations: CancellationCount[];
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totalCount = cancellations.reduce(
    (sum, { orderCount }) => sum + orderCount,
    0,
  );
  return (
    <>
      <SectionHeader title={t('wallet.insights.cancellations')} />
      <Card>
        <Column gap="md">
          {cancellations.map(({ reasonCode, orderCount }) => (
            <Column key={reasonCode} gap="xs">
              <Row gap="md">
                <Column fill>
                  <Text variant="bodyMedium">
                    {t(`orders.cancelReasons.${reasonCode}`)}
                  </Text>
                </Column>
                <Text variant="label">{formatNumber(orderCount)}</Text>
              </Row>
              <ProgressBar
                surface="card"
                fraction={orderCount / totalCount}
                accessibilityLabel={t(`orders.cancelReasons.${reasonCode}`)}
              />
            </Column>
          ))}
        </Column>
      </Card>
    </>
  );
}

/** Missed orders, average times and cancellations. A range without orders has none. */
export function OrderInsights({
  report: { current, previous, cancellations },
}: {
  report: Report;
}) {
  const { t } = useTranslation();
  const { formatDuration } = useReportFormatters();
  if (current.orderCount === 0) {
    return null;
  }
  const compareDurations = (
    name: 'averageAcceptSeconds' | 'averagePackSeconds',
  ) => ({
    value: formatDuration(current[name]),
    previous:
      previous[name] === null ? undefined : formatDuration(previous[name]),
  });
  return (
    <>
      <SectionHeader variant="title" title={t('wallet.insights.title')} />
      <ListCard>
        <MissedOrders count={current.missedCount} />
        <Row wrap align="flex-start" style={styles.durations}>
          <Figure
            columnCount={2}
            label={t('wallet.insights.acceptTime')}
            {...compareDurations('averageAcceptSeconds')}
          />
          <Figure
            columnCount={2}
            label={t('wallet.insights.packTime')}
            {...compareDurations('averagePackSeconds')}
          />
        </Row>
      </ListCard>
      {cancellations.length > 0 && (
        <CancellationReasons cancellations={cancellations} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  durations: { paddingVertical: SPACING.sm },
});
