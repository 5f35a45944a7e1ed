import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../dev/stand-ins/server/FakeApiServer';
import { createOrder } from '../../../dev/stand-ins/server/sampleData';
import { renderApp } from '../../../dev/testing/renderApp';
import { OrderList } from './OrderList';
import * as orderText from './orderText';

// A render of the list creates a new element for FlashList, and so new props.
const getListProps = () =>
  screen
    .UNSAFE_getByType(OrderList)
    .children.map(child => (typeof child === 'string' ? child : child.props));

test('a countdown tick re-renders neither the list nor its rows', async () => {
  jest.useFakeTimers();
  const server = new FakeApiServer();
  server.data.ordersByTab.pending = [createOrder()];
  await renderApp(server, 'retailer');
  fireEvent.press(await screen.findByRole('tab', { name: /^Orders/ }));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  const getCountdownLabel = () => screen.getByRole('timer').props['aria-label'];
  const labelBeforeTick = getCountdownLabel();
  const [propsBeforeTick] = getListProps();
  // Every render of a row counts its order's items.
  const countItems = jest.spyOn(orderText, 'countItems');

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(getCountdownLabel()).not.toBe(labelBeforeTick);
  expect(getListProps()[0]).toBe(propsBeforeTick);
  expect(countItems).not.toHaveBeenCalled();
});
