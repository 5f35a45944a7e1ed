import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CheckMark,
  Column,
  IconButton,
  IconTile,
  RADIUS,
  Row,
  SectionHeader,
  SPACING,
  Touchable,
  useTheme,
} from '../../../design-system';
import type { ChecklistEntry } from '../../../shared/picking/checklist';
import { listPickTargets } from '../../../shared/picking/orderItems';
import type { ScanCounts } from '../../../shared/picking/scanning';
import { PickTargetDetails } from './PickTargetDetails';

interface ChecklistRowProps {
  entry: ChecklistEntry;
  scanCounts: ScanCounts[string];
  isDisabled: boolean;
  onToggle: () => void;
  onOpenOptions?: () => void;
}

const CHECK_MARK_SIZE = 32;

/** One line of the checklist. Consecutive rows of a section join into one card. */
export function ChecklistRow({
  entry,
  scanCounts,
  isDisabled,
  onToggle,
  onOpenOptions,
}: ChecklistRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { item, aisle, category, isFirstInSection, isLastInSection } = entry;
  const sectionTitle = [
    aisle && t('picking.checklist.aisle', { aisle }),
    category,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {isFirstInSection && (
        <View style={styles.sectionHeader}>
          <SectionHeader
            title={sectionTitle || t('picking.checklist.otherItems')}
          />
        </View>
      )}
      <Row
        style={[
          styles.row,
          { backgroundColor: colors.card, borderColor: colors.border },
          isFirstInSection && styles.firstRow,
          isLastInSection && styles.lastRow,
          !onOpenOptions && styles.withoutOptions,
        ]}
      >
        <Touchable
          role="checkbox"
          aria-checked={item.picked}
          disabled={isDisabled}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <View style={isDisabled && !item.picked && styles.disabled}>
            {item.unavailable ? (
              <IconTile icon={Ban} tone="danger" size={CHECK_MARK_SIZE} />
            ) : (
              <CheckMark isChecked={item.picked} />
            )}
          </View>
          <Column fill gap="sm">
            {listPickTargets(item).map(target => (
              <PickTargetDetails
                key={target.productId}
                item={item}
                target={target}
                scannedQty={scanCounts?.[target.productId] ?? 0}
              />
            ))}
          </Column>
        </Touchable>
        {onOpenOptions && (
          <IconButton
            variant="plain"
            icon={EllipsisVertical}
            accessibilityLabel={t('orders.item.options', { name: item.name })}
            onPress={onOpenOptions}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { paddingLeft: 14, borderWidth: 1, borderTopWidth: 0 },
  withoutOptions: { paddingRight: 14 },
  disabled: { opacity: 0.45 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
