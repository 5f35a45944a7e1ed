import { Realm } from '@realm/react';
import type { ListCache } from '../shared/services/ListCache';

interface CacheEntry {
  key: string;
  value: string;
}

const SCHEMA: Realm.ObjectSchema = {
  name: 'CacheEntry',
  primaryKey: 'key',
  properties: { key: 'string', value: 'string' },
};

export class RealmListCache implements ListCache {
  private realm?: Realm;

  getValue(key: string): string | null {
    return (
      this.openRealm().objectForPrimaryKey<CacheEntry>(SCHEMA.name, key)
        ?.value ?? null
    );
  }

  setValue(key: string, value: string): void {
    const realm = this.openRealm();
    realm.write(() =>
      realm.create<CacheEntry>(
        SCHEMA.name,
        { key, value },
        Realm.UpdateMode.Modified,
      ),
    );
  }

  clearValues(): void {
    const realm = this.openRealm();
    realm.write(() => realm.deleteAll());
    // Deleted rows stay in the file's free space until it is compacted.
    realm.compact();
  }

  private openRealm(): Realm {
    this.realm ??= new Realm({
      path: 'list-cache.realm',
      schema: [SCHEMA],
      deleteRealmIfMigrationNeeded: true,
      excludeFromIcloudBackup: true,
    });
    return this.realm;
  }
}
