import { formatStatusDuration } from './storeText';

test.each([
  ['open', '2027-01-11T22:00', 'Open until 22:00'],
  ['open', '2027-01-12T00:00', 'Open until midnight'],
  ['open', '2027-12-25T00:00', 'Open all day'],
  ['closed', '2027-01-12T08:00', 'Opens tomorrow at 08:00'],
  ['closed', '2027-01-18T09:00', 'Opens Mon, Jan 18 at 09:00'],
  ['closed', undefined, 'No opening hours set'],
  ['paused', '2027-01-12T00:00', 'Paused until midnight'],
  ['paused', undefined, 'Paused until you resume'],
] as const)('%s until %s reads "%s"', (status, statusChangesAt, expected) => {
  const localTimes = { today: '2027-01-11', statusChangesAt };

  expect(formatStatusDuration({ status, localTimes })).toBe(expected);
});
