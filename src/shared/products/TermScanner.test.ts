import { TermScanner } from './TermScanner';

function listMatches(terms: string[], substring: string): string[] {
  const matches: string[] = [];
  new TermScanner(new Map(terms.map(term => [term, term]))).forEachMatch(
    substring,
    (term, position) => matches.push(`${term}: ${position}`),
  );
  return matches;
}

test('reports the position of the substring in each term', () => {
  expect(listMatches(['oats', 'rye', 'goat', 'oat'], 'oat')).toEqual([
    'oats: prefix',
    'goat: infix',
    'oat: exact',
  ]);
});

test('reports a term once, by its first occurrence', () => {
  expect(listMatches(['cocoa'], 'co')).toEqual(['cocoa: prefix']);
});

test('finds no substring that spans two terms', () => {
  expect(listMatches(['oat', 'milk'], 'tm')).toEqual([]);
});
