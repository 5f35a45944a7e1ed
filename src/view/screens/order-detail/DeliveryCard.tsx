import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow } from '../../../design-system';
import type { Order } from '../../../shared/api/schema.generated';

export function DeliveryCard({
  order: { deliveryAddress, deliveryNote },
}: {
  order: Order;
}) {
  const { t } = useTranslation();
  if (!deliveryAddress && !deliveryNote) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={MapPin} isRound />}
        title={deliveryAddress || t('orders.fulfilment.delivery')}
        subtitle={
          deliveryNote
            ? t('orders.item.note', { note: deliveryNote })
            : t('orders.detail.deliverTo')
        }
      />
    </ListCard>
  );
}
