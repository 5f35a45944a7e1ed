/** The contract's bounds on a product's numbers. */
export const MAX_PRICE_MINOR = 1_000_000_000;
export const MAX_STOCK_COUNT = 1_000_000;

/** Returns the minor units of a price with a decimal point or comma, or null. "1,800" is null unless `digits` is 3. */
export function parsePrice(text: string, digits: number): number | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim());
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole + fraction === '' || fraction.length > digits) {
    return null;
  }
  return Number(whole + fraction.padEnd(digits, '0'));
}

/** Returns the text that parsePrice reads back as `amountMinor`. */
export function formatPriceInput(
  amountMinor: number,
  digits: number,
  locale: string,
): string {
  const separator = (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
  const text = String(amountMinor).padStart(digits + 1, '0');
  return digits === 0
    ? text
    : `${text.slice(0, -digits)}${separator}${text.slice(-digits)}`;
}

/** Returns a whole number from 0 to MAX_STOCK_COUNT, or null. */
export function parseStockCount(text: string): number | null {
  return /^\d+$/.test(text.trim()) && Number(text) <= MAX_STOCK_COUNT
    ? Number(text)
    : null;
}
