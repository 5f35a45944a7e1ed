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

type EditedFields = Partial<Record<keyof MemberFormValues, boolean>>;

/**
 * Returns a function that updates the member with `memberId`, or adds one if it is undefined.
 * An update has only the edited fields, because a stale value would undo another device's edit.
 */
export function useSaveMember(
  memberId: string | undefined,
): (values: MemberFormValues, editedFields: EditedFields) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createMember] = useCreateMemberMutation();
  const [updateMember] = useUpdateMemberMutation();

  return async ({ role, name, phone, email }, editedFields) => {
    if (memberId) {
      await updateMember({
        memberId,
        name: editedFields.name ? name : undefined,
        phone: editedFields.phone ? phone : undefined,
        email: editedFields.email ? email : undefined,
      }).unwrap();
      showToast(t('team.form.saved'));
      return;
    }
    const member = await createMember({
      role,
      name,
      phone,
      email: role === 'picker' ? email : undefined,
    }).unwrap();
    showToast(
      member.email
        ? t('team.inviteSent', { email: member.email })
        : t('team.form.added', { name: member.name }),
    );
  };
}
