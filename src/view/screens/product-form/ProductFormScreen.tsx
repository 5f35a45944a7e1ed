import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListCard } from '../../../design-system';
import { useProducts } from '../../../hooks/useProducts';
import type { Product } from '../../../shared/api/schema.generated';
import type { ScreenProps } from '../../../shared/routes';
import { ActionButton } from '../../elements/ActionButton';
import { DiscardChangesGuard } from '../../elements/DiscardChangesGuard';
import { FormErrorBanner } from '../../elements/FormErrorBanner';
import { QueryContent } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { FormContent, ScrollContent } from '../../elements/ScrollContent';
import { AvailabilityRow } from './AvailabilityRow';
import { DeleteProductButton } from './DeleteProductButton';
import { PhotoRow } from './PhotoRow';
import { ProductFields } from './ProductFields';
import { useProductForm } from './useProductForm';

export function ProductFormScreen({
  route: { params },
}: ScreenProps<'ProductForm'>) {
  return params?.productId ? (
    <ExistingProduct key={params.productId} productId={params.productId} />
  ) : (
    <ProductForm initialBarcode={params?.barcode} />
  );
}

function ExistingProduct({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const query = useProducts();
  const listedProduct = query.data?.find(({ id }) => id === productId);
  // The last copy keeps the form on screen when the product is deleted while it is open.
  const [product, setProduct] = useState(listedProduct);
  if (listedProduct && listedProduct !== product) {
    setProduct(listedProduct);
  }
  if (product) {
    return <ProductForm product={product} />;
  }
  return (
    <Screen title={t('inventory.form.editTitle')} onBack={goBack}>
      <ScrollContent>
        <QueryContent
          query={{
            ...query,
            data: query.isFetching || query.error ? undefined : query.data,
          }}
          skeleton={['field', 'fields', 'fields']}
        >
          {() => (
            <EmptyState
              icon={PackageX}
              title={t('inventory.form.goneTitle')}
              message={t('inventory.form.goneMessage')}
              action={<Button label={t('common.goBack')} onPress={goBack} />}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function ProductForm({
  product,
  initialBarcode,
}: {
  product?: Product;
  initialBarcode?: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const finishEditing = () => setIsFinished(true);
  const { form, submitForm, isSaving, isNew, photoChange, setPhotoChange } =
    useProductForm({ product, initialBarcode, onSaved: finishEditing });
  const { isDirty, errors } = form.formState;

  // Leaving from an effect lets DiscardChangesGuard see first that nothing is unsaved.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen
      title={t(isNew ? 'inventory.addProduct' : 'inventory.form.editTitle')}
      onBack={navigation.goBack}
      actions={
        product && (
          <DeleteProductButton product={product} onDeleted={finishEditing} />
        )
      }
      footer={
        <>
          <FormErrorBanner message={errors.root?.message} />
          <ActionButton
            size="lg"
            label={t(isNew ? 'inventory.addProduct' : 'common.save')}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <ListCard>
          <PhotoRow
            product={product}
            change={photoChange}
            onChange={setPhotoChange}
          />
        </ListCard>
        {product && (
          <ListCard>
            <AvailabilityRow product={product} />
          </ListCard>
        )}
        <ProductFields form={form} />
      </FormContent>
      <DiscardChangesGuard
        hasChanges={!isFinished && (isDirty || photoChange !== undefined)}
      />
    </Screen>
  );
}
