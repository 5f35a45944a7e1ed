/** Returns the form in which codes are compared. UPC-A, EAN-13 and GTIN-14 differ only in leading zeros. */
function normalizeCode(code: string): string {
  const trimmed = code.trim().toLowerCase();
  return /^\d{12,14}$/.test(trimmed) ? trimmed.padStart(14, '0') : trimmed;
}

/** Reports whether a scanned or typed `code` is the product's barcode or SKU. */
export function matchesCode(
  product: { sku: string; barcode?: string },
  code: string,
): boolean {
  const expected = normalizeCode(code);
  return (
    expected !== '' &&
    [product.barcode ?? '', product.sku].some(
      candidate => normalizeCode(candidate) === expected,
    )
  );
}
