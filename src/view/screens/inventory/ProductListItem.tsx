import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CheckMark,
  Column,
  Divider,
  RADIUS,
  Row,
  SPACING,
  Switch,
  Text,
  Touchable,
  useLayout,
  useTheme,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Product } from '../../../shared/api/schema.generated';
import { getProductStatus } from '../../../shared/products/productStatus';
import { ProductThumbnail } from '../../elements/ProductThumbnail';
import { StockField } from './StockField';
import type { ProductActions } from './useProductActions';

interface ProductListItemProps {
  product: Product;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  actions: ProductActions;
  onOpen: (productId: string) => void;
  onToggleSelection: (productId: string) => void;
}

/** One row of the list. The first and last rows round off the card that all rows form. */
export const ProductListItem = memo(function ProductRow({
  product,
  isFirst,
  isLast,
  isSelected,
  actions,
  onOpen,
  onToggleSelection,
}: ProductListItemProps) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const isSelecting = isSelected !== undefined;
  return (
    <View
      testID="product-row"
      style={[
        styles.card,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider />}
      <Row
        gap="sm"
        wrap={hasLargeText}
        style={hasLargeText && styles.wrappedRow}
      >
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          onPress={() => (isSelecting ? onToggleSelection : onOpen)(product.id)}
          onLongPress={() => onToggleSelection(product.id)}
          style={[styles.summary, hasLargeText && styles.fullWidth]}
        >
          <ProductSummary product={product} />
          {isSelecting && <CheckMark isChecked={isSelected} />}
        </Touchable>
        {!isSelecting && (
          <ProductControls product={product} actions={actions} />
        )}
      </Row>
    </View>
  );
});

function ProductSummary({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isCompact } = useLayout();
  const status = getProductStatus(product);
  return (
    <>
      <ProductThumbnail product={product} size={isCompact ? 32 : undefined} />
      <Column fill>
        <Text variant="rowTitle" numberOfLines={isCompact ? 3 : 2}>
          {product.name}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {t('inventory.row.details', {
            price: formatMoney(product.priceMinor),
            sku: product.sku,
          })}
        </Text>
        {status !== 'onSale' && (
          <Text
            variant="captionBold"
            color={status === 'outOfStock' ? 'danger' : 'warning'}
          >
            {t(`inventory.status.${status}`)}
          </Text>
        )}
      </Column>
    </>
  );
}

function ProductControls({
  product,
  actions,
}: {
  product: Product;
  actions: ProductActions;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [pendingValue, setPendingValue] = useRecyclingState<boolean | null>(
    null,
    [product.id],
  );

  async function switchProduct(available: boolean): Promise<void> {
    setPendingValue(available);
    await actions.switchProduct(product, available);
    setPendingValue(null);
  }

  return (
    <>
      <StockField
        product={product}
        isDisabled={isOffline}
        onSave={actions.saveStockCount}
      />
      <Switch
        accessibilityLabel={t('inventory.row.available', {
          name: product.name,
        })}
        value={pendingValue ?? product.available}
        isDisabled={
          isOffline || product.stockCount === 0 || pendingValue !== null
        }
        onChange={switchProduct}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  wrappedRow: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: SPACING.sm,
  },
  fullWidth: { minWidth: '100%' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 66,
    paddingVertical: SPACING.sm,
  },
});
