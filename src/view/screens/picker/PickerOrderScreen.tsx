import { useTranslation } from 'react-i18next';
import { Button, useLayout } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOrder } from '../../../hooks/useOrder';
import type { ScreenProps } from '../../../shared/routes';
import { OrderQueryContent } from '../../elements/OrderQueryContent';
import type { OrderViewProps } from '../../elements/OrderDetailPane';
import { isInProgress } from '../../elements/orderText';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { PickerAction } from './PickerAction';
import { PickerChecklist } from './PickerChecklist';

/** The checklist: a picker's Order route, and a retailer's OrderPicking route. */
export function PickerOrderScreen({
  navigation,
  route,
}: ScreenProps<'Order' | 'OrderPicking'>) {
  const { isTablet } = useLayout();
  // A retailer's next steps are in the order's detail, which on a tablet is a pane of the previous screen.
  const openDetail = () =>
    isTablet ? navigation.goBack() : navigation.popTo('Order', route.params);
  return (
    <PickerOrder
      orderId={route.params.orderId}
      onBack={navigation.goBack}
      onShowQueue={navigation.popToTop}
      onPacked={route.name === 'OrderPicking' ? openDetail : undefined}
    />
  );
}

export function PickerOrder({
  orderId,
  onBack,
  onShowQueue = onBack,
  onPacked,
}: OrderViewProps & { onShowQueue?: () => void; onPacked?: () => void }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const query = useOrder(orderId);
  const { data: order } = query;
  const { pane } = useLayout();
  const isRetailer = useAccount().role === 'retailer';
  const facts = order && [
    order.customerFirstName,
    t(`orders.fulfilment.${order.fulfilment}`),
    isInProgress(order) &&
      order.readyBy &&
      t('orders.due', { time: formatTime(order.readyBy) }),
  ];
  const hasAction =
    order &&
    (!isRetailer || order.assignedToCaller) &&
    (order.status === 'preparing' || order.allowedActions.includes('complete'));
  // In a split view the queue is on screen already.
  const offersQueue = order && !isRetailer && !pane;

  return (
    <Screen
      title={
        order
          ? t('orders.heading', { number: order.number })
          : t('orders.detail.title')
      }
      subtitle={facts?.filter(Boolean).join(' · ')}
      onBack={onBack}
      footer={
        hasAction ? (
          <PickerAction order={order} onPacked={onPacked} />
        ) : (
          offersQueue && (
            <Button
              size="lg"
              label={t('picking.checklist.showQueue')}
              onPress={onShowQueue}
            />
          )
        )
      }
    >
      {order ? (
        <PickerChecklist order={order} onRefresh={query.refetch} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <OrderQueryContent query={query} onBack={onBack}>
            {() => null}
          </OrderQueryContent>
        </ScrollContent>
      )}
    </Screen>
  );
}
