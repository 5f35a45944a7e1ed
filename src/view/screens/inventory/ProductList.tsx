import { useNavigation } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../../design-system';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { Product } from '../../../shared/api/schema.generated';
import { useContentPadding } from '../../elements/ScrollContent';
import { ProductListItem } from './ProductListItem';
import { useProductActions } from './useProductActions';
import type { Selection } from './useSelection';

// Holding the first visible product in place would scroll new search results away from their best match.
const SCROLL_ANCHORING = { disabled: true };
const DRAW_DISTANCE = 120;

function ListScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={SPACING.xl} {...props} />;
}

interface ProductListProps {
  products: readonly Product[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  selection: Selection;
  header: ReactElement | null;
  emptyState: ReactElement;
  onRefresh: () => unknown;
}

export function ProductList({
  products,
  filterKey,
  selection: { selectedIds, toggleId },
  header,
  emptyState,
  onRefresh,
}: ProductListProps) {
  const navigation = useNavigation();
  const actions = useProductActions();
  const listRef = useRef<FlashListRef<Product>>(null);
  const lastIndex = products.length - 1;
  const openProduct = useCallback(
    (productId: string) => navigation.navigate('ProductForm', { productId }),
    [navigation],
  );
  const renderProduct = useCallback<ListRenderItem<Product>>(
    ({ item, index }) => (
      <ProductListItem
        product={item}
        isFirst={index === 0}
        isLast={index === lastIndex}
        isSelected={selectedIds?.has(item.id)}
        actions={actions}
        onOpen={openProduct}
        onToggleSelection={toggleId}
      />
    ),
    [actions, lastIndex, openProduct, selectedIds, toggleId],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={products}
      renderItem={renderProduct}
      keyExtractor={product => product.id}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={[useContentPadding(), header && { paddingTop: 0 }]}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      renderScrollComponent={ListScrollView}
      keyboardShouldPersistTaps="handled"
      // This saves a typed count before its row can be recycled.
      onScrollBeginDrag={Keyboard.dismiss}
      {...usePullToRefresh(onRefresh)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
