import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../design-system';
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

export function AvailabilityRow({ product }: { product: Product }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        title={t('inventory.availability.title')}
        subtitle={t(`inventory.status.${getProductStatus(product)}`)}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AvailabilitySheet
          productIds={[product.id]}
          subtitle={product.name}
          current={AVAILABILITY_BY_STATUS[getProductStatus(product)]}
          onSwitched={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
