import { useNavigation } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, type ScrollViewProps } from 'react-native';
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
// Each mounted row renders again on a keystroke, so rows outside the viewport are drawn only after the results are scrolled.
const SCROLLED_DRAW_DISTANCE = 120;
// FlashList lays out every item it is given, so a keystroke gives it only the first results, and scrolling doubles them.
const INITIAL_ROW_LIMIT = 200;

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
  const [grownLimit, setGrownLimit] = useState<{
    filterKey: string;
    rowLimit: number;
  }>();
  const rowLimit =
    grownLimit?.filterKey === filterKey
      ? grownLimit.rowLimit
      : INITIAL_ROW_LIMIT;
  const [scrolledFilterKey, setScrolledFilterKey] = useState<string>();
  const rows = useMemo(() => products.slice(0, rowLimit), [products, rowLimit]);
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
      data={rows}
      onEndReached={() =>
        rowLimit < products.length &&
        setGrownLimit({ filterKey, rowLimit: rowLimit * 2 })
      }
      onEndReachedThreshold={4}
      renderItem={renderProduct}
      keyExtractor={product => product.id}
      drawDistance={
        scrolledFilterKey === filterKey ? SCROLLED_DRAW_DISTANCE : 0
      }
      onScroll={event =>
        event.nativeEvent.contentOffset.y > 0 && setScrolledFilterKey(filterKey)
      }
      contentContainerStyle={[useContentPadding(), header && styles.withHeader]}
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

const styles = StyleSheet.create({ withHeader: { paddingTop: 0 } });
