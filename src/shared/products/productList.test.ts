import type { Product } from '../api/schema.generated';
import { applyChanges } from './productList';

function createProduct(
  name: string,
  overrides: Partial<Product> = {},
): Product {
  return {
    id: name,
    storeId: 'store',
    name,
    sku: name,
    priceMinor: 100,
    currency: 'USD',
    stockCount: 5,
    available: true,
    category: '',
    revision: 2,
    updatedAt: '2027-01-11T10:00:00Z',
    ...overrides,
  };
}

const apple = createProduct('apple');
const fig = createProduct('Fig');

test('sorts new products in without regard to letter case or accents', () => {
  const eclair = createProduct('Éclair');

  expect(
    applyChanges([apple, fig], { items: [eclair], deletedIds: [] }),
  ).toEqual([apple, eclair, fig]);
});

test('moves a renamed product', () => {
  const renamed = { ...apple, name: 'Green apple', revision: 3 };

  expect(
    applyChanges([apple, fig], { items: [renamed], deletedIds: [] }),
  ).toEqual([fig, renamed]);
});

test('ignores an older copy of a product', () => {
  const olderApple = { ...apple, stockCount: 9, revision: 1 };

  expect(
    applyChanges([apple], { items: [olderApple], deletedIds: [] }),
  ).toEqual([apple]);
});

test('drops a product that was deleted between two pages', () => {
  expect(
    applyChanges([], { items: [apple, fig], deletedIds: ['apple'] }),
  ).toEqual([fig]);
});
