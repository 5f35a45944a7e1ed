import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunAction } from '../../../hooks/useRunAction';
import type { TeamMember } from '../../../shared/api/schema.generated';
import {
  useRemoveMemberMutation,
  useUpdateMemberMutation,
} from '../../../shared/redux/teamApi';
import { MemberOptionsSheet, type GuardedAction } from './MemberOptionsSheet';
import { ReassignOrdersSheet } from './ReassignOrdersSheet';

interface MemberSheetsProps {
  member: TeamMember;
  team: TeamMember[];
  onClose: () => void;
}

/** A member's options. Deactivation and removal go through reassignment while there are open orders, and then confirmation. */
export function MemberSheets({ member, team, onClose }: MemberSheetsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [action, setAction] = useState<GuardedAction>();

  if (!action) {
    return (
      <MemberOptionsSheet
        member={member}
        onEdit={() => {
          onClose();
          navigation.navigate('MemberForm', { memberId: member.id });
        }}
        onSelectAction={setAction}
        onClose={onClose}
      />
    );
  }
  if (member.openOrderCount > 0) {
    return (
      <ReassignOrdersSheet
        member={member}
        team={team}
        message={t(`team.${action}.blocked`, {
          name: member.name,
          count: member.openOrderCount,
        })}
        onOpenOrder={orderId => {
          onClose();
          navigation.navigate('Order', { orderId });
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <MemberConfirmationSheet
      member={member}
      action={action}
      onClose={onClose}
    />
  );
}

function MemberConfirmationSheet({
  member: { id: memberId, name, role },
  action,
  onClose,
}: {
  member: TeamMember;
  action: GuardedAction;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const [updateMember, update] = useUpdateMemberMutation();
  const [removeMember, removal] = useRemoveMemberMutation();

  async function confirmAction(): Promise<void> {
    const sendRequest = () =>
      action === 'remove'
        ? removeMember(memberId).unwrap()
        : updateMember({ memberId, active: false }).unwrap();
    if (await runAction(sendRequest, t(`team.${action}.done`, { name }))) {
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      title={t(`team.${action}.title`, { name })}
      message={t(`team.${action}.${role}`)}
      confirmLabel={t(`team.${action}.confirm`)}
      isLoading={update.isLoading || removal.isLoading}
      isDisabled={isOffline}
      onConfirm={confirmAction}
      onClose={onClose}
    />
  );
}
