import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, useLayout, type ButtonProps } from '../../design-system';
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
  const { hasLargeText } = useLayout();
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <Row wrap gap="sm" align="stretch">
      <ActionButton
        variant="secondary"
        size={size}
        label={t('orders.actions.reject')}
        isDisabled={isLoading}
        onPress={() => (onReject ? onReject(order.id) : setIsRejecting(true))}
        style={hasLargeText && styles.growing}
      />
      <ActionButton
        size={size}
        icon={hasLargeText ? undefined : Check}
        label={t('orders.actions.accept')}
        isLoading={isLoading}
        onPress={() => transitionTo('accepted')}
        style={styles.growing}
      />
      {isRejecting && (
        <CancelOrderSheet order={order} onClose={() => setIsRejecting(false)} />
      )}
    </Row>
  );
}

// Without a flex basis of 0, the buttons stack only when their labels do not fit in one row.
const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
