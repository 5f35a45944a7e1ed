import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Column, SelectField } from '../../../design-system';
import type { TeamMember } from '../../../shared/api/schema.generated';
import { showFormErrors } from '../../../shared/utils/formErrors';
import { ActionButton } from '../../elements/ActionButton';
import { EmailField } from '../../elements/EmailField';
import { FormErrorBanner } from '../../elements/FormErrorBanner';
import { FormExitGuard } from '../../elements/FormExitGuard';
import { FormTextField } from '../../elements/FormTextField';
import { Screen } from '../../elements/Screen';
import { FormContent } from '../../elements/ScrollContent';
import { useSaveMember, type MemberFormValues } from './useSaveMember';

/** Edits `member`, or adds one if it is undefined. A member's role is fixed, because only a picker has an account. */
export function MemberForm({
  member,
  onBack,
}: {
  member: TeamMember | undefined;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const saveMember = useSaveMember(member?.id);
  const form = useForm<MemberFormValues>({
    defaultValues: {
      role: member?.role ?? 'picker',
      name: member?.name ?? '',
      phone: member?.phone ?? '',
      email: member?.email ?? '',
    },
  });
  const { control, formState } = form;
  const role = useWatch({ control, name: 'role' });
  // The form tracks dirtyFields only if it is read during rendering.
  const { dirtyFields } = formState;
  const roleOptions = [
    { value: 'picker', label: t('common.roles.picker') },
    { value: 'driver', label: t('common.roles.driver') },
  ] as const;

  const submitForm = form.handleSubmit(async values => {
    try {
      await saveMember(values, dirtyFields);
    } catch (error) {
      showFormErrors(form, error);
    }
  });

  return (
    <Screen
      title={t(member ? 'team.form.editTitle' : 'team.form.addTitle')}
      subtitle={member && t(`common.roles.${member.role}`)}
      onBack={onBack}
      footer={
        <>
          <FormErrorBanner message={formState.errors.root?.message} />
          <ActionButton
            size="lg"
            label={member ? t('common.save') : t(`team.form.submit.${role}`)}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <Card>
          <Column gap="lg">
            {!member && (
              <Controller
                control={control}
                name="role"
                render={({ field }) => (
                  <SelectField
                    label={t('team.form.role')}
                    hint={t(`team.form.roleHints.${role}`)}
                    options={roleOptions}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            )}
            <FormTextField
              control={control}
              name="name"
              rules={{ required: t('team.form.nameRequired') }}
              label={t('team.form.name')}
              placeholder={t('team.form.namePlaceholder')}
              icon={User}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() =>
                form.setFocus(role === 'picker' ? 'email' : 'phone')
              }
            />
            {role === 'picker' && (
              <EmailField
                control={control}
                name="email"
                rules={{ required: t('team.form.emailRequired') }}
                placeholder={t('team.form.emailPlaceholder')}
                hint={t(
                  member ? 'team.form.emailChangeHint' : 'team.form.emailHint',
                )}
                autoComplete="off"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('phone')}
              />
            )}
            <FormTextField
              control={control}
              name="phone"
              rules={{ required: t('team.form.phoneRequired') }}
              label={t('team.form.phone')}
              placeholder={t('team.form.phonePlaceholder')}
              icon={Phone}
              inputMode="tel"
              autoComplete="off"
              enterKeyHint="done"
            />
          </Column>
        </Card>
      </FormContent>
      <FormExitGuard control={control} />
    </Screen>
  );
}
