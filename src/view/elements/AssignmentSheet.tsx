import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Sheet,
  useTheme,
} from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRunAction } from '../../hooks/useRunAction';
import { useSelfPicking } from '../../hooks/useSelfPicking';
import type {
  MemberRole,
  Order,
  TeamMember,
} from '../../shared/api/schema.generated';
import { useAssignMemberMutation } from '../../shared/redux/ordersApi';
import { useListTeamMembersQuery } from '../../shared/redux/teamApi';
import { ActionButton } from './ActionButton';
import { canTakeOrders } from './memberState';
import { MemberStateBadge } from './MemberStateBadge';
import { QueryContent } from './QueryContent';

interface AssignmentSheetProps {
  order: Pick<
    Order,
    'id' | 'number' | 'status' | 'pickerId' | 'driverId' | 'assignedToCaller'
  >;
  role: MemberRole;
  onClose: () => void;
}

export function AssignmentSheet({
  order,
  role,
  onClose,
}: AssignmentSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const teamQuery = useListTeamMembersQuery();
  const [assignMember, { isLoading, originalArgs }] = useAssignMemberMutation();
  const selfPicking = useSelfPicking(order.id);
  const canTakeOver =
    role === 'picker' && order.status !== 'packed' && !order.assignedToCaller;
  const assignedId = role === 'picker' ? order.pickerId : order.driverId;

  async function selectMember({
    id: memberId,
    name,
  }: TeamMember): Promise<void> {
    const message = t('orders.assignment.done', { name, number: order.number });
    if (
      await runAction(
        () => assignMember({ orderId: order.id, role, memberId }).unwrap(),
        message,
      )
    ) {
      onClose();
    }
  }

  function renderState(member: TeamMember) {
    if (isLoading && originalArgs?.memberId === member.id) {
      return (
        <ActivityIndicator
          color={colors.link}
          aria-label={t('common.loading')}
        />
      );
    }
    if (member.id === assignedId) {
      return <Badge tone="success" label={t('orders.assignment.current')} />;
    }
    return canTakeOrders(member) ? undefined : (
      <MemberStateBadge member={member} />
    );
  }

  function describeWorkload(member: TeamMember): string | undefined {
    if (member.openOrderCount > 0) {
      return t('orders.assignment.workload', { count: member.openOrderCount });
    }
    return canTakeOrders(member) ? t('orders.assignment.free') : undefined;
  }

  return (
    <Sheet
      title={t(`orders.assignment.title.${role}`)}
      subtitle={t('orders.heading', { number: order.number })}
      onClose={onClose}
    >
      <QueryContent query={teamQuery} skeleton={['rows']}>
        {({ items }) => {
          const members = items.filter(
            member => member.role === role && member.active,
          );
          return members.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t(`orders.assignment.emptyTitle.${role}`)}
              message={t('orders.assignment.emptyMessage')}
              action={
                <Button
                  label={t('orders.assignment.openTeam')}
                  onPress={() =>
                    navigation.navigate(
                      'Tabs',
                      { screen: 'Team' },
                      { pop: true },
                    )
                  }
                />
              }
            />
          ) : (
            <ListCard>
              {members.map(member => (
                <ListRow
                  key={member.id}
                  leading={<Avatar name={member.name} />}
                  title={member.name}
                  subtitle={describeWorkload(member)}
                  trailing={renderState(member)}
                  isDisabled={isOffline || isLoading}
                  onPress={() => selectMember(member)}
                />
              ))}
            </ListCard>
          );
        }}
      </QueryContent>
      {canTakeOver && (
        <ActionButton
          variant="secondary"
          icon={ListChecks}
          label={t('picking.self.start')}
          isLoading={selfPicking.isLoading}
          onPress={async () => (await selfPicking.startPicking()) && onClose()}
        />
      )}
    </Sheet>
  );
}
