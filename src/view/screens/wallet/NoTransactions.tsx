import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../design-system';
import type { WalletTransactionType } from '../../../shared/api/schema.generated';

export type TransactionFilter = WalletTransactionType | 'all';

interface NoTransactionsProps {
  filter?: TransactionFilter;
  onClearFilter?: () => void;
}

export function NoTransactions({
  filter = 'all',
  onClearFilter,
}: NoTransactionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action =
    filter !== 'all' && onClearFilter
      ? { label: t('wallet.transactions.showAll'), onPress: onClearFilter }
      : {
          label: t('wallet.transactions.openOrders'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true }),
        };
  return (
    <EmptyState
      icon={Wallet}
      title={t(`wallet.transactions.emptyTitle.${filter}`)}
      message={t(`wallet.transactions.emptyMessage.${filter}`)}
      action={<Button variant="secondary" {...action} />}
    />
  );
}
