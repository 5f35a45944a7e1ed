import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, type ButtonProps } from '../../design-system';
import { useOrderTransition } from '../../hooks/useOrder';
import type { Order } from '../../shared/api/schema.generated';
import { ActionButton } from './ActionButton';
import { CancelOrderSheet } from './CancelOrderSheet';

export function PendingOrderActions({
  order,
  size,
  onReject,
}: {
  order: Order;
  size?: ButtonProps['size'];
  /** Replaces this component's own sheet, for a parent that may unmount it while a reason is being typed. */
  onReject?: (orderId: string) => void;
}) {
  const { t } = useTranslation();
  const { transitionTo, isLoading } = useOrderTransition(order);
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <Row gap="sm" align="stretch">
      <ActionButton
        variant="secondary"
        size={size}
        label={t('orders.actions.reject')}
        isDisabled={isLoading}
        onPress={() => (onReject ? onReject(order.id) : setIsRejecting(true))}
      />
      <ActionButton
        size={size}
        icon={Check}
        label={t('orders.actions.accept')}
        isLoading={isLoading}
        onPress={() => transitionTo('accepted')}
        style={styles.accept}
      />
      {isRejecting && (
        <CancelOrderSheet order={order} onClose={() => setIsRejecting(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ accept: { flex: 1 } });
