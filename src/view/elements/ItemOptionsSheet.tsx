import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Banner, Sheet } from '../../design-system';
import { useRunAction } from '../../hooks/useRunAction';
import type { Order, OrderItem } from '../../shared/api/schema.generated';
import { useUpdateOrderItemMutation } from '../../shared/redux/ordersApi';
import { ActionButton } from './ActionButton';

interface ItemOptionsSheetProps {
  order: Order;
  item: OrderItem;
  onClose: () => void;
}

export function ItemOptionsSheet({
  order,
  item,
  onClose,
}: ItemOptionsSheetProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [updateItem, { isLoading }] = useUpdateOrderItemMutation();
  const isLastAvailable =
    !item.unavailable &&
    order.items.every(other => other.id === item.id || other.unavailable);
  const toggleLabel = t(
    item.unavailable
      ? 'orders.item.markAvailable'
      : 'orders.item.markUnavailable',
  );

  async function toggleAvailability(): Promise<void> {
    const update = {
      orderId: order.id,
      itemId: item.id,
      unavailable: !item.unavailable,
      confirmCancellation: isLastAvailable,
    };
    if (await runAction(() => updateItem(update).unwrap())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={`${item.qty} × ${item.name}`}
      subtitle={
        item.note ? t('orders.item.note', { note: item.note }) : undefined
      }
      onClose={onClose}
    >
      {isLastAvailable && (
        <Banner
          tone="danger"
          icon={Ban}
          message={t('orders.item.lastItemMessage')}
        />
      )}
      <ActionButton
        variant={isLastAvailable ? 'danger' : 'secondary'}
        icon={item.unavailable ? Undo2 : Ban}
        label={isLastAvailable ? t('orders.actions.cancel') : toggleLabel}
        isLoading={isLoading}
        onPress={toggleAvailability}
      />
    </Sheet>
  );
}
