import { createApi } from '@reduxjs/toolkit/query/react';
import type {
  ErrorBody,
  Order,
  Store,
  StorePage,
  Wallet,
} from '../../../src/shared/api/schema.generated';
import accounts from '../../accounts.json';
import { createApiSender } from '../../createApiSender';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export const POLLING = { pollingInterval: 1500 };

export const sendAsMarketplace = createApiSender(
  '/api',
  accounts.marketplaceApiKey,
);

export const getStorePath = (storeId: string) =>
  `/marketplace/stores/${storeId}`;

export function describeFailure(error: unknown): string {
  const { cause, message } = error as Error;
  return (cause as ErrorBody | undefined)?.message ?? message;
}

/** The simulator's reads. Each query's argument resolves to a path for GET. */
export const simulatorApi = createApi({
  baseQuery: (path: string) =>
    sendAsMarketplace('GET', path).then(
      data => ({ data }),
      error => ({ error: describeFailure(error) }),
    ),
  endpoints: build => ({
    getDemo: build.query<{ storeId: string | null }, void>({
      query: () => '/dev/demo',
    }),
    getClock: build.query<{ now: string }, void>({ query: () => '/dev/clock' }),
    listMail: build.query<Mail[], void>({ query: () => '/dev/mail' }),
    listOpenStores: build.query<StorePage, void>({
      query: () => '/marketplace/stores?limit=100',
    }),
    getStore: build.query<Store, string>({ query: getStorePath }),
    getWallet: build.query<Wallet, string>({
      query: storeId => `${getStorePath(storeId)}/wallet`,
    }),
    // `revision` only keys the cache, so that a changed order is read again.
    getOrder: build.query<
      Order,
      { storeId: string; orderId: string; revision: number }
    >({
      query: ({ storeId, orderId }) =>
        `${getStorePath(storeId)}/orders/${orderId}`,
    }),
  }),
});

export const {
  useGetClockQuery,
  useGetDemoQuery,
  useGetOrderQuery,
  useGetStoreQuery,
  useGetWalletQuery,
  useListMailQuery,
  useListOpenStoresQuery,
} = simulatorApi;
