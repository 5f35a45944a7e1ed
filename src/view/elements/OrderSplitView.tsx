import type { ComponentType, PropsWithChildren } from 'react';
import type { OrderSelection } from '../../hooks/useOrderSelection';
import type { OrderListQuery } from '../../shared/redux/ordersApi';
import { NoSelection } from './NoSelection';
import { SplitView } from './SplitView';

export interface OrderViewProps {
  orderId: string;
  onBack: () => void;
}

interface OrderSplitViewProps {
  /** The query of the list in `children`. */
  listQuery: OrderListQuery;
  selection: OrderSelection;
  orderView: ComponentType<OrderViewProps>;
}

/** Shows the selected order beside `children`, a Screen that lists orders. */
export function OrderSplitView({
  listQuery,
  selection: { selectedOrderId, clearSelection },
  orderView: OrderView,
  children,
}: PropsWithChildren<OrderSplitViewProps>) {
  return (
    <SplitView
      list={children}
      detail={
        selectedOrderId && (
          <OrderView
            key={selectedOrderId}
            orderId={selectedOrderId}
            onBack={clearSelection}
          />
        )
      }
      placeholder={<NoSelection {...listQuery} />}
    />
  );
}
