import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';
import type { TokenStorage } from '../services/TokenStorage';
import { SIGNED_OUT_ERROR, toApiError } from './ApiError';
import type {
  Account,
  AccountRole,
  LoginRequest,
  Session,
} from './schema.generated';

interface AccessTokenClaims {
  role: AccountRole;
  iat: number;
  exp: number;
}

const EXPIRY_MARGIN_MS = 30_000;

/** Owns the tokens. They are kept in memory too, because a locked phone's keychain cannot be read. */
export class SessionManager {
  private session: Session | null = null;
  private refreshDueTimeMs = Infinity;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly http: AxiosInstance,
    private readonly storage: TokenStorage,
    private readonly onAccountChange: (account: Account | null) => void,
  ) {}

  /** Resumes the stored session without the network, so that the app also starts offline. */
  async restoreSession(): Promise<void> {
    try {
      this.setSession(await this.storage.loadSession());
    } catch (error) {
      console.warn('The stored session is unreadable', error);
      this.setSession(null);
    }
  }

  async signIn(request: LoginRequest): Promise<Session> {
    const { data } = await this.http.post<Session>('/auth/login', request);
    await this.storage.saveSession(data);
    this.setSession(data);
    return data;
  }

  /** Signs out on this device at once, and on the server if it is reachable. */
  async signOut(): Promise<void> {
    const refreshToken = this.session?.refreshToken;
    await this.endSession();
    await this.http.post('/auth/logout', { refreshToken }).catch(error => {
      console.warn(
        'The server was not told of the sign-out',
        toApiError(error).code,
      );
    });
  }

  /** Returns an access token, refreshing it first when it is about to expire. */
  async getAccessToken(): Promise<string> {
    if (!this.session) {
      throw SIGNED_OUT_ERROR;
    }
    const { accessToken } = this.session;
    return Date.now() < this.refreshDueTimeMs
      ? accessToken
      : this.replaceAccessToken(accessToken);
  }

  /** Returns the successor of `staleToken`. Concurrent callers share one refresh. */
  async replaceAccessToken(staleToken: string): Promise<string> {
    if (this.session?.accessToken !== staleToken) {
      return this.getAccessToken();
    }
    this.pendingRefresh ??= this.refreshSession(this.session).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Ends the session if the server refused `accessToken` although it was just refreshed. */
  async revokeAccessToken(accessToken: string): Promise<void> {
    if (this.session?.accessToken === accessToken) {
      await this.endSession();
    }
  }

  getAccountId(): string | undefined {
    return this.session?.account.id;
  }

  // Only the server's 401 ends the session; a network failure never does.
  private async refreshSession(staleSession: Session): Promise<string> {
    try {
      const { data } = await this.http.post<Session>('/auth/refresh', {
        refreshToken: staleSession.refreshToken,
      });
      if (this.session !== staleSession) {
        throw SIGNED_OUT_ERROR;
      }
      this.setSession(data);
      await this.storage.saveSession(data).catch(error => {
        console.warn('The refreshed session was not stored', error);
      });
      return data.accessToken;
    } catch (error) {
      if (toApiError(error).status === 401 && this.session === staleSession) {
        await this.endSession();
      }
      throw error;
    }
  }

  private async endSession(): Promise<void> {
    this.setSession(null);
    await this.storage.clearSession();
  }

  private setSession(session: Session | null): void {
    this.session = session;
    if (!session) {
      this.onAccountChange(null);
      return;
    }
    const { role, iat, exp } = jwtDecode<AccessTokenClaims>(
      session.accessToken,
    );
    // The lifetime is applied to the phone's clock, which may differ from the server's.
    this.refreshDueTimeMs = Date.now() + (exp - iat) * 1000 - EXPIRY_MARGIN_MS;
    this.onAccountChange({ ...session.account, role });
  }
}
