import Bike from 'lucide-react-native/icons/bike';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useCardStyle,
  useLayout,
  useTheme,
} from '../../design-system';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreloadOrder } from '../../hooks/usePreloadOrder';
import { useServerTime } from '../../hooks/useServerTime';
import type { Order } from '../../shared/api/schema.generated';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectNewerOrder } from '../../shared/redux/ordersApi';
import { AcceptCountdown, UrgencyStripe } from './AcceptCountdown';
import { LateBadge, LateOutline, OrderStatusBadge } from './OrderStatusBadge';
import {
  countItems,
  describePickedCount,
  describeProgress,
  isInProgress,
} from './orderText';
import { PendingOrderActions } from './PendingOrderActions';
import { Perforation } from './Perforation';
import { ProductThumbnail } from './ProductThumbnail';

interface OrderListItemProps {
  order: Order;
  onOpen: (orderId: string) => void;
  onReject?: (orderId: string) => void;
  /** True for the order in the detail pane. */
  isSelected?: boolean;
  /** `compact` leaves out the row of products. */
  size?: 'regular' | 'compact';
}

const THUMBNAIL_SIZE = 38;
const DAY_CHANGE_INTERVAL_MS = 60_000;

export const OrderListItem = memo(function OrderListItemView({
  order: listedOrder,
  onOpen,
  onReject,
  isSelected = false,
  size = 'regular',
}: OrderListItemProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const order = useAppSelector(state => selectNewerOrder(state, listedOrder));
  const preloadOrder = usePreloadOrder(order.id);
  const isPending = order.status === 'pending';
  const total =
    order.totalMinor === undefined ? undefined : formatMoney(order.totalMinor);
  const facts = [
    t(`orders.fulfilment.${order.fulfilment}`),
    t('orders.itemCount', { count: countItems(order) }),
    size === 'compact' && total,
  ];

  return (
    <View
      testID={`order-${order.number}`}
      style={[
        useCardStyle(),
        styles.card,
        isSelected && { boxShadow: `0 0 0 3px ${colors.primary}` },
      ]}
    >
      {isPending && <UrgencyStripe order={order} />}
      <Touchable
        accessibilityState={{ selected: isSelected }}
        onTouchStart={preloadOrder}
        onPress={() => onOpen(order.id)}
        style={styles.summary}
      >
        <Row gap="sm">
          <Column fill>
            <Text variant="title" numberOfLines={2}>
              #{order.number} · {order.customerFirstName}
            </Text>
            <Row gap="xs">
              <Icon
                icon={order.fulfilment === 'delivery' ? Bike : ShoppingBag}
                size={14}
                color="textTertiary"
              />
              <Text
                variant="caption"
                color="textTertiary"
                style={styles.shrink}
              >
                {facts.filter(Boolean).join(' · ')}
              </Text>
            </Row>
          </Column>
          {isPending ? (
            <AcceptCountdown order={order} />
          ) : (
            <OrderStatusBadge status={order.status} />
          )}
        </Row>
        {size === 'regular' && <ProductRow order={order} total={total} />}
      </Touchable>
      <Perforation />
      <View style={styles.footer}>
        {isPending ? (
          <PendingOrderActions
            key={order.id}
            order={order}
            onReject={onReject}
          />
        ) : (
          <ProgressRow order={order} />
        )}
      </View>
      <LateOutline order={order} />
    </View>
  );
});

function ProductRow({
  order,
  total,
}: {
  order: Order;
  total: string | undefined;
}) {
  const shownItems = order.items.slice(0, useLayout().isCompact ? 3 : 4);
  const hiddenCount = order.items.length - shownItems.length;
  return (
    <Row wrap justify="space-between" gap="sm">
      <Row style={styles.thumbnails}>
        {shownItems.map((item, index) => (
          <ProductThumbnail key={index} product={item} size={THUMBNAIL_SIZE} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textTertiary">
            +{hiddenCount}
          </Text>
        )}
      </Row>
      {total && <Text variant="title">{total}</Text>}
    </Row>
  );
}

function ProgressRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { hasLargeText } = useLayout();
  const { role } = useAccount();
  const nowMs = useServerTime(DAY_CHANGE_INTERVAL_MS);
  const progress =
    role === 'picker' && order.status === 'preparing'
      ? describePickedCount(order, t)
      : describeProgress(order, t, formatters);
  const time =
    isInProgress(order) && order.readyBy
      ? t('orders.due', { time: formatters.formatMoment(order.readyBy, nowMs) })
      : formatters.formatMoment(
          order.events.at(-1)?.at ?? order.placedAt,
          nowMs,
        );
  return (
    <Row wrap={hasLargeText} gap="sm">
      <Text
        variant="bodyMedium"
        color="textSecondary"
        numberOfLines={2}
        style={hasLargeText ? styles.fullWidth : styles.fill}
      >
        {progress}
      </Text>
      <LateBadge order={order} />
      <Text
        variant="caption"
        color="textTertiary"
        style={!hasLargeText && styles.time}
      >
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.listItem, overflow: 'hidden' },
  summary: { gap: 10, padding: 14, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  thumbnails: { gap: 6 },
  shrink: { flexShrink: 1 },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  time: { maxWidth: '45%', textAlign: 'right' },
});
