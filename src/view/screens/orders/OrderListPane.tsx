import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../design-system';
import { useGetDashboardQuery } from '../../../shared/redux/dashboardApi';
import type { RetailerOrderTab } from '../../../shared/routes';
import { ConnectionBadge } from '../../elements/ConnectionBadge';
import type { OrderListProps } from '../../elements/OrderList';
import { Screen } from '../../elements/Screen';
import { OrderTabControl } from './OrderTabControl';
import { OrderTabLists } from './OrderTabLists';
import { useLastUpdateText } from './useLastUpdateText';

// One element, so that a change of tab does not render the header.
const HEADER_ACTIONS = (
  <>
    <ConnectionBadge />
    <HistoryButton />
  </>
);

interface OrderListPaneProps extends OrderListProps {
  tab: RetailerOrderTab;
}

export const OrderListPane = memo(function OrderListPaneView({
  tab,
  ...listProps
}: OrderListPaneProps) {
  const { t } = useTranslation();
  const counts = useGetDashboardQuery().data?.counts;
  // The control follows after the frame that shows the tab's list.
  const highlightedTab = useDeferredValue(tab);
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
      actions={HEADER_ACTIONS}
      toolbar={<OrderTabControl tab={highlightedTab} />}
    >
      <OrderTabLists tab={tab} {...listProps} />
    </Screen>
  );
});

function HistoryButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      accessibilityLabel={t('orders.history.open')}
      onPress={() => navigation.navigate('OrderHistory')}
    />
  );
}
