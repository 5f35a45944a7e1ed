import { createFormatters } from './formatters';

test.each([
  ['CLP', 0, 1000, 'CLP 1,000'],
  ['JOD', 3, 20000, 'JOD 20.000'],
  ['USD', 2, 1999, '$19.99'],
  ['USD', 2, 100005, '$1,000.05'],
  ['USD', 2, -371, '−$3.71'],
])(
  'formats %s with %i decimals: %i minor is %s',
  (code, digits, amountMinor, expected) => {
    const { formatMoney } = createFormatters('en', 'UTC', { code, digits });

    expect(formatMoney(amountMinor).replace('\u00a0', ' ')).toBe(expected);
  },
);

test('formats a time in the timezone of the store', () => {
  const { formatTime } = createFormatters('en', 'America/Chicago', {
    code: 'USD',
    digits: 2,
  });

  expect(formatTime('2027-01-01T01:50:00Z')).toBe('19:50');
});
