import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOpenOrder } from '../../../hooks/useOpenOrder';
import type { ScreenProps } from '../../../shared/routes';
import { OrderList } from '../../elements/OrderList';
import { Screen } from '../../elements/Screen';
import { SearchField } from '../../elements/SearchField';

const SEARCH_DELAY_MS = 250;

export function OrderHistoryScreen({
  navigation,
}: ScreenProps<'OrderHistory'>) {
  const { t } = useTranslation();
  const openOrder = useOpenOrder();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  return (
    <Screen
      title={t('orders.history.title')}
      subtitle={t('orders.history.subtitle')}
      onBack={navigation.goBack}
      toolbar={
        <SearchField
          label={t('orders.history.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <OrderList tab="history" search={search} onOpen={openOrder} />
    </Screen>
  );
}
