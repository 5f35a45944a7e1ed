import { useDeferredValue, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectPaneOrderId } from '../../shared/redux/preloadedOrdersSlice';
import { PreloadErrorBoundary } from './PreloadErrorBoundary';

// Lets the list's highlight and the order's lower cards render first.
const PRELOAD_DELAY_MS = 400;

export interface OrderViewProps {
  orderId: string;
  onBack: () => void;
  /** True while the view is hidden, and for its first frame. It then sends no request. */
  isPreloaded?: boolean;
}

interface OrderDetailPaneProps {
  selectedOrderId: string | undefined;
  orderView: ComponentType<OrderViewProps>;
  /** Keeps a hidden `orderView` mounted, which becomes the view of the next selection. */
  preloadsOrder: boolean;
  onBack: () => void;
}

/**
 * Shows the selected order. Each selection has a view of its own, which changes its order only while it is preloaded,
 * so no sheet, scroll offset or running request carries over to another order.
 */
export function OrderDetailPane({
  selectedOrderId,
  preloadsOrder,
  ...viewProps
}: OrderDetailPaneProps) {
  const [selection, setSelection] = useState({
    orderId: selectedOrderId,
    key: 0,
  });
  if (selection.orderId !== selectedOrderId) {
    setSelection({ orderId: selectedOrderId, key: selection.key + 1 });
  }
  const isSettled =
    useDebouncedValue(selection.key, PRELOAD_DELAY_MS) === selection.key;

  return [
    selectedOrderId && (
      <OrderSlot
        key={selection.key}
        selectedOrderId={selectedOrderId}
        {...viewProps}
      />
    ),
    preloadsOrder && isSettled && (
      <OrderSlot
        key={selection.key + 1}
        selectedOrderId={undefined}
        {...viewProps}
      />
    ),
  ];
}

/** Shows `selectedOrderId`. Without one it is hidden, and renders the preloaded order. */
function OrderSlot({
  selectedOrderId,
  orderView: OrderView,
  onBack,
}: Omit<OrderDetailPaneProps, 'preloadsOrder'>) {
  const isHidden = !selectedOrderId;
  const isPreloaded = useDeferredValue(isHidden);
  const orderId = useAppSelector(
    state => selectedOrderId ?? selectPaneOrderId(state),
  );
  return (
    <View
      aria-hidden={isHidden}
      style={isHidden ? styles.hidden : styles.shown}
    >
      {!!orderId && (
        <PreloadErrorBoundary isHidden={isHidden}>
          <OrderView
            orderId={orderId}
            onBack={onBack}
            isPreloaded={isPreloaded}
          />
        </PreloadErrorBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
