import { useLayout } from '../design-system';
import { useAppDispatch } from '../shared/redux/hooks';
import { preloadRequested } from '../shared/redux/preloadedOrdersSlice';

/** Returns the `onTouchStart` of a control that opens an order. A hidden view renders the order during the press, so the release only has to show it. */
export function usePreloadOrder(orderId: string): () => void {
  const dispatch = useAppDispatch();
  const { pane } = useLayout();
  return () =>
    dispatch(
      preloadRequested(
        pane ? { paneOrderId: orderId } : { screenOrderId: orderId },
      ),
    );
}
