import type {
  DecimalSeparator,
  ImportField,
  ImportOptions,
  ImportPreview,
} from '../../../shared/api/schema.generated';

/** The props of a component that changes how the file is read. */
export interface OptionsEditorProps {
  preview: ImportPreview;
  isDisabled: boolean;
  onChange: (options: ImportOptions) => void;
}

export interface NumberReading {
  kind: 'thousands' | 'decimals';
  value: number;
  decimalSeparator: DecimalSeparator;
}

/** Assigns a column to `field`, and takes it from any other field. A null `columnIndex` leaves the field out. */
export function assignColumn(
  options: ImportOptions,
  field: ImportField,
  columnIndex: number | null,
): ImportOptions {
  const otherChoices = (options.columns ?? []).filter(
    choice =>
      choice.field !== field &&
      (columnIndex === null || choice.columnIndex !== columnIndex),
  );
  return { ...options, columns: [...otherChoices, { field, columnIndex }] };
}

/** Returns both meanings of a cell such as "$1,800", each with the separator that selects it. */
export function listReadings(cell: string): NumberReading[] {
  const [, whole, separator, fraction] = /(\d+)([.,])(\d{3})/.exec(cell) ?? [];
  const isComma = separator === ',';
  return [
    {
      kind: 'thousands',
      value: Number(whole + fraction),
      decimalSeparator: isComma ? 'point' : 'comma',
    },
    {
      kind: 'decimals',
      value: Number(`${whole}.${fraction}`),
      decimalSeparator: isComma ? 'comma' : 'point',
    },
  ];
}
