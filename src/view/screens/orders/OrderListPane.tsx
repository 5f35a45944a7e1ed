import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SegmentedControl } from '../../../design-system';
import { useGetDashboardQuery } from '../../../shared/redux/dashboardApi';
import {
  RETAILER_ORDER_TABS,
  type TabScreenProps,
} from '../../../shared/routes';
import { ConnectionBadge } from '../../elements/ConnectionBadge';
import type { OrderListProps } from '../../elements/OrderList';
import { Screen } from '../../elements/Screen';
import { OrderTabLists } from './OrderTabLists';
import { useLastUpdateText } from './useLastUpdateText';

interface OrderListPaneProps extends OrderListProps {
  tab: (typeof RETAILER_ORDER_TABS)[number];
}

export const OrderListPane = memo(function OrderListPaneView({
  tab,
  ...listProps
}: OrderListPaneProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Orders'>['navigation']>();
  const counts = useGetDashboardQuery().data?.counts;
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
      <OrderTabLists tab={tab} {...listProps} />
    </Screen>
  );
});
