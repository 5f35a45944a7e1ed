import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useOrderTransition } from '../../../hooks/useOrder';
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

type MainActionName = (typeof MAIN_ACTIONS)[number];

/** Returns the allowed action that moves the order on, if the retailer has one. */
export function getMainAction({
  allowedActions,
  pickerId,
  driverId,
}: Order): MainActionName | undefined {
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
  const { transitionTo, isLoading } = useOrderTransition(order);
  if (action === 'accept') {
    return <PendingOrderActions order={order} size="lg" />;
  }
  const { icon, onPress } = {
    assignPicker: { icon: UserRound, onPress: () => onAssign('picker') },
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
