import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import type { DateTimeDialogProps } from '../shared/services/DateTimePickerService';
import { AndroidDialog } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function openDialog(mode: DateTimeDialogProps['mode'], initialValue: string) {
  const open = jest.mocked(DateTimePickerAndroid.open).mockClear();
  const props = {
    mode,
    initialValue,
    title: 'Opens',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  const { rerender } = render(<AndroidDialog {...props} />);
  const [options] = open.mock.calls[0];
  const pickDate = (date: Date) =>
    options.onValueChange?.(
      { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
      date,
    );
  return { props, options, pickDate, rerender };
}

test('a wall-clock time is shown in UTC, whatever the phone’s timezone', () => {
  expect(openDialog('time', '09:30').options).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T09:30:00Z'),
  });
});

test.each([
  ['time', '09:30', '23:05'],
  ['date', '2027-01-11', '2027-12-25'],
] as const)(
  'a picked %s is returned as text',
  (mode, initialValue, expected) => {
    const { props, pickDate } = openDialog(mode, initialValue);

    pickDate(new Date('2027-12-25T23:05:00Z'));

    expect(props.onConfirm).toHaveBeenCalledWith(expected);
  },
);

test('dismissing the dialog cancels', () => {
  const { props, options } = openDialog('time', '09:30');

  options.onDismiss?.();

  expect(props.onCancel).toHaveBeenCalled();
});

test('a re-render does not open a second dialog', () => {
  const { props, rerender } = openDialog('time', '09:30');

  rerender(<AndroidDialog {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
