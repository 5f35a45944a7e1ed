import type { Product } from '../api/schema.generated';

export type ProductStatus =
  'onSale' | 'outOfStock' | 'off' | 'offUntilTomorrow';

export function getProductStatus(product: Product): ProductStatus {
  if (product.stockCount === 0) {
    return 'outOfStock';
  }
  if (product.available) {
    return 'onSale';
  }
  return product.unavailableUntil ? 'offUntilTomorrow' : 'off';
}
