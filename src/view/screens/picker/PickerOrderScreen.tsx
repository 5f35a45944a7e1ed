import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOrder } from '../../../hooks/useOrder';
import type { ScreenProps } from '../../../shared/routes';
import { OrderQueryContent } from '../../elements/OrderQueryContent';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { PickerAction } from './PickerAction';
import { PickerChecklist } from './PickerChecklist';

/** The checklist: a picker's Order route, and a retailer's OrderPicking route. */
export function PickerOrderScreen({
  navigation,
  route,
}: ScreenProps<'Order' | 'OrderPicking'>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const query = useOrder(route.params.orderId);
  const { data: order } = query;
  const isRetailer = route.name === 'OrderPicking';
  const facts = order && [
    order.customerFirstName,
    t(`orders.fulfilment.${order.fulfilment}`),
    order.readyBy && t('orders.due', { time: formatTime(order.readyBy) }),
  ];
  const hasAction =
    order &&
    (!isRetailer || order.assignedToCaller) &&
    (order.status === 'preparing' || order.allowedActions.includes('complete'));
  // A retailer's next steps are in the order's detail.
  const openDetail = () => navigation.popTo('Order', route.params);

  return (
    <Screen
      title={
        order
          ? t('orders.heading', { number: order.number })
          : t('orders.detail.title')
      }
      subtitle={facts?.filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      footer={
        hasAction && (
          <PickerAction
            order={order}
            onPacked={isRetailer ? openDetail : undefined}
          />
        )
      }
    >
      {order ? (
        <PickerChecklist order={order} onRefresh={query.refetch} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <OrderQueryContent query={query} onBack={navigation.goBack}>
            {() => null}
          </OrderQueryContent>
        </ScrollContent>
      )}
    </Screen>
  );
}
