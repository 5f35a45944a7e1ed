import Mail from 'lucide-react-native/icons/mail';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from './FormTextField';

/** A required email address. The server checks its form. */
export function EmailField<Values extends FieldValues>(
  props: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      rules={{ required: t('signIn.emailRequired') }}
      label={t('signIn.email')}
      placeholder={t('signIn.emailPlaceholder')}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
