import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { getAlertServices } from '../../../../dev/stand-ins/getAlertServices';
import { FakeApiServer } from '../../../../dev/stand-ins/server/FakeApiServer';
import { Refusal } from '../../../../dev/stand-ins/server/routes';
import { createOrder, NOW } from '../../../../dev/stand-ins/server/sampleData';
import { renderApp } from '../../../../dev/testing/renderApp';
import type {
  AccountRole,
  PushKind,
} from '../../../shared/api/schema.generated';

let server: FakeApiServer;

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function launchApp(role: AccountRole = 'retailer') {
  const services = getAlertServices(await renderApp(server, role));
  await advanceTime(100);
  return services;
}

async function publishPush(kind: PushKind): Promise<void> {
  act(() =>
    server.publishEvent({
      type: 'push',
      push: { id: kind, kind, orderId: 'order-1001', orderNumber: '1001' },
    }),
  );
  await advanceTime(100);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  server = new FakeApiServer();
});

test('the first sign-in asks for the permission', async () => {
  const { push } = await launchApp();

  expect(push.permissionRequestCount).toBe(1);
});

test('saving the push token is retried until it succeeds', async () => {
  const restoreHandler = server.setFailure(
    'PATCH /me',
    new AxiosError('Network Error'),
  );
  await launchApp();
  restoreHandler();

  await advanceTime(11_000);

  expect(
    server.listRequests('PATCH /me').map(({ body }) => body.pushToken),
  ).toEqual(['push-token-of-a-fake-device', 'push-token-of-a-fake-device']);
});

test('the alert stops at the deadline, without word from the server', async () => {
  server.data.ordersByTab.pending = [
    createOrder({ acceptBy: '2027-01-11T10:00:08Z' }),
  ];
  const { alertPlayer } = await launchApp();
  expect(alertPlayer.isLooping).toBe(true);

  await advanceTime(9000);

  expect(alertPlayer.isLooping).toBe(false);
});

test('the Dashboard shows a banner for the most urgent order when newer ones fill its list', async () => {
  server.data.ordersByTab.pending = ['1', '2', '3', '4', '5', '6'].map(number =>
    createOrder({ number }),
  );

  await launchApp();

  expect(
    within(screen.getByTestId('pending-order-banner')).getByText('#1 · Amira'),
  ).toBeOnTheScreen();
});

test('a Dashboard that failed to load shows a pending order in the banner', async () => {
  server.setFailure('GET /dashboard', new Refusal(500, 'internal'));
  server.data.ordersByTab.pending = [createOrder()];

  await launchApp();

  expect(
    screen.getByRole('button', { name: 'Accept order 1001' }),
  ).toBeOnTheScreen();
});

test('an automatically accepted order sounds once and is announced', async () => {
  const { alertPlayer } = await launchApp();

  await publishPush('order_auto_accepted');

  expect(alertPlayer.playCount).toBe(1);
  expect(
    screen.getByText('New order #1001, accepted for you'),
  ).toBeOnTheScreen();
});

test.each<[PushKind, string]>([
  ['customer_cancelled', 'Order #1001 was cancelled'],
  ['item_unavailable', 'Item missing in order #1001'],
  ['store_auto_paused', 'Your store was paused'],
])('%s stays on screen until it is dismissed', async (kind, expectedTitle) => {
  await launchApp();
  await publishPush(kind);
  await advanceTime(10_000);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText(expectedTitle)).toBeNull();
});

test('a later message about an order replaces its notice', async () => {
  const { push } = await launchApp('picker');
  const script = (['order_reassigned', 'order_assigned'] as const).map(
    kind => ({
      delayMs: 100,
      message: { id: kind, kind, orderId: 'order-1001', orderNumber: '1001' },
    }),
  );

  push.playScript(script);
  await advanceTime(300);

  expect(screen.queryByText('Order #1001 was reassigned')).toBeNull();
  expect(screen.getByText('Order #1001 is yours')).toBeOnTheScreen();
});

test('the background service says when orders cannot arrive', async () => {
  const { power } = await launchApp();
  expect(power.backgroundServiceTitle).toBe('Listening for orders');

  server.setFailure('GET /me/push-messages', new AxiosError('Network Error'));
  await advanceTime(12_100);

  expect(power.backgroundServiceTitle).toBe(
    'Offline: orders can’t reach this device',
  );
});
