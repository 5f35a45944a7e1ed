import { addHours, formatCalendarDate, getNextOccurrence } from './wallClock';

test('a time still to come occurs today', () => {
  expect(getNextOccurrence('10:30', '2027-12-31', '10:00')).toBe(
    '2027-12-31T10:30',
  );
});

test('a time that has passed occurs tomorrow', () => {
  expect(getNextOccurrence('08:00', '2027-12-31', '21:00')).toBe(
    '2028-01-01T08:00',
  );
});

test('adding hours stops at 24:00', () => {
  expect(addHours('22:30', 3)).toBe('24:00');
});

test('a calendar date is formatted with its weekday', () => {
  expect(formatCalendarDate('2027-01-01', 'en')).toBe('Fri, Jan 1');
});
