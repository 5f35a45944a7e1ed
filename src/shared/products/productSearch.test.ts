import { getSearchIndex, searchProducts } from './productSearch';

const products = [
  { name: 'Almond milk', sku: '1190' },
  { name: "Ben's crème fraîche", sku: 'CF-200' },
  { name: 'Cheddar cheese', sku: '1500', barcode: '4006381333931' },
  { name: 'Dark chocolate', sku: '7100' },
  { name: 'Mild salsa', sku: '6100' },
  { name: 'Milk, whole', sku: '1180' },
  { name: 'Millet', sku: '6200' },
  { name: 'Vino Marchese', sku: '9100' },
  { name: '有机牛奶', sku: '9200' },
];

function searchNames(query: string) {
  return searchProducts(products, query).map(product => product.name);
}

test.each([
  ['the start of a word', 'choc', 'Dark chocolate'],
  ['words in any order', 'whole milk', 'Milk, whole'],
  [
    'a name without its accents and apostrophe',
    'bens creme',
    "Ben's crème fraîche",
  ],
  ['part of a name without spaces', '牛奶', '有机牛奶'],
  ['a SKU', '1180', 'Milk, whole'],
  ['a SKU without its punctuation', 'cf200', "Ben's crème fraîche"],
  ['the end of a barcode', '333931', 'Cheddar cheese'],
  ['a word with a missing letter', 'choclate', 'Dark chocolate'],
  ['a long word with two typos', 'chokolete', 'Dark chocolate'],
  ['a word with swapped letters', 'mlik whole', 'Milk, whole'],
  ['a typo that is the start of another word', 'whole mill', 'Milk, whole'],
  ['a barcode with a wrong digit', '4006381833931', 'Cheddar cheese'],
])('finds a product by %s', (_description, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('ranks a name that starts with the query first, and adds no typo to a literal match', () => {
  expect(searchNames('milk')).toEqual(['Milk, whole', 'Almond milk']);
});

test('ranks a likely typo above a match inside a word', () => {
  expect(searchNames('chese')[0]).toBe('Cheddar cheese');
});

test.each(['xylophone', '1181', '.*'])('finds nothing for %s', query => {
  expect(searchNames(query)).toEqual([]);
});

test('adds no typo from an earlier query to a literal match', () => {
  searchNames('milk chedar');

  expect(searchNames('milk')).toEqual(['Milk, whole', 'Almond milk']);
});

test('returns every product for a blank query', () => {
  expect(searchProducts(products, ' ')).toBe(products);
});

test('keeps its index when only stock changes', () => {
  const restockedProducts = products.map(product => ({
    ...product,
    stockCount: 3,
  }));

  expect(getSearchIndex(restockedProducts)).toBe(getSearchIndex(products));
});

test('finds a product by its new name', () => {
  searchProducts([{ name: 'Basil', sku: '1' }], 'basil');

  expect(searchProducts([{ name: 'Thyme', sku: '1' }], 'thyme')).toHaveLength(
    1,
  );
});
