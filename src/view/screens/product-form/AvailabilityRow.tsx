import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Moon from 'lucide-react-native/icons/moon';
import PackageX from 'lucide-react-native/icons/package-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Product } from '../../../shared/api/schema.generated';
import { getProductStatus } from '../../../shared/products/productStatus';
import { AvailabilitySheet } from '../../elements/AvailabilitySheet';

const AVAILABILITY_BY_STATUS = {
  onSale: 'available',
  offUntilTomorrow: 'unavailable_until_tomorrow',
  off: 'unavailable',
  outOfStock: undefined,
} as const;

const STATUS_TILES = {
  onSale: { icon: CircleCheck, tone: 'success' },
  outOfStock: { icon: PackageX, tone: 'danger' },
  offUntilTomorrow: { icon: Moon, tone: 'violet' },
  off: { icon: CircleOff, tone: 'danger' },
} as const;

export function AvailabilityRow({ product }: { product: Product }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getProductStatus(product);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        leading={<IconTile {...STATUS_TILES[status]} />}
        title={t('inventory.availability.title')}
        subtitle={t(`inventory.status.${status}`)}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AvailabilitySheet
          productIds={[product.id]}
          subtitle={product.name}
          current={AVAILABILITY_BY_STATUS[status]}
          onSwitched={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
