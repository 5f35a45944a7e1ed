import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** The header's buttons outside selection mode. */
export function InventoryActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <>
      <IconButton
        icon={FileUp}
        accessibilityLabel={t('inventory.importProducts')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('ProductImport')}
      />
      <IconButton
        variant="primary"
        icon={Plus}
        accessibilityLabel={t('inventory.addProduct')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('ProductForm')}
      />
    </>
  );
}
