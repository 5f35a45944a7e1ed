import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeApiServer } from '../../dev/stand-ins/server/FakeApiServer';
import { USERS } from '../../dev/stand-ins/server/users';
import { renderApp } from '../../dev/testing/renderApp';
import type { AccountRole } from '../shared/api/schema.generated';

async function launchFromUrl(url: string | null, role?: AccountRole) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  await renderApp(new FakeApiServer(), role);
}

function openUrlWhileRunning(url: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(async () => listener({ url }));
}

async function signOutFromHelp(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  // The confirmation is modal, so its button is now the only accessible one.
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign in to your store');
}

function signInAsPicker(): void {
  const { account, password } = USERS.picker;
  fireEvent.press(screen.getByRole('tab', { name: 'Picker' }));
  fireEvent.changeText(screen.getByLabelText('Email'), account.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

beforeEach(() => jest.useFakeTimers());

test('a launch link opens its screen for a retailer', async () => {
  await launchFromUrl('pickbay://team', 'retailer');

  expect(await findHeading('Team')).toBeOnTheScreen();
});

test('a launch link to a retailer’s screen opens the queue for a picker', async () => {
  await launchFromUrl('pickbay://wallet', 'picker');

  expect(await findHeading('My orders')).toBeOnTheScreen();
});

test('a launch link opens sign-in when nobody is signed in', async () => {
  await launchFromUrl('pickbay://wallet');

  expect(await screen.findByText('Sign in to your store')).toBeOnTheScreen();
});

test('a link opens its screen while the app runs', async () => {
  await launchFromUrl(null, 'picker');

  await openUrlWhileRunning('pickbay://help');

  expect(await findHeading('Help')).toBeOnTheScreen();
});

test('a link to a retailer’s screen leaves a running picker on the queue', async () => {
  await launchFromUrl(null, 'picker');

  await openUrlWhileRunning('pickbay://wallet');

  expect(await findHeading('My orders')).toBeOnTheScreen();
});

test('the launch link is not opened again for the next account', async () => {
  await launchFromUrl('pickbay://help', 'retailer');
  await signOutFromHelp();

  signInAsPicker();

  expect(await findHeading('My orders')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Help' })).toBeNull();
});
