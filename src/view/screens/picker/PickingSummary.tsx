import CircleX from 'lucide-react-native/icons/circle-x';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Icon,
  ProgressBar,
  Row,
  SummaryCard,
  SummaryHeadline,
  Text,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerTime } from '../../../hooks/useServerTime';
import type { Order } from '../../../shared/api/schema.generated';
import { LateBadge } from '../../elements/OrderStatusBadge';
import {
  countResolvedItems,
  describePickedCount,
  describeProgress,
} from '../../elements/orderText';

const REFRESH_INTERVAL_MS = 10_000;
const MINUTE_MS = 60_000;

export function PickingSummary({ order }: { order: Order }) {
  return (
    <SummaryCard>
      {order.status === 'preparing' ? (
        <PickingProgress order={order} />
      ) : (
        <OrderOutcome order={order} />
      )}
    </SummaryCard>
  );
}

function PickingProgress({ order }: { order: Order }) {
  const { t } = useTranslation();
  const progress = describePickedCount(order, t);
  return (
    <>
      <Row wrap justify="space-between" gap="sm">
        <StatusText>{progress}</StatusText>
        <Row gap="sm">
          {order.readyBy && <TimeLeft readyBy={order.readyBy} />}
          <LateBadge order={order} />
        </Row>
      </Row>
      <ProgressBar
        fraction={countResolvedItems(order) / order.items.length}
        accessibilityLabel={progress}
      />
    </>
  );
}

function OrderOutcome({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Row gap="md">
      <Icon
        icon={order.status === 'cancelled' ? CircleX : PackageCheck}
        size={32}
        color="accent"
      />
      <Column fill>
        <Row wrap gap="sm">
          <StatusText>{t(`orders.status.${order.status}`)}</StatusText>
          <LateBadge order={order} />
        </Row>
        <Text color="onSummaryMuted">
          {describeProgress(order, t, formatters)}
        </Text>
      </Column>
    </Row>
  );
}

function StatusText({ children }: { children: string }) {
  return <SummaryHeadline testID="order-status">{children}</SummaryHeadline>;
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
