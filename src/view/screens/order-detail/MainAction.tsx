import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Row,
  SPACING,
  useLayout,
} from '../../../design-system';
import { useOrderTransition } from '../../../hooks/useOrder';
import { useSelfPicking } from '../../../hooks/useSelfPicking';
import type { MemberRole, Order } from '../../../shared/api/schema.generated';
import { ActionButton } from '../../elements/ActionButton';
import { PendingOrderActions } from '../../elements/PendingOrderActions';

const MAIN_ACTIONS = [
  'accept',
  'dispatch',
  'complete',
  'assignPicker',
  'assignDriver',
] as const;

type MainActionName = (typeof MAIN_ACTIONS)[number] | 'continuePicking';

/** Returns the allowed action that moves the order on, if the retailer has one. */
export function getMainAction({
  allowedActions,
  pickerId,
  driverId,
  status,
  assignedToCaller,
}: Order): MainActionName | undefined {
  if (status === 'preparing' && assignedToCaller) {
    return 'continuePicking';
  }
  return MAIN_ACTIONS.find(
    action =>
      allowedActions.includes(action) &&
      !(action === 'assignPicker' && pickerId) &&
      !(action === 'assignDriver' && driverId),
  );
}

interface MainActionProps {
  order: Order;
  action: MainActionName;
  onAssign: (role: MemberRole) => void;
}

export function MainAction({ order, action, onAssign }: MainActionProps) {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { transitionTo, isLoading } = useOrderTransition(order);
  const { openChecklist, ...selfPicking } = useSelfPicking(order.id);
  if (action === 'accept') {
    return <PendingOrderActions order={order} size="lg" />;
  }
  if (action === 'continuePicking') {
    return (
      <Button
        size="lg"
        icon={ListChecks}
        label={t('picking.self.continue')}
        onPress={openChecklist}
      />
    );
  }
  if (action === 'assignPicker') {
    const Group = hasLargeText ? Column : Row;
    return (
      <Group gap="sm" align="stretch">
        <ActionButton
          size="lg"
          variant="secondary"
          label={t('picking.self.start')}
          isLoading={selfPicking.isLoading}
          onPress={selfPicking.startPicking}
          style={!hasLargeText && styles.half}
        />
        <ActionButton
          size="lg"
          label={t('orders.actions.assignPicker')}
          onPress={() => onAssign('picker')}
          style={!hasLargeText && styles.half}
        />
      </Group>
    );
  }
  const { icon, onPress } = {
    assignDriver: { icon: Bike, onPress: () => onAssign('driver') },
    dispatch: { icon: Bike, onPress: () => transitionTo('dispatched') },
    complete: { icon: CircleCheck, onPress: () => transitionTo('completed') },
  }[action];
  return (
    <ActionButton
      size="lg"
      icon={icon}
      label={t(`orders.actions.${action}`)}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, paddingHorizontal: SPACING.sm },
});
