import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { ApiClient } from '../api/ApiClient';
import { AccountCache } from '../services/AccountCache';
import type { DeviceServices } from '../services/DeviceServices';
import { alertsSlice } from './alertsSlice';
import { baseApi, type ThunkExtra } from './baseApi';
import { connectionSlice, reachabilityChanged } from './connectionSlice';
import { createOfflineCacheMiddleware } from './offlineCache';
import { pendingPicksSlice } from './pendingPicksSlice';
import {
  applyLanguage,
  loadPreferences,
  preferencesSlice,
} from './preferencesSlice';
import { preloadedOrdersSlice } from './preloadedOrdersSlice';
import { accountChanged, sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(
  alertsSlice,
  baseApi,
  connectionSlice,
  pendingPicksSlice,
  preferencesSlice,
  preloadedOrdersSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type AppStore = ReturnType<typeof createStore>;

export function createStore(services: DeviceServices) {
  const cache = new AccountCache(services.listCache);
  const client: ApiClient = new ApiClient(services, {
    onAccountChange(account): void {
      // The cache belongs to one account. It is reset before a sign-in too, since late responses may have arrived.
      const isAnotherAccount =
        account?.id !== store.getState().session.account?.id;
      cache.setAccountId(account?.id ?? null);
      store.dispatch(accountChanged(account));
      if (isAnotherAccount) {
        store.dispatch(baseApi.util.resetApiState());
      }
    },
    onReachabilityChange(isReachable): void {
      if (isReachable !== store.getState().connection.isServerReachable) {
        store.dispatch(reachabilityChanged(isReachable));
      }
    },
  });
  const extraArgument: ThunkExtra = { cache, client, services };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { preferences: loadPreferences(services.preferences) },
    middleware: getDefaultMiddleware =>
      // The development checks walk the whole state on every action, which is too slow for 20,000 products.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createOfflineCacheMiddleware(cache)),
  });
  store.dispatch(applyLanguage());
  return store;
}
