import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Text } from '../../design-system';
import {
  createOrderListQuery,
  ordersApi,
  type OrderListQuery,
} from '../../shared/redux/ordersApi';

const { useInfiniteQueryState: useCachedOrderList } =
  ordersApi.endpoints.listOrders;

/** The detail pane without an order. It asks for a selection only if the list of `tab` and `search` has an order. */
export function NoSelection({ tab, search }: OrderListQuery) {
  const { t } = useTranslation();
  const { currentData } = useCachedOrderList(createOrderListQuery(tab, search));
  const hasOrders = currentData?.pages.some(page => page.items.length > 0);
  return (
    <Column fill justify="center">
      {hasOrders ? (
        <EmptyState
          icon={ReceiptText}
          tone="neutral"
          title={t('orders.selection.emptyTitle')}
          message={t('orders.selection.emptyMessage')}
        />
      ) : (
        <Text color="textTertiary" align="center">
          {t('orders.selection.emptyListMessage')}
        </Text>
      )}
    </Column>
  );
}
