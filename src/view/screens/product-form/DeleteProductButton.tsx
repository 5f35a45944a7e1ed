import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, IconButton } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Product } from '../../../shared/api/schema.generated';
import { useDeleteProductMutation } from '../../../shared/redux/productsApi';

export function DeleteProductButton({
  product: { id, name },
  onDeleted,
}: {
  product: Product;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const [deleteProduct, { isLoading }] = useDeleteProductMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = () =>
    runAction(
      async () => {
        await deleteProduct(id).unwrap();
        setIsConfirming(false);
        onDeleted();
      },
      t('inventory.deletion.done', { name }),
    );
  return (
    <>
      <IconButton
        icon={Trash}
        accessibilityLabel={t('inventory.deletion.action')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('inventory.deletion.title')}
          message={t('inventory.deletion.message', { name })}
          confirmLabel={t('inventory.deletion.action')}
          isLoading={isLoading}
          isDisabled={isOffline}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
