import ListChecks from 'lucide-react-native/icons/list-checks';
import Store from 'lucide-react-native/icons/store';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  RADIUS,
  SegmentedControl,
  Text,
} from '../../../design-system';
import { toApiError } from '../../../shared/api/ApiError';
import type { LoginRequest } from '../../../shared/api/schema.generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signIn } from '../../../shared/redux/sessionThunks';
import { showFormErrors } from '../../../shared/utils/formErrors';
import { EmailField } from '../../elements/EmailField';
import { FormErrorBanner } from '../../elements/FormErrorBanner';
import { PasswordField } from '../../elements/PasswordField';

export function SignInForm({
  onForgotPassword,
}: {
  onForgotPassword: (email: string) => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<LoginRequest>({
    defaultValues: { email: '', password: '', role: 'retailer' },
  });
  const { control, formState } = form;
  const roleOptions = [
    { value: 'retailer', label: t('common.roles.retailer'), icon: Store },
    { value: 'picker', label: t('common.roles.picker'), icon: ListChecks },
  ] as const;

  const submitForm = form.handleSubmit(async request => {
    try {
      await dispatch(signIn(request));
    } catch (error) {
      const { code, params } = toApiError(error);
      if (code === 'wrong_role') {
        form.setError('root', {
          message: t(`signIn.wrongRole.${request.role}`),
        });
      } else if (code === 'too_many_attempts') {
        form.setError('root', {
          message: t('signIn.rateLimited', { replace: params }),
        });
      } else {
        showFormErrors(form, error);
      }
    }
  });

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        {t('signIn.title')}
      </Text>
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <SegmentedControl
            options={roleOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <EmailField
        control={control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        rules={{ required: t('signIn.passwordRequired') }}
        label={t('signIn.password')}
        placeholder={t('signIn.passwordPlaceholder')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={
          formState.isSubmitting ? undefined : () => submitForm()
        }
      />
      <Button
        variant="link"
        label={t('signIn.forgotPassword')}
        onPress={() => onForgotPassword(form.getValues('email'))}
        style={styles.forgotPassword}
      />
      <FormErrorBanner message={formState.errors.root?.message} />
      <Button
        size="lg"
        label={t('signIn.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 20, borderRadius: RADIUS.tabBar },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -10 },
});
