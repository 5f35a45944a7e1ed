import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, useLayout } from '../../../design-system';
import type { OrderItem } from '../../../shared/api/schema.generated';
import type { PickTarget } from '../../../shared/picking/orderItems';
import { ProductThumbnail } from '../../elements/ProductThumbnail';

/** One product to take from the shelf for `item`: the ordered one, or its substitute. */
export function PickTargetDetails({
  item,
  target,
  scannedQty,
}: {
  item: OrderItem;
  target: PickTarget;
  scannedQty: number;
}) {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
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
      {!hasLargeText && <ProductThumbnail product={target} />}
      <Column fill>
        <Text
          variant="rowTitle"
          color={isOpen ? 'textPrimary' : 'textTertiary'}
          style={item.unavailable && styles.removed}
        >
          <Text
            variant={item.unavailable ? 'rowTitle' : 'title'}
            color={isOpen ? 'link' : 'textTertiary'}
          >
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
  removed: { textDecorationLine: 'line-through' },
});
