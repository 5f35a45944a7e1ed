import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ComponentType, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState } from '../../design-system';
import type { OrderSelection } from '../../hooks/useOrderSelection';
import { SplitView } from './SplitView';

export interface OrderViewProps {
  orderId: string;
  onBack: () => void;
}

interface OrderSplitViewProps {
  selection: OrderSelection;
  orderView: ComponentType<OrderViewProps>;
}

/** Shows the selected order beside `children`, a Screen that lists orders. */
export function OrderSplitView({
  selection: { selectedOrderId, clearSelection },
  orderView: OrderView,
  children,
}: PropsWithChildren<OrderSplitViewProps>) {
  const { t } = useTranslation();
  return (
    <SplitView
      list={children}
      detail={
        selectedOrderId && (
          <OrderView
            key={selectedOrderId}
            orderId={selectedOrderId}
            onBack={clearSelection}
          />
        )
      }
      placeholder={
        <Column fill justify="center">
          <EmptyState
            icon={ReceiptText}
            tone="neutral"
            title={t('orders.selection.emptyTitle')}
            message={t('orders.selection.emptyMessage')}
          />
        </Column>
      }
    />
  );
}
