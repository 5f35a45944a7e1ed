import type {
  ProductReport,
  Report,
  Wallet,
  WalletTransactionPage,
  WalletTransactionType,
} from '../api/schema.generated';
import type { DateRange } from '../utils/dateRange';
import { baseApi, CURSOR_PAGING } from './baseApi';

const PAGE_SIZE = 50;

export const walletApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getWallet: build.query<Wallet, void>({
      query: () => ({ url: '/wallet' }),
      providesTags: ['Wallet'],
    }),
    listTransactions: build.infiniteQuery<
      WalletTransactionPage,
      { type?: WalletTransactionType },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/wallet/transactions',
        params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: ['Wallet'],
    }),
    listRecentTransactions: build.query<WalletTransactionPage, number>({
      query: limit => ({ url: '/wallet/transactions', params: { limit } }),
      providesTags: ['Wallet'],
    }),
    getReport: build.query<Report, DateRange>({
      query: range => ({ url: '/reports', params: range }),
      providesTags: ['Wallet', 'OrderList'],
    }),
    getProductReport: build.query<ProductReport, DateRange>({
      query: range => ({ url: '/reports/products', params: range }),
      providesTags: ['Wallet'],
    }),
  }),
});

export const {
  useGetWalletQuery,
  useListTransactionsInfiniteQuery,
  useListRecentTransactionsQuery,
  useGetReportQuery,
  useGetProductReportQuery,
} = walletApi;
