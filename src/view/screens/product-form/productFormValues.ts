import type {
  NewProduct,
  Product,
  ProductUpdate,
} from '../../../shared/api/schema.generated';
import { i18n } from '../../../shared/i18n';
import {
  formatPriceInput,
  parsePrice,
} from '../../../shared/products/productInput';
import type { PickedImage } from '../../../shared/services/ImagePicker';

export interface ProductFormValues {
  name: string;
  sku: string;
  price: string;
  stockCount: string;
  category: string;
  barcode: string;
  aisle: string;
}

/** A new image, null to remove the photo, or undefined to keep it. */
export type PhotoChange = PickedImage | null | undefined;

export function createFormValues(
  product: Partial<Product>,
  digits: number,
): ProductFormValues {
  const {
    name = '',
    sku = '',
    category = '',
    barcode = '',
    aisle = '',
    priceMinor,
    stockCount,
  } = product;
  return {
    name,
    sku,
    category,
    barcode,
    aisle,
    price:
      priceMinor === undefined
        ? ''
        : formatPriceInput(priceMinor, digits, i18n.language),
    stockCount: stockCount?.toString() ?? '',
  };
}

/** `values` must have passed the form's validation. */
export function createNewProduct(
  { price, stockCount, ...text }: ProductFormValues,
  digits: number,
): NewProduct {
  return {
    ...text,
    priceMinor: Number(parsePrice(price, digits)),
    stockCount: Number(stockCount),
  };
}

/** Returns only the fields that differ from `original`, so that a save overwrites nobody else's change. */
export function createProductUpdate(
  edited: NewProduct,
  original: NewProduct,
): ProductUpdate {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) => value !== (original[field as keyof NewProduct] ?? ''),
  );
  const update: ProductUpdate = Object.fromEntries(changedEntries);
  return update.stockCount === undefined
    ? update
    : { ...update, expectedStockCount: original.stockCount };
}
