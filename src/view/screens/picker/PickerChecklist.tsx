import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, SPACING, useLayout } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useItemUpdate } from '../../../hooks/useItemUpdate';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { Order, OrderItem } from '../../../shared/api/schema.generated';
import { buildChecklist } from '../../../shared/picking/checklist';
import { ItemOptionsSheet } from '../../elements/item-options/ItemOptionsSheet';
import { useContentPadding } from '../../elements/ScrollContent';
import { ChecklistRow } from './ChecklistRow';
import { PickingSummary } from './PickingSummary';
import { ScanField, type ScanFieldHandle } from './ScanField';
import { useScanCounts } from './useScanCounts';

export function PickerChecklist({
  order,
  onRefresh,
}: {
  order: Order;
  onRefresh: () => unknown;
}) {
  const { gutter } = useLayout();
  const isOffline = useIsOffline();
  const { updateItem } = useItemUpdate(order.id);
  const scanFieldRef = useRef<ScanFieldHandle>(null);
  const entries = useMemo(() => buildChecklist(order.items), [order.items]);
  const scans = useScanCounts(order.items, item =>
    updateItem(item.id, { picked: true }),
  );
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const selectedItem = order.items.find(item => item.id === selectedItemId);
  const isEditable = order.allowedActions.includes('updateItems');

  function toggleItem(item: OrderItem): void {
    updateItem(item.id, { picked: !item.picked });
    scans.resetItem(item.id);
    scanFieldRef.current?.restoreFocus();
  }

  function closeOptions(): void {
    setSelectedItemId(null);
    scanFieldRef.current?.restoreFocus();
  }

  return (
    <>
      {isEditable && !isOffline && (
        <Column style={[styles.scanner, { paddingHorizontal: gutter }]}>
          <ScanField
            ref={scanFieldRef}
            result={scans.result}
            onScan={scans.scanCode}
          />
        </Column>
      )}
      <FlashList
        data={entries}
        keyExtractor={entry => entry.item.id}
        renderItem={({ item: entry }) => (
          <ChecklistRow
            entry={entry}
            scanCounts={scans.counts[entry.item.id]}
            isDisabled={!isEditable || isOffline}
            onToggle={() => toggleItem(entry.item)}
            onOpenOptions={
              isEditable ? () => setSelectedItemId(entry.item.id) : undefined
            }
          />
        )}
        ListHeaderComponent={<PickingSummary order={order} />}
        contentContainerStyle={useContentPadding()}
        keyboardShouldPersistTaps="always"
        {...usePullToRefresh(onRefresh)}
      />
      {isEditable && selectedItem && (
        <ItemOptionsSheet
          order={order}
          item={selectedItem}
          onClose={closeOptions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ scanner: { paddingTop: SPACING.md } });
