import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Skeleton } from '../../design-system';
import { translateError } from '../../shared/i18n/translateError';

export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export function QueryError({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t('common.loadFailed')}
      message={translateError(query.error)}
      action={
        <Button
          label={t('common.retry')}
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      }
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ComponentProps<typeof Skeleton>['shapes'];
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even when it is stale; without data, its error or a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <QueryError query={query} />;
  }
  return <Skeleton shapes={skeleton} />;
}
