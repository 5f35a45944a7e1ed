import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../../dev/stand-ins/server/FakeApiServer';
import {
  createMember,
  createOrder,
} from '../../../../dev/stand-ins/server/sampleData';
import { renderApp } from '../../../../dev/testing/renderApp';

let server: FakeApiServer;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeApiServer();
  server.data.ordersByTab.pending = [
    createOrder({
      status: 'accepted',
      allowedActions: ['assignPicker', 'cancel'],
    }),
  ];
  await renderApp(server, 'retailer');
  fireEvent.press(await screen.findByText('#1001 · Amira'));
  await screen.findByRole('button', { name: 'Cancel order' });
});

test('a picker who has not accepted their invite is not offered as free', async () => {
  server.data.team = [
    createMember({ role: 'picker', name: 'Ana', accountStatus: 'invited' }),
  ];

  fireEvent.press(screen.getByRole('button', { name: 'Assign picker' }));

  expect(await screen.findByText('Invite sent')).toBeOnTheScreen();
  expect(screen.queryByText('Free now')).toBeNull();
});

test('the cancellation sheet closes when the order is cancelled elsewhere', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel order' }));
  expect(screen.getByLabelText('In your own words')).toBeOnTheScreen();
  const order = createOrder({
    status: 'cancelled',
    revision: 2,
    allowedActions: [],
  });
  server.data.ordersByTab = { cancelled: [order] };

  await act(async () => {
    server.publishEvent({ type: 'order_changed', orderId: order.id });
    await jest.advanceTimersByTimeAsync(100);
  });

  expect(screen.queryByLabelText('In your own words')).toBeNull();
});
