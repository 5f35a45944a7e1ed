import { formatPriceInput, parsePrice, parseStockCount } from './productInput';

test.each([
  ['1,50', 2, 150],
  ['1.50', 2, 150],
  [' 1.5 ', 2, 150],
  [',5', 2, 50],
  ['19.99', 2, 1999],
  ['1000', 0, 1000],
  ['20,125', 3, 20125],
  ['1,800', 2, null],
  ['1.000', 0, null],
  ['1.234,56', 2, null],
  ['-1', 2, null],
  ['1e3', 2, null],
  ['.', 2, null],
])('parses the price "%s" with %d decimals as %p', (text, digits, expected) => {
  expect(parsePrice(text, digits)).toBe(expected);
});

test.each([
  [5, 2, '0.05'],
  [1000, 0, '1000'],
  [20000, 3, '20.000'],
])('formats %d with %d decimals as "%s"', (amountMinor, digits, expected) => {
  expect(formatPriceInput(amountMinor, digits, 'en')).toBe(expected);
});

test('formats a price with the decimal comma of es-ES', () => {
  expect(formatPriceInput(123456, 2, 'es-ES')).toBe('1234,56');
});

test.each([
  ['0', 0],
  ['012', 12],
  ['', null],
  ['1.5', null],
  ['-5', null],
  ['1000001', null],
])('parses the stock count "%s" as %p', (text, expected) => {
  expect(parseStockCount(text)).toBe(expected);
});
