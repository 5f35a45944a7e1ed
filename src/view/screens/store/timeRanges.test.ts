import { appendRange, canAppendRange } from './timeRanges';

test('a second range starts after the first', () => {
  expect(appendRange([{ open: '09:00', close: '13:00' }])[1]).toEqual({
    open: '14:00',
    close: '17:00',
  });
});

test('a day with one range can get another', () => {
  expect(canAppendRange([{ open: '00:00', close: '13:00' }])).toBe(true);
});

test('a day that is open from midnight to midnight has no room for a range', () => {
  expect(canAppendRange([{ open: '00:00', close: '24:00' }])).toBe(false);
});
