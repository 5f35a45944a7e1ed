import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design-system';
import { FormTextField } from './FormTextField';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values>>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          accessibilityLabel={t(
            isVisible ? 'signIn.hidePassword' : 'signIn.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
