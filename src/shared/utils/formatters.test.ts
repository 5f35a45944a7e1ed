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

test.each([
  ['es-ES', 'EUR', '12.345,05 €'],
  ['es-MX', 'MXN', '$12,345.05'],
  ['en-GB', 'GBP', '£12,345.05'],
])('formats money for %s', (locale, code, expected) => {
  const { formatMoney } = createFormatters(locale, 'UTC', { code, digits: 2 });

  expect(formatMoney(1_234_505).replace('\u00a0', ' ')).toBe(expected);
});

test.each([
  ['en-US', 'Jan 5'],
  ['en-GB', '5 Jan'],
  ['es-ES', '5 ene'],
])('formats a date for %s', (locale, expected) => {
  const { formatDate } = createFormatters(locale, 'UTC', {
    code: 'USD',
    digits: 2,
  });

  expect(formatDate('2027-01-05T12:00:00Z')).toBe(expected);
});
