import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  TextField,
  type TextFieldProps,
} from '../../design-system';

type SearchFieldProps = TextFieldProps &
  Required<Pick<TextFieldProps, 'value' | 'onChangeText'>>;

export function SearchField({ trailing, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon={X}
      accessibilityLabel={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.4}
      maxLength={80}
      trailing={props.value ? clearButton : trailing}
      {...props}
    />
  );
}
