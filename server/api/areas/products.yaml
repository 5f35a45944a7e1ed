paths:
  /products:
    get:
      operationId: listProductChanges
      summary: Lists the products that changed after a revision, oldest change first.
      description: >
        Without sinceRevision it lists every product. A sinceRevision that the store has not reached,
        as after a restore from backup, is refused with 409 `revision_unknown`.
      x-roles: [retailer]
      parameters:
        - name: sinceRevision
          in: query
          description: The revision of the last page of the previous fetch.
          schema: { type: integer, format: int64, minimum: 0, maximum: 9007199254740991 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/ProductLimit'
      responses:
        '200':
          description: One page of changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductChangePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProduct
      summary: Adds a product.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewProduct' } } }
      responses:
        '201':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    get:
      operationId: getProduct
      summary: Returns one product.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/Id']
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProduct
      summary: Changes the fields that the body has.
      description: A stock count other than expectedStockCount refuses the whole change with 409 `stock_changed`.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/Id', $ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductUpdate' } } }
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProduct
      summary: Deletes a product. Its orders do not change.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/Id', $ref: '#/components/parameters/IdempotencyKey']
      responses:
        '204': { description: The product is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /products/availability:
    post:
      operationId: setProductAvailability
      summary: Switches several products on or off together.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AvailabilityRequest' } } }
      responses:
        '200':
          description: How many products were switched.
          content: { application/json: { schema: { $ref: '#/components/schemas/AvailabilityResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}/photo:
    put:
      operationId: setProductPhoto
      summary: Sets the product's photo from a JPEG, PNG or WebP of at most 15 MiB and 50 megapixels.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/Id']
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary, maxLength: 15728640 }
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeProductPhoto
      summary: Removes the product's photo.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/Id']
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns a product photo. It needs no token, because the marketplace shows photos to customers.
      x-roles: [anonymous]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: The photo, which never changes.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /marketplace/stores/{id}/products:
    get:
      operationId: listMarketplaceProducts
      summary: Lists a store's catalogue.
      x-roles: [marketplace]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/ProductLimit'
      responses:
        '200':
          description: One page of products.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductPage' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ProductLimit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 5000, default: 1000 }
  schemas:
    Product:
      type: object
      required: [id, storeId, name, sku, priceMinor, currency, stockCount, available, category, revision, updatedAt]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        priceMinor: { type: integer, format: int64 }
        currency: { type: string }
        stockCount: { type: integer, format: int32 }
        available: { type: boolean }
        unavailableUntil: { type: string, format: date-time, description: Set while the product is off until tomorrow. }
        category: { type: string }
        barcode: { type: string, x-go-type-skip-optional-pointer: true }
        aisle: { type: string, x-go-type-skip-optional-pointer: true }
        photoId: { type: string, format: uuid }
        revision: { type: integer, format: int64, description: The store's revision at the last change. }
        updatedAt: { type: string, format: date-time }
    NewProduct:
      type: object
      required: [name, sku, priceMinor, stockCount, category]
      properties:
        name: { type: string, pattern: '\S', maxLength: 120 }
        sku: { type: string, pattern: '\S', maxLength: 120 }
        priceMinor: { type: integer, format: int64, minimum: 1, maximum: 1000000000 }
        stockCount: { type: integer, format: int32, minimum: 0, maximum: 1000000 }
        category: { type: string, maxLength: 120 }
        barcode: { type: string, maxLength: 64, x-go-type-skip-optional-pointer: true }
        aisle: { type: string, maxLength: 40, x-go-type-skip-optional-pointer: true }
    ProductUpdate:
      type: object
      properties:
        name: { type: string, pattern: '\S', maxLength: 120 }
        sku: { type: string, pattern: '\S', maxLength: 120 }
        priceMinor: { type: integer, format: int64, minimum: 1, maximum: 1000000000 }
        stockCount: { type: integer, format: int32, minimum: 0, maximum: 1000000 }
        expectedStockCount:
          { type: integer, format: int32, minimum: 0, maximum: 2147483647, description: Required with stockCount. }
        available: { type: boolean }
        category: { type: string, maxLength: 120 }
        barcode: { type: string, maxLength: 64 }
        aisle: { type: string, maxLength: 40 }
    Availability:
      type: string
      enum: [available, unavailable, unavailable_until_tomorrow]
    AvailabilityRequest:
      type: object
      required: [productIds, availability]
      properties:
        productIds: { type: array, minItems: 1, maxItems: 5000, items: { type: string, format: uuid } }
        availability: { $ref: '#/components/schemas/Availability' }
    AvailabilityResult:
      type: object
      required: [switchedCount]
      properties:
        switchedCount:
          type: integer
          format: int64
          description: Excludes products that do not exist and, when switching on, those without stock.
    PhotoSize:
      type: string
      description: The longer side is at most 1200 pixels for `full`, the default, and 256 for `thumbnail`.
      enum: [full, thumbnail]
    ProductChangePage:
      type: object
      required: [items, deletedIds, revision, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        deletedIds: { type: array, items: { type: string, format: uuid } }
        revision: { type: integer, format: int64, description: On the last page it is the next sinceRevision. }
        nextCursor: { type: string, nullable: true }
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        nextCursor: { type: string, nullable: true }
