import { resolveLocale } from './locale';

test.each([
  ['system', 'es-MX', 'es-MX'],
  ['system', 'es-419', 'es-419'],
  ['system', 'en-GB', 'en-GB'],
  ['system', 'fr-FR', 'en'],
  ['es', 'es-MX', 'es-MX'],
  ['es', 'en-GB', 'es'],
  ['en', 'es-MX', 'en'],
] as const)(
  'preference %s on a %s device resolves to %s',
  (preference, deviceLocale, expected) => {
    expect(resolveLocale(preference, deviceLocale)).toBe(expected);
  },
);
