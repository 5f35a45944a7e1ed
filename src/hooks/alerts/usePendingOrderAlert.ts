import { useEffect, useReducer, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import type { Order } from '../../shared/api/schema.generated';
import { selectClockOffsetMs } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectNewerOrder } from '../../shared/redux/ordersApi';
import { usePendingOrders } from '../usePendingOrders';
import { useServices } from '../useServices';

/** Returns the orders that can still be accepted. A cached order drops out at its deadline, also offline. */
function useAcceptableOrders(): Order[] {
  const { data: listedOrders = [] } = usePendingOrders();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const getRemainingMs = (order: Order) =>
    Date.parse(order.acceptBy) - (Date.now() + clockOffsetMs);
  const orders = useAppSelector(
    state =>
      listedOrders
        .map(order => selectNewerOrder(state, order))
        .filter(
          order => order.status === 'pending' && getRemainingMs(order) > 0,
        ),
    shallowEqual,
  );

  useEffect(() => {
    if (orders[0]) {
      const timer = setTimeout(rerender, getRemainingMs(orders[0]));
      return () => clearTimeout(timer);
    }
  });
  return orders;
}

/**
 * Loops the alert while an order is pending, and returns those orders, most urgent first.
 * The alert follows the orders' state, not events, so it stops whichever device answered.
 */
export function usePendingOrderAlert(): Order[] {
  const { alertPlayer, push } = useServices();
  const orders = useAcceptableOrders();
  const hasOrders = orders.length > 0;
  const previousOrders = useRef(orders);

  useEffect(() => {
    if (hasOrders) {
      alertPlayer.setLooping(true);
      return () => alertPlayer.setLooping(false);
    }
  }, [alertPlayer, hasOrders]);

  useEffect(() => {
    const answeredOrders = previousOrders.current.filter(
      previous => !orders.some(({ id }) => id === previous.id),
    );
    previousOrders.current = orders;
    if (answeredOrders.length > 0) {
      push.cancelNotifications(
        ({ kind, orderId }) =>
          kind === 'new_order' &&
          answeredOrders.some(({ id }) => id === orderId),
      );
    }
  }, [push, orders]);

  return orders;
}
