import type { Product } from '../api/schema.generated';
import { ProductListCache } from './ProductListCache';

const apple = {
  id: 'apple',
  name: 'Apple',
  stockCount: 5,
  revision: 1,
} as Product;
const soldApple = { ...apple, stockCount: 4, revision: 2 };

function createFilledCache() {
  const values = new Map<string, unknown>();
  const cache = new ProductListCache(
    {
      getValue: <Value>(_accountId: string, key: string) =>
        values.get(key) as Value,
      setValue: (_accountId, key, value) => values.set(key, value),
    },
    'account',
  );
  cache.saveList(
    { products: [apple], revision: 1 },
    { items: [apple], deletedIds: [] },
    undefined,
  );
  return { cache, values };
}

test('restores a small change without having rewritten the snapshot', () => {
  const { cache, values } = createFilledCache();

  cache.saveList(
    { products: [soldApple], revision: 2 },
    { items: [soldApple], deletedIds: [] },
    1,
  );

  expect(cache.loadList()).toEqual({ products: [soldApple], revision: 2 });
  expect(values.get('productSnapshot')).toMatchObject({ revision: 1 });
});

test('rewrites the snapshot when it has missed a revision', () => {
  const { cache } = createFilledCache();

  cache.saveList(
    { products: [soldApple], revision: 3 },
    { items: [], deletedIds: ['fig'] },
    2,
  );

  expect(cache.loadList()).toEqual({ products: [soldApple], revision: 3 });
});
