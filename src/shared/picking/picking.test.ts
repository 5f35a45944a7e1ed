import type { OrderItem, Product } from '../api/schema.generated';
import { buildChecklist } from './checklist';
import { applyScan, type ScanCounts } from './scanning';
import {
  createShortage,
  createSubstitution,
  suggestSubstitutes,
} from './substitutes';

function createItem(name: string, fields: Partial<OrderItem> = {}): OrderItem {
  return {
    id: name,
    productId: name,
    name,
    sku: name,
    category: 'Fruit',
    qty: 1,
    unitPriceMinor: 200,
    picked: false,
    unavailable: false,
    note: null,
    ...fields,
  };
}

function createProduct(name: string, fields: Partial<Product> = {}): Product {
  return {
    id: name,
    storeId: 'store',
    name,
    sku: name,
    category: 'Fruit',
    priceMinor: 200,
    currency: 'USD',
    stockCount: 9,
    available: true,
    revision: 1,
    updatedAt: '',
    ...fields,
  };
}

const PEARS = {
  productId: 'pear',
  name: 'pear',
  sku: 'pear',
  category: 'Fruit',
  aisle: '9',
  qty: 2,
};

describe('buildChecklist', () => {
  const listNames = (items: OrderItem[]) =>
    buildChecklist(items).map(entry => entry.item.name);

  test('sorts aisles as numbers, then categories, with no aisle last', () => {
    expect(
      listNames([
        createItem('salt'),
        createItem('soap', { aisle: '10' }),
        createItem('milk', { aisle: '2', category: 'Dairy' }),
        createItem('bread', { aisle: '2', category: 'Bakery' }),
      ]),
    ).toEqual(['bread', 'milk', 'soap', 'salt']);
  });

  test('lists a fully substituted line in the aisle of its substitute', () => {
    const apples = createItem('apple', {
      aisle: '1',
      qty: 2,
      foundQty: 0,
      substitute: PEARS,
    });
    expect(listNames([apples, createItem('milk', { aisle: '2' })])).toEqual([
      'milk',
      'apple',
    ]);
  });
});

describe('applyScan', () => {
  function scanCodes(items: OrderItem[], codes: string[]): string[] {
    let counts: ScanCounts = {};
    return codes.map(code => {
      const next = applyScan(items, counts, code);
      counts = next.counts;
      return next.result.kind;
    });
  }

  test('completes a line at its last unit', () => {
    expect(
      scanCodes([createItem('apple', { qty: 2 })], ['apple', 'apple']),
    ).toEqual(['counted', 'completed']);
  });

  test.each([
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
  ])('matches barcode %s with the scan %s', (barcode, code) => {
    expect(scanCodes([createItem('milk', { barcode })], [code])).toEqual([
      'completed',
    ]);
  });

  test('needs both the found units and the substitute', () => {
    const apples = createItem('apple', {
      qty: 3,
      foundQty: 1,
      substitute: PEARS,
    });
    expect(scanCodes([apples], ['apple', 'apple', 'pear', 'pear'])).toEqual([
      'counted',
      'surplus',
      'counted',
      'completed',
    ]);
  });

  test('counts on the open line when two lines share a product', () => {
    const items = [
      createItem('apple', { picked: true }),
      createItem('apple', { id: 'second' }),
    ];
    expect(applyScan(items, {}, 'apple').result).toMatchObject({
      kind: 'completed',
      item: { id: 'second' },
    });
  });

  test('counts nothing for an unknown code or an unavailable line', () => {
    expect(
      scanCodes(
        [createItem('apple', { unavailable: true })],
        ['pear', 'apple'],
      ),
    ).toEqual(['wrong', 'unavailable']);
  });
});

describe('substitutes', () => {
  test('suggests other in-stock products of the category, nearest in price first', () => {
    const products = [
      createProduct('apple'),
      createProduct('banana', { priceMinor: 35 }),
      createProduct('bread', { category: 'Bakery' }),
      createProduct('kiwi', { available: false }),
      createProduct('mango', { priceMinor: 250 }),
    ];
    expect(
      suggestSubstitutes(products, createItem('apple')).map(
        product => product.name,
      ),
    ).toEqual(['mango', 'banana']);
  });

  test('replaces no more units than are in stock', () => {
    expect(
      createSubstitution(
        createItem('apple', { qty: 6, foundQty: 1 }),
        createProduct('pear', { stockCount: 3 }),
      ),
    ).toEqual({
      foundQty: 1,
      substitute: { productId: 'pear', qty: 3 },
    });
  });

  test('reduces a substitute when more units are found', () => {
    expect(
      createShortage(
        createItem('apple', { qty: 3, foundQty: 1, substitute: PEARS }),
        2,
      ),
    ).toEqual({
      foundQty: 2,
      substitute: { productId: 'pear', qty: 1 },
    });
  });
});
