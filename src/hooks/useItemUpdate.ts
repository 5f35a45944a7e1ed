import type { OrderItemUpdate } from '../shared/api/schema.generated';
import { useUpdateOrderItemMutation } from '../shared/redux/ordersApi';
import { useRunAction } from './useRunAction';

/** Returns a function that updates one line of an order, reports a failure, and resolves to whether it succeeded. */
export function useItemUpdate(orderId: string) {
  const runAction = useRunAction();
  const [sendUpdate, { isLoading, originalArgs }] =
    useUpdateOrderItemMutation();
  const updateItem = (
    itemId: string,
    update: OrderItemUpdate,
    successMessage?: string,
  ) =>
    runAction(
      () => sendUpdate({ orderId, itemId, ...update }).unwrap(),
      successMessage,
    );
  return { updateItem, pendingUpdate: isLoading ? originalArgs : undefined };
}
