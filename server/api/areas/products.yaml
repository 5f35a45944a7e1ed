paths:
  /products:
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
      required: [id, storeId, name, sku, priceMinor, currency, stockCount, available, category, updatedAt]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        priceMinor: { type: integer, format: int64 }
        currency: { type: string }
        stockCount: { type: integer, format: int32 }
        available: { type: boolean }
        category: { type: string }
        barcode: { type: string, x-go-type-skip-optional-pointer: true }
        aisle: { type: string, x-go-type-skip-optional-pointer: true }
        photoId: { type: string, format: uuid }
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
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        nextCursor: { type: string, nullable: true }
