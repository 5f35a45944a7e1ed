import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design-system';

export function HelpButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={CircleQuestionMark}
      accessibilityLabel={t('common.help')}
      onPress={() => navigation.navigate('Help')}
    />
  );
}
