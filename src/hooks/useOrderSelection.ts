import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useDeferredValue } from 'react';
import { useLayout } from '../design-system';
import type { OrderSelectionParams } from '../shared/routes';
import { useBackPress } from './useBackPress';
import { useOpenOrder } from './useOpenOrder';

type ListRoutes = Record<string, OrderSelectionParams | undefined>;

export interface OrderSelection {
  selectedOrderId: string | undefined;
  /** Follows `selectedOrderId` after the frame that shows its detail, so that the list's render does not delay it. */
  highlightedOrderId: string | undefined;
  /** Selects the order on a tablet, and pushes its screen on a phone. */
  openOrder: (orderId: string) => void;
  clearSelection: () => void;
}

/** Keeps the selected order of a list screen in its route's `orderId` parameter. */
export function useOrderSelection(): OrderSelection {
  const navigation = useNavigation<NavigationProp<ListRoutes>>();
  const selectedOrderId =
    useRoute<RouteProp<ListRoutes>>().params?.orderId || undefined;
  const { isTablet } = useLayout();
  const pushOrder = useOpenOrder();
  const selectOrder = useCallback(
    (orderId: string | undefined) => navigation.setParams({ orderId }),
    [navigation],
  );
  const clearSelection = useCallback(
    () => selectOrder(undefined),
    [selectOrder],
  );
  const isListHidden = !isTablet && selectedOrderId !== undefined;
  useBackPress(clearSelection, isListHidden);

  return {
    selectedOrderId,
    highlightedOrderId: useDeferredValue(selectedOrderId),
    openOrder: isTablet ? selectOrder : pushOrder,
    clearSelection,
  };
}
