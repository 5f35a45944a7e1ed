import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Entrance,
  RADIUS,
  Row,
  SPACING,
  SummaryCard,
  Text,
  ThemeProvider,
  Touchable,
  useLayout,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenOrder } from '../../../hooks/useOpenOrder';
import { useOrderTransition } from '../../../hooks/useOrder';
import { usePreloadOrder } from '../../../hooks/usePreloadOrder';
import type { Order } from '../../../shared/api/schema.generated';
import { AcceptCountdown } from '../AcceptCountdown';
import { ActionButton } from '../ActionButton';
import { countItems } from '../orderText';

interface PendingOrderBannerProps {
  order: Order;
  pendingCount: number;
}

const MAX_FONT_SCALE = 1.4;

/** The most urgent of `pendingCount` orders, with its countdown and Accept. */
export function PendingOrderBanner({
  order,
  pendingCount,
}: PendingOrderBannerProps) {
  const { t } = useTranslation();
  const openOrder = useOpenOrder();
  const preloadOrder = usePreloadOrder(order.id);
  const { transitionTo, isLoading } = useOrderTransition(order);
  const { hasLargeText } = useLayout();
  const Stack = hasLargeText ? Column : Row;
  return (
    <Entrance>
      <SummaryCard testID="pending-order-banner" style={styles.card}>
        <Stack gap="sm">
          <Column fill={!hasLargeText}>
            <Touchable
              onTouchStart={preloadOrder}
              onPress={() => openOrder(order.id)}
              style={styles.summary}
            >
              <AcceptCountdown order={order} surface="summary" />
              <OrderFacts order={order} pendingCount={pendingCount} />
            </Touchable>
          </Column>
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
        </Stack>
      </SummaryCard>
    </Entrance>
  );
}

/** Only the customer's name is ever shortened. */
function OrderFacts({ order, pendingCount }: PendingOrderBannerProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Column fill>
      <Text
        variant="overline"
        color="accent"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('alerts.pending.heading', { count: pendingCount })}
      </Text>
      <Text
        variant="rowTitle"
        color="onSummary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        #{order.number} · {order.customerFirstName}
      </Text>
      <Row wrap style={styles.amounts}>
        {order.totalMinor !== undefined && (
          <Text
            variant="captionBold"
            color="onSummary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatMoney(order.totalMinor)}
          </Text>
        )}
        <Text
          variant="caption"
          color="onSummaryMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('orders.itemCount', { count: countItems(order) })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.card },
  amounts: { columnGap: SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
