import type {
  OrderItem,
  OrderItemUpdate,
  Product,
} from '../api/schema.generated';

export function canSubstitute(product: Product, item: OrderItem): boolean {
  return product.available && product.id !== item.productId;
}

/** Returns the in-stock products of the line's category, nearest in price first. */
export function suggestSubstitutes(
  products: readonly Product[],
  item: OrderItem,
): Product[] {
  const getPriceDifference = (product: Product) =>
    Math.abs(product.priceMinor - (item.unitPriceMinor ?? 0));
  return products
    .filter(
      product =>
        product.category === item.category && canSubstitute(product, item),
    )
    .sort(
      (first, second) => getPriceDifference(first) - getPriceDifference(second),
    );
}

/** Returns the units that a substitute replaces: the missing ones of a short line, otherwise all. */
export function getReplaceableQty(item: OrderItem): number {
  return item.qty - (item.foundQty ?? 0);
}

/** Returns the update that replaces as many units as `product` has stock for. */
export function createSubstitution(
  item: OrderItem,
  product: Product,
): Required<Pick<OrderItemUpdate, 'foundQty'>> & {
  substitute: { productId: string; qty: number };
} {
  const reservedQty =
    item.substitute?.productId === product.id ? item.substitute.qty : 0;
  return {
    foundQty: item.foundQty ?? 0,
    substitute: {
      productId: product.id,
      qty: Math.min(getReplaceableQty(item), product.stockCount + reservedQty),
    },
  };
}

/** Returns the update that records `foundQty`, which is below the ordered quantity, and keeps what still fits of a substitute. */
export function createShortage(
  { qty, substitute }: OrderItem,
  foundQty: number,
): OrderItemUpdate {
  return {
    foundQty,
    substitute: substitute && {
      productId: substitute.productId,
      qty: Math.min(substitute.qty, qty - foundQty),
    },
  };
}
