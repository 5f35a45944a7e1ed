import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiRequest } from '../api/ApiClient';
import { toApiError, type ApiError } from '../api/ApiError';
import type { AccountCache } from '../services/AccountCache';
import type { DeviceServices } from '../services/DeviceServices';

/** The extra argument of every thunk and query. */
export interface ThunkExtra {
  cache: AccountCache;
  client: ApiClient;
  services: DeviceServices;
}

export const TAG_TYPES = [
  'Dashboard',
  'Order',
  'OrderList',
  'Product',
  'Store',
  'Team',
  'Ticket',
  'Wallet',
] as const;

export type Tag = (typeof TAG_TYPES)[number];

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { extra },
) => {
  try {
    return {
      data: (await (extra as ThunkExtra).client.sendRequest(request)) ?? null,
    };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each resource injects its endpoints from a file of its own. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: TAG_TYPES,
  // The default waits for every running request, so one slow upload would hold back a new order.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** The paging options of a `{items, nextCursor}` list. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
