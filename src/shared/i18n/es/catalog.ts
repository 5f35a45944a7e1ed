export const catalog = {
  title: 'Importar y exportar',
  chooseFile: 'Elegir archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  unreadableFile:
    'No pudimos abrir el archivo. Guárdalo en este teléfono y elígelo de nuevo.',
  start: {
    heading: 'Trae todo tu catálogo',
    message:
      'Elige un archivo CSV o Excel. Verás cada cambio antes de guardar.',
    sourcesTitle: 'Archivos que sirven',
    shopTitle: 'Shopify, WooCommerce o Square',
    shopMessage: 'La exportación de productos, tal como la descargaste',
    spreadsheetTitle: 'Tu hoja de cálculo',
    spreadsheetMessage:
      'Nombre y precio. SKU, stock, categoría, código de barras y pasillo son opcionales.',
    updateTitle: 'Un cambio de precios o stock',
    updateMessage: 'El SKU y las columnas que cambian. Lo demás queda igual.',
  },
  export: {
    title: 'Exportar',
    action: 'Exportar productos',
    message: 'Un CSV que puedes editar y volver a importar',
    fileName: 'productos.csv',
  },
  progress: {
    uploading: 'Subiendo tu archivo',
    checking: 'Revisando cada fila',
    saving: 'Guardando tus productos',
    percent: '{{percent}}%',
    uploadMessage: 'No se guarda nada hasta que confirmes.',
    savingMessage: 'Se guarda todo o no se guarda nada.',
  },
  sources: {
    shopify: 'Archivo de Shopify',
    woocommerce: 'Archivo de WooCommerce',
    square: 'Archivo de Square',
    pickbay: 'Archivo de Pickbay',
    spreadsheet: 'Hoja de cálculo',
  },
  fields: {
    name: 'Nombre',
    sku: 'SKU',
    price: 'Precio',
    stock: 'Stock',
    category: 'Categoría',
    barcode: 'Código de barras',
    aisle: 'Pasillo',
  },
  outcomes: {
    added: 'Nuevos',
    changed: 'Cambios',
    recounted: 'Stock',
    skipped: 'Omitidos',
  },
  outcomeTitles: {
    added: 'Productos nuevos',
    changed: 'Productos con cambios',
    recounted: 'Stock distinto',
    skipped: 'Filas omitidas',
    conflicted: 'Quedaron como estaban',
  },
  preview: {
    title: 'Revisa los cambios',
    notSaved: 'Aún no se guardó nada.',
    unchanged_one: '{{count, number}} producto ya está al día.',
    unchanged_many: '{{count, number}} productos ya están al día.',
    unchanged_other: '{{count, number}} productos ya están al día.',
    nothingToImport: 'No hay nada que añadir ni cambiar.',
    confirm: 'Importar productos',
    seeAll: 'Ver todo ({{count, number}})',
    replaceStock: 'Reemplazar el stock',
    replaceStockMessage_one:
      '{{count, number}} producto tiene otro stock. No lo actives si vendiste algo después de crear el archivo.',
    replaceStockMessage_many:
      '{{count, number}} productos tienen otro stock. No lo actives si vendiste algo después de crear el archivo.',
    replaceStockMessage_other:
      '{{count, number}} productos tienen otro stock. No lo actives si vendiste algo después de crear el archivo.',
    startingCount: 'Stock inicial',
    startingCountHint_one:
      'Para {{count, number}} producto nuevo sin cantidad. Con 0 empieza desactivado.',
    startingCountHint_many:
      'Para {{count, number}} productos nuevos sin cantidad. Con 0 empiezan desactivados.',
    startingCountHint_other:
      'Para {{count, number}} productos nuevos sin cantidad. Con 0 empiezan desactivados.',
    startingCountError:
      'Escribe un número entero, de 0 a un millón, para los productos nuevos sin cantidad.',
  },
  columns: {
    title: 'Columnas',
    summary: '{{matched}} de {{total}} en uso',
    untitled: 'Columna {{letter}}',
    sample: 'Por ejemplo: {{sample}}',
    empty: 'Sin valores',
    notImported: 'No se importa',
    sheetTitle: 'Columna para {{field}}',
    leaveOut: 'No importar',
    sheet: 'Hoja',
    decimalSeparator: 'Los precios se escriben así',
    point: '1,234.56',
    comma: '1.234,56',
  },
  ambiguity: {
    unknownTitle: '¿Qué hay en cada columna?',
    unknownMessage:
      'No reconocimos tus encabezados. Elige el nombre o el SKU, y al menos otro dato.',
    columnTitle: '¿Qué columna es {{field}}?',
    columnMessage: 'Tu archivo tiene más de una. Elige la de esta tienda.',
    numberTitle: '¿Qué significa «{{value}}»?',
    numberMessage:
      '{{field}} de la fila {{rowNumber}} se puede leer de dos formas. Tu respuesta vale para todo el archivo.',
    thousands: 'Lleva separador de miles',
    decimals: 'Lleva decimales',
    reading: 'Leer como {{number}}',
  },
  row: {
    caption: 'Fila {{rowNumber}}',
    captionWithSku: 'Fila {{rowNumber}} · SKU {{sku}}',
    unnamed: 'Sin nombre',
    stock: '{{count, number}} en stock',
    noStock: 'Sin cantidad',
    draft: 'Se añade desactivado, como en tu archivo',
    change: '{{field}}: {{previous}} → {{next}}',
    emptyValue: 'vacío',
  },
  reasons: {
    missing_value: '{{field}}: falta, y un producto nuevo necesita este dato.',
    too_long: '{{field}}: el texto es demasiado largo.',
    not_a_number: '{{field}}: «{{value}}» no es un número.',
    out_of_range: '{{field}}: «{{value}}» es demasiado bajo o alto.',
    too_many_decimals: '{{field}}: «{{value}}» tiene demasiados decimales.',
    other_currency: '{{field}}: «{{value}}» no está en la moneda de tu tienda.',
    rounded_code:
      '{{field}}: la hoja de cálculo acortó «{{value}}». Da formato de texto a esa columna y escríbelo de nuevo.',
    spreadsheet_error: '{{field}}: contiene el error de fórmula {{value}}.',
    too_many_cells:
      'Tiene más celdas que el encabezado. Pon entre comillas los valores que lleven coma.',
    duplicate_product:
      'El mismo producto ya está en la fila {{firstRowNumber}}.',
    ambiguous_product: 'Coincide con varios de tus productos. Añade su SKU.',
    summary_row: 'Parece un total, no un producto.',
    stock_changed:
      'Su stock cambió a {{value}} tras la vista previa, así que dejamos esa cantidad.',
    product_deleted: 'Se eliminó tras la vista previa.',
    sku_taken: 'Se añadió un producto con este SKU tras la vista previa.',
  },
  result: {
    title: 'Importación lista',
    heading: 'Tus productos están guardados',
    added: 'Añadidos',
    changed: 'Cambiados',
    recounted: 'Stock nuevo',
    viewProducts: 'Ver productos',
  },
};

export const catalogErrors = {
  import_too_large:
    'El archivo pesa más de {{limit}} MB. Divídelo e importa cada parte.',
  import_too_many_rows:
    'El archivo tiene más de {{limit, number}} filas, el máximo para una tienda.',
  import_too_many_columns:
    'El archivo tiene más de {{limit}} columnas. Borra las que no necesites.',
  import_product_limit:
    'Una tienda admite {{limit, number}} productos, y con este archivo la tuya tendría más.',
  import_empty: 'No encontramos productos en el archivo.',
  import_unsupported_file:
    'No podemos leer este tipo de archivo. Guárdalo como CSV o .xlsx, sin contraseña.',
  import_not_utf8:
    'No podemos leer las letras del archivo. Guárdalo como «CSV UTF-8» o .xlsx y elígelo de nuevo.',
  import_unmatched_quote:
    'La fila {{rowNumber}} tiene comillas mal puestas. Corrígela y elige el archivo de nuevo.',
  import_duplicate_sku:
    'Dos SKU solo se distinguen por las mayúsculas. Cambia uno y elige el archivo de nuevo.',
  import_ambiguous: 'Primero responde a la pregunta sobre tu archivo.',
  import_expired: 'La vista previa venció. Elige el archivo de nuevo.',
  import_outdated:
    'La vista previa ya no está al día. Elige el archivo de nuevo.',
  import_confirmed: 'Este archivo ya se importó.',
};
