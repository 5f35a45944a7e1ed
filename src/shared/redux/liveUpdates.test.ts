import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AxiosError } from 'axios';
import { AppState } from 'react-native';
import { createFakeServices } from '../../../dev/stand-ins/createFakeServices';
import { createMemoryBackend } from '../../../dev/stand-ins/KeyValueStorage';
import { FakeApiServer } from '../../../dev/stand-ins/server/FakeApiServer';
import { Refusal } from '../../../dev/stand-ins/server/routes';
import { createOrder, NOW } from '../../../dev/stand-ins/server/sampleData';
import { createSession } from '../../../dev/stand-ins/server/users';
import type { PushMessage } from '../api/schema.generated';
import type { EventStreamOptions } from '../services/Network';
import { selectIsOffline } from './connectionSlice';
import { startLiveUpdates } from './liveUpdates';
import { ordersApi } from './ordersApi';
import { restoreSession } from './sessionThunks';
import { createStore } from './store';

const PENDING_QUERY = { tab: 'pending' } as const;
const PING = { type: 'ping', revision: 0, serverTime: NOW } as const;
const MESSAGE: PushMessage = { id: 'message-1', kind: 'new_order' };

/** Starts live updates on a stream that the test drives, with the pending list subscribed. */
async function startApp() {
  const server = new FakeApiServer();
  const streams: EventStreamOptions[] = [];
  const openEventStream = (options: EventStreamOptions) => {
    streams.push(options);
    return () => undefined;
  };
  const services = createFakeServices(
    { apiUrl: server.apiUrl, httpAdapter: server.httpAdapter, openEventStream },
    createMemoryBackend(),
  );
  const onMessage = jest.fn();
  services.push.onMessage(onMessage);
  await services.tokenStorage.saveSession(createSession('retailer'));
  const store = createStore(services);
  await store.dispatch(restoreSession());
  store.dispatch(ordersApi.endpoints.listOrders.initiate(PENDING_QUERY));
  const stop = store.dispatch(startLiveUpdates());
  await jest.advanceTimersByTimeAsync(0);

  const getStream = () => streams.at(-1)!;
  const sendEvent = async (
    event: Parameters<EventStreamOptions['onEvent']>[0],
  ) => {
    getStream().onEvent(event);
    await jest.advanceTimersByTimeAsync(0);
  };
  const listPendingIds = () =>
    ordersApi.endpoints.listOrders
      .select(PENDING_QUERY)(store.getState())
      .data?.pages[0]?.items.map(({ id }) => id);
  const placeOrder = (id: string) => {
    server.data.ordersByTab.pending = [createOrder({ id })];
  };
  await sendEvent(PING);
  return {
    server,
    store,
    streams,
    onMessage,
    stop,
    getStream,
    sendEvent,
    listPendingIds,
    placeOrder,
  };
}

function reportNetwork(state: { type: string; isConnected: boolean }): void {
  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0](state as NetInfoState);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a resync refetches the lists', async () => {
  const { placeOrder, sendEvent, listPendingIds } = await startApp();
  placeOrder('lost');

  await sendEvent({ type: 'resync', revision: 5 });

  expect(listPendingIds()).toEqual(['lost']);
});

test('a stream that turns silent is replaced by polling, which finds the new order', async () => {
  const { placeOrder, listPendingIds } = await startApp();
  placeOrder('unannounced');

  await jest.advanceTimersByTimeAsync(12_100);

  expect(listPendingIds()).toEqual(['unannounced']);
});

test('polling refetches the lists only when the revision has changed', async () => {
  const { server, getStream } = await startApp();
  getStream().onClose(0);
  await jest.advanceTimersByTimeAsync(100);
  const requestCount = server.listRequests('GET /orders').length;

  await jest.advanceTimersByTimeAsync(20_000);
  expect(server.listRequests('GET /orders')).toHaveLength(requestCount);

  server.setHandler('GET /me/push-messages', () => ({
    items: [],
    revision: 1,
  }));
  await jest.advanceTimersByTimeAsync(5000);
  expect(server.listRequests('GET /orders')).toHaveLength(requestCount + 1);
});

test('polling learns the server time while the stream is down', async () => {
  const { server, store, getStream } = await startApp();
  server.setHandler('GET /me/push-messages', () => ({
    items: [],
    revision: 0,
    serverTime: new Date(Date.now() - 600_000).toISOString(),
  }));

  getStream().onClose(0);
  await jest.advanceTimersByTimeAsync(100);

  expect(store.getState().connection.clockOffsetMs).toBeCloseTo(-600_000, -3);
});

test('a list whose refetch failed is retried at the next ping', async () => {
  const { server, placeOrder, sendEvent, listPendingIds } = await startApp();
  placeOrder('delayed');
  const restoreHandler = server.setFailure(
    'GET /orders',
    new Refusal(500, 'internal'),
  );
  await sendEvent({ type: 'order_placed', revision: 1, orderId: 'delayed' });
  restoreHandler();

  await sendEvent(PING);

  expect(listPendingIds()).toEqual(['delayed']);
});

test('returning to the foreground refetches the lists', async () => {
  const { placeOrder, listPendingIds } = await startApp();
  placeOrder('placed-while-suspended');

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listPendingIds()).toEqual(['placed-while-suspended']);
});

test('losing the network is offline at once', async () => {
  const { store } = await startApp();

  reportNetwork({ type: 'none', isConnected: false });

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('moving from Wi-Fi to mobile data reconnects at once', async () => {
  const { streams } = await startApp();
  reportNetwork({ type: 'wifi', isConnected: true });

  reportNetwork({ type: 'cellular', isConnected: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(streams).toHaveLength(2);
});

test('a poll that times out while the stream is down counts as offline', async () => {
  const { server, store, getStream } = await startApp();
  server.setFailure(
    'GET /me/push-messages',
    new AxiosError('timeout', 'ETIMEDOUT'),
  );

  getStream().onClose(0);
  await jest.advanceTimersByTimeAsync(100);

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('a push message that arrives on the stream and in the backlog is delivered once', async () => {
  const { server, onMessage, sendEvent } = await startApp();
  server.setHandler('GET /me/push-messages', () => ({
    items: [MESSAGE],
    revision: 1,
  }));

  await sendEvent({ type: 'push', revision: 1, push: MESSAGE });
  await sendEvent({ type: 'resync', revision: 1 });

  expect(onMessage.mock.calls).toEqual([[MESSAGE]]);
});

test('a backlog that arrives after sign-out is dropped', async () => {
  const { server, onMessage, getStream, stop } = await startApp();
  server.setHandler('GET /me/push-messages', () => ({
    items: [MESSAGE],
    revision: 1,
  }));

  getStream().onEvent({ type: 'resync', revision: 1 });
  stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(onMessage).not.toHaveBeenCalled();
});

test('the state, the timers and each stream request stay bounded over a 12-hour shift', async () => {
  const { store, placeOrder, sendEvent, getStream } = await startApp();
  const eventCounts = new Map<EventStreamOptions, number>();
  const hourlySizes: { stateLength: number; timerCount: number }[] = [];
  const sendCountedEvent: typeof sendEvent = event => {
    eventCounts.set(getStream(), (eventCounts.get(getStream()) ?? 0) + 1);
    return sendEvent(event);
  };

  for (let minute = 1; minute <= 12 * 60; minute += 1) {
    const orderId = `order-${String(minute).padStart(3, '0')}`;
    placeOrder(orderId);
    await sendCountedEvent({ type: 'order_placed', revision: minute, orderId });
    store.dispatch(
      ordersApi.endpoints.getOrder.initiate(orderId, { subscribe: false }),
    );
    for (let pingIndex = 0; pingIndex < 6; pingIndex += 1) {
      await sendCountedEvent({ ...PING, serverTime: new Date().toISOString() });
      jest.advanceTimersByTime(10_000);
    }
    if (minute % 60 === 0) {
      hourlySizes.push({
        stateLength: JSON.stringify(store.getState()).length,
        timerCount: jest.getTimerCount(),
      });
    }
  }

  const [firstHour] = hourlySizes;
  expect(Math.max(...hourlySizes.map(size => size.stateLength))).toBeLessThan(
    firstHour!.stateLength * 1.1,
  );
  expect(
    Math.max(...hourlySizes.map(size => size.timerCount)),
  ).toBeLessThanOrEqual(firstHour!.timerCount + 1);
  expect(Math.max(...eventCounts.values())).toBe(500);
}, 180_000);
