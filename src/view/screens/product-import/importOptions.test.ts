import { assignColumn, listReadings } from './importOptions';

test('assigning a column takes it from the field that had it', () => {
  const options = assignColumn({}, 'name', 0);
  expect(assignColumn(options, 'sku', 0).columns).toEqual([
    { field: 'sku', columnIndex: 0 },
  ]);
});

test('several fields can be left out', () => {
  const options = assignColumn({}, 'stock', null);
  expect(assignColumn(options, 'aisle', null).columns).toEqual([
    { field: 'stock', columnIndex: null },
    { field: 'aisle', columnIndex: null },
  ]);
});

test('a comma marks thousands where the decimal separator is a point', () => {
  expect(listReadings('$1,800')).toEqual([
    { kind: 'thousands', value: 1800, decimalSeparator: 'point' },
    { kind: 'decimals', value: 1.8, decimalSeparator: 'comma' },
  ]);
});

test('a point marks thousands where the decimal separator is a comma', () => {
  expect(listReadings('12.345')).toEqual([
    { kind: 'thousands', value: 12345, decimalSeparator: 'comma' },
    { kind: 'decimals', value: 12.345, decimalSeparator: 'point' },
  ]);
});
