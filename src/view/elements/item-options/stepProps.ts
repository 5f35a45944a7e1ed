import type {
  Order,
  OrderItem,
  OrderItemUpdate,
} from '../../../shared/api/schema.generated';

export type ItemStep = 'options' | 'foundQty' | 'substitute';

export interface StepProps {
  order: Order;
  item: OrderItem;
  /** The update that the server has not answered yet. */
  pendingUpdate: OrderItemUpdate | undefined;
  onSubmit: (update: OrderItemUpdate) => void;
}
