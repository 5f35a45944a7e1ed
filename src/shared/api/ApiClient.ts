import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config';
import type { DeviceServices } from '../services/DeviceServices';
import { isOutcomeUnknown, toApiError } from './ApiError';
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

  private async sendAuthorized<Body>(request: ApiRequest): Promise<Body> {
    const sendWithToken = async (accessToken: string) => {
      const headers = {
        ...request.headers,
        Authorization: `Bearer ${accessToken}`,
      };
      return (await this.http.request<Body>({ ...request, headers })).data;
    };
    const accountId = this.sessions.getAccountId();
    const accessToken = await this.sessions.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (
        toApiError(error).status !== 401 ||
        this.sessions.getAccountId() !== accountId
      ) {
        throw error;
      }
      return sendWithToken(await this.sessions.replaceAccessToken(accessToken));
    }
  }
}
