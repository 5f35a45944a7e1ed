import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { StreamEvent } from '../../../src/shared/api/schema.generated';
import type { EventStreamOptions, Network } from '../../../src/shared/services/Network';
import { createDataHandlers } from './dataHandlers';
import { matchRoute, Refusal, type FakeRequest, type Handler, type Handlers, type RouteName } from './routes';
import { createData, NOW } from './sampleData';
import { findSession, SESSION_HANDLERS } from './users';

/** The API in memory, for component tests. It repeats no business rule: a test states a refusal with `setHandler`. */
export class FakeApiServer implements Network {
  readonly apiUrl = 'http://fake-api.test';
  readonly data = createData();

  private readonly handlers: Handlers = { ...SESSION_HANDLERS, ...createDataHandlers(this.data) };
  private readonly receivedRequests: { name: RouteName; request: FakeRequest }[] = [];
  private readonly streams = new Set<EventStreamOptions>();
  private revision = 0;

  /** Replaces a route's handler, and returns a function that restores the previous one. */
  setHandler<Name extends RouteName>(name: Name, handler: Handler<Name>): () => void {
    const previousHandler = this.handlers[name];
    Object.assign(this.handlers, { [name]: handler });
    return () => Object.assign(this.handlers, { [name]: previousHandler });
  }

  /** Makes a route throw `error`: a Refusal, or an AxiosError for a timeout or a lost connection. */
  setFailure(name: RouteName, error: Refusal | AxiosError): () => void {
    return this.setHandler(name, () => Promise.reject(error));
  }

  listRequests<Name extends RouteName>(name: Name): FakeRequest<Name>[] {
    return this.receivedRequests.filter(received => received.name === name).map(({ request }) => request as FakeRequest<Name>);
  }

  publishEvent(event: Omit<StreamEvent, 'revision'>): void {
    this.revision += 1;
    this.streams.forEach(stream => stream.onEvent({ ...event, revision: this.revision }));
  }

  readonly openEventStream = (options: EventStreamOptions) => {
    this.streams.add(options);
    const pingTimer = setTimeout(() => options.onEvent({ type: 'ping', revision: this.revision, serverTime: NOW }));
    return () => {
      clearTimeout(pingTimer);
      this.streams.delete(options);
    };
  };

  readonly httpAdapter: AxiosAdapter = async config => {
    const response = { config, headers: {}, statusText: '' };
    try {
      // Serialising keeps the app from sharing objects with `data`.
      return { ...response, status: 200, data: JSON.stringify(await this.handleRequest(config)) };
    } catch (error) {
      if (error instanceof Refusal) {
        throw new AxiosError(error.message, undefined, config, undefined, { ...response, status: error.status, data: error.body });
      }
      throw error;
    }
  };

  private handleRequest({ method, url, data, params, headers }: InternalAxiosRequestConfig): unknown {
    const requestLine = `${method?.toUpperCase()} ${url}`;
    const name = (Object.keys(this.handlers) as RouteName[]).find(candidate => matchRoute(candidate, requestLine));
    if (!name) {
      throw new Error(`FakeApiServer has no handler for ${requestLine}; add one with setHandler`);
    }
    const request = {
      body: typeof data === 'string' ? JSON.parse(data) : data,
      path: matchRoute(name, requestLine),
      query: params,
      idempotencyKey: headers['Idempotency-Key'],
      getAccount: () => findSession(String(headers.Authorization).replace('Bearer ', '')).account,
    } as FakeRequest;
    this.receivedRequests.push({ name, request });
    if (!name.startsWith('POST /auth/')) {
      request.getAccount();
    }
    return (this.handlers[name] as Handler<RouteName>)(request);
  }
}
