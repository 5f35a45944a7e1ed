import { createFakeListCache } from '../../../dev/stand-ins/FakeListCache';
import { createMemoryBackend } from '../../../dev/stand-ins/KeyValueStorage';
import { AccountCache } from './AccountCache';
import type { ListCache } from './ListCache';

let storage: ListCache;
let cache: AccountCache;

beforeEach(() => {
  storage = createFakeListCache(createMemoryBackend());
  cache = new AccountCache(storage);
  cache.setAccountId('first');
});

test('a value survives a restart', () => {
  cache.setValue('first', 'products', ['milk']);

  const restartedCache = new AccountCache(storage);
  restartedCache.setAccountId('first');

  expect(restartedCache.getValue('first', 'products')).toEqual(['milk']);
});

test('signing out erases the stored values', () => {
  cache.setValue('first', 'products', ['milk']);

  cache.setAccountId(null);

  expect(storage.getValue('products')).toBeNull();
});

test('a late write of the previous account is dropped', () => {
  cache.setAccountId('second');

  cache.setValue('first', 'products', ['milk']);

  expect(storage.getValue('products')).toBeNull();
});
