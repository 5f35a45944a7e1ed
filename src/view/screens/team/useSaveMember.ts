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

/** Returns a function that updates the member with `memberId`, or adds one if it is undefined. */
export function useSaveMember(
  memberId: string | undefined,
): (values: MemberFormValues) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createMember] = useCreateMemberMutation();
  const [updateMember] = useUpdateMemberMutation();

  return async ({ role, name, phone, email }) => {
    const details = {
      name,
      phone,
      email: role === 'picker' ? email : undefined,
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
