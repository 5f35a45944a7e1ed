import { useTranslation } from 'react-i18next';
import { ProgressBar, Row, SummaryCard, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerTime } from '../../../hooks/useServerTime';
import type { Order } from '../../../shared/api/schema.generated';
import { LateBadge } from '../../elements/OrderStatusBadge';
import { countResolvedItems, describeProgress } from '../../elements/orderText';

const REFRESH_INTERVAL_MS = 10_000;
const MINUTE_MS = 60_000;

export function PickingSummary({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isPicking = order.status === 'preparing';
  const pickedCount = countResolvedItems(order);
  const hasUnavailableItem = order.items.some(item => item.unavailable);
  const progress = t(
    hasUnavailableItem
      ? 'picking.checklist.doneCount'
      : 'orders.progress.pickedCount',
    {
      pickedCount,
      count: order.items.length,
    },
  );
  return (
    <SummaryCard>
      <Row wrap justify="space-between" gap="sm">
        <Text testID="order-status" variant="headline" color="onSummary">
          {isPicking ? progress : t(`orders.status.${order.status}`)}
        </Text>
        <Row gap="sm">
          {isPicking && order.readyBy && <TimeLeft readyBy={order.readyBy} />}
          <LateBadge order={order} />
        </Row>
      </Row>
      {isPicking ? (
        <ProgressBar
          fraction={pickedCount / order.items.length}
          accessibilityLabel={progress}
        />
      ) : (
        <Text color="onSummaryMuted">
          {describeProgress(order, t, formatters)}
        </Text>
      )}
    </SummaryCard>
  );
}

function TimeLeft({ readyBy }: { readyBy: string }) {
  const { t } = useTranslation();
  const remainingMs = Date.parse(readyBy) - useServerTime(REFRESH_INTERVAL_MS);
  const minutes = Math.ceil(Math.abs(remainingMs) / MINUTE_MS);
  return (
    <Text variant="bodyMedium" color="onSummaryMuted">
      {t(
        remainingMs < 0
          ? 'picking.checklist.overdue'
          : 'picking.checklist.timeLeft',
        { minutes },
      )}
    </Text>
  );
}
