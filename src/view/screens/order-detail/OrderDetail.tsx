import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../../hooks/useOrder';
import type { MemberRole } from '../../../shared/api/schema.generated';
import { ActionButton } from '../../elements/ActionButton';
import { AssignmentSheet } from '../../elements/AssignmentSheet';
import { CancelOrderSheet } from '../../elements/CancelOrderSheet';
import { OrderQueryContent } from '../../elements/OrderQueryContent';
import type { OrderViewProps } from '../../elements/OrderDetailPane';
import {
  DeferredContent,
  ProgressiveScrollContent,
} from '../../elements/ProgressiveScrollContent';
import { Screen } from '../../elements/Screen';
import { AssigneesCard } from './AssigneesCard';
import { DeliveryCard } from './DeliveryCard';
import { ExtensionCard } from './ExtensionCard';
import { getMainAction, MainAction } from './MainAction';
import { OrderItemsCard } from './OrderItemsCard';
import { OrderSummary } from './OrderSummary';
import { TimelineCard } from './TimelineCard';
import { UndecidedItems } from './UndecidedItems';

export const OrderDetail = memo(function OrderDetailView({
  orderId,
  onBack,
  isPreloaded = false,
}: OrderViewProps) {
  const { t } = useTranslation();
  const query = useOrder(orderId, { isCacheOnly: isPreloaded });
  const [openSheet, setOpenSheet] = useState<MemberRole | 'cancel' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const { data } = query;
  if (isPreloaded && !data) {
    return null;
  }
  const mainAction = data && getMainAction(data);

  return (
    <Screen
      title={
        data
          ? t('orders.heading', { number: data.number })
          : t('orders.detail.title')
      }
      subtitle={
        data &&
        `${data.customerFirstName} · ${t(`orders.fulfilment.${data.fulfilment}`)}`
      }
      onBack={onBack}
      footer={
        mainAction && (
          <MainAction
            order={data}
            action={mainAction}
            onAssign={setOpenSheet}
          />
        )
      }
    >
      <ProgressiveScrollContent onRefresh={query.refetch}>
        <OrderQueryContent query={query} onBack={onBack}>
          {order => (
            <>
              <OrderSummary order={order} />
              <UndecidedItems order={order} />
              <OrderItemsCard order={order} />
              <AssigneesCard order={order} onAssign={setOpenSheet} />
              <DeferredContent>
                <DeliveryCard order={order} />
                <ExtensionCard order={order} />
                <TimelineCard order={order} />
                {order.allowedActions.includes('cancel') && (
                  <ActionButton
                    variant="secondary"
                    label={t('orders.actions.cancel')}
                    onPress={() => setOpenSheet('cancel')}
                  />
                )}
              </DeferredContent>
              {openSheet === 'cancel' &&
                order.allowedActions.includes('cancel') && (
                  <CancelOrderSheet order={order} onClose={closeSheet} />
                )}
              {openSheet && openSheet !== 'cancel' && (
                <AssignmentSheet
                  order={order}
                  role={openSheet}
                  onClose={closeSheet}
                />
              )}
            </>
          )}
        </OrderQueryContent>
      </ProgressiveScrollContent>
    </Screen>
  );
});
