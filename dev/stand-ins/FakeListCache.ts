import type { ListCache } from '../../src/shared/services/ListCache';
import type { KeyValueBackend } from './KeyValueStorage';

const INDEX_KEY = 'cacheKeys';

export function createFakeListCache(backend: KeyValueBackend): ListCache {
  const listKeys = (): string[] =>
    JSON.parse(backend.getItem(INDEX_KEY) ?? '[]');
  return {
    getValue: key => backend.getItem(`cache:${key}`),
    setValue(key, value) {
      backend.setItem(
        INDEX_KEY,
        JSON.stringify([...new Set([...listKeys(), key])]),
      );
      backend.setItem(`cache:${key}`, value);
    },
    clearValues() {
      listKeys().forEach(key => backend.removeItem(`cache:${key}`));
      backend.removeItem(INDEX_KEY);
    },
  };
}
