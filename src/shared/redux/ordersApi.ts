import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query';
import {
  createApiError,
  SIGNED_OUT_ERROR,
  toApiError,
  type ApiError,
} from '../api/ApiError';
import type {
  MemberRole,
  Order,
  OrderExtension,
  OrderItemUpdate,
  OrderPage,
  OrderTab,
  TransitionRequest,
} from '../api/schema.generated';
import { SerialQueues } from '../utils/SerialQueues';
import { baseApi, CURSOR_PAGING } from './baseApi';
import { selectIsOffline } from './connectionSlice';
import { pickRequested, pickSettled } from './pendingPicksSlice';
import { refreshTags } from './refreshTags';
import { selectAccount } from './sessionSlice';
import type { AppDispatch, AppThunk, RootState } from './store';

export interface OrderListQuery {
  tab: OrderTab;
  search?: string;
}

/** Leaves out an empty `search`, so that a tab has one cache entry. */
export function createOrderListQuery(
  tab: OrderTab,
  search?: string,
): OrderListQuery {
  return search ? { tab, search } : { tab };
}

// Open orders arrive in one page where they can, so that alerts and offline reading cover all of them.
const PAGE_SIZES: Partial<Record<OrderTab, number>> = {
  pending: 100,
  active: 100,
  preparing: 100,
  packed: 100,
};
const CACHE_LIFETIME_SECONDS = 300;

// An order's item updates and transitions reach the server in the order of the taps.
const writeQueues = new SerialQueues();

type OrderResult = QueryReturnValue<Order, ApiError, {} | undefined>;

/** A write whose turn comes while offline or after a sign-out fails, so that it is never sent later or as another account. */
function sendInOrder(
  orderId: string,
  api: Pick<BaseQueryApi, 'getState'>,
  sendRequest: () => unknown,
): Promise<OrderResult> {
  const getState = api.getState as () => RootState;
  const accountId = selectAccount(getState())?.id;

  return writeQueues.enqueueTask(orderId, () => {
    if (selectAccount(getState())?.id !== accountId) {
      return { error: SIGNED_OUT_ERROR };
    }
    if (selectIsOffline(getState())) {
      return { error: createApiError('unreachable', 'the app is offline') };
    }
    return sendRequest();
  }) as Promise<OrderResult>;
}

/** The lifecycle of a mutation that answers with the changed order. */
async function applyOrderMutation(
  _request: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: Order }> },
): Promise<void> {
  try {
    const { data: order } = await queryFulfilled;
    dispatch(cacheOrder(order));
    dispatch(replaceListedOrder(order));
    dispatch(refreshTags(['OrderList', 'Dashboard', 'Team']));
  } catch (rejection) {
    // A refusal means that the order on screen may be stale.
    if (toApiError((rejection as { error: unknown }).error).status > 0) {
      dispatch(refreshTags(['OrderList', 'Dashboard', 'Order']));
    }
  }
}

export const ordersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery<OrderPage, OrderListQuery, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/orders',
        params: {
          ...queryArg,
          cursor: pageParam,
          limit: PAGE_SIZES[queryArg.tab],
        },
      }),
      providesTags: ['OrderList'],
      keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
    }),
    getOrder: build.query<Order, string>({
      query: orderId => ({ url: `/orders/${encodeURIComponent(orderId)}` }),
      merge: (cached, received) =>
        received.revision >= cached.revision ? received : cached,
      // A tag per order would leak: RTK Query keeps a tag's entry after its query is removed.
      providesTags: ['Order'],
    }),
    transitionOrder: build.mutation<
      Order,
      { orderId: string } & TransitionRequest
    >({
      queryFn: ({ orderId, ...data }, api, _options, sendQuery) =>
        sendInOrder(orderId, api, () =>
          sendQuery({
            method: 'POST',
            url: `/orders/${orderId}/transition`,
            data,
          }),
        ),
      onQueryStarted: applyOrderMutation,
    }),
    assignMember: build.mutation<
      Order,
      { orderId: string; role: MemberRole; memberId: string }
    >({
      query: ({ orderId, role, memberId }) => ({
        method: 'PUT',
        url: `/orders/${orderId}/${role}`,
        data: { memberId },
      }),
      onQueryStarted: applyOrderMutation,
    }),
    updateOrderItem: build.mutation<
      Order,
      { orderId: string; itemId: string } & OrderItemUpdate
    >({
      queryFn: ({ orderId, itemId, ...data }, api, _options, sendQuery) =>
        sendInOrder(orderId, api, () =>
          sendQuery({
            method: 'PATCH',
            url: `/orders/${orderId}/items/${itemId}`,
            data,
          }),
        ),
      async onQueryStarted(update, lifecycle): Promise<void> {
        const { dispatch, requestId } = lifecycle;
        const { itemId, picked } = update;
        if (picked !== undefined) {
          dispatch(pickRequested({ requestId, itemId, picked }));
        }
        await applyOrderMutation(update, lifecycle);
        dispatch(pickSettled(requestId));
      },
    }),
    assignSelfAsPicker: build.mutation<Order, { orderId: string }>({
      query: ({ orderId }) => ({
        method: 'PUT',
        url: `/orders/${orderId}/picker/me`,
      }),
      onQueryStarted: applyOrderMutation,
    }),
    extendOrder: build.mutation<Order, { orderId: string } & OrderExtension>({
      query: ({ orderId, ...data }) => ({
        method: 'POST',
        url: `/orders/${orderId}/extension`,
        data,
      }),
      onQueryStarted: applyOrderMutation,
    }),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useTransitionOrderMutation,
  useAssignMemberMutation,
  useUpdateOrderItemMutation,
  useAssignSelfAsPickerMutation,
  useExtendOrderMutation,
} = ordersApi;

function selectCachedOrder(
  state: RootState,
  orderId: string,
): Order | undefined {
  return ordersApi.endpoints.getOrder.select(orderId)(state).data;
}

/** Returns `order`, or its cached copy if that is newer, so that an older response never wins. */
export function selectNewerOrder(state: RootState, order: Order): Order {
  const cached = selectCachedOrder(state, order.id);
  return cached && cached.revision > order.revision ? cached : order;
}

/** Returns the newest copy of an order that any query holds. */
export function selectNewestOrder(
  state: RootState,
  orderId: string,
): Order | undefined {
  let newest = selectCachedOrder(state, orderId);
  for (const listQuery of ordersApi.util.selectCachedArgsForQuery(
    state,
    'listOrders',
  )) {
    const pages =
      ordersApi.endpoints.listOrders.select(listQuery)(state).data?.pages ?? [];
    const listed = pages
      .flatMap(page => page.items)
      .find(order => order.id === orderId);
    if (listed && (!newest || listed.revision > newest.revision)) {
      newest = listed;
    }
  }
  return newest;
}

/** Returns the first pending order, or else the first active one. */
export function selectFirstOpenOrderId(state: RootState): string | undefined {
  const getFirstOrder = (tab: OrderTab) =>
    ordersApi.endpoints.listOrders.select({ tab })(state).data?.pages[0]
      ?.items[0];
  return (getFirstOrder('pending') ?? getFirstOrder('active'))?.id;
}

function cacheOrder(order: Order): AppThunk {
  return (dispatch, getState) => {
    if (selectNewerOrder(getState(), order) === order) {
      // Without keepRequestState, the newer response of a refetch that is already running would be discarded.
      dispatch(
        ordersApi.util.upsertQueryEntries(
          [{ endpointName: 'getOrder', arg: order.id, value: order }],
          { keepRequestState: true },
        ),
      );
    }
  };
}

/** The next order event evicts an order that no screen has open, so a list needs its own copy until it is refetched. */
function replaceListedOrder(order: Order): AppThunk {
  return (dispatch, getState) => {
    for (const listQuery of ordersApi.util.selectCachedArgsForQuery(
      getState(),
      'listOrders',
    )) {
      dispatch(
        ordersApi.util.updateQueryData('listOrders', listQuery, list => {
          for (const { items } of list.pages) {
            const index = items.findIndex(({ id }) => id === order.id);
            if (index !== -1 && items[index].revision < order.revision) {
              items[index] = order;
            }
          }
        }),
      );
    }
  };
}
