import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Badge,
  Column,
  createThemedStyles,
  IconButton,
  ListCard,
  Row,
  SPACING,
  Text,
  useLayout,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Order, OrderItem } from '../../../shared/api/schema.generated';
import { getFoundQty } from '../../../shared/picking/orderItems';
import { ItemOptionsSheet } from '../../elements/item-options/ItemOptionsSheet';

// Lower bounds, from which follows the most rows that a window can show.
const MIN_ROW_HEIGHT = 58;
const MIN_HEADER_AND_SUMMARY_HEIGHT = 160;

export function OrderItemsCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const isEditable = order.allowedActions.includes('adjustItems');
  const selectedItem = order.items.find(item => item.id === selectedItemId);
  const maxVisibleRowCount = Math.ceil(
    (useWindowDimensions().height - MIN_HEADER_AND_SUMMARY_HEIGHT) /
      MIN_ROW_HEIGHT,
  );
  // The rows below the window mount after an order's first frame.
  const isFirstPass = useDeferredValue(order.id, '') !== order.id;
  const items = isFirstPass
    ? order.items.slice(0, maxVisibleRowCount)
    : order.items;
  return (
    <>
      <ListCard>
        {/* With index keys, a preloaded screen reuses its rows for another order. */}
        {items.map((item, index) => (
          <OrderItemRow
            key={index}
            item={item}
            isPreparing={order.status === 'preparing'}
            onOpenOptions={isEditable ? setSelectedItemId : undefined}
          />
        ))}
        <Row justify="space-between" style={styles.row}>
          <Column fill>
            <Text variant="rowTitle">{t('orders.detail.total')}</Text>
            {order.originalTotalMinor !== order.totalMinor &&
              !!order.originalTotalMinor && (
                <Text variant="caption" color="textTertiary">
                  {t('picking.item.originalTotal', {
                    amount: formatMoney(order.originalTotalMinor),
                  })}
                </Text>
              )}
          </Column>
          <Text testID="order-total" variant="title">
            {formatMoney(order.totalMinor ?? 0)}
          </Text>
        </Row>
      </ListCard>
      {isEditable && selectedItem && (
        <ItemOptionsSheet
          order={order}
          item={selectedItem}
          onClose={() => setSelectedItemId(null)}
        />
      )}
    </>
  );
}

const OrderItemRow = memo(function OrderItemRowView({
  item,
  isPreparing,
  onOpenOptions,
}: {
  item: OrderItem;
  isPreparing: boolean;
  onOpenOptions?: (itemId: string) => void;
}) {
  const { t } = useTranslation();
  const themedStyles = useThemedStyles();
  const { hasLargeText } = useLayout();
  const { formatMoney } = useFormatters();
  const details = [
    item.foundQty !== undefined &&
      t('picking.item.found', { foundQty: item.foundQty, qty: item.qty }),
    item.preference === 'remove' && t('picking.preference.remove'),
    item.note && t('orders.item.note', { note: item.note }),
    item.picked && isPreparing && t('orders.item.picked'),
    item.productSwitchedOff && t('orders.item.switchedOff'),
  ].filter(Boolean);
  const isMissing = getFoundQty(item) === 0;
  const amount = item.unavailable ? (
    <Badge tone="danger" label={t('orders.item.unavailable')} />
  ) : (
    <Text variant="label">{formatMoney(item.lineTotalMinor ?? 0)}</Text>
  );
  return (
    <Row gap="md" style={styles.row}>
      <Text variant="label" align="center" style={themedStyles.quantity}>
        {item.foundQty || item.qty}×
      </Text>
      <Column fill>
        <Text
          variant="rowTitle"
          color={isMissing ? 'textTertiary' : 'textPrimary'}
          style={isMissing && styles.removed}
        >
          {item.name}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="textTertiary">
            {details.join(' · ')}
          </Text>
        )}
        {item.substitute && (
          <Text variant="captionBold" color="link">
            {t('picking.item.substituteAtPrice', {
              qty: item.substitute.qty,
              name: item.substitute.name,
              price: formatMoney(item.substitute.unitPriceMinor ?? 0),
            })}
          </Text>
        )}
        {hasLargeText && <Row>{amount}</Row>}
      </Column>
      {!hasLargeText && amount}
      {onOpenOptions && (
        <IconButton
          variant="plain"
          icon={EllipsisVertical}
          accessibilityLabel={t('orders.item.options', { name: item.name })}
          onPress={() => onOpenOptions(item.id)}
          style={styles.options}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  removed: { textDecorationLine: 'line-through' },
  options: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs },
});

const useThemedStyles = createThemedStyles(colors => ({
  quantity: {
    minWidth: 38,
    paddingVertical: 9,
    paddingHorizontal: SPACING.xs,
    borderRadius: 12,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
}));
