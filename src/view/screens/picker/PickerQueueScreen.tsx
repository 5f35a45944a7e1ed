import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useOpenOrder } from '../../../hooks/useOpenOrder';
import { ConnectionBadge } from '../../elements/ConnectionBadge';
import { HelpButton } from '../../elements/HelpButton';
import { OrderList } from '../../elements/OrderList';
import { Screen } from '../../elements/Screen';

const PICKER_TABS = ['preparing', 'packed', 'completed'] as const;

export function PickerQueueScreen() {
  const { t } = useTranslation();
  const { displayName, storeName } = useAccount();
  const openOrder = useOpenOrder();
  const [tab, setTab] = useState<(typeof PICKER_TABS)[number]>('preparing');
  const options = PICKER_TABS.map(value => ({
    value,
    label: t(`orders.tabs.${value}`),
  }));
  return (
    <Screen
      title={t('orders.queue.title')}
      subtitle={`${displayName} · ${storeName}`}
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
      <OrderList tab={tab} onOpen={openOrder} />
    </Screen>
  );
}
