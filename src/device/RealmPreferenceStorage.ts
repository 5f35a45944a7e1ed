import Realm from 'realm';
import type { PreferenceStorage } from '../shared/services/PreferenceStorage';

const PREFERENCE_SCHEMA = {
  name: 'Preference',
  primaryKey: 'key',
  properties: { key: 'string', value: 'string' },
};

export class RealmPreferenceStorage implements PreferenceStorage {
  private readonly realm = new Realm({
    path: 'preferences.realm',
    schema: [PREFERENCE_SCHEMA],
    // A phone restored from a backup then starts signed out: see EncryptedTokenStorage.
    excludeFromIcloudBackup: true,
  });

  getValue(key: string): string | null {
    return (
      this.realm.objectForPrimaryKey<{ key: string; value: string }>(
        PREFERENCE_SCHEMA.name,
        key,
      )?.value ?? null
    );
  }

  setValue(key: string, value: string): void {
    this.realm.write(() =>
      this.realm.create(
        PREFERENCE_SCHEMA.name,
        { key, value },
        Realm.UpdateMode.Modified,
      ),
    );
  }
}
