import { useTranslation } from 'react-i18next';
import { ProgressBar, Row, SummaryCard, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOrder } from '../../../hooks/useOrder';
import type { Order } from '../../../shared/api/schema.generated';
import type { ScreenProps } from '../../../shared/routes';
import { OrderQueryContent } from '../../elements/OrderQueryContent';
import { LateBadge } from '../../elements/OrderStatusBadge';
import { countResolvedItems, describeProgress } from '../../elements/orderText';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { PickerAction } from './PickerAction';
import { PickerChecklist } from './PickerChecklist';

export function PickerOrderScreen({ navigation, route }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const query = useOrder(route.params.orderId);
  const { data } = query;
  const facts = data && [
    data.customerFirstName,
    t(`orders.fulfilment.${data.fulfilment}`),
    data.readyBy && t('orders.due', { time: formatTime(data.readyBy) }),
  ];
  const hasAction =
    data &&
    (data.status === 'preparing' || data.allowedActions.includes('complete'));

  return (
    <Screen
      title={
        data
          ? t('orders.heading', { number: data.number })
          : t('orders.detail.title')
      }
      subtitle={facts?.filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      footer={hasAction && <PickerAction order={data} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <OrderQueryContent query={query} onBack={navigation.goBack}>
          {order => (
            <>
              <PickingSummary order={order} />
              <PickerChecklist order={order} />
            </>
          )}
        </OrderQueryContent>
      </ScrollContent>
    </Screen>
  );
}

function PickingSummary({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isPicking = order.status === 'preparing';
  const pickedCount = countResolvedItems(order);
  const progress = t('orders.progress.pickedCount', {
    pickedCount,
    count: order.items.length,
  });
  return (
    <SummaryCard>
      <Row wrap justify="space-between" gap="sm">
        <Text testID="order-status" variant="headline" color="onSummary">
          {isPicking ? progress : t(`orders.status.${order.status}`)}
        </Text>
        <LateBadge order={order} />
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
