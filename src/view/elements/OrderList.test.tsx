import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../dev/stand-ins/server/FakeApiServer';
import { createOrder } from '../../../dev/stand-ins/server/sampleData';
import { renderApp } from '../../../dev/testing/renderApp';
import * as orderText from './orderText';

const ORDER = createOrder();

// A render of the list creates a new element for FlashList, and so new props.
const getPendingListProps = () =>
  screen.UNSAFE_root.find(({ props }) => props.data?.[0]?.id === ORDER.id)
    .props;

test('a countdown tick re-renders neither the list nor its rows', async () => {
  jest.useFakeTimers();
  const server = new FakeApiServer();
  server.data.ordersByTab.pending = [ORDER];
  await renderApp(server, 'retailer');
  fireEvent.press(await screen.findByRole('tab', { name: /^Orders/ }));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  const getCountdownLabel = () => screen.getByRole('timer').props['aria-label'];
  const labelBeforeTick = getCountdownLabel();
  const propsBeforeTick = getPendingListProps();
  // Every render of a row counts its order's items.
  const countItems = jest.spyOn(orderText, 'countItems');

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(getCountdownLabel()).not.toBe(labelBeforeTick);
  expect(getPendingListProps()).toBe(propsBeforeTick);
  expect(countItems).not.toHaveBeenCalled();
});
