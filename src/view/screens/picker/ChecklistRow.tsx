import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CheckMark,
  Column,
  IconButton,
  RADIUS,
  Row,
  SectionHeader,
  SPACING,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import type { OrderItem } from '../../../shared/api/schema.generated';
import type { ChecklistEntry } from '../../../shared/picking/checklist';
import {
  listPickTargets,
  type PickTarget,
} from '../../../shared/picking/orderItems';
import type { ScanCounts } from '../../../shared/picking/scanning';
import { ProductThumbnail } from '../../elements/ProductThumbnail';

interface ChecklistRowProps {
  entry: ChecklistEntry;
  scanCounts: ScanCounts[string];
  isDisabled: boolean;
  onToggle: () => void;
  onOpenOptions?: () => void;
}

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
        ]}
      >
        <Touchable
          role="checkbox"
          aria-checked={item.picked}
          disabled={isDisabled}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <CheckMark isChecked={item.picked} />
          <Column fill gap="sm">
            {listPickTargets(item).map(target => (
              <TargetDetails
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

function TargetDetails({
  item,
  target,
  scannedQty,
}: {
  item: OrderItem;
  target: PickTarget;
  scannedQty: number;
}) {
  const { t } = useTranslation();
  const isOpen = !item.picked && !item.unavailable;
  const isSubstitute = target.productId !== item.productId;
  const showsNote = !isSubstitute || item.foundQty === 0;
  const details = [
    t('orders.item.sku', { sku: target.sku }),
    isSubstitute &&
      item.foundQty !== 0 &&
      target.aisle &&
      t('picking.checklist.aisle', { aisle: target.aisle }),
    !isSubstitute &&
      item.preference === 'remove' &&
      t('picking.preference.remove'),
  ];
  return (
    <Row gap="md">
      <ProductThumbnail product={target} />
      <Column fill>
        <Text
          variant="rowTitle"
          color={isOpen ? 'textPrimary' : 'textTertiary'}
          style={item.unavailable && styles.removed}
        >
          <Text variant="title" color={isOpen ? 'link' : 'textTertiary'}>
            {target.qty} ×
          </Text>{' '}
          {target.name}
        </Text>
        {item.unavailable ? (
          <Text variant="captionBold" color="danger">
            {t('orders.item.unavailable')}
          </Text>
        ) : (
          <Text variant="caption" color="textTertiary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        )}
        {item.foundQty !== undefined && (
          <Text variant="captionBold" color="link">
            {isSubstitute
              ? t('picking.checklist.substituteFor', { name: item.name })
              : t('picking.item.found', {
                  foundQty: item.foundQty,
                  qty: item.qty,
                })}
          </Text>
        )}
        {showsNote && !!item.note && (
          <Text variant="captionBold" color="warning">
            {t('orders.item.note', { note: item.note })}
          </Text>
        )}
        {isOpen && scannedQty > 0 && (
          <Text variant="captionBold" color="success">
            {t('picking.checklist.scanned', { scannedQty, qty: target.qty })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { paddingLeft: 14, borderWidth: 1, borderTopWidth: 0 },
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
  removed: { textDecorationLine: 'line-through' },
});
