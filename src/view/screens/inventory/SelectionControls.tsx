import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Product } from '../../../shared/api/schema.generated';
import { ActionButton } from '../../elements/ActionButton';
import { AvailabilitySheet } from '../../elements/AvailabilitySheet';
import type { Selection } from './useSelection';

/** Starts selection mode, and then selects all of `products` or none. */
export function SelectButton({
  products,
  selection: { selectedIds, setSelectedIds },
}: {
  products: readonly Product[];
  selection: Selection;
}) {
  const { t } = useTranslation();
  if (selectedIds && products.some(product => !selectedIds.has(product.id))) {
    const selectAll = () =>
      setSelectedIds(
        new Set([...selectedIds, ...products.map(product => product.id)]),
      );
    return (
      <Button
        variant="link"
        label={t('inventory.selection.all')}
        onPress={selectAll}
      />
    );
  }
  return (
    <Button
      variant="link"
      label={t(
        selectedIds ? 'inventory.selection.none' : 'inventory.selection.start',
      )}
      onPress={() => setSelectedIds(new Set())}
    />
  );
}

export function SwitchSelectionButton({
  selectedIds,
  onSwitched,
}: {
  selectedIds: ReadonlySet<string>;
  onSwitched: () => void;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionButton
        size="lg"
        label={t('inventory.selection.action')}
        isDisabled={selectedIds.size === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AvailabilitySheet
          productIds={[...selectedIds]}
          subtitle={t('inventory.productCount', {
            count: selectedIds.size,
            total: formatNumber(selectedIds.size),
          })}
          onSwitched={onSwitched}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
