import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  IconTile,
  ListCard,
  ListRow,
  Sheet,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunAction } from '../../../hooks/useRunAction';
import type { TeamMember } from '../../../shared/api/schema.generated';
import {
  useResendInviteMutation,
  useUpdateMemberMutation,
} from '../../../shared/redux/teamApi';
import { getMemberState } from '../../elements/memberState';
import { RowSpinner } from './RowSpinner';
import { useCallMember } from './useCallMember';

/** The actions that a member's open orders block. */
export type GuardedAction = 'deactivate' | 'remove';

interface MemberOptionsSheetProps {
  member: TeamMember;
  onEdit: () => void;
  onSelectAction: (action: GuardedAction) => void;
  onClose: () => void;
}

export function MemberOptionsSheet({
  member,
  onEdit,
  onSelectAction,
  onClose,
}: MemberOptionsSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const callMember = useCallMember(member);
  const [resendInvite, invite] = useResendInviteMutation();
  const [updateMember, update] = useUpdateMemberMutation();
  const { id: memberId, name, email } = member;
  const state = getMemberState(member);
  const isDisabled = isOffline || invite.isLoading || update.isLoading;

  async function runAndClose(
    sendRequest: () => Promise<unknown>,
    successMessage: string,
  ): Promise<void> {
    if (await runAction(sendRequest, successMessage)) {
      onClose();
    }
  }

  return (
    <Sheet
      title={name}
      subtitle={t(`common.roles.${member.role}`)}
      onClose={onClose}
    >
      {state === 'suspended' && (
        <Banner
          tone="danger"
          icon={ShieldAlert}
          message={t('team.suspendedNotice')}
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon={Phone} tone="success" />}
          title={t('team.actions.call')}
          subtitle={member.phone}
          onPress={callMember}
        />
        {state === 'invited' && (
          <ListRow
            leading={<IconTile icon={Send} tone="violet" />}
            title={t('team.actions.resendInvite')}
            subtitle={t('team.actions.resendInviteHint')}
            trailing={invite.isLoading ? <RowSpinner /> : undefined}
            isDisabled={isDisabled}
            onPress={() =>
              runAndClose(
                () => resendInvite(memberId).unwrap(),
                t('team.inviteSent', { email }),
              )
            }
          />
        )}
        <ListRow
          leading={<IconTile icon={Pencil} tone="info" />}
          title={t('team.actions.edit')}
          subtitle={email ?? undefined}
          isDisabled={isDisabled}
          onPress={onEdit}
        />
        {member.active ? (
          <ListRow
            leading={<IconTile icon={UserMinus} tone="warning" />}
            title={t('team.actions.deactivate')}
            subtitle={t('team.actions.deactivateHint')}
            isDisabled={isDisabled}
            onPress={() => onSelectAction('deactivate')}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={UserCheck} tone="success" />}
            title={t('team.actions.reactivate')}
            trailing={update.isLoading ? <RowSpinner /> : undefined}
            isDisabled={isDisabled}
            onPress={() =>
              runAndClose(
                () => updateMember({ memberId, active: true }).unwrap(),
                t('team.reactivated', { name }),
              )
            }
          />
        )}
        <ListRow
          leading={<IconTile icon={Trash} tone="danger" />}
          title={t('team.actions.remove')}
          titleColor="danger"
          isDisabled={isDisabled}
          onPress={() => onSelectAction('remove')}
        />
      </ListCard>
    </Sheet>
  );
}
