import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, Skeleton } from '../../../design-system';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { WalletTransaction } from '../../../shared/api/schema.generated';
import {
  useGetWalletQuery,
  useListTransactionsInfiniteQuery,
} from '../../../shared/redux/walletApi';
import type { ScreenProps } from '../../../shared/routes';
import { QueryContent, QueryError } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { useContentPadding } from '../../elements/ScrollContent';
import { NoTransactions, type TransactionFilter } from './NoTransactions';
import {
  TransactionListItem,
  type GroupedTransaction,
} from './TransactionListItem';

const FILTERS = ['all', 'earning', 'fee', 'refund', 'payout'] as const;

// Within this distance of the top, a new transaction scrolls into view; further down, the list holds its position.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 100 };

function groupByDay(transactions: WalletTransaction[]): GroupedTransaction[] {
  return transactions.map((transaction, index) => ({
    transaction,
    isFirstOfDay: transactions[index - 1]?.date !== transaction.date,
    isLastOfDay: transactions[index + 1]?.date !== transaction.date,
  }));
}

export function TransactionsScreen({
  navigation,
}: ScreenProps<'Transactions'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TransactionFilter>('all');
  const today = useGetWalletQuery().data?.today;
  const query = useListTransactionsInfiniteQuery(
    filter === 'all' ? {} : { type: filter },
  );
  const {
    currentData,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
  } = query;
  const rows = useMemo(
    () =>
      currentData && groupByDay(currentData.pages.flatMap(page => page.items)),
    [currentData],
  );
  const pagingError = isFetchNextPageError ? (
    <QueryError query={{ ...query, refetch: fetchNextPage }} />
  ) : null;

  return (
    <Screen
      title={t('wallet.transactions.title')}
      subtitle={t('wallet.subtitle')}
      onBack={navigation.goBack}
      toolbar={
        <SegmentedControl
          options={FILTERS.map(value => ({
            value,
            label: t(`wallet.transactions.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <FlashList
        key={filter}
        data={rows}
        renderItem={({ item }) => (
          <TransactionListItem {...item} today={today} />
        )}
        keyExtractor={row => row.transaction.id}
        contentContainerStyle={useContentPadding()}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={() => hasNextPage && fetchNextPage()}
        onEndReachedThreshold={1}
        {...usePullToRefresh(query.refetch)}
        ListFooterComponent={
          isFetchingNextPage ? <Skeleton shapes={['rows']} /> : pagingError
        }
        ListEmptyComponent={
          <QueryContent
            query={{ ...query, data: rows }}
            skeleton={['rows', 'rows']}
          >
            {() => (
              <NoTransactions
                filter={filter}
                onClearFilter={() => setFilter('all')}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}
