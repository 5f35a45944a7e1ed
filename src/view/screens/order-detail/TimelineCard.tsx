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
  useTheme,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Order } from '../../../shared/api/schema.generated';
import { buildTimeline } from './timeline';

export function TimelineCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  return (
    <>
      <SectionHeader title={t('orders.detail.timeline')} />
      <Card testID="order-timeline" style={styles.card}>
        {buildTimeline(order, t).map(
          ({ at, label, color, isAutomatic }, index) => (
            <Row key={index} gap="md">
              <View
                style={[
                  styles.dot,
                  {
                    backgroundColor: colors[color],
                  },
                ]}
              />
              <Column fill>
                <Text variant="bodyMedium">
                  {label}
                  {isAutomatic && (
                    <Text color="textTertiary">
                      {' '}
                      · {t('orders.detail.bySystem')}
                    </Text>
                  )}
                </Text>
              </Column>
              <Text variant="caption" color="textTertiary">
                {formatDate(at)}, {formatTime(at)}
              </Text>
            </Row>
          ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
