import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Banner,
  ListCard,
  ListRow,
  SectionHeader,
  Sheet,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunAction } from '../../../hooks/useRunAction';
import type {
  MemberOrder,
  TeamMember,
} from '../../../shared/api/schema.generated';
import { useAssignMemberMutation } from '../../../shared/redux/ordersApi';
import { useListMemberOrdersQuery } from '../../../shared/redux/teamApi';
import { OrderStatusBadge } from '../../elements/OrderStatusBadge';
import { QueryContent } from '../../elements/QueryContent';
import { canTakeOrders } from '../../elements/memberState';
import { RowSpinner } from './RowSpinner';

interface ReassignOrdersSheetProps {
  member: TeamMember;
  team: TeamMember[];
  message: string;
  onOpenOrder: (orderId: string) => void;
  onClose: () => void;
}

/** Lists a member's open orders, and moves all of them to the colleague that is pressed. */
export function ReassignOrdersSheet({
  member,
  team,
  message,
  onOpenOrder,
  onClose,
}: ReassignOrdersSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const ordersQuery = useListMemberOrdersQuery(member.id, {
    refetchOnMountOrArgChange: true,
  });
  const [assignMember] = useAssignMemberMutation();
  const [pendingAssigneeId, setPendingAssigneeId] = useState<string>();
  const candidates = team.filter(
    other =>
      other.id !== member.id &&
      other.role === member.role &&
      canTakeOrders(other),
  );

  async function reassignOrders(
    orders: MemberOrder[],
    { id: memberId, role, name }: TeamMember,
  ): Promise<void> {
    setPendingAssigneeId(memberId);
    await runAction(
      async () => {
        for (const order of orders) {
          await assignMember({ orderId: order.id, role, memberId }).unwrap();
        }
      },
      t('team.reassign.done', { name }),
    );
    setPendingAssigneeId(undefined);
  }

  return (
    <Sheet
      title={t('team.reassign.title')}
      subtitle={message}
      onClose={onClose}
    >
      <QueryContent query={ordersQuery} skeleton={['rows']}>
        {({ items: orders }) => (
          <>
            <ListCard>
              {orders.map(order => (
                <ListRow
                  key={order.id}
                  title={t('orders.heading', { number: order.number })}
                  subtitle={order.customerFirstName}
                  trailing={<OrderStatusBadge status={order.status} />}
                  onPress={() => onOpenOrder(order.id)}
                />
              ))}
            </ListCard>
            {candidates.length === 0 ? (
              <Banner
                tone="info"
                icon={Info}
                message={t(`team.reassign.noCandidates.${member.role}`)}
              />
            ) : (
              <>
                <SectionHeader title={t('team.reassign.candidates')} />
                <ListCard>
                  {candidates.map(candidate => (
                    <ListRow
                      key={candidate.id}
                      leading={<Avatar name={candidate.name} />}
                      title={candidate.name}
                      subtitle={
                        candidate.openOrderCount > 0
                          ? t('team.workload', {
                              count: candidate.openOrderCount,
                            })
                          : t('team.states.free')
                      }
                      trailing={
                        candidate.id === pendingAssigneeId ? (
                          <RowSpinner />
                        ) : undefined
                      }
                      isDisabled={isOffline || pendingAssigneeId !== undefined}
                      onPress={() => reassignOrders(orders, candidate)}
                    />
                  ))}
                </ListCard>
              </>
            )}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
