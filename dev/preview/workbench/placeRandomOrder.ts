import type {
  Fulfilment,
  NewOrder,
  Order,
  ProductPage,
} from '../../../src/shared/api/schema.generated';
import { getStorePath, sendAsMarketplace } from './simulatorApi';

const CUSTOMER_NAMES = [
  'Amira',
  'Tom',
  'Lena',
  'Priya',
  'Mateo',
  'Grace',
  'Kenji',
  'Zoe',
];
const ADDRESSES = ['12 Harbour Road', '48 Maple Avenue', '7 Orchard Street'];
const ITEM_NOTES = [
  null,
  null,
  null,
  null,
  'Any brand is fine',
  'Longest date, please',
];

const getRandomInteger = (min: number, max: number) =>
  min + Math.floor(Math.random() * (max - min + 1));

const chooseOne = <Value>(values: Value[]) =>
  values[getRandomInteger(0, values.length - 1)];

/** Orders a few of the products that are on sale. */
export async function placeRandomOrder(
  storeId: string,
  fulfilment: Fulfilment,
): Promise<Order> {
  const catalog = await sendAsMarketplace<ProductPage>(
    'GET',
    `${getStorePath(storeId)}/products`,
  );
  const availableProducts = catalog.items.filter(product => product.available);
  if (availableProducts.length === 0) {
    throw new Error('This store has no product on sale.');
  }
  const products = new Set(
    Array.from({ length: getRandomInteger(3, 6) }, () =>
      chooseOne(availableProducts),
    ),
  );
  const order: NewOrder = {
    customerFirstName: chooseOne(CUSTOMER_NAMES),
    fulfilment,
    deliveryAddress:
      fulfilment === 'delivery' ? chooseOne(ADDRESSES) : undefined,
    items: [...products].map(product => ({
      productId: product.id,
      qty: getRandomInteger(1, Math.min(3, product.stockCount)),
      note: chooseOne(ITEM_NOTES),
    })),
  };
  return sendAsMarketplace('POST', `${getStorePath(storeId)}/orders`, order);
}
