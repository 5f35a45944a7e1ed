import { useTranslation } from 'react-i18next';
import { useToast } from '../../../design-system';
import type { MemberRole } from '../../../shared/api/schema.generated';
import {
  useCreateMemberMutation,
  useUpdateMemberMutation,
} from '../../../shared/redux/teamApi';

export interface MemberFormValues {
  role: MemberRole;
  name: string;
  phone: string;
  email: string;
}

/**
 * Returns a function that updates the member with `memberId`, or adds one if it is undefined.
 * An untouched email is not sent, because a stale one would undo another device's edit and sign the picker out.
 */
export function useSaveMember(
  memberId: string | undefined,
): (values: MemberFormValues, isEmailEdited: boolean) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createMember] = useCreateMemberMutation();
  const [updateMember] = useUpdateMemberMutation();

  return async ({ role, name, phone, email }, isEmailEdited) => {
    const details = {
      name,
      phone,
      email: role === 'picker' && isEmailEdited ? email : undefined,
    };
    if (memberId) {
      await updateMember({ memberId, ...details }).unwrap();
      showToast(t('team.form.saved'));
      return;
    }
    const member = await createMember({ role, ...details }).unwrap();
    showToast(
      member.email
        ? t('team.inviteSent', { email: member.email })
        : t('team.form.added', { name: member.name }),
    );
  };
}
