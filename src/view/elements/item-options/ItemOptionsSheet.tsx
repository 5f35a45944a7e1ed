import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../design-system';
import { useItemUpdate } from '../../../hooks/useItemUpdate';
import type {
  Order,
  OrderItem,
  OrderItemUpdate,
} from '../../../shared/api/schema.generated';
import { FoundQtyStep } from './FoundQtyStep';
import { OptionsStep } from './OptionsStep';
import type { ItemStep } from './stepProps';
import { SubstituteStep } from './SubstituteStep';

interface ItemOptionsSheetProps {
  order: Order;
  item: OrderItem;
  initialStep?: ItemStep;
  onClose: () => void;
}

/** Every change to one line. A picker gets the unavailable flag only. */
export function ItemOptionsSheet({
  order,
  item,
  initialStep = 'options',
  onClose,
}: ItemOptionsSheetProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState(initialStep);
  const { updateItem, pendingUpdate } = useItemUpdate(order.id);

  async function submitUpdate(update: OrderItemUpdate): Promise<void> {
    if (await updateItem(item.id, update)) {
      onClose();
    }
  }

  const stepProps = { order, item, pendingUpdate, onSubmit: submitUpdate };
  return (
    <Sheet
      title={`${item.qty} × ${item.name}`}
      subtitle={
        item.note ? t('orders.item.note', { note: item.note }) : undefined
      }
      onClose={onClose}
    >
      {step === 'options' && (
        <OptionsStep {...stepProps} onOpenStep={setStep} />
      )}
      {step === 'foundQty' && <FoundQtyStep {...stepProps} />}
      {step === 'substitute' && <SubstituteStep {...stepProps} />}
    </Sheet>
  );
}
