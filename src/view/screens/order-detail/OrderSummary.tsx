import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  RADIUS,
  Row,
  SPACING,
  SummaryCard,
  Text,
  useLayout,
  useTheme,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Order } from '../../../shared/api/schema.generated';
import { AcceptCountdown } from '../../elements/AcceptCountdown';
import { LateBadge } from '../../elements/OrderStatusBadge';
import { describeProgress, isInProgress } from '../../elements/orderText';

export function OrderSummary({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { hasLargeText } = useLayout();
  const isCancelled = order.status === 'cancelled';
  const due =
    isInProgress(order) &&
    order.readyBy &&
    t('orders.due', { time: formatters.formatTime(order.readyBy) });
  const total = (
    <Text
      variant="headline"
      color={isCancelled ? 'onSummaryMuted' : 'accent'}
      style={isCancelled && styles.cancelledTotal}
      maxFontSizeMultiplier={1.3}
    >
      {formatters.formatMoney(order.totalMinor ?? 0)}
    </Text>
  );
  return (
    <SummaryCard>
      <Row gap="md">
        {order.status === 'pending' && (
          <AcceptCountdown order={order} surface="summary" />
        )}
        <Column fill>
          <Row wrap gap="sm">
            <Text
              testID="order-status"
              variant="headline"
              color="onSummary"
              maxFontSizeMultiplier={1.3}
            >
              {t(`orders.status.${order.status}`)}
            </Text>
            <LateBadge order={order} />
          </Row>
          <Text variant="caption" color="onSummaryMuted">
            {[describeProgress(order, t, formatters), due]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        {!hasLargeText && total}
      </Row>
      {hasLargeText && total}
      {!isCancelled && <StatusSteps order={order} />}
    </SummaryCard>
  );
}

// The timeline card holds the same facts, so the labels can go where they do not fit.
function StatusSteps({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { formatTime } = useFormatters();
  const steps = [
    'pending',
    'accepted',
    'preparing',
    'packed',
    order.fulfilment === 'delivery' ? 'dispatched' : 'completed',
  ] as const;
  return (
    <Row gap="xs" align="flex-start" aria-hidden>
      {steps.map(step => {
        const event = order.events.find(({ to }) => to === step);
        return (
          <Column key={step} fill>
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: event ? colors.accent : colors.summaryTrack,
                },
              ]}
            />
            {!isCompact && (
              <Text
                variant="caption"
                color={event ? 'onSummary' : 'onSummaryMuted'}
                allowFontScaling={false}
                style={styles.label}
              >
                {step === 'pending'
                  ? t('orders.placed')
                  : t(`orders.status.${step}`)}
                {event && `\n${formatTime(event.at)}`}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cancelledTotal: { textDecorationLine: 'line-through' },
  bar: { height: 5, borderRadius: RADIUS.full },
  label: { fontSize: 11, marginTop: 6, marginRight: -SPACING.sm },
});
