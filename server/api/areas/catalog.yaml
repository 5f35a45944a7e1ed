paths:
  /products/imports:
    post:
      operationId: createImport
      summary: Uploads a CSV or .xlsx file of at most 50 MiB, and previews its import. No product is written.
      x-roles: [retailer]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The preview, which is kept for 24 hours.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/imports/{id}/options:
    put:
      operationId: setImportOptions
      summary: Previews the uploaded file again with other options.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/Id']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportOptions' } } }
      responses:
        '200':
          description: The preview that replaces the previous one.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/imports/{id}/rows:
    get:
      operationId: listImportRows
      summary: Lists the rows that have one outcome, in file order and 100 at a time.
      x-roles: [retailer]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: outcome, in: query, required: true, schema: { $ref: '#/components/schemas/ImportOutcome' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of rows.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportRowPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/imports/{id}/confirmation:
    post:
      operationId: confirmImport
      summary: Applies a preview in one transaction. A repeated request returns the first result.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/Id']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportConfirmation' } } }
      responses:
        '200':
          description: What was written.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/imports/{id}/progress:
    get:
      operationId: getImportProgress
      summary: Reports how far a running confirmation is.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/Id']
      responses:
        '200':
          description: The progress, which is 0 while it is unknown.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportProgress' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/export:
    get:
      operationId: exportProducts
      summary: Returns every product as a CSV file that imports back unchanged.
      x-roles: [retailer]
      responses:
        '200':
          description: The file, in UTF-8 with a byte-order mark.
          content: { 'text/csv; charset=utf-8': { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ImportField:
      type: string
      enum: [name, sku, price, stock, category, barcode, aisle]
    ImportSource:
      type: string
      enum: [shopify, woocommerce, square, pickbay, spreadsheet]
    DecimalSeparator:
      type: string
      enum: [point, comma]
    ImportOutcome:
      type: string
      description: >
        `recounted` rows differ in stock count, and can also be `changed`.
        `conflicted` rows exist after confirmation: their product changed since the preview, and was kept.
      enum: [added, changed, recounted, skipped, conflicted]
    ImportColumnChoice:
      type: object
      required: [field, columnIndex]
      properties:
        field: { $ref: '#/components/schemas/ImportField' }
        columnIndex: { type: integer, minimum: 0, maximum: 299, nullable: true, description: Null leaves the field out. }
    ImportOptions:
      type: object
      description: Whatever is left out is detected from the file.
      properties:
        sheetName: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        decimalSeparator: { $ref: '#/components/schemas/DecimalSeparator' }
        columns:
          type: array
          maxItems: 7
          items: { $ref: '#/components/schemas/ImportColumnChoice' }
          x-go-type-skip-optional-pointer: true
    ImportColumn:
      type: object
      required: [letter, header, sample]
      properties:
        letter: { type: string, description: 'The column as a spreadsheet names it, such as C.' }
        header: { type: string }
        sample: { type: string, description: The column's first value. }
        field: { $ref: '#/components/schemas/ImportField' }
    ImportAmbiguity:
      type: object
      description: What the options must settle before any row is read.
      required: [code, message]
      properties:
        code: { type: string, enum: [unknown_columns, ambiguous_column, ambiguous_number] }
        message: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
        columnIndexes: { type: array, items: { type: integer }, x-go-type-skip-optional-pointer: true }
        rowNumber: { type: integer, x-go-type-skip-optional-pointer: true }
        value: { type: string, x-go-type-skip-optional-pointer: true }
    ImportCounts:
      type: object
      required: [added, changed, recounted, unchanged, skipped, addedWithoutStock]
      properties:
        added: { type: integer }
        changed: { type: integer }
        recounted: { type: integer }
        unchanged: { type: integer }
        skipped: { type: integer }
        addedWithoutStock: { type: integer, description: Added rows that need the confirmation's startingStockCount. }
    ImportPreview:
      type: object
      required: [id, version, source, currency, sheetNames, options, columns, counts]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, format: int32 }
        source: { $ref: '#/components/schemas/ImportSource' }
        currency: { $ref: '#/components/schemas/Currency' }
        sheetName: { type: string, x-go-type-skip-optional-pointer: true }
        sheetNames: { type: array, items: { type: string }, description: A workbook's visible sheets. }
        options: { $ref: '#/components/schemas/ImportOptions' }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        ambiguity: { $ref: '#/components/schemas/ImportAmbiguity' }
        counts: { $ref: '#/components/schemas/ImportCounts' }
    ImportValues:
      type: object
      properties:
        name: { type: string }
        priceMinor: { type: integer, format: int64 }
        stockCount: { type: integer, format: int32 }
        category: { type: string }
        barcode: { type: string }
        aisle: { type: string }
    ImportReasonCode:
      type: string
      enum:
        - missing_value
        - too_long
        - not_a_number
        - out_of_range
        - too_many_decimals
        - other_currency
        - rounded_code
        - spreadsheet_error
        - too_many_cells
        - duplicate_product
        - ambiguous_product
        - summary_row
        - stock_changed
        - product_deleted
        - sku_taken
    ImportReason:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/ImportReasonCode' }
        field: { $ref: '#/components/schemas/ImportField' }
        value: { type: string, x-go-type-skip-optional-pointer: true }
        firstRowNumber: { type: integer, description: Set on `duplicate_product`., x-go-type-skip-optional-pointer: true }
    ImportRow:
      type: object
      required: [rowNumber, name, sku, values]
      properties:
        rowNumber: { type: integer, description: The row as a spreadsheet numbers it. }
        name: { type: string }
        sku: { type: string }
        productId: { type: string, format: uuid }
        isDraft: { type: boolean, description: The product is added switched off., x-go-type-skip-optional-pointer: true }
        values: { $ref: '#/components/schemas/ImportValues' }
        previousValues: { $ref: '#/components/schemas/ImportValues' }
        reason: { $ref: '#/components/schemas/ImportReason' }
    ImportRowPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        nextCursor: { type: string, nullable: true }
    ImportConfirmation:
      type: object
      required: [version]
      properties:
        version: { type: integer, format: int32, minimum: 1, maximum: 1000000, description: The preview that the retailer saw. }
        replaceStock: { type: boolean, x-go-type-skip-optional-pointer: true }
        startingStockCount: { type: integer, format: int32, minimum: 0, maximum: 1000000 }
    ImportResult:
      type: object
      required: [added, changed, recounted, conflicted]
      properties:
        added: { type: integer }
        changed: { type: integer }
        recounted: { type: integer }
        conflicted: { type: integer }
    ImportProgress:
      type: object
      required: [percent]
      properties:
        percent: { type: integer }
