import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../shared/api/ApiError';
import type { Order, TransitionRequest } from '../shared/api/schema.generated';
import { useAppSelector } from '../shared/redux/hooks';
import {
  selectNewestOrder,
  useGetOrderQuery,
  useTransitionOrderMutation,
} from '../shared/redux/ordersApi';
import {
  applyPendingPicks,
  selectPendingPicks,
} from '../shared/redux/pendingPicksSlice';
import { useRunAction } from './useRunAction';

/** Returns the order at once from any cached list, while its own request is running. With `isCacheOnly` it sends none. */
export function useOrder(orderId: string, { isCacheOnly = false } = {}) {
  const { error, isFetching, refetch } = useGetOrderQuery(orderId, {
    skip: isCacheOnly,
    // Only Retry shows a running request, so the start and end of any other must not re-render the order.
    selectFromResult: result => ({
      error: result.error,
      isFetching: result.isFetching && result.error !== undefined,
    }),
  });
  const newestOrder = useAppSelector(
    state => selectNewestOrder(state, orderId),
    // The response usually equals the listed copy, and then must not re-render the order.
    (previous, next) => copyWithStructuralSharing(previous, next) === previous,
  );
  const pendingPicks = useAppSelector(selectPendingPicks);
  const order = useMemo(
    () => newestOrder && applyPendingPicks(newestOrder, pendingPicks),
    [newestOrder, pendingPicks],
  );
  const isGone =
    error !== undefined && [404, 422].includes(toApiError(error).status);
  return {
    data: isGone ? undefined : order,
    error,
    isFetching,
    refetch,
    isGone,
  };
}

export type TransitionTarget = Exclude<
  Order['status'],
  'pending' | 'preparing'
>;

/** Changes the status of `order`, provided that it still has the status on screen. */
export function useOrderTransition(order: Order) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [sendTransition, { isLoading }] = useTransitionOrderMutation();
  const transitionTo = (
    status: TransitionTarget,
    cancellation?: Pick<TransitionRequest, 'reason' | 'reasonCode'>,
  ) =>
    runAction(
      () =>
        sendTransition({
          orderId: order.id,
          status,
          expectedStatus: order.status,
          ...cancellation,
        }).unwrap(),
      t(`orders.changed.${status}`, { number: order.number }),
    );
  return { transitionTo, isLoading };
}
