import { omitUnchanged, toStoreUpdate, type Settings } from './settingsForm';

const SAVED: Settings = {
  pause: { until: undefined },
  busy: null,
  closedToday: false,
  preparationMinutes: 20,
  hours: [{ ranges: [{ close: '18:00', open: '09:00' }], weekday: 1 }],
  specialDates: [],
};

test('a value that is changed back is no change, whatever the order of its keys', () => {
  const hours = [{ weekday: 1, ranges: [{ open: '09:00', close: '18:00' }] }];

  expect(omitUnchanged({ hours, pause: {}, closedToday: true }, SAVED)).toEqual(
    { closedToday: true },
  );
});

test('an update holds only the changed settings', () => {
  expect(toStoreUpdate({ closedToday: true })).toStrictEqual({
    closedToday: true,
  });
});

test('busy mode is sent with its minutes and its end in store time', () => {
  expect(
    toStoreUpdate({ busy: { extraMinutes: 30, until: '2027-01-11T12:00' } }),
  ).toEqual({
    busyMode: true,
    busyExtraMinutes: 30,
    busyUntilLocal: '2027-01-11T12:00',
  });
});

test('switching the pause off sends no resume time', () => {
  expect(toStoreUpdate({ pause: null })).toEqual({ paused: false });
});
