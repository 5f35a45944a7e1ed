import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config';
import type { DeviceServices } from '../services/DeviceServices';
import { isOutcomeUnknown, SIGNED_OUT_ERROR, toApiError } from './ApiError';
import { IdempotencyKeys } from './IdempotencyKeys';
import type { Account } from './schema.generated';
import { SessionManager } from './SessionManager';

export interface ApiRequest extends AxiosRequestConfig {
  url: string;
  /** Sends the request without a token. */
  isAnonymous?: boolean;
}

export interface ApiClientListeners {
  onAccountChange(account: Account | null): void;
  onReachabilityChange(isReachable: boolean): void;
}

/** The app's one axios client. Every failure is thrown as an ApiError. */
export class ApiClient {
  readonly sessions: SessionManager;
  private readonly http: AxiosInstance;
  private readonly idempotencyKeys = new IdempotencyKeys();

  constructor(
    { network, tokenStorage }: Pick<DeviceServices, 'network' | 'tokenStorage'>,
    listeners: ApiClientListeners,
  ) {
    this.http = axios.create({
      baseURL: network.apiUrl,
      adapter: network.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
    this.http.interceptors.response.use(
      response => {
        listeners.onReachabilityChange(true);
        return response;
      },
      error => {
        const apiError = toApiError(error);
        if (!axios.isCancel(error) && apiError.code !== 'timeout') {
          listeners.onReachabilityChange(apiError.code !== 'unreachable');
        }
        throw apiError;
      },
    );
    this.sessions = new SessionManager(
      this.http,
      tokenStorage,
      listeners.onAccountChange,
    );
  }

  async sendRequest<Body>(request: ApiRequest): Promise<Body> {
    if (request.isAnonymous) {
      return (await this.http.request<Body>(request)).data;
    }
    return request.method && request.method !== 'GET'
      ? this.sendWrite(request)
      : this.sendAuthorized(request);
  }

  private async sendWrite<Body>(request: ApiRequest): Promise<Body> {
    const route = `${request.method} ${request.url}`;
    // The content of an upload cannot be compared, so each upload is a new request.
    if (request.data instanceof FormData) {
      this.idempotencyKeys.releaseKey(route);
    }
    const headers = {
      'Idempotency-Key': this.idempotencyKeys.acquireKey(route, request.data),
      ...request.headers,
    };
    try {
      const body = await this.sendAuthorized<Body>({ ...request, headers });
      this.idempotencyKeys.releaseKey(route);
      return body;
    } catch (error) {
      if (!isOutcomeUnknown(toApiError(error))) {
        this.idempotencyKeys.releaseKey(route);
      }
      throw error;
    }
  }

  /** Refreshes the token once after a 401, and signs out after a second 401. */
  private async sendAuthorized<Body>(request: ApiRequest): Promise<Body> {
    const accessToken = await this.sessions.getAccessToken();
    try {
      return await this.sendWithToken(request, accessToken);
    } catch (error) {
      if (error === SIGNED_OUT_ERROR || toApiError(error).status !== 401) {
        throw error;
      }
    }

    const refreshedToken = await this.sessions.replaceAccessToken(accessToken);
    try {
      return await this.sendWithToken(request, refreshedToken);
    } catch (error) {
      if (error !== SIGNED_OUT_ERROR && toApiError(error).status === 401) {
        await this.sessions.revokeAccessToken(refreshedToken);
      }
      throw error;
    }
  }

  /** Discards a response that arrives after its account has signed out, so that it cannot reach the next account. */
  private async sendWithToken<Body>(
    request: ApiRequest,
    accessToken: string,
  ): Promise<Body> {
    const accountId = this.sessions.getAccountId();
    const headers = {
      ...request.headers,
      Authorization: `Bearer ${accessToken}`,
    };
    const response = await this.http
      .request<Body>({ ...request, headers })
      .finally(() => {
        if (this.sessions.getAccountId() !== accountId) {
          throw SIGNED_OUT_ERROR;
        }
      });
    return response.data;
  }
}
