import type { Session } from '../api/schema.generated';

/** Keeps the session, with its tokens, across restarts. */
export interface TokenStorage {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}
