import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../design-system';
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

/** Appears once an order in progress is past its readyBy. */
export function LateBadge({ order }: { order: Order }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(LATENESS_CHECK_INTERVAL_MS);
  const isLate =
    isInProgress(order) &&
    order.readyBy !== null &&
    nowMs > Date.parse(order.readyBy);
  return isLate ? (
    <Badge tone="danger" dot="static" label={t('orders.late')} />
  ) : null;
}
