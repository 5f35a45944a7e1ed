import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../design-system';
import { useGetDashboardQuery } from '../../../shared/redux/dashboardApi';
import {
  RETAILER_ORDER_TABS,
  type RetailerOrderTab,
  type TabScreenProps,
} from '../../../shared/routes';

export const OrderTabControl = memo(function OrderTabControlView({
  tab,
}: {
  tab: RetailerOrderTab;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Orders'>['navigation']>();
  const counts = useGetDashboardQuery().data?.counts;
  const tabCounts: Partial<Record<RetailerOrderTab, number>> = counts
    ? { pending: counts.pending, active: counts.preparing + counts.packed }
    : {};
  const options = RETAILER_ORDER_TABS.map(value => ({
    value,
    label: [t(`orders.tabs.${value}`), tabCounts[value]]
      .filter(Boolean)
      .join(' '),
  }));
  return (
    <SegmentedControl
      options={options}
      value={tab}
      onChange={value => navigation.setParams({ tab: value })}
    />
  );
});
