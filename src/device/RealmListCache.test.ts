import { Realm } from '@realm/react';
import { RealmListCache } from './RealmListCache';

const mockRealm = {
  write: jest.fn((callback: () => void) => callback()),
  create: jest.fn(),
  deleteAll: jest.fn(),
  compact: jest.fn(),
  objectForPrimaryKey: jest.fn(),
};

// Realm's native module cannot load in Jest.
jest.mock('@realm/react', () => ({
  Realm: Object.assign(
    jest.fn(() => mockRealm),
    { UpdateMode: { Modified: 'modified' } },
  ),
}));

beforeEach(() => jest.clearAllMocks());

test('the file is opened once, and is left out of backups', () => {
  const cache = new RealmListCache();

  cache.getValue('first');
  cache.getValue('second');

  expect(jest.mocked(Realm).mock.calls).toEqual([
    [expect.objectContaining({ excludeFromIcloudBackup: true })],
  ]);
});

test.each([
  [{ key: 'orders', value: '[]' }, '[]'],
  [null, null],
])('the row %j reads as %j', (row, expected) => {
  mockRealm.objectForPrimaryKey.mockReturnValueOnce(row);

  expect(new RealmListCache().getValue('orders')).toBe(expected);
});

test('a value is upserted in a write transaction', () => {
  new RealmListCache().setValue('orders', '[]');

  expect(mockRealm.write).toHaveBeenCalledTimes(1);
  expect(mockRealm.create).toHaveBeenCalledWith(
    'CacheEntry',
    { key: 'orders', value: '[]' },
    'modified',
  );
});

test('clearing deletes every row and compacts the file', () => {
  new RealmListCache().clearValues();

  expect(mockRealm.deleteAll).toHaveBeenCalled();
  expect(mockRealm.compact).toHaveBeenCalled();
});
