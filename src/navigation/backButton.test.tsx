import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Linking } from 'react-native';
import { FakeApiServer } from '../../dev/stand-ins/server/FakeApiServer';
import { createOrder } from '../../dev/stand-ins/server/sampleData';
import { renderApp } from '../../dev/testing/renderApp';

const ORDER = createOrder();
const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };

const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW });
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
});

/** Calls the newest listener first, until one returns true, as Android does. */
function pressBack(): Promise<void> {
  return act(async () => {
    [...listeners].reverse().some(listener => listener({} as never));
    await jest.advanceTimersByTimeAsync(1000);
  });
}

async function launchAt(path: string): Promise<void> {
  const server = new FakeApiServer();
  server.data.ordersByTab.pending = [ORDER];
  server.data.products = [
    {
      id: 'product-1',
      storeId: server.data.store.id,
      name: 'Whole milk',
      sku: '1180',
      category: '',
      priceMinor: 190,
      currency: 'USD',
      stockCount: 5,
      available: true,
      revision: 1,
      updatedAt: ORDER.placedAt,
    },
  ];
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`pickbay://${path}`);
  await renderApp(server, 'retailer');
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

test('Back closes a sheet and stays on its screen', async () => {
  await launchAt(`orders/${ORDER.id}`);
  await findHeading('Order #1001');
  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  await screen.findByLabelText('In your own words');

  await pressBack();

  expect(screen.queryByLabelText('In your own words')).toBeNull();
  expect(await findHeading('Order #1001')).toBeOnTheScreen();
});

test('Back uncovers the list under a selected order', async () => {
  await launchAt(`orders?orderId=${ORDER.id}`);
  await findHeading('Order #1001');

  await pressBack();

  expect(await findHeading('Orders')).toBeOnTheScreen();
});

test('Back ends the selection of products and stays in Inventory', async () => {
  await launchAt('inventory');
  fireEvent.press(await screen.findByRole('button', { name: 'Select' }));
  await findHeading('0 selected');

  await pressBack();

  expect(await findHeading('Inventory')).toBeOnTheScreen();
});

test('Back asks before it discards unsaved store settings', async () => {
  await launchAt('store');
  fireEvent(
    await screen.findByLabelText('Usual preparation time'),
    'valueChange',
    '30',
  );

  await pressBack();

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});
