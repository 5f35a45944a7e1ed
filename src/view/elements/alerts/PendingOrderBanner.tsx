import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  ThemeProvider,
  Entrance,
  RADIUS,
  Row,
  SPACING,
  SummaryCard,
  Text,
  Touchable,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenOrder } from '../../../hooks/useOpenOrder';
import { useOrderTransition } from '../../../hooks/useOrder';
import type { Order } from '../../../shared/api/schema.generated';
import { AcceptCountdown } from '../AcceptCountdown';
import { ActionButton } from '../ActionButton';
import { countItems } from '../orderText';

const MAX_FONT_SCALE = 1.4;

/** The most urgent of `pendingCount` orders, with its countdown and Accept. */
export function PendingOrderBanner({
  order,
  pendingCount,
}: {
  order: Order;
  pendingCount: number;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openOrder = useOpenOrder();
  const { transitionTo, isLoading } = useOrderTransition(order);
  const heading = t('alerts.pending.heading', { count: pendingCount });
  const facts = [
    t('orders.itemCount', { count: countItems(order) }),
    order.totalMinor !== undefined && formatMoney(order.totalMinor),
  ];
  return (
    <Entrance>
      <SummaryCard testID="pending-order-banner" style={styles.card}>
        <Row gap="sm">
          <Touchable onPress={() => openOrder(order.id)} style={styles.summary}>
            <AcceptCountdown order={order} surface="summary" />
            <Column fill>
              <Text
                variant="overline"
                color="accent"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {heading}
              </Text>
              <Text
                variant="rowTitle"
                color="onSummary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                #{order.number} · {order.customerFirstName}
              </Text>
              <Text
                variant="caption"
                color="onSummaryMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {facts.filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </Touchable>
          <ThemeProvider isDark>
            <ActionButton
              label={t('orders.actions.accept')}
              accessibilityLabel={t('alerts.pending.accept', {
                number: order.number,
              })}
              isLoading={isLoading}
              onPress={() => transitionTo('accepted')}
            />
          </ThemeProvider>
        </Row>
      </SummaryCard>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.card },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
