import { useOrderSelection } from '../../../hooks/useOrderSelection';
import {
  RETAILER_ORDER_TABS,
  type TabScreenProps,
} from '../../../shared/routes';
import { OrderSplitView } from '../../elements/OrderSplitView';
import { OrderDetail } from '../order-detail/OrderDetail';
import { OrderListPane } from './OrderListPane';

export function OrdersScreen({ route }: TabScreenProps<'Orders'>) {
  const selection = useOrderSelection();
  const tab =
    RETAILER_ORDER_TABS.find(candidate => candidate === route.params?.tab) ??
    'pending';
  return (
    <OrderSplitView
      listQuery={{ tab }}
      selection={selection}
      orderView={OrderDetail}
      preloadsOrder
    >
      <OrderListPane
        tab={tab}
        selectedOrderId={selection.highlightedOrderId}
        onOpen={selection.openOrder}
      />
    </OrderSplitView>
  );
}
