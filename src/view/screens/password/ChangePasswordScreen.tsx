import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Column, useToast } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { PasswordChange } from '../../../shared/api/schema.generated';
import { useChangePasswordMutation } from '../../../shared/redux/accountsApi';
import type { ScreenProps } from '../../../shared/routes';
import { showFormErrors } from '../../../shared/utils/formErrors';
import { ActionButton } from '../../elements/ActionButton';
import { FormErrorBanner } from '../../elements/FormErrorBanner';
import { FormExitGuard } from '../../elements/FormExitGuard';
import { PasswordField } from '../../elements/PasswordField';
import { Screen } from '../../elements/Screen';
import { FormContent } from '../../elements/ScrollContent';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm<PasswordChange>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { control, formState } = form;

  const submitForm = form.handleSubmit(async change => {
    try {
      await changePassword(change).unwrap();
      showToast(t('accounts.changePassword.done'));
    } catch (error) {
      showFormErrors(form, error);
    }
  });

  return (
    <Screen
      title={t('accounts.changePassword.title')}
      subtitle={email}
      onBack={navigation.goBack}
      footer={
        <>
          <FormErrorBanner message={formState.errors.root?.message} />
          <ActionButton
            size="lg"
            label={t('accounts.changePassword.submit')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <Card>
          <Column gap="lg">
            <PasswordField
              control={control}
              name="currentPassword"
              rules={{ required: t('accounts.changePassword.currentRequired') }}
              label={t('accounts.changePassword.current')}
              autoComplete="current-password"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <PasswordField
              control={control}
              name="newPassword"
              rules={{ required: t('accounts.changePassword.newRequired') }}
              label={t('accounts.changePassword.new')}
              hint={t('accounts.changePassword.newHint')}
              autoComplete="new-password"
              enterKeyHint="done"
            />
          </Column>
        </Card>
        <Banner
          tone="info"
          icon={ShieldCheck}
          message={t('accounts.changePassword.otherDevices')}
        />
      </FormContent>
      <FormExitGuard control={control} />
    </Screen>
  );
}
