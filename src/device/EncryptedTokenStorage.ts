import EncryptedStorage from 'react-native-encrypted-storage';
import type { Session } from '../shared/api/schema.generated';
import type { PreferenceStorage } from '../shared/services/PreferenceStorage';
import type { TokenStorage } from '../shared/services/TokenStorage';

const SESSION_KEY = 'session';
const HAS_SESSION_KEY = 'hasSession';

/**
 * Keychain items survive an uninstall, and cannot be removed while the phone is locked.
 * So a stored session counts only while a preference, which does neither, says that it exists.
 */
export class EncryptedTokenStorage implements TokenStorage {
  constructor(private readonly preferences: PreferenceStorage) {}

  async loadSession(): Promise<Session | null> {
    if (this.preferences.getValue(HAS_SESSION_KEY) !== 'true') {
      await EncryptedStorage.clear();
      return null;
    }
    const json = await EncryptedStorage.getItem(SESSION_KEY);
    return json ? JSON.parse(json) : null;
  }

  async saveSession(session: Session): Promise<void> {
    await EncryptedStorage.setItem(SESSION_KEY, JSON.stringify(session));
    this.preferences.setValue(HAS_SESSION_KEY, 'true');
  }

  async clearSession(): Promise<void> {
    this.preferences.setValue(HAS_SESSION_KEY, 'false');
    await EncryptedStorage.clear();
  }
}
