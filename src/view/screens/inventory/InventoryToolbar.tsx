import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../design-system';
import type { Product } from '../../../shared/api/schema.generated';
import { matchesCode } from '../../../shared/utils/barcode';
import { SearchField } from '../../elements/SearchField';
import { StockFilter } from './StockFilter';
import type { InventoryFilter } from './useInventoryFilter';

interface InventoryToolbarProps {
  products: readonly Product[];
  filter: InventoryFilter;
  onChange: (changes: Partial<InventoryFilter>) => void;
}

export function InventoryToolbar({
  products,
  filter,
  onChange,
}: InventoryToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);
  const [isAwaitingScan, setIsAwaitingScan] = useState(false);

  // A handheld scanner acts as a keyboard: it types the code into the focused field, followed by Enter.
  function awaitScan(): void {
    setIsAwaitingScan(true);
    inputRef.current?.focus();
  }

  function openProductByCode(code: string): void {
    const matches = products.filter(product => matchesCode(product, code));
    if (matches.length === 1) {
      onChange({ searchText: '' });
      navigation.navigate('ProductForm', { productId: matches[0].id });
    }
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        label={t('inventory.search')}
        placeholder={t(
          isAwaitingScan
            ? 'inventory.scanPlaceholder'
            : 'inventory.searchPlaceholder',
        )}
        value={filter.searchText}
        onChangeText={searchText => onChange({ searchText })}
        onSubmitEditing={event => openProductByCode(event.nativeEvent.text)}
        onBlur={() => setIsAwaitingScan(false)}
        trailing={
          <IconButton
            variant="plain"
            icon={ScanBarcode}
            accessibilityLabel={t('inventory.scan')}
            onPress={awaitScan}
          />
        }
      />
      <StockFilter
        products={products}
        stock={filter.stock}
        onChange={onChange}
      />
    </>
  );
}
