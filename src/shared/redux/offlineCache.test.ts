import { AxiosError } from 'axios';
import { createFakeServices } from '../../../dev/stand-ins/createFakeServices';
import { createMemoryBackend } from '../../../dev/stand-ins/KeyValueStorage';
import { FakeApiServer } from '../../../dev/stand-ins/server/FakeApiServer';
import { createOrder } from '../../../dev/stand-ins/server/sampleData';
import {
  createLogin,
  createSession,
} from '../../../dev/stand-ins/server/users';
import { getListUpdateTimeMs } from './offlineCache';
import { ordersApi, type OrderListQuery } from './ordersApi';
import { restoreSession, signIn, signOut } from './sessionThunks';
import { createStore, type AppStore } from './store';

async function createDevice() {
  const server = new FakeApiServer();
  server.data.ordersByTab.pending = [createOrder({ id: 'cached' })];
  const services = createFakeServices(server, createMemoryBackend());
  await services.tokenStorage.saveSession(createSession('retailer'));
  return {
    server,
    services,
    disconnect: () =>
      server.setFailure('GET /orders', new AxiosError('Network Error')),
    async launchApp() {
      const store = createStore(services);
      await store.dispatch(restoreSession());
      return store;
    },
  };
}

async function fetchOrderIds(
  store: AppStore,
  query: OrderListQuery = { tab: 'pending' },
) {
  const { data } = await store.dispatch(
    ordersApi.endpoints.listOrders.initiate(query),
  );
  return data?.pages.flatMap(page => page.items.map(({ id }) => id));
}

async function refetchPendingList(store: AppStore): Promise<void> {
  await store.dispatch(
    ordersApi.endpoints.listOrders.initiate(
      { tab: 'pending' },
      { forceRefetch: true },
    ),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a list is restored on a cold start with no network', async () => {
  const { launchApp, disconnect } = await createDevice();
  await fetchOrderIds(await launchApp());
  disconnect();

  expect(await fetchOrderIds(await launchApp())).toEqual(['cached']);
});

test('the answer of the server replaces the restored list', async () => {
  const { server, launchApp } = await createDevice();
  await fetchOrderIds(await launchApp());
  server.data.ordersByTab.pending = [createOrder({ id: 'fresh' })];

  expect(await fetchOrderIds(await launchApp())).toEqual(['fresh']);
});

test('an unchanged list that is refetched within the minute writes nothing', async () => {
  jest.setSystemTime(new Date('2027-01-11T10:00:10Z'));
  const { services, launchApp } = await createDevice();
  const store = await launchApp();
  await fetchOrderIds(store);
  const setValue = jest.spyOn(services.listCache, 'setValue');
  jest.setSystemTime(new Date('2027-01-11T10:00:50Z'));

  await refetchPendingList(store);

  expect(setValue).not.toHaveBeenCalled();
});

test('a refetch in a later minute advances the update time of an unchanged list', async () => {
  jest.setSystemTime(new Date('2027-01-11T10:00:10Z'));
  const { launchApp } = await createDevice();
  const store = await launchApp();
  await fetchOrderIds(store);
  jest.setSystemTime(new Date('2027-01-11T10:01:20Z'));

  await refetchPendingList(store);

  expect(store.dispatch(getListUpdateTimeMs('pending'))).toBe(
    Date.parse('2027-01-11T10:01:00Z'),
  );
});

test('a search is not stored', async () => {
  const { launchApp, disconnect } = await createDevice();
  await fetchOrderIds(await launchApp(), { tab: 'pending', search: 'Amira' });
  disconnect();

  expect(
    await fetchOrderIds(await launchApp(), { tab: 'pending', search: 'Amira' }),
  ).toBeUndefined();
});

test('the next account on the device sees no row of the previous one', async () => {
  const { launchApp, disconnect } = await createDevice();
  const store = await launchApp();
  await fetchOrderIds(store);

  await store.dispatch(signOut());
  await store.dispatch(signIn(createLogin('picker')));
  disconnect();

  expect(await fetchOrderIds(store)).toBeUndefined();
});

test('signing out erases the stored lists', async () => {
  const { launchApp, disconnect } = await createDevice();
  const store = await launchApp();
  await fetchOrderIds(store);

  await store.dispatch(signOut());
  await store.dispatch(signIn(createLogin('retailer')));
  disconnect();

  expect(await fetchOrderIds(store)).toBeUndefined();
});

test('a full disk does not fail the query', async () => {
  const { services, launchApp } = await createDevice();
  const store = await launchApp();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(services.listCache, 'setValue').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  expect(await fetchOrderIds(store)).toEqual(['cached']);
});
