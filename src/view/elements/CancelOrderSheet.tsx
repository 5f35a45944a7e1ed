import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Sheet, TextField } from '../../design-system';
import { useOrderTransition } from '../../hooks/useOrder';
import type {
  CancelReasonCode,
  Order,
} from '../../shared/api/schema.generated';
import { ActionButton } from './ActionButton';

const REASON_CODES: readonly CancelReasonCode[] = [
  'out_of_stock',
  'too_busy',
  'closing_soon',
  'no_driver',
  'customer_request',
];
const MAX_DETAILS_LENGTH = 400;

/** Rejects a pending order, or cancels one in progress, with a reason. */
export function CancelOrderSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { transitionTo, isLoading } = useOrderTransition(order);
  const [reasonCode, setReasonCode] = useState<CancelReasonCode>();
  const [details, setDetails] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isRejection = order.status === 'pending';
  const reason = [
    reasonCode && t(`orders.cancelReasons.${reasonCode}`),
    details.trim(),
  ]
    .filter(Boolean)
    .join(': ');
  const options = REASON_CODES.filter(
    code => code !== 'no_driver' || order.fulfilment === 'delivery',
  ).map(code => ({
    value: code,
    label: t(`orders.cancelReasons.${code}`),
  }));

  async function submitCancellation(): Promise<void> {
    setWasSubmitted(true);
    if (reason && (await transitionTo('cancelled', { reason, reasonCode }))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t(
        isRejection
          ? 'orders.cancellation.rejectTitle'
          : 'orders.cancellation.cancelTitle',
        { number: order.number },
      )}
      subtitle={t('orders.cancellation.subtitle')}
      onClose={onClose}
    >
      <ChipGroup
        accessibilityLabel={t('orders.cancellation.reason')}
        options={options}
        value={reasonCode}
        onChange={setReasonCode}
      />
      <TextField
        label={t('orders.cancellation.details')}
        placeholder={t('orders.cancellation.detailsPlaceholder')}
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS_LENGTH}
        enterKeyHint="done"
        error={
          wasSubmitted && !reason
            ? t('orders.cancellation.reasonRequired')
            : undefined
        }
      />
      <ActionButton
        variant="danger"
        size="lg"
        label={t(
          isRejection ? 'orders.cancellation.reject' : 'orders.actions.cancel',
        )}
        isLoading={isLoading}
        onPress={submitCancellation}
      />
    </Sheet>
  );
}
