import type { PreferenceStorage } from '../services/PreferenceStorage';
import type { Session } from './schema.generated';

// A device token grants no access. It shows that this device has signed in to an account before,
// so that strangers' failed sign-ins do not lock it out. That is why it outlives sign-out.
interface StoredDeviceToken {
  accountId: string;
  token: string;
}

const PREFERENCE_KEY = 'deviceTokens';
/** The contract's limit on LoginRequest.deviceTokens. */
const MAX_TOKEN_COUNT = 20;

function loadEntries(preferences: PreferenceStorage): StoredDeviceToken[] {
  return JSON.parse(preferences.getValue(PREFERENCE_KEY) ?? '[]');
}

export function listDeviceTokens(preferences: PreferenceStorage): string[] {
  return loadEntries(preferences).map(entry => entry.token);
}

/** Keeps one token for each of the accounts that signed in most recently. */
export function saveDeviceToken(
  preferences: PreferenceStorage,
  {
    account,
    deviceToken,
  }: Pick<Session, 'deviceToken'> & { account: { id: string } },
): void {
  if (!deviceToken) {
    return;
  }
  const entries = [
    { accountId: account.id, token: deviceToken },
    ...loadEntries(preferences).filter(entry => entry.accountId !== account.id),
  ];
  preferences.setValue(
    PREFERENCE_KEY,
    JSON.stringify(entries.slice(0, MAX_TOKEN_COUNT)),
  );
}
