import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconTile,
  Text,
} from '../../../design-system';
import type { PasswordResetRequest } from '../../../shared/api/schema.generated';
import { useRequestPasswordResetMutation } from '../../../shared/redux/accountsApi';
import type { ScreenProps } from '../../../shared/routes';
import { showFormErrors } from '../../../shared/utils/formErrors';
import { EmailField } from '../../elements/EmailField';
import { FormErrorBanner } from '../../elements/FormErrorBanner';
import { Screen } from '../../elements/Screen';
import { FormContent } from '../../elements/ScrollContent';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const [requestReset, resetRequest] = useRequestPasswordResetMutation();
  const form = useForm<PasswordResetRequest>({
    defaultValues: { email: route.params?.email ?? '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async request => {
    try {
      await requestReset(request).unwrap();
    } catch (error) {
      showFormErrors(form, error);
    }
  });

  return (
    <Screen
      title={t('accounts.forgotPassword.title')}
      onBack={navigation.goBack}
      footer={
        resetRequest.isSuccess ? (
          <Button
            size="lg"
            label={t('accounts.forgotPassword.backToSignIn')}
            onPress={navigation.goBack}
          />
        ) : (
          <Button
            size="lg"
            label={t('accounts.forgotPassword.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      <FormContent>
        {resetRequest.isSuccess ? (
          <EmptyState
            icon={MailCheck}
            tone="success"
            title={t('accounts.forgotPassword.sentTitle')}
            message={t('accounts.forgotPassword.sentMessage', {
              email: form.getValues('email').trim(),
            })}
            action={
              <Button
                variant="link"
                label={t('accounts.forgotPassword.sendAgain')}
                onPress={resetRequest.reset}
              />
            }
          />
        ) : (
          <Card>
            <Column gap="lg">
              <IconTile icon={KeyRound} tone="info" />
              <Column gap="xs">
                <Text role="heading" variant="headline">
                  {t('accounts.forgotPassword.heading')}
                </Text>
                <Text color="textSecondary">
                  {t('accounts.forgotPassword.intro')}
                </Text>
              </Column>
              <EmailField
                control={form.control}
                name="email"
                autoComplete="username"
                enterKeyHint="send"
                onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
              />
              <FormErrorBanner message={errors.root?.message} />
            </Column>
          </Card>
        )}
      </FormContent>
    </Screen>
  );
}
