import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListCard, SectionHeader } from '../../../design-system';
import { useListRecentTransactionsQuery } from '../../../shared/redux/walletApi';
import { QueryContent } from '../../elements/QueryContent';
import { NoTransactions } from './NoTransactions';
import { TransactionRow } from './TransactionRow';

const ROW_COUNT = 4;

export function RecentTransactions({ today }: { today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListRecentTransactionsQuery(ROW_COUNT);
  return (
    <>
      <SectionHeader
        title={t('wallet.transactions.recent')}
        action={
          !!query.data?.items.length && (
            <Button
              variant="link"
              label={t('wallet.transactions.seeAll')}
              onPress={() => navigation.navigate('Transactions')}
            />
          )
        }
      />
      <QueryContent query={query} skeleton={['rows']}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <NoTransactions />
            </Card>
          ) : (
            <ListCard>
              {items.map(transaction => (
                <TransactionRow
                  key={transaction.id}
                  transaction={transaction}
                  hasDate={transaction.date !== today}
                />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
    </>
  );
}
