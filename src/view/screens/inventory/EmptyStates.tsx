import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState } from '../../../design-system';
import { ActionButton } from '../../elements/ActionButton';
import type { InventoryFilter } from './useInventoryFilter';

const BARCODE_PATTERN = /^\d{8,14}$/;

export function NoProducts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={PackageOpen}
      title={t('inventory.empty.title')}
      message={t('inventory.empty.message')}
      action={
        <Column gap="sm">
          <ActionButton
            icon={Plus}
            label={t('inventory.empty.add')}
            onPress={() => navigation.navigate('ProductForm')}
          />
          <ActionButton
            variant="secondary"
            label={t('inventory.empty.import')}
            onPress={() => navigation.navigate('ProductImport')}
          />
        </Column>
      }
    />
  );
}

export function NoMatches({
  filter,
  onClear,
}: {
  filter: InventoryFilter;
  onClear: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchText = filter.searchText.trim();
  const clearButton = (
    <Button
      variant="secondary"
      label={t('inventory.noMatch.clear')}
      onPress={onClear}
    />
  );
  if (
    filter.stock === 'outOfStock' &&
    searchText === '' &&
    filter.category === null
  ) {
    return (
      <EmptyState
        icon={PackageCheck}
        tone="success"
        title={t('inventory.fullyStocked.title')}
        message={t('inventory.fullyStocked.message')}
        action={clearButton}
      />
    );
  }
  const isUnknownBarcode =
    filter.stock === 'all' &&
    filter.category === null &&
    BARCODE_PATTERN.test(searchText);
  return (
    <EmptyState
      icon={SearchX}
      title={t('inventory.noMatch.title')}
      message={t('inventory.noMatch.message')}
      action={
        <Column gap="sm">
          {isUnknownBarcode && (
            <ActionButton
              label={t('inventory.noMatch.addWithBarcode')}
              onPress={() =>
                navigation.navigate('ProductForm', { barcode: searchText })
              }
            />
          )}
          {clearButton}
        </Column>
      }
    />
  );
}
