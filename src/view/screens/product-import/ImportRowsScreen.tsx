import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard, Skeleton, SPACING } from '../../../design-system';
import { useListImportRowsInfiniteQuery } from '../../../shared/redux/catalogApi';
import type { ScreenProps } from '../../../shared/routes';
import { QueryError } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { useContentPadding } from '../../elements/ScrollContent';
import { ImportRowItem } from './ImportRowItem';

export function ImportRowsScreen({
  navigation,
  route: { params },
}: ScreenProps<'ImportRows'>) {
  const { t } = useTranslation();
  const query = useListImportRowsInfiniteQuery(params);
  const { currentData, hasNextPage, fetchNextPage, isFetching, error } = query;
  const rows = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );
  const retry = rows ? fetchNextPage : query.refetch;

  return (
    <Screen
      title={t(`catalog.outcomeTitles.${params.outcome}`)}
      onBack={navigation.goBack}
    >
      <FlashList
        data={rows}
        renderItem={({ item }) => (
          <ListCard style={styles.item}>
            <ImportRowItem row={item} outcome={params.outcome} />
          </ListCard>
        )}
        keyExtractor={row => String(row.rowNumber)}
        contentContainerStyle={useContentPadding()}
        onEndReached={() => hasNextPage && fetchNextPage()}
        onEndReachedThreshold={2}
        ListFooterComponent={
          <>
            {isFetching && <Skeleton shapes={['card']} />}
            {!isFetching && error && (
              <QueryError query={{ ...query, refetch: () => retry() }} />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { marginBottom: SPACING.sm } });
