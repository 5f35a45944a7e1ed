import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DASHBOARD_ORDER_COUNT } from '../../../config';
import { Button, Entrance, SectionHeader } from '../../../design-system';
import { useOpenOrder } from '../../../hooks/useOpenOrder';
import { usePendingOrders } from '../../../hooks/usePendingOrders';
import { CancelOrderSheet } from '../../elements/CancelOrderSheet';
import { NoOrders } from '../../elements/NoOrders';
import { OrderListItem } from '../../elements/OrderListItem';
import { QueryContent } from '../../elements/QueryContent';

export function NewOrders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOrder = useOpenOrder();
  const query = usePendingOrders();
  // The sheet is held here, because newer orders can push its order out of the ones shown.
  const [rejectedOrderId, setRejectedOrderId] = useState<string>();
  const rejectedOrder = query.data?.find(
    ({ id, status }) => id === rejectedOrderId && status === 'pending',
  );
  const openPendingTab = () =>
    navigation.navigate('Tabs', {
      screen: 'Orders',
      params: { tab: 'pending' },
    });
  return (
    <QueryContent query={query} skeleton={['card']}>
      {orders =>
        orders.length === 0 ? (
          <NoOrders tab="pending" />
        ) : (
          <>
            <SectionHeader
              variant="title"
              title={t('dashboard.newOrders')}
              action={
                <Button
                  variant="link"
                  label={t('dashboard.seeAll')}
                  onPress={openPendingTab}
                />
              }
            />
            {orders
              .slice(-DASHBOARD_ORDER_COUNT)
              .reverse()
              .map(order => (
                <Entrance key={order.id}>
                  <OrderListItem
                    size="compact"
                    order={order}
                    onOpen={openOrder}
                    onReject={setRejectedOrderId}
                  />
                </Entrance>
              ))}
            {rejectedOrder && (
              <CancelOrderSheet
                order={rejectedOrder}
                onClose={() => setRejectedOrderId(undefined)}
              />
            )}
          </>
        )
      }
    </QueryContent>
  );
}
