import {
  NavigationContainerRefContext,
  StackActions,
  useIsFocused,
} from '@react-navigation/native';
import { useCallback, useContext, useDeferredValue, useState } from 'react';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectScreenOrderId } from '../../../shared/redux/preloadedOrdersSlice';
import type { ScreenProps } from '../../../shared/routes';
import { PreloadErrorBoundary } from '../../elements/PreloadErrorBoundary';
import { OrderDetail } from './OrderDetail';

/** A retailer's Order route. Until it is first focused it is hidden, and renders the preloaded order. */
export function OrderDetailScreen({ route }: ScreenProps<'Order'>) {
  const isFocused = useIsFocused();
  const [openedOrderId, setOpenedOrderId] = useState(
    isFocused ? route.params.orderId : undefined,
  );
  if (isFocused && !openedOrderId) {
    setOpenedOrderId(route.params.orderId);
  }
  const preloadedOrderId = useAppSelector(state =>
    openedOrderId ? undefined : selectScreenOrderId(state),
  );
  const orderId = preloadedOrderId ?? route.params.orderId;
  const isPreloaded = useDeferredValue(!openedOrderId);
  // A hidden screen mounts its content in a render that a press interrupts.
  const isMounted = useDeferredValue(true, false) || !!openedOrderId;
  // The screen's own `navigation` is replaced when it opens, which would re-render the order.
  const container = useContext(NavigationContainerRefContext);
  // With `container.goBack`, a second press would reach the tabs and switch them to Home.
  const goBack = useCallback(
    () => container?.dispatch(StackActions.pop()),
    [container],
  );

  // A link can change the order of an open screen. The key then discards the previous order's sheets and running requests.
  const isOrderReplaced = !!openedOrderId && openedOrderId !== orderId;
  return (
    <PreloadErrorBoundary isHidden={!openedOrderId}>
      {isMounted && (
        <OrderDetail
          key={isOrderReplaced ? orderId : undefined}
          orderId={orderId}
          onBack={goBack}
          isPreloaded={isPreloaded}
        />
      )}
    </PreloadErrorBoundary>
  );
}
