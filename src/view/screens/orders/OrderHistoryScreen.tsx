import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOrderSelection } from '../../../hooks/useOrderSelection';
import type { ScreenProps } from '../../../shared/routes';
import { OrderList } from '../../elements/OrderList';
import { OrderSplitView } from '../../elements/OrderSplitView';
import { Screen } from '../../elements/Screen';
import { SearchField } from '../../elements/SearchField';
import { OrderDetail } from '../order-detail/OrderDetail';

const SEARCH_DELAY_MS = 250;

export function OrderHistoryScreen({
  navigation,
}: ScreenProps<'OrderHistory'>) {
  const { t } = useTranslation();
  const selection = useOrderSelection();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const clearSearch = useCallback(() => setSearchText(''), []);
  return (
    <OrderSplitView
      listQuery={{ tab: 'history', search }}
      selection={selection}
      orderView={OrderDetail}
      preloadsOrder
    >
      <Screen
        title={t('orders.history.title')}
        subtitle={t('orders.history.subtitle')}
        onBack={navigation.goBack}
        toolbar={
          <SearchField
            label={t('orders.history.search')}
            placeholder={t('orders.history.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
      >
        <OrderList
          tab="history"
          search={search}
          selectedOrderId={selection.highlightedOrderId}
          onOpen={selection.openOrder}
          onClearSearch={clearSearch}
        />
      </Screen>
    </OrderSplitView>
  );
}
