import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { FakeApiServer } from '../../dev/stand-ins/server/FakeApiServer';
import { createOrder } from '../../dev/stand-ins/server/sampleData';
import { advanceSeconds } from '../../dev/testing/advanceSeconds';
import { renderApp } from '../../dev/testing/renderApp';

let server: FakeApiServer;

const getListItem = (number: string) =>
  screen.getByRole('button', { name: new RegExp(`^#${number} ·`) });
const queryHeading = (name: string) => screen.queryByRole('heading', { name });
const queryMountedText = (text: string) =>
  screen.queryByText(text, { includeHiddenElements: true });

beforeEach(async () => {
  jest.useFakeTimers();
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  server = new FakeApiServer();
  server.data.ordersByTab.pending = [
    createOrder({ number: '1001' }),
    createOrder({ number: '1002' }),
  ];
  await renderApp(server, 'retailer');
  await advanceSeconds(4);
});

test('a tab’s data is loaded before its first visit', () => {
  expect(server.listRequests('GET /team')).not.toHaveLength(0);
  expect(queryHeading('Team')).toBeNull();
});

test('the catalogue is not loaded before Inventory is visited', () => {
  expect(server.listRequests('GET /products')).toHaveLength(0);
});

test('a touch that becomes a scroll renders the order without requesting or opening it', async () => {
  fireEvent(getListItem('1002'), 'touchStart');
  await advanceSeconds(1);

  expect(queryMountedText('Order #1002')).not.toBeNull();
  expect(queryHeading('Order #1002')).toBeNull();
  expect(server.listRequests('GET /orders/{id}')).toHaveLength(0);
});

test('a preloaded order is requested once it opens', async () => {
  fireEvent.press(getListItem('1001'));
  await advanceSeconds(1);

  expect(server.listRequests('GET /orders/{id}')).toHaveLength(1);
});

test('the next Order screen is mounted while an order is open', async () => {
  fireEvent.press(getListItem('1002'));

  await advanceSeconds(1);

  expect(queryHeading('Order #1002')).toBeOnTheScreen();
  expect(queryMountedText('Order #1001')).not.toBeNull();
});

test('the pressed order opens even though another was touched last', async () => {
  fireEvent(getListItem('1002'), 'touchStart');

  fireEvent.press(getListItem('1001'));

  expect(
    await screen.findByRole('heading', { name: 'Order #1001' }),
  ).toBeOnTheScreen();
});

test('Back from an order opened by its banner returns to the previous order', async () => {
  fireEvent.press(getListItem('1001'));
  await advanceSeconds(1);
  fireEvent(screen.getByText('#1002 · Amira'), 'touchStart');
  fireEvent.press(screen.getByText('#1002 · Amira'));
  await advanceSeconds(1);
  expect(queryHeading('Order #1002')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceSeconds(1);

  expect(queryHeading('Order #1001')).toBeOnTheScreen();
});

test('a link to another order closes the open order’s Reject sheet', async () => {
  fireEvent.press(getListItem('1001'));
  await advanceSeconds(1);
  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  expect(screen.getByLabelText('In your own words')).toBeOnTheScreen();
  const [, openUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  await act(async () => openUrl({ url: 'pickbay://orders/order-1002' }));
  await advanceSeconds(1);

  expect(queryHeading('Order #1002')).toBeOnTheScreen();
  expect(screen.queryByLabelText('In your own words')).toBeNull();
});

test('a change of the window’s width mounts the hidden Order screen again', async () => {
  act(() =>
    Dimensions.set({
      window: { width: 600, height: 390, scale: 3, fontScale: 1 },
    }),
  );
  expect(queryMountedText('Order #1001')).toBeNull();

  await advanceSeconds(1);

  expect(queryMountedText('Order #1001')).not.toBeNull();
});

test('a double press on Back returns to the tab that opened the order', async () => {
  fireEvent.press(screen.getByRole('tab', { name: /^Orders/ }));
  await advanceSeconds(1);
  fireEvent.press(getListItem('1001'));
  await advanceSeconds(1);
  const backButton = screen.getByRole('button', { name: 'Back' });

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });
  await advanceSeconds(1);

  expect(queryHeading('Orders')).toBeOnTheScreen();
});
