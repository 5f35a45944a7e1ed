import { findRangeError, getRangeEndingOn } from './dateRange';

test('a range includes its last day and crosses the year', () => {
  expect(getRangeEndingOn('2027-01-03', 7)).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

test.each([
  ['2027-01-01', '2027-01-01', undefined],
  ['2027-01-01', '2028-12-31', undefined],
  ['2027-01-01', '2029-01-01', 'range_too_long'],
  ['2027-01-02', '2027-01-01', 'range_reversed'],
])('the range from %s to %s has the error %s', (from, to, expected) => {
  expect(findRangeError({ from, to })).toBe(expected);
});
