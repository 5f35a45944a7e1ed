import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FakeApiServer } from '../../dev/stand-ins/server/FakeApiServer';
import { Refusal } from '../../dev/stand-ins/server/routes';
import { createOrder } from '../../dev/stand-ins/server/sampleData';
import { advanceSeconds } from '../../dev/testing/advanceSeconds';
import { renderApp } from '../../dev/testing/renderApp';

jest.mock('../view/screens/order-detail/TimelineCard', () => ({
  TimelineCard({ order }: { order: { number: string } }) {
    if (order.number === '1001') {
      throw new Error('render failed');
    }
    return null;
  },
}));

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET = { width: 1024, height: 768, scale: 2, fontScale: 1 };

const getListItem = (number: string) =>
  screen.getByRole('button', { name: new RegExp(`^#${number} ·`) });

async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name: new RegExp(`^${name}`) }));
  await advanceSeconds(1);
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('on a %s whose preloaded order fails to render', (_device, window) => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    Dimensions.set({ window });
    const server = new FakeApiServer();
    server.data.ordersByTab.pending = [
      createOrder({ number: '1001' }),
      createOrder({ number: '1002' }),
    ];
    await renderApp(server, 'retailer');
    await advanceSeconds(4);
    await openTab('Orders');
  });

  test('another order opens', async () => {
    fireEvent.press(getListItem('1002'));
    await advanceSeconds(1);

    expect(
      screen.getByRole('heading', { name: 'Order #1002' }),
    ).toBeOnTheScreen();
  });

  test('that order shows the error once it is opened', async () => {
    fireEvent.press(getListItem('1001'));
    await advanceSeconds(1);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

test.each([
  ['Store', 'GET /hours', 'Automation'],
  ['Team', 'GET /team', 'Jonas'],
  ['Wallet', 'GET /wallet', 'Balance'],
] as const)(
  'a visit to %s repeats a request that failed while the tab was hidden',
  async (tabName, routeName, expectedText) => {
    Dimensions.set({ window: PHONE });
    const server = new FakeApiServer();
    const restoreHandler = server.setFailure(
      routeName,
      new Refusal(500, 'internal'),
    );
    await renderApp(server, 'retailer');
    await advanceSeconds(4);
    restoreHandler();

    await openTab(tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
