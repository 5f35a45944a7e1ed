import type { Middleware } from '@reduxjs/toolkit';
import type { OrderTab } from '../api/schema.generated';
import type { AccountCache } from '../services/AccountCache';
import { baseApi } from './baseApi';
import type { connectionSlice } from './connectionSlice';
import { dashboardApi } from './dashboardApi';
import { ordersApi } from './ordersApi';
import type { sessionSlice } from './sessionSlice';
import type { AppThunk } from './store';
import { storeApi } from './storeApi';
import { teamApi } from './teamApi';
import { walletApi } from './walletApi';

/** The queries that can be read offline. Each must have few distinct arguments, because nothing is evicted. */
const CACHED_ENDPOINTS = [
  dashboardApi.endpoints.getDashboard,
  ordersApi.endpoints.listOrders,
  storeApi.endpoints.getHours,
  teamApi.endpoints.listTeamMembers,
  walletApi.endpoints.getWallet,
  walletApi.endpoints.listRecentTransactions,
  walletApi.endpoints.listTransactions,
];

const MINUTE_MS = 60_000;

interface CachingState {
  api: ReturnType<typeof baseApi.reducer>;
  connection: ReturnType<typeof connectionSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
}

interface QueryAction {
  meta: {
    arg: { endpointName: string; queryCacheKey: string; originalArgs: unknown };
  };
}

type UpsertEntries = Parameters<typeof baseApi.util.upsertQueryEntries>[0];

function isSearch(queryArguments: unknown): boolean {
  return (
    typeof queryArguments === 'object' &&
    queryArguments !== null &&
    'search' in queryArguments
  );
}

function isPaged(
  data: unknown,
): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps only the first page of a paged list, because each restored page is refetched. */
function trimPages(data: unknown): unknown {
  return isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function getUpdateTimeKey(tab: OrderTab): string {
  return `listUpdateTimeMs(${tab})`;
}

/** Returns the server's time, rounded down to the minute, at which the list of `tab` was last received, in this run of the app or an earlier one. */
export function getListUpdateTimeMs(
  tab: OrderTab,
): AppThunk<number | undefined> {
  return (_dispatch, getState, { cache }) => {
    const accountId = getState().session.account?.id;
    return accountId
      ? cache.getValue(accountId, getUpdateTimeKey(tab))
      : undefined;
  };
}

/** Stores each result of CACHED_ENDPOINTS, and shows it while a later request that has no data yet is running. */
export function createOfflineCacheMiddleware(
  cache: AccountCache,
): Middleware<object, CachingState> {
  return store => next => action => {
    const isStarted = CACHED_ENDPOINTS.some(endpoint =>
      endpoint.matchPending(action),
    );
    const isFulfilled = CACHED_ENDPOINTS.some(endpoint =>
      endpoint.matchFulfilled(action),
    );
    const accountId = store.getState().session.account?.id;
    if (!(isStarted || isFulfilled) || !accountId) {
      return next(action);
    }
    const { endpointName, queryCacheKey, originalArgs } = (
      action as QueryAction
    ).meta.arg;
    // The data is read from the state, not the action, because the reducer discards a previous account's response.
    const getData = () => store.getState().api.queries[queryCacheKey]?.data;
    const previousData = getData();
    const result = next(action);
    if (isFulfilled && getData() !== previousData && !isSearch(originalArgs)) {
      cache.setValue(accountId, queryCacheKey, trimPages(getData()));
    }
    if (ordersApi.endpoints.listOrders.matchFulfilled(action) && getData()) {
      const key = getUpdateTimeKey(action.meta.arg.originalArgs.tab);
      const nowMs = Date.now() + store.getState().connection.clockOffsetMs;
      const minuteStartMs = nowMs - (nowMs % MINUTE_MS);
      // On a phone a write is a synchronous Realm transaction, and every order event refetches each list.
      if (cache.getValue(accountId, key) !== minuteStartMs) {
        cache.setValue(accountId, key, minuteStartMs);
      }
    }
    const value =
      isStarted && previousData === undefined
        ? cache.getValue(accountId, queryCacheKey)
        : undefined;
    if (value !== undefined) {
      const entries = [
        { endpointName, arg: originalArgs, value },
      ] as UpsertEntries;
      store.dispatch(
        baseApi.util.upsertQueryEntries(entries, { keepRequestState: true }),
      );
    }
    return result;
  };
}
