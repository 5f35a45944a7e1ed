import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, RADIUS, useTheme, type Tone } from '../../design-system';
import { useServerTime } from '../../hooks/useServerTime';
import type { Order, OrderStatus } from '../../shared/api/schema.generated';
import { isInProgress } from './orderText';

const LATENESS_CHECK_INTERVAL_MS = 10_000;

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'warning',
  accepted: 'warning',
  preparing: 'info',
  packed: 'violet',
  dispatched: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`orders.status.${status}`)} />
  );
}

function useIsLate(order: Order): boolean {
  const nowMs = useServerTime(LATENESS_CHECK_INTERVAL_MS);
  return (
    isInProgress(order) &&
    order.readyBy !== null &&
    nowMs > Date.parse(order.readyBy)
  );
}

/** Appears once an order in progress is past its readyBy. */
export function LateBadge({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    useIsLate(order) && (
      <Badge tone="danger" dot="static" label={t('orders.late')} />
    )
  );
}

/** Outlines the list item of a late order. */
export function LateOutline({ order }: { order: Order }) {
  const { colors } = useTheme();
  return (
    useIsLate(order) && (
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          { borderColor: colors.dangerFill },
        ]}
      />
    )
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 2,
    borderRadius: RADIUS.listItem - 1,
    pointerEvents: 'none',
  },
});
