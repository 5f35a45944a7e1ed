import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createOrder } from '../../../dev/stand-ins/server/sampleData';
import '../../shared/i18n';
import { useNewOrderAnnouncement } from './useNewOrderAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const [first, second, third] = ['1001', '1002', '1003'].map(number =>
  createOrder({ number }),
);

beforeEach(() => announce.mockClear());

test('each new order is announced once', () => {
  const { rerender } = renderHook(useNewOrderAnnouncement, {
    initialProps: [first],
  });

  rerender([first]);
  rerender([first, second]);
  rerender([second]);

  expect(announce.mock.calls).toEqual([
    ['New order #1001'],
    ['New order #1002'],
  ]);
});

test('orders that arrive together share one announcement', () => {
  renderHook(useNewOrderAnnouncement, { initialProps: [first, second, third] });

  expect(announce.mock.calls).toEqual([['3 new orders']]);
});
