import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  ChipGroup,
  Column,
  Row,
  SPACING,
  useLayout,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProducts } from '../../../hooks/useProducts';
import {
  listCategories,
  suggestCategories,
} from '../../../shared/products/categories';
import {
  formatPriceInput,
  MAX_PRICE_MINOR,
  MAX_STOCK_COUNT,
  parsePrice,
  parseStockCount,
} from '../../../shared/products/productInput';
import { FormTextField } from '../../elements/FormTextField';
import type { ProductFormValues } from './productFormValues';

const MAX_SUGGESTION_COUNT = 6;
const EXAMPLE_PRICE_MINOR = 1250;
const CODE_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

interface ProductFieldsProps {
  form: UseFormReturn<ProductFormValues>;
}

/** Checks what must hold before a request can be built. The server checks lengths and the SKU's uniqueness. */
function useValidators() {
  const { t, i18n } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { digits } = useAccount().currency;
  return {
    validateRequired: (text: string) =>
      text.trim() !== '' || t('errors.required'),
    validateStockCount: (text: string) =>
      parseStockCount(text) !== null ||
      t('inventory.stock.invalid', { limit: formatNumber(MAX_STOCK_COUNT) }),
    validatePrice(text: string) {
      const priceMinor = parsePrice(text, digits);
      if (priceMinor === null) {
        return t('inventory.form.priceInvalid', {
          example: formatPriceInput(EXAMPLE_PRICE_MINOR, digits, i18n.language),
        });
      }
      return (
        (priceMinor > 0 && priceMinor <= MAX_PRICE_MINOR) ||
        t('inventory.form.priceOutOfRange', {
          min: formatMoney(1),
          max: formatMoney(MAX_PRICE_MINOR),
        })
      );
    },
  };
}

export function ProductFields({ form }: ProductFieldsProps) {
  const { t } = useTranslation();
  const { currency } = useAccount();
  const { hasLargeText } = useLayout();
  const { validateRequired, validatePrice, validateStockCount } =
    useValidators();
  const { control } = form;
  const Pair = hasLargeText ? Column : Row;
  const getNextKeyProps = (nextField: keyof ProductFormValues) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    }) as const;
  return (
    <>
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="name"
          label={t('inventory.form.name')}
          rules={{ validate: validateRequired }}
          {...getNextKeyProps('sku')}
        />
        <FormTextField
          control={control}
          name="sku"
          label={t('inventory.form.sku')}
          hint={t('inventory.form.skuHint')}
          rules={{ validate: validateRequired }}
          {...CODE_INPUT}
          {...getNextKeyProps('price')}
        />
        <Pair gap="md" align="stretch">
          <Column fill={!hasLargeText}>
            <FormTextField
              control={control}
              name="price"
              label={t('inventory.form.price', { currency: currency.code })}
              inputMode="decimal"
              rules={{ validate: validatePrice }}
              {...getNextKeyProps('stockCount')}
            />
          </Column>
          <Column fill={!hasLargeText}>
            <FormTextField
              control={control}
              name="stockCount"
              label={t('inventory.form.stockCount')}
              inputMode="numeric"
              rules={{ validate: validateStockCount }}
              {...getNextKeyProps('category')}
            />
          </Column>
        </Pair>
      </Card>
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="category"
          label={t('inventory.form.category')}
          {...getNextKeyProps('barcode')}
        />
        <CategorySuggestions form={form} />
        <FormTextField
          control={control}
          name="barcode"
          label={t('inventory.form.barcode')}
          {...CODE_INPUT}
          {...getNextKeyProps('aisle')}
        />
        <FormTextField
          control={control}
          name="aisle"
          label={t('inventory.form.aisle')}
          hint={t('inventory.form.aisleHint')}
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
    </>
  );
}

/** Offers the store's own categories first, and then common ones. */
function CategorySuggestions({ form }: ProductFieldsProps) {
  const { t } = useTranslation();
  const products = useProducts().data;
  const category = useWatch({ control: form.control, name: 'category' });
  const categories = useMemo(() => {
    const starterCategories = Object.values(
      t('inventory.form.starterCategories', { returnObjects: true }),
    );
    return [
      ...new Set([...listCategories(products ?? []), ...starterCategories]),
    ];
  }, [products, t]);
  const suggestions = suggestCategories(
    categories,
    category,
    MAX_SUGGESTION_COUNT,
  ).filter(name => name !== category);
  return (
    suggestions.length > 0 && (
      <ChipGroup
        accessibilityLabel={t('inventory.form.categorySuggestions')}
        options={suggestions.map(name => ({ value: name, label: name }))}
        value={undefined}
        onChange={name =>
          form.setValue('category', name, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    )
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
