import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Product } from '../../../shared/api/schema.generated';
import type { InventoryFilter } from './useInventoryFilter';

interface StockFilterProps {
  products: readonly Product[];
  stock: InventoryFilter['stock'];
  onChange: (changes: Partial<InventoryFilter>) => void;
}

export const StockFilter = memo(function StockFilterView({
  products,
  stock,
  onChange,
}: StockFilterProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const outOfStockCount = products.filter(
    product => product.stockCount === 0,
  ).length;
  const outOfStockLabel =
    outOfStockCount > 0
      ? t('inventory.filters.outOfStockWithCount', {
          total: formatNumber(outOfStockCount),
        })
      : t('inventory.filters.outOfStock');
  return (
    <SegmentedControl<InventoryFilter['stock']>
      options={[
        { value: 'all', label: t('inventory.filters.all') },
        { value: 'inStock', label: t('inventory.filters.inStock') },
        { value: 'outOfStock', label: outOfStockLabel },
      ]}
      value={stock}
      onChange={value => onChange({ stock: value })}
    />
  );
});
