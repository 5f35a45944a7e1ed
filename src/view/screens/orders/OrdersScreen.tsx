import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { IconButton, SegmentedControl } from '../../../design-system';
import { useOrderSelection } from '../../../hooks/useOrderSelection';
import { useGetDashboardQuery } from '../../../shared/redux/dashboardApi';
import {
  RETAILER_ORDER_TABS,
  type TabScreenProps,
} from '../../../shared/routes';
import { ConnectionBadge } from '../../elements/ConnectionBadge';
import { OrderSplitView } from '../../elements/OrderSplitView';
import { Screen } from '../../elements/Screen';
import { OrderDetail } from '../order-detail/OrderDetailScreen';
import { OrderTabLists } from './OrderTabLists';
import { useLastUpdateText } from './useLastUpdateText';

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const selection = useOrderSelection();
  const counts = useGetDashboardQuery().data?.counts;
  const tab =
    RETAILER_ORDER_TABS.find(candidate => candidate === route.params?.tab) ??
    'pending';
  const tabCounts: Partial<Record<typeof tab, number>> = counts
    ? { pending: counts.pending, active: counts.preparing + counts.packed }
    : {};
  const options = RETAILER_ORDER_TABS.map(value => ({
    value,
    label: [t(`orders.tabs.${value}`), tabCounts[value]]
      .filter(Boolean)
      .join(' '),
  }));
  const lastUpdateText = useLastUpdateText(tab);
  const waitingText =
    counts &&
    (counts.pending > 0
      ? t('orders.waiting', { count: counts.pending })
      : t('orders.noneWaiting'));

  return (
    <OrderSplitView
      listQuery={{ tab }}
      selection={selection}
      orderView={OrderDetail}
    >
      <Screen
        title={t('orders.title')}
        subtitle={lastUpdateText ?? waitingText}
        actions={
          <>
            <ConnectionBadge />
            <IconButton
              icon={Search}
              accessibilityLabel={t('orders.history.open')}
              onPress={() => navigation.navigate('OrderHistory')}
            />
          </>
        }
        toolbar={
          <SegmentedControl
            options={options}
            value={tab}
            onChange={value => navigation.setParams({ tab: value })}
          />
        }
      >
        <OrderTabLists
          tab={tab}
          selectedOrderId={selection.selectedOrderId}
          onOpen={selection.openOrder}
        />
      </Screen>
    </OrderSplitView>
  );
}
