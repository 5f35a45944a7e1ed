import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { toApiError } from '../../../shared/api/ApiError';
import type { Product } from '../../../shared/api/schema.generated';
import { translateError } from '../../../shared/i18n/translateError';
import {
  useCreateProductMutation,
  useSetProductPhotoMutation,
  useUpdateProductMutation,
} from '../../../shared/redux/productsApi';
import { showFormErrors } from '../../../shared/utils/formErrors';
import {
  createFormValues,
  createNewProduct,
  createProductUpdate,
  type PhotoChange,
  type ProductFormValues,
} from './productFormValues';

interface ProductFormOptions {
  /** Undefined for a new product. */
  product?: Product;
  initialBarcode?: string;
  onSaved: () => void;
}

/** Saves the fields and then the photo. If only the photo fails, the next save edits the product that now exists. */
export function useProductForm({
  product,
  initialBarcode,
  onSaved,
}: ProductFormOptions) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { digits } = useAccount().currency;
  const [original, setOriginal] = useState(product);
  const [photoChange, setPhotoChange] = useState<PhotoChange>();
  const form = useForm({
    defaultValues: createFormValues(
      original ?? { barcode: initialBarcode },
      digits,
    ),
  });
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [setProductPhoto] = useSetProductPhotoMutation();
  const [isSaving, setIsSaving] = useState(false);

  async function saveFields(
    values: ProductFormValues,
  ): Promise<Product | null> {
    const edited = createNewProduct(values, digits);
    try {
      const saved = await (
        original
          ? updateProduct({
              productId: original.id,
              ...createProductUpdate(edited, original),
            })
          : createProduct(edited)
      ).unwrap();
      setOriginal(saved);
      form.reset(createFormValues(saved, digits), { keepFieldsRef: true });
      return saved;
    } catch (error) {
      showSaveError(error);
      return null;
    }
  }

  function showSaveError(error: unknown): void {
    const { code, params } = toApiError(error);
    if (original && code === 'stock_changed') {
      // The retailer now sees the current count, so the next save may replace it.
      setOriginal({ ...original, stockCount: Number(params?.stockCount) });
      form.setError(
        'stockCount',
        { message: translateError(error) },
        { shouldFocus: true },
      );
    } else {
      showFormErrors(form, error, { priceMinor: 'price' });
    }
  }

  async function saveProduct(values: ProductFormValues): Promise<void> {
    const saved = await saveFields(values);
    if (!saved) {
      return;
    }
    const photoResult =
      photoChange === undefined
        ? undefined
        : await setProductPhoto({ productId: saved.id, image: photoChange });
    if (photoResult?.error) {
      form.setError('root', {
        message: t('inventory.photo.notSaved', {
          reason: translateError(photoResult.error),
        }),
      });
      return;
    }
    showToast(
      product
        ? t('inventory.form.saved')
        : t('inventory.form.added', { name: saved.name }),
    );
    onSaved();
  }

  // The form's own isSubmitting ends at the reset, before the photo is uploaded.
  const submitForm = form.handleSubmit(async values => {
    setIsSaving(true);
    await saveProduct(values);
    setIsSaving(false);
  });

  return {
    form,
    submitForm,
    isSaving,
    isNew: !original,
    photoChange,
    setPhotoChange,
  };
}
