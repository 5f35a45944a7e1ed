import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, useLayout } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useOrderSelection } from '../../../hooks/useOrderSelection';
import { ConnectionBadge } from '../../elements/ConnectionBadge';
import { HelpButton } from '../../elements/HelpButton';
import { OrderList } from '../../elements/OrderList';
import { OrderSplitView } from '../../elements/OrderSplitView';
import { Screen } from '../../elements/Screen';
import { PickerOrder } from './PickerOrderScreen';

const PICKER_TABS = ['preparing', 'packed', 'completed'] as const;

export function PickerQueueScreen() {
  const { t } = useTranslation();
  const { displayName, storeName } = useAccount();
  const { isCompact } = useLayout();
  const selection = useOrderSelection();
  const [tab, setTab] = useState<(typeof PICKER_TABS)[number]>('preparing');
  const options = PICKER_TABS.map(value => ({
    value,
    label: t(`orders.tabs.${value}`),
  }));
  return (
    <OrderSplitView
      listQuery={{ tab }}
      selection={selection}
      orderView={PickerOrder}
    >
      <Screen
        title={t('orders.queue.title')}
        subtitle={isCompact ? displayName : `${displayName} · ${storeName}`}
        actions={
          <>
            <ConnectionBadge />
            <HelpButton />
          </>
        }
        toolbar={
          <SegmentedControl options={options} value={tab} onChange={setTab} />
        }
      >
        <OrderList
          tab={tab}
          selectedOrderId={selection.highlightedOrderId}
          onOpen={selection.openOrder}
        />
      </Screen>
    </OrderSplitView>
  );
}
