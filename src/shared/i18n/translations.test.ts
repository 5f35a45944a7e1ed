import { i18n } from '.';
import { en } from './en';
import { es } from './es';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenTexts(
  texts: object,
  prefix = '',
): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = new Map(flattenTexts(en));
const spanishTexts = new Map(flattenTexts(es));

/** Returns the English keys, with the plural forms that `language` needs. */
function listExpectedKeys(language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishTexts.keys()].flatMap(key =>
    key.endsWith('_one')
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : key,
  );
  return [...new Set(keys)].sort();
}

test.each([
  ['en', englishTexts],
  ['es', spanishTexts],
])('%s has every key and plural form, and no other', (language, texts) => {
  expect([...texts.keys()].sort()).toEqual(listExpectedKeys(language));
});

test('each Spanish text has the placeholders of its English text', () => {
  const mismatchedKeys = [...spanishTexts]
    .filter(([key, text]) => {
      const englishText =
        englishTexts.get(key) ??
        englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ??
        '';
      return (
        listPlaceholders(text).join() !== listPlaceholders(englishText).join()
      );
    })
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});

test.each([
  [0, '0 artículos'],
  [1, '1 artículo'],
  [1_000_000, '1000000 artículos'],
])('a regional locale has the Spanish plural for %i', (count, expected) => {
  expect(i18n.t('orders.itemCount', { count, lng: 'es-MX' })).toBe(expected);
});
