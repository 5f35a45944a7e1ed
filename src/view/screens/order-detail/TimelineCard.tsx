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

export function TimelineCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  return (
    <>
      <SectionHeader title={t('orders.detail.timeline')} />
      <Card testID="order-timeline" style={styles.card}>
        {order.events.map(({ at, by, from, to }) => (
          <Row key={to} gap="md">
            <View
              style={[
                styles.dot,
                {
                  backgroundColor:
                    to === 'cancelled' ? colors.danger : colors.primary,
                },
              ]}
            />
            <Column fill>
              <Text variant="bodyMedium">
                {from ? t(`orders.status.${to}`) : t('orders.placed')}
                {from && by === 'system' && (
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
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
