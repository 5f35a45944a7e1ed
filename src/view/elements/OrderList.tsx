import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Entrance, Skeleton, SPACING } from '../../design-system';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Order } from '../../shared/api/schema.generated';
import {
  createOrderListQuery,
  useListOrdersInfiniteQuery,
  type OrderListQuery,
} from '../../shared/redux/ordersApi';
import { NoMatchingOrders, NoOrders } from './NoOrders';
import { OrderListItem } from './OrderListItem';
import { QueryContent } from './QueryContent';
import { useContentPadding } from './ScrollContent';

// By default the list holds its position, which would leave a new first order above the top edge.
const SCROLL_ANCHORING = { disabled: true };

export interface OrderListProps extends OrderListQuery {
  selectedOrderId?: string;
  onOpen: (orderId: string) => void;
  onClearSearch?: () => void;
}

/** One tab of orders, with paging, pull-to-refresh and every state. */
export const OrderList = memo(function OrderListView({
  tab,
  search,
  selectedOrderId,
  onOpen,
  onClearSearch,
}: OrderListProps) {
  const query = useListOrdersInfiniteQuery(createOrderListQuery(tab, search));
  const { currentData, hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  const orders = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );
  const renderOrder = useCallback<ListRenderItem<Order>>(
    ({ item }) => {
      const listItem = (
        <OrderListItem
          order={item}
          isSelected={item.id === selectedOrderId}
          onOpen={onOpen}
        />
      );
      return (
        <View style={styles.item}>
          {tab === 'pending' ? <Entrance>{listItem}</Entrance> : listItem}
        </View>
      );
    },
    [onOpen, selectedOrderId, tab],
  );

  return (
    <FlashList
      key={`${tab} ${search}`}
      data={orders}
      renderItem={renderOrder}
      keyExtractor={order => order.id}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => hasNextPage && fetchNextPage()}
      onEndReachedThreshold={1}
      {...usePullToRefresh(query.refetch)}
      ListFooterComponent={
        isFetchingNextPage ? <Skeleton shapes={['card']} /> : null
      }
      ListEmptyComponent={
        <QueryContent
          query={{ ...query, data: orders }}
          skeleton={['card', 'card', 'card']}
        >
          {() =>
            search ? (
              <NoMatchingOrders onClear={onClearSearch} />
            ) : (
              <NoOrders tab={tab} />
            )
          }
        </QueryContent>
      }
    />
  );
});

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
