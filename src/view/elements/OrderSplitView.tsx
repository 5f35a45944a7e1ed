import type { ComponentType, PropsWithChildren } from 'react';
import { useLayout } from '../../design-system';
import type { OrderSelection } from '../../hooks/useOrderSelection';
import type { OrderListQuery } from '../../shared/redux/ordersApi';
import { NoSelection } from './NoSelection';
import { OrderDetailPane, type OrderViewProps } from './OrderDetailPane';
import { SplitView } from './SplitView';

interface OrderSplitViewProps {
  /** The query of the list in `children`. */
  listQuery: OrderListQuery;
  selection: OrderSelection;
  orderView: ComponentType<OrderViewProps>;
  /** Only for an `orderView` that takes no focus on mount. A hidden checklist would receive the scanner's input. */
  preloadsOrder?: boolean;
}

/** Shows the selected order beside `children`, a Screen that lists orders. */
export function OrderSplitView({
  listQuery,
  selection: { selectedOrderId, clearSelection },
  orderView,
  preloadsOrder = false,
  children,
}: PropsWithChildren<OrderSplitViewProps>) {
  const { isTablet } = useLayout();
  return (
    <SplitView
      list={children}
      hasSelection={!!selectedOrderId}
      detail={
        <>
          {!selectedOrderId && <NoSelection {...listQuery} />}
          <OrderDetailPane
            selectedOrderId={selectedOrderId}
            orderView={orderView}
            preloadsOrder={preloadsOrder && isTablet}
            onBack={clearSelection}
          />
        </>
      }
    />
  );
}
