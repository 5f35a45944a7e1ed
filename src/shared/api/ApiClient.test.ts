import { AxiosError } from 'axios';
import {
  createFakeTokenStorage,
  createMemoryBackend,
} from '../../../dev/stand-ins/KeyValueStorage';
import { FakeApiServer } from '../../../dev/stand-ins/server/FakeApiServer';
import { Refusal } from '../../../dev/stand-ins/server/routes';
import {
  createLogin,
  createSession,
  TOKENS,
} from '../../../dev/stand-ins/server/users';
import type { TokenStorage } from '../services/TokenStorage';
import { ApiClient } from './ApiClient';

const NETWORK_ERROR = new AxiosError('Network Error', 'ERR_NETWORK');
const TIMEOUT_ERROR = new AxiosError('timeout exceeded', 'ETIMEDOUT');

let server: FakeApiServer;
let tokenStorage: TokenStorage;
let client: ApiClient;

/** Restores a session whose access token the server refuses, so the first request gets a 401. */
beforeEach(async () => {
  server = new FakeApiServer();
  tokenStorage = createFakeTokenStorage(createMemoryBackend());
  await tokenStorage.saveSession({
    ...createSession('retailer'),
    accessToken: `${TOKENS.retailer}expired`,
  });
  client = new ApiClient(
    { network: server, tokenStorage },
    { onAccountChange: jest.fn(), onReachabilityChange: jest.fn() },
  );
  await client.sessions.restoreSession();
});

const getStore = () => client.sendRequest({ url: '/store' });

describe('after a 401', () => {
  test('concurrent requests share one refresh and are all retried', async () => {
    const stores = await Promise.all([getStore(), getStore(), getStore()]);

    expect(stores).toEqual(Array(3).fill(server.data.store));
    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('the new token is stored', async () => {
    await getStore();

    expect(await tokenStorage.loadSession()).toMatchObject({
      accessToken: TOKENS.retailer,
    });
  });

  test('a second 401 is not refreshed again', async () => {
    server.setFailure('GET /store', new Refusal(401, 'unauthenticated'));

    await expect(getStore()).rejects.toMatchObject({ status: 401 });

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a second 401 signs out', async () => {
    server.setFailure('GET /store', new Refusal(401, 'unauthenticated'));

    await expect(getStore()).rejects.toMatchObject({ status: 401 });

    expect(await tokenStorage.loadSession()).toBeNull();
  });

  test('a refused refresh signs out', async () => {
    server.setFailure(
      'POST /auth/refresh',
      new Refusal(401, 'unauthenticated'),
    );

    await expect(getStore()).rejects.toMatchObject({ status: 401 });

    expect(await tokenStorage.loadSession()).toBeNull();
  });

  test.each([
    ['unreachable', NETWORK_ERROR],
    ['timeout', TIMEOUT_ERROR],
    ['internal', new Refusal(500, 'internal')],
  ])('a refresh that fails as %s keeps the session', async (code, error) => {
    server.setFailure('POST /auth/refresh', error);

    await expect(getStore()).rejects.toMatchObject({ code });

    expect(await tokenStorage.loadSession()).not.toBeNull();
  });

  test('a refresh that is answered after sign-out does not restore the session', async () => {
    server.setHandler('POST /auth/refresh', async () => {
      await client.sessions.signOut();
      return createSession('retailer');
    });

    await expect(getStore()).rejects.toMatchObject({ status: 401 });

    expect(await tokenStorage.loadSession()).toBeNull();
  });
});

describe('a response that arrives after another account has signed in', () => {
  beforeEach(getStore);

  async function switchToPicker(): Promise<void> {
    await client.sessions.signOut();
    await client.sessions.signIn(createLogin('picker'));
  }

  test('is discarded', async () => {
    server.setHandler('GET /store', async () => {
      await switchToPicker();
      return server.data.store;
    });

    await expect(getStore()).rejects.toMatchObject({ status: 401 });
  });

  test('is not retried with the token of that account if it is a 401', async () => {
    const requestCount = server.listRequests('GET /store').length;
    server.setHandler('GET /store', async () => {
      await switchToPicker();
      throw new Refusal(401, 'unauthenticated');
    });

    await expect(getStore()).rejects.toMatchObject({ status: 401 });

    expect(server.listRequests('GET /store')).toHaveLength(requestCount + 1);
  });
});

describe('the Idempotency-Key of a write', () => {
  beforeEach(getStore);

  const setPaused = (paused: boolean) =>
    client.sendRequest({ method: 'PATCH', url: '/store', data: { paused } });

  const countDistinctKeys = () =>
    new Set(
      server
        .listRequests('PATCH /store')
        .map(({ idempotencyKey }) => idempotencyKey),
    ).size;

  async function failOnce(error: Refusal | AxiosError): Promise<void> {
    const restoreHandler = server.setFailure('PATCH /store', error);
    await expect(setPaused(true)).rejects.toBeDefined();
    restoreHandler();
  }

  test('is reused by a retry after a timeout', async () => {
    await failOnce(TIMEOUT_ERROR);

    await setPaused(true);

    expect(countDistinctKeys()).toBe(1);
  });

  test('is new when the body changes after a timeout', async () => {
    await failOnce(TIMEOUT_ERROR);

    await setPaused(false);

    expect(countDistinctKeys()).toBe(2);
  });

  test('is new after a refusal', async () => {
    await failOnce(new Refusal(422, 'invalid_input'));

    await setPaused(true);

    expect(countDistinctKeys()).toBe(2);
  });

  test('is new after a success', async () => {
    await setPaused(true);

    await setPaused(true);

    expect(countDistinctKeys()).toBe(2);
  });
});
