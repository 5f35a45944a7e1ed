import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { OrderSelectionParams } from '../shared/routes';

/** `navigate` would replace a focused Order screen's order, and leave no way back to it. */
function createOpenAction({ routes, index }: NavigationState, orderId: string) {
  const { name, params } = routes[index];
  const showsOtherOrder =
    name === 'Order' && (params as OrderSelectionParams).orderId !== orderId;
  return showsOtherOrder
    ? StackActions.push('Order', { orderId })
    : CommonActions.navigate('Order', { orderId });
}

/** Returns a stable function that opens an order: its detail for a retailer, its checklist for a picker. */
export function useOpenOrder(): (orderId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    orderId => navigation.dispatch(state => createOpenAction(state, orderId)),
    [navigation],
  );
}
