import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../design-system';
import type { OrderTab } from '../../shared/api/schema.generated';
import { dashboardApi } from '../../shared/redux/dashboardApi';

// Unlike useGetDashboardQuery this sends no request, which a picker may not make.
const { useQueryState: useCachedDashboard } =
  dashboardApi.endpoints.getDashboard;

export function NoOrders({ tab }: { tab: OrderTab }) {
  const { t } = useTranslation();
  const status = useCachedDashboard().data?.store.status;
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('orders.emptyTitle')}
      message={
        tab === 'pending' && (status === 'paused' || status === 'closed')
          ? t(`orders.noIntakeMessage.${status}`)
          : t(`orders.emptyMessage.${tab}`)
      }
    />
  );
}

export function NoMatchingOrders({ onClear }: { onClear?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('orders.history.noMatchTitle')}
      message={t('orders.history.noMatchMessage')}
      action={
        onClear && (
          <Button
            variant="secondary"
            label={t('orders.history.showAll')}
            onPress={onClear}
          />
        )
      }
    />
  );
}
