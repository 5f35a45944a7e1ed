import { APP_VERSION } from '../../config';
import type { ListCache } from './ListCache';

const OWNER_KEY = 'owner';

/** The offline cache of the signed-in account. A failure of the storage is a cache miss, never an error. */
export class AccountCache {
  private accountId: string | null = null;

  constructor(private readonly storage: ListCache) {}

  /** Erases the values of any other account, and those of another app version, whose shapes may differ. */
  setAccountId(accountId: string | null): void {
    const owner = accountId && `${accountId} ${APP_VERSION}`;
    this.accountId = null;
    accessStorage(() => {
      if (this.storage.getValue(OWNER_KEY) !== owner) {
        this.storage.clearValues();
        if (owner) {
          this.storage.setValue(OWNER_KEY, owner);
        }
      }
      this.accountId = accountId;
    });
  }

  getValue<Value>(accountId: string, key: string): Value | undefined {
    if (accountId !== this.accountId) {
      return undefined;
    }
    return accessStorage(
      () => JSON.parse(this.storage.getValue(key) ?? 'null') ?? undefined,
    );
  }

  /** Ignores the write if `accountId` has signed out, so a late response never reaches the next account. */
  setValue(accountId: string, key: string, value: unknown): void {
    if (accountId === this.accountId) {
      accessStorage(() => this.storage.setValue(key, JSON.stringify(value)));
    }
  }
}

function accessStorage<Result>(access: () => Result): Result | undefined {
  try {
    return access();
  } catch (error) {
    console.warn('The offline cache is unavailable', error);
    return undefined;
  }
}
