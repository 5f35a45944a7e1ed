import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ChipGroup, Sheet } from '../../../design-system';
import type { Product } from '../../../shared/api/schema.generated';
import {
  suggestCategories,
  listCategories,
} from '../../../shared/products/categories';
import { SearchField } from '../../elements/SearchField';
import type { InventoryFilter } from './useInventoryFilter';

const MAX_OPTION_COUNT = 30;
const ALL_CATEGORIES = '';

interface CategoryFilterProps {
  products: readonly Product[];
  category: string | null;
  onChange: (changes: Partial<InventoryFilter>) => void;
}

export const CategoryFilter = memo(function CategoryFilterView(
  props: CategoryFilterProps,
) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon={ListFilter}
        label={props.category ?? t('inventory.filters.allCategories')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <CategorySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
});

function CategorySheet({
  products,
  category,
  onChange,
  onClose,
}: CategoryFilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const categories = useMemo(() => listCategories(products), [products]);
  const options = suggestCategories(
    categories,
    searchText,
    MAX_OPTION_COUNT,
  ).map(name => ({ value: name, label: name }));
  return (
    <Sheet title={t('inventory.filters.category')} onClose={onClose}>
      {categories.length > MAX_OPTION_COUNT && (
        <SearchField
          label={t('inventory.filters.searchCategories')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ChipGroup
        accessibilityLabel={t('inventory.filters.category')}
        options={[
          {
            value: ALL_CATEGORIES,
            label: t('inventory.filters.allCategories'),
          },
          ...options,
        ]}
        value={category ?? ALL_CATEGORIES}
        onChange={value => {
          onChange({ category: value === ALL_CATEGORIES ? null : value });
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
