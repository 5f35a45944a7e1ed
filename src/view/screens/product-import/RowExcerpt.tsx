import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, SectionHeader } from '../../../design-system';
import {
  useListImportRowsInfiniteQuery,
  type ImportRowsQuery,
} from '../../../shared/redux/catalogApi';
import { QueryContent } from '../../elements/QueryContent';
import { ImportRowItem } from './ImportRowItem';

const EXCERPT_LENGTH = 5;

/** The first rows of one outcome, with a link to all of them. */
export function RowExcerpt({
  rowCount,
  ...rowsQuery
}: ImportRowsQuery & { rowCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListImportRowsInfiniteQuery(rowsQuery);
  const { outcome } = rowsQuery;
  return (
    <>
      <SectionHeader
        title={t(`catalog.outcomeTitles.${outcome}`)}
        action={
          rowCount > EXCERPT_LENGTH && (
            <Button
              variant="link"
              label={t('catalog.preview.seeAll', { count: rowCount })}
              onPress={() => navigation.navigate('ImportRows', rowsQuery)}
            />
          )
        }
      />
      <QueryContent
        query={{ ...query, data: query.currentData?.pages[0].items }}
        skeleton={['card']}
      >
        {rows => (
          <ListCard>
            {rows.slice(0, EXCERPT_LENGTH).map(row => (
              <ImportRowItem key={row.rowNumber} row={row} outcome={outcome} />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </>
  );
}
