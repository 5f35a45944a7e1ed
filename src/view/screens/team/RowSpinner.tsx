import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../design-system';

export function RowSpinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      color={useTheme().colors.link}
      aria-label={t('common.loading')}
    />
  );
}
