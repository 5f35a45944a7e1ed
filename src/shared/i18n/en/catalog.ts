export const catalog = {
  title: 'Import and export',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  unreadableFile:
    'We couldn’t open that file. Save it to this phone, then choose it again.',
  start: {
    heading: 'Bring in your whole catalogue',
    message:
      'Choose a CSV or Excel file. You’ll see every change before anything is saved.',
    sourcesTitle: 'Files that work',
    shopTitle: 'Shopify, WooCommerce or Square',
    shopMessage: 'The product export, just as you downloaded it',
    spreadsheetTitle: 'Your own spreadsheet',
    spreadsheetMessage:
      'Name and price. SKU, stock, category, barcode and aisle are optional.',
    updateTitle: 'A price or stock update',
    updateMessage: 'SKU and the columns to change. The rest stays as it is.',
  },
  export: {
    title: 'Export',
    action: 'Export products',
    message: 'A CSV file that you can edit and import again',
    fileName: 'products.csv',
  },
  progress: {
    uploading: 'Uploading your file',
    checking: 'Checking every row',
    saving: 'Saving your products',
    percent: '{{percent}}%',
    uploadMessage: 'Nothing is saved until you confirm.',
    savingMessage: 'Everything is saved together, or nothing is.',
  },
  sources: {
    shopify: 'Shopify export',
    woocommerce: 'WooCommerce export',
    square: 'Square export',
    pickbay: 'Pickbay export',
    spreadsheet: 'Spreadsheet',
  },
  fields: {
    name: 'Name',
    sku: 'SKU',
    price: 'Price',
    stock: 'Stock',
    category: 'Category',
    barcode: 'Barcode',
    aisle: 'Aisle',
  },
  outcomes: {
    added: 'New',
    changed: 'Changed',
    recounted: 'Stock',
    skipped: 'Skipped',
  },
  outcomeTitles: {
    added: 'New products',
    changed: 'Changed products',
    recounted: 'Different stock counts',
    skipped: 'Skipped rows',
    conflicted: 'Kept as they were',
  },
  preview: {
    title: 'Check your import',
    notSaved: 'Nothing is saved yet.',
    unchanged_one: '{{count, number}} product is already up to date.',
    unchanged_other: '{{count, number}} products are already up to date.',
    nothingToImport: 'There is nothing to add or change.',
    confirm: 'Import products',
    seeAll: 'See all {{count, number}}',
    replaceStock: 'Replace stock counts',
    replaceStockMessage_one:
      '{{count, number}} count differs. Leave this off if you’ve sold stock since the file was made.',
    replaceStockMessage_other:
      '{{count, number}} counts differ. Leave this off if you’ve sold stock since the file was made.',
    startingCount: 'Starting stock count',
    startingCountHint_one:
      'For {{count, number}} new product without a count. With 0 it starts switched off.',
    startingCountHint_other:
      'For {{count, number}} new products without a count. With 0 they start switched off.',
    startingCountError:
      'Enter a whole number, from 0 to 1,000,000, for new products without a count.',
  },
  columns: {
    title: 'Columns',
    summary: '{{matched}} of {{total}} in use',
    untitled: 'Column {{letter}}',
    sample: 'For example: {{sample}}',
    empty: 'No values',
    notImported: 'Not imported',
    sheetTitle: 'Column for {{field}}',
    leaveOut: 'Don’t import this',
    sheet: 'Sheet',
    decimalSeparator: 'Prices are written like',
    point: '1,234.56',
    comma: '1.234,56',
  },
  ambiguity: {
    unknownTitle: 'Which column is which?',
    unknownMessage:
      'We didn’t recognise your headings. Choose the name or SKU, and at least one more.',
    columnTitle: 'Which column is for {{field}}?',
    columnMessage:
      'Your file has more than one. Choose the one for this store.',
    numberTitle: 'What does “{{value}}” mean?',
    numberMessage:
      '{{field}} in row {{rowNumber}} can be read in two ways. Your answer applies to the whole file.',
    thousands: 'It has a thousands separator',
    decimals: 'It has decimals',
    reading: 'Read it as {{number}}',
  },
  row: {
    caption: 'Row {{rowNumber}}',
    captionWithSku: 'Row {{rowNumber}} · SKU {{sku}}',
    unnamed: 'No name',
    stock: '{{count, number}} in stock',
    noStock: 'No count',
    draft: 'Added switched off, as in your file',
    change: '{{field}}: {{previous}} → {{next}}',
    emptyValue: 'none',
  },
  reasons: {
    missing_value: '{{field}} is empty, and a new product needs it.',
    too_long: '{{field}} is too long.',
    not_a_number: '{{field}} “{{value}}” isn’t a number.',
    out_of_range: '{{field}} “{{value}}” is too low or too high.',
    too_many_decimals: '{{field}} “{{value}}” has too many decimals.',
    other_currency: '{{field}} “{{value}}” isn’t in your store’s currency.',
    rounded_code:
      '{{field}} “{{value}}” was shortened by a spreadsheet. Format that column as text and enter it again.',
    spreadsheet_error: '{{field}} holds the formula error {{value}}.',
    too_many_cells:
      'It has more cells than the heading row. Put quotes around values that contain a comma.',
    duplicate_product: 'The same product is already in row {{firstRowNumber}}.',
    ambiguous_product: 'Several of your products match. Add its SKU.',
    summary_row: 'This looks like a total, not a product.',
    stock_changed:
      'Its stock changed to {{value}} after the preview, so we kept that count.',
    product_deleted: 'It was deleted after the preview.',
    sku_taken: 'A product with this SKU was added after the preview.',
  },
  result: {
    title: 'Import finished',
    heading: 'Your products are saved',
    added: 'Added',
    changed: 'Changed',
    recounted: 'Counts replaced',
    viewProducts: 'View products',
  },
};

export const catalogErrors = {
  import_too_large:
    'This file is larger than {{limit}} MB. Split it and import each part.',
  import_too_many_rows:
    'This file has more than {{limit, number}} rows, which is the most that a store can hold.',
  import_too_many_columns:
    'This file has more than {{limit}} columns. Delete those you don’t need.',
  import_product_limit:
    'A store can hold {{limit, number}} products, and this file would take yours past that.',
  import_empty: 'We found no products in this file.',
  import_unsupported_file:
    'We can’t read this kind of file. Save it as CSV or .xlsx, without a password.',
  import_not_utf8:
    'We can’t read the letters in this file. Save it as “CSV UTF-8” or .xlsx, then choose it again.',
  import_unmatched_quote:
    'Row {{rowNumber}} has a quotation mark out of place. Fix it, then choose the file again.',
  import_duplicate_sku:
    'Two SKUs differ only in capital letters. Change one, then choose the file again.',
  import_ambiguous: 'Answer the question about your file first.',
  import_expired: 'This preview has expired. Choose the file again.',
  import_outdated: 'This preview is out of date. Choose the file again.',
  import_confirmed: 'This file has already been imported.',
};
