import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CheckMark,
  Column,
  IconButton,
  ListCard,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Order, OrderItem } from '../../../shared/api/schema.generated';
import { useUpdateOrderItemMutation } from '../../../shared/redux/ordersApi';
import { ItemOptionsSheet } from '../../elements/ItemOptionsSheet';
import { ProductThumbnail } from '../../elements/ProductThumbnail';

export function PickerChecklist({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const [updateItem] = useUpdateOrderItemMutation();
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const selectedItem = order.items.find(item => item.id === selectedItemId);
  const isEditable = order.allowedActions.includes('updateItems');
  const setItemPicked = (item: OrderItem, picked: boolean) =>
    runAction(() =>
      updateItem({ orderId: order.id, itemId: item.id, picked }).unwrap(),
    );

  return (
    <>
      <ListCard>
        {order.items.map(item => (
          <Row key={item.id} style={styles.row}>
            <Touchable
              role="checkbox"
              aria-checked={item.picked}
              disabled={!isEditable || isOffline}
              onPress={() => setItemPicked(item, !item.picked)}
              style={styles.checkbox}
            >
              <CheckMark isChecked={item.picked} />
              <ProductThumbnail product={item} />
              <ItemText item={item} />
            </Touchable>
            {isEditable && (
              <IconButton
                variant="plain"
                icon={EllipsisVertical}
                accessibilityLabel={t('orders.item.options', {
                  name: item.name,
                })}
                onPress={() => setSelectedItemId(item.id)}
              />
            )}
          </Row>
        ))}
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

function ItemText({ item }: { item: OrderItem }) {
  const { t } = useTranslation();
  return (
    <Column fill>
      <Text
        variant="rowTitle"
        color={item.picked || item.unavailable ? 'textTertiary' : 'textPrimary'}
      >
        {item.qty} × {item.name}
      </Text>
      <Text
        variant="caption"
        color={item.unavailable ? 'danger' : 'textTertiary'}
      >
        {item.unavailable
          ? t('orders.item.unavailable')
          : t('orders.item.sku', { sku: item.sku })}
      </Text>
      {item.note && (
        <Text variant="captionBold" color="warning">
          {t('orders.item.note', { note: item.note })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
