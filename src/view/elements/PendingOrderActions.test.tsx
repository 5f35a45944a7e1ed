import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../dev/stand-ins/server/FakeApiServer';
import { Refusal } from '../../../dev/stand-ins/server/routes';
import { createOrder } from '../../../dev/stand-ins/server/sampleData';
import { renderApp } from '../../../dev/testing/renderApp';

const TRANSITION_ROUTE = 'POST /orders/{id}/transition';

let server: FakeApiServer;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeApiServer();
  server.data.ordersByTab.pending = [createOrder()];
  await renderApp(server, 'retailer');
  await screen.findByText('#1001 · Amira');
});

const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

const listTransitionBodies = () =>
  server.listRequests(TRANSITION_ROUTE).map(({ body }) => body);

test('Accept sends the status that the order showed', async () => {
  pressButton('Accept');

  await screen.findByText('Order #1001 accepted');
  expect(listTransitionBodies()).toEqual([
    { status: 'accepted', expectedStatus: 'pending' },
  ]);
});

test('a 409 shows "Order updated elsewhere" and refetches the list', async () => {
  server.setFailure(TRANSITION_ROUTE, new Refusal(409, 'status_changed'));
  server.data.ordersByTab.pending = [];

  pressButton('Accept');

  expect(await screen.findByText('Order updated elsewhere')).toBeOnTheScreen();
  expect(await screen.findByText('No orders here yet')).toBeOnTheScreen();
});

test('Reject without a reason asks for one and sends nothing', async () => {
  pressButton('Reject');
  pressButton('Reject order');

  expect(
    await screen.findByText('Choose a reason or write your own.'),
  ).toBeOnTheScreen();
  expect(listTransitionBodies()).toEqual([]);
});

test('Reject sends the chosen reason with the typed detail', async () => {
  pressButton('Reject');
  fireEvent.press(screen.getByRole('radio', { name: 'Too busy' }));
  fireEvent.changeText(
    screen.getByLabelText('In your own words'),
    ' Short of staff ',
  );
  pressButton('Reject order');

  await screen.findByText('Order #1001 cancelled');
  expect(listTransitionBodies()).toEqual([
    {
      status: 'cancelled',
      expectedStatus: 'pending',
      reason: 'Too busy: Short of staff',
      reasonCode: 'too_busy',
    },
  ]);
});

test('an order announced on the stream gets its own Accept button', async () => {
  const order = createOrder({ number: '1002', customerFirstName: 'Tom' });
  server.data.ordersByTab.pending?.push(order);

  act(() => server.publishEvent({ type: 'order_placed', orderId: order.id }));

  await screen.findByText('#1002 · Tom');
  expect(screen.getAllByRole('button', { name: 'Accept' })).toHaveLength(2);
});

test('a typed reason is kept when newer orders push its order off the dashboard', async () => {
  pressButton('Reject');
  fireEvent.changeText(screen.getByLabelText('In your own words'), 'Short of');
  server.data.ordersByTab.pending?.push(
    ...['1002', '1003', '1004', '1005', '1006'].map(number =>
      createOrder({ number }),
    ),
  );

  act(() => server.publishEvent({ type: 'order_placed' }));

  await screen.findByTestId('order-1006', { includeHiddenElements: true });
  expect(
    screen.queryByTestId('order-1001', { includeHiddenElements: true }),
  ).toBeNull();
  expect(screen.getByLabelText('In your own words')).toHaveDisplayValue(
    'Short of',
  );
});
