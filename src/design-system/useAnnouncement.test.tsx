import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorText } from './components/ErrorText';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a message that two components show is announced once', () => {
  render(
    <>
      <ErrorText message="Required" />
      <ErrorText message="Required" />
    </>,
  );

  expect(announce.mock.calls).toEqual([['Required']]);
});

test('a message that disappears and returns is announced again', () => {
  render(<ErrorText message="Required" />).unmount();
  render(<ErrorText message="Required" />);

  expect(announce).toHaveBeenCalledTimes(2);
});
