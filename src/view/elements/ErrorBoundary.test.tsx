import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../dev/stand-ins/server/FakeApiServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { HelpScreen } from '../screens/help/HelpScreen';

jest.mock('../screens/help/HelpScreen', () => ({ HelpScreen: jest.fn() }));

const ERROR_TITLE = 'Something went wrong';

function throwRenderError(): never {
  throw new Error('render failed');
}

async function openFailingHelpScreen() {
  jest.mocked(HelpScreen).mockImplementation(throwRenderError);
  const services = await renderApp(new FakeApiServer(), 'retailer');
  fireEvent.press(screen.getByRole('button', { name: 'Help' }));
  await screen.findByText(ERROR_TITLE);
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('Retry renders a failed screen again', async () => {
  await openFailingHelpScreen();
  jest
    .mocked(HelpScreen)
    .mockImplementation(
      jest.requireActual('../screens/help/HelpScreen').HelpScreen,
    );

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(
    await screen.findByRole('heading', { name: 'Help' }),
  ).toBeOnTheScreen();
});

test('a screen that fails again shows the message again', async () => {
  await openFailingHelpScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
});

test('Go back leaves a failed screen for the previous one', async () => {
  await openFailingHelpScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));

  expect(await screen.findByText('Today’s earnings')).toBeOnTheScreen();
});
