import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Row,
  SPACING,
  Text,
  useTheme,
} from '../../../design-system';
import { useItemUpdate } from '../../../hooks/useItemUpdate';
import type { Order, OrderItem } from '../../../shared/api/schema.generated';
import { listUndecidedItems } from '../../../shared/picking/orderItems';
import { ActionButton } from '../../elements/ActionButton';
import { ItemOptionsSheet } from '../../elements/item-options/ItemOptionsSheet';
import type { ItemStep } from '../../elements/item-options/stepProps';
import { ProductThumbnail } from '../../elements/ProductThumbnail';

/** A card for each line that the picker marked unavailable, with the ways to resolve it. */
export function UndecidedItems({ order }: { order: Order }) {
  return listUndecidedItems(order).map(item => (
    <UndecidedItemCard key={item.id} order={order} item={item} />
  ));
}

function UndecidedItemCard({ order, item }: { order: Order; item: OrderItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { updateItem, pendingUpdate } = useItemUpdate(order.id);
  const [openStep, setOpenStep] = useState<ItemStep | null>(null);
  const { preference = 'substitute' } = item;
  return (
    <Card
      testID="undecided-item"
      style={[styles.card, { borderColor: colors.warningFill }]}
    >
      <Row gap="md">
        <ProductThumbnail product={item} />
        <Column fill>
          <Text variant="overline" color="warning">
            {t('picking.decision.title')}
          </Text>
          <Text variant="rowTitle">
            {item.qty} × {item.name}
          </Text>
          <Text variant="caption" color="textTertiary">
            {t(`picking.preference.${preference}`)}
          </Text>
          {!!item.note && (
            <Text variant="captionBold" color="textSecondary">
              {t('orders.item.note', { note: item.note })}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap gap="sm">
        {preference === 'substitute' && (
          <ActionButton
            label={t('picking.options.substitute')}
            onPress={() => setOpenStep('substitute')}
            style={styles.button}
          />
        )}
        {item.qty > 1 && (
          <ActionButton
            variant="secondary"
            label={t('picking.options.foundFewer')}
            onPress={() => setOpenStep('foundQty')}
            style={styles.button}
          />
        )}
        <ActionButton
          variant={preference === 'remove' ? 'primary' : 'secondary'}
          label={t('picking.decision.remove')}
          isLoading={!!pendingUpdate}
          onPress={() =>
            updateItem(
              item.id,
              { foundQty: 0 },
              t('picking.changes.item_removed', { name: item.name }),
            )
          }
          style={styles.button}
        />
      </Row>
      {openStep && (
        <ItemOptionsSheet
          order={order}
          item={item}
          initialStep={openStep}
          onClose={() => setOpenStep(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, borderWidth: 2 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
