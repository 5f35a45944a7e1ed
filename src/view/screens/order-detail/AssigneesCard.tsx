import Bike from 'lucide-react-native/icons/bike';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Avatar, IconTile, ListCard, ListRow } from '../../../design-system';
import type { MemberRole, Order } from '../../../shared/api/schema.generated';
import { ActionButton } from '../../elements/ActionButton';

export function AssigneesCard({
  order,
  onAssign,
}: {
  order: Order;
  onAssign: (role: MemberRole) => void;
}) {
  const { t } = useTranslation();
  const assignees = (
    [
      {
        role: 'picker',
        name: order.pickerName,
        icon: UserRound,
        isAssignable: order.allowedActions.includes('assignPicker'),
      },
      {
        role: 'driver',
        name: order.driverName,
        icon: Bike,
        isAssignable: order.allowedActions.includes('assignDriver'),
      },
    ] as const
  ).filter(({ name, isAssignable }) => name || isAssignable);

  return (
    assignees.length > 0 && (
      <ListCard>
        {assignees.map(({ role, name, icon, isAssignable }) => (
          <ListRow
            key={role}
            leading={
              name ? (
                <Avatar name={name} />
              ) : (
                <IconTile icon={icon} tone="neutral" isRound />
              )
            }
            title={name ?? t(`orders.assignment.none.${role}`)}
            subtitle={name ? t(`common.roles.${role}`) : undefined}
            trailing={
              isAssignable && (
                <ActionButton
                  variant="link"
                  label={t(
                    name
                      ? 'orders.assignment.change'
                      : 'orders.assignment.assign',
                  )}
                  accessibilityLabel={t(`orders.assignment.choose.${role}`)}
                  onPress={() => onAssign(role)}
                />
              )
            }
          />
        ))}
      </ListCard>
    )
  );
}
