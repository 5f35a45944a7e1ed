import { AxiosError } from 'axios';
import { createFakeServices } from '../../../dev/stand-ins/createFakeServices';
import { createMemoryBackend } from '../../../dev/stand-ins/KeyValueStorage';
import { FakeApiServer } from '../../../dev/stand-ins/server/FakeApiServer';
import { createOrder } from '../../../dev/stand-ins/server/sampleData';
import { createLogin } from '../../../dev/stand-ins/server/users';
import type { Order } from '../api/schema.generated';
import { ordersApi, selectNewestOrder } from './ordersApi';
import { refreshTags } from './refreshTags';
import { signIn, signOut } from './sessionThunks';
import { createStore, type AppStore } from './store';

const ITEM_ROUTE = 'PATCH /orders/{id}/items/{itemId}';
const ORDER = createOrder({ status: 'preparing', revision: 1 });

let server: FakeApiServer;
let store: AppStore;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeApiServer();
  server.data.ordersByTab.active = [{ ...ORDER }];
  store = createStore(createFakeServices(server, createMemoryBackend()));
  await store.dispatch(signIn(createLogin('retailer')));
});

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const fetchOrder = () =>
  store.dispatch(
    ordersApi.endpoints.getOrder.initiate(ORDER.id, { forceRefetch: true }),
  );

const setItemPicked = (itemId: string) =>
  store.dispatch(
    ordersApi.endpoints.updateOrderItem.initiate({
      orderId: ORDER.id,
      itemId,
      picked: true,
    }),
  );

/** Holds back the responses of `route`, and returns a function that sends them. */
function deferResponse(route: typeof ITEM_ROUTE | 'GET /orders/{id}') {
  let resolveResponse: (order: Order) => void;
  const response = new Promise<Order>(resolve => {
    resolveResponse = resolve;
  });
  server.setHandler(route, () => response);
  return async (order: Order) => {
    resolveResponse(order);
    await flushPromises();
  };
}

async function switchToPicker(): Promise<void> {
  await store.dispatch(signOut());
  await store.dispatch(signIn(createLogin('picker')));
}

test('the response of a write does not discard a newer order that is being fetched', async () => {
  await fetchOrder();
  const answerWrite = deferResponse(ITEM_ROUTE);
  const answerFetch = deferResponse('GET /orders/{id}');
  setItemPicked('item-1');
  fetchOrder();
  await flushPromises();

  await answerWrite({ ...ORDER, revision: 2 });
  await answerFetch({ ...ORDER, revision: 3, status: 'cancelled' });

  expect(selectNewestOrder(store.getState(), ORDER.id)?.status).toBe(
    'cancelled',
  );
});

test('an older fetched order does not overwrite the response of a write', async () => {
  await fetchOrder();
  const answerFetch = deferResponse('GET /orders/{id}');
  fetchOrder();
  await setItemPicked('item-1');
  await flushPromises();

  await answerFetch(ORDER);

  expect(selectNewestOrder(store.getState(), ORDER.id)?.revision).toBe(2);
});

test('a listed order keeps the response of a write while its list is refetched', async () => {
  await store.dispatch(
    ordersApi.endpoints.listOrders.initiate({ tab: 'active' }),
  );
  server.setHandler('GET /orders', () => new Promise(() => {}));
  await setItemPicked('item-1');
  await flushPromises();

  store.dispatch(refreshTags(['OrderList', 'Order']));

  expect(selectNewestOrder(store.getState(), ORDER.id)?.revision).toBe(2);
});

test('the response of a write is not cached for the next account', async () => {
  const answerWrite = deferResponse(ITEM_ROUTE);
  setItemPicked('item-1');
  await flushPromises();
  await switchToPicker();

  await answerWrite({ ...ORDER, revision: 2, totalMinor: 500 });

  expect(selectNewestOrder(store.getState(), ORDER.id)).toBeUndefined();
});

test('a waiting write is not sent as the next account', async () => {
  const answerWrite = deferResponse(ITEM_ROUTE);
  setItemPicked('item-1');
  setItemPicked('item-2');
  await flushPromises();
  await switchToPicker();

  await answerWrite(ORDER);

  expect(server.listRequests(ITEM_ROUTE)).toHaveLength(1);
});

test('a waiting write is not sent once the server is unreachable', async () => {
  server.setFailure(ITEM_ROUTE, new AxiosError('Network Error'));

  await Promise.all([setItemPicked('item-1'), setItemPicked('item-2')]);

  expect(server.listRequests(ITEM_ROUTE)).toHaveLength(1);
});
