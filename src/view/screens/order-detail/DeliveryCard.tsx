import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  useToast,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import type { Order } from '../../../shared/api/schema.generated';
import { isInProgress } from '../../elements/orderText';

export function DeliveryCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { storeName } = useAccount();
  const { textSharing } = useServices();
  const showToast = useToast();
  const { number, customerFirstName, deliveryAddress, deliveryNote } = order;
  if (!deliveryAddress && !deliveryNote) {
    return null;
  }
  const note = deliveryNote && t('orders.item.note', { note: deliveryNote });

  function shareDetails(): void {
    const heading = t('picking.delivery.heading', {
      storeName,
      number,
      name: customerFirstName,
    });
    textSharing
      .shareText([heading, deliveryAddress, note].filter(Boolean).join('\n'))
      .catch(() => showToast(t('picking.delivery.failed'), { tone: 'error' }));
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={MapPin} isRound />}
        title={deliveryAddress || t('orders.fulfilment.delivery')}
        subtitle={note || t('orders.detail.deliveryAddress')}
        trailing={
          (isInProgress(order) || order.status === 'dispatched') && (
            <IconButton
              icon={Share2}
              accessibilityLabel={t('picking.delivery.share')}
              onPress={shareDetails}
            />
          )
        }
      />
    </ListCard>
  );
}
