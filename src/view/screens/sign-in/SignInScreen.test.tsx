import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { FakeApiServer } from '../../../../dev/stand-ins/server/FakeApiServer';
import { USERS } from '../../../../dev/stand-ins/server/users';
import { renderApp } from '../../../../dev/testing/renderApp';

let server: FakeApiServer;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeApiServer();
  await renderApp(server);
});

function submitSignIn(userName: keyof typeof USERS, roleLabel: string): void {
  const { account, password } = USERS[userName];
  fireEvent.press(screen.getByRole('tab', { name: roleLabel }));
  fireEvent.changeText(screen.getByLabelText('Email'), account.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test.each([
  ['retailer', 'Retailer', 'Today’s earnings'],
  ['picker', 'Picker', 'My orders'],
  ['picker', 'Retailer', 'This login is for pickers'],
  ['retailer', 'Picker', 'This login is for retailers'],
  [
    'suspendedRetailer',
    'Retailer',
    'Partner account inactive, contact support',
  ],
] as const)(
  '%s signing in as %s sees "%s"',
  async (userName, roleLabel, expectedText) => {
    submitSignIn(userName, roleLabel);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('an empty form names its missing fields and sends nothing', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(
    await screen.findByText('Enter your email address.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/login')).toEqual([]);
});

test('an unreachable server is reported, and the email is kept', async () => {
  server.setFailure(
    'POST /auth/login',
    new AxiosError('Network Error', 'ERR_NETWORK'),
  );

  submitSignIn('retailer', 'Retailer');

  expect(
    await screen.findByText(
      'We can’t reach the server. Check your connection.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    USERS.retailer.account.email,
  );
});
