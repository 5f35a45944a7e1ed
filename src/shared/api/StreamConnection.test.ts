import type { EventStreamOptions } from '../services/Network';
import { createApiError } from './ApiError';
import { StreamConnection } from './StreamConnection';

const PING = { type: 'ping', revision: 0 } as const;

async function startConnection() {
  const requests: EventStreamOptions[] = [];
  const closeRequest = jest.fn();
  const tokens = {
    getAccessToken: jest.fn(async () => 'first-token'),
    replaceAccessToken: jest.fn(async () => 'second-token'),
  };
  const listeners = {
    onOpen: jest.fn(),
    onEvent: jest.fn(),
    onDown: jest.fn(),
    onPoll: jest.fn(),
  };
  const openEventStream = (options: EventStreamOptions) => {
    requests.push(options);
    return closeRequest;
  };
  const connection = new StreamConnection(
    { apiUrl: 'http://api.test', openEventStream },
    tokens,
    listeners,
  );
  await connection.connect();
  return {
    connection,
    requests,
    closeRequest,
    tokens,
    listeners,
    getRequest: () => requests.at(-1)!,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('pings keep one request open, without polling', async () => {
  const { requests, listeners, getRequest } = await startConnection();

  for (let index = 0; index < 10; index += 1) {
    getRequest().onEvent(PING);
    await jest.advanceTimersByTimeAsync(5000);
  }

  expect(requests).toHaveLength(1);
  expect(listeners.onOpen).toHaveBeenCalledTimes(1);
  expect(listeners.onPoll).not.toHaveBeenCalled();
});

test('an open stream that is silent for 12 s is closed, and polling starts', async () => {
  const { closeRequest, listeners, getRequest } = await startConnection();
  getRequest().onEvent(PING);

  await jest.advanceTimersByTimeAsync(12_000);

  expect(closeRequest).toHaveBeenCalledTimes(1);
  expect(listeners.onDown).toHaveBeenCalledTimes(1);
  expect(listeners.onPoll).toHaveBeenCalledTimes(1);
});

test('it polls at once and every 5 s until a new request delivers an event', async () => {
  const { listeners, getRequest } = await startConnection();
  getRequest().onClose(0);
  await jest.advanceTimersByTimeAsync(10_000);

  getRequest().onEvent(PING);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listeners.onPoll).toHaveBeenCalledTimes(3);
});

test('the reconnection delay doubles up to 30 s', async () => {
  const { requests, getRequest } = await startConnection();
  const delaysMs: number[] = [];

  while (delaysMs.length < 7) {
    const startTimeMs = Date.now();
    getRequest().onClose(0);
    while (requests.length === delaysMs.length + 1) {
      await jest.advanceTimersToNextTimerAsync();
    }
    delaysMs.push(Date.now() - startTimeMs);
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a 401 reconnects with a fresh token', async () => {
  const { tokens, getRequest } = await startConnection();

  getRequest().onClose(401);
  await jest.advanceTimersByTimeAsync(1000);

  expect(tokens.replaceAccessToken).toHaveBeenCalledWith('first-token');
  expect(getRequest().accessToken).toBe('second-token');
});

test('an ended session leaves no timer running', async () => {
  const { tokens, getRequest } = await startConnection();
  tokens.replaceAccessToken.mockRejectedValue(
    createApiError('unauthenticated', '', 401),
  );

  getRequest().onClose(401);
  await jest.advanceTimersByTimeAsync(1000);

  expect(jest.getTimerCount()).toBe(0);
});

test('a token that arrives after close opens no request', async () => {
  const { connection, requests } = await startConnection();

  const attempt = connection.connect();
  connection.close();
  await attempt;

  expect(requests).toHaveLength(1);
});

test('the request is replaced after 500 events, without going down', async () => {
  const { requests, listeners, getRequest } = await startConnection();

  for (let index = 0; index < 500; index += 1) {
    getRequest().onEvent(PING);
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toHaveLength(2);
  expect(listeners.onDown).not.toHaveBeenCalled();
});
