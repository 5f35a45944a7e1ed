import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  RADIUS,
  Row,
  SectionHeader,
  SPACING,
  Text,
  useLayout,
  useTheme,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Order } from '../../../shared/api/schema.generated';
import { buildTimeline, type TimelineEntry } from './timeline';

export function TimelineCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('orders.detail.timeline')} />
      <Card testID="order-timeline" style={styles.card}>
        {buildTimeline(order, t).map((entry, index) => (
          <TimelineRow key={index} {...entry} />
        ))}
      </Card>
    </>
  );
}

function TimelineRow({ at, label, color, isAutomatic }: TimelineEntry) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { formatDate, formatTime } = useFormatters();
  const time = (
    <Text variant="caption" color="textTertiary">
      {formatDate(at)}, {formatTime(at)}
    </Text>
  );
  return (
    <Row gap="md">
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Column fill>
        <Text variant="bodyMedium">
          {label}
          {isAutomatic && (
            <Text color="textTertiary"> · {t('orders.detail.bySystem')}</Text>
          )}
        </Text>
        {hasLargeText && time}
      </Column>
      {!hasLargeText && time}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
