import type { Session } from '../../src/shared/api/schema.generated';
import type { PreferenceStorage } from '../../src/shared/services/PreferenceStorage';
import type { TokenStorage } from '../../src/shared/services/TokenStorage';

/** The part of `localStorage` that the stand-ins use. */
export type KeyValueBackend = Pick<
  Storage,
  'getItem' | 'setItem' | 'removeItem'
>;

export function createMemoryBackend(): KeyValueBackend {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

export function createFakePreferenceStorage(
  backend: KeyValueBackend,
): PreferenceStorage {
  return {
    getValue: key => backend.getItem(`preference:${key}`),
    setValue: (key, value) => backend.setItem(`preference:${key}`, value),
  };
}

export function createFakeTokenStorage(backend: KeyValueBackend): TokenStorage {
  return {
    loadSession: async (): Promise<Session | null> =>
      JSON.parse(backend.getItem('session') ?? 'null'),
    saveSession: async session =>
      backend.setItem('session', JSON.stringify(session)),
    clearSession: async () => backend.removeItem('session'),
  };
}
