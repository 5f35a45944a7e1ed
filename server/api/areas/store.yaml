paths:
  /store:
    get:
      operationId: getStore
      summary: Returns the store with its current status.
      x-roles: [retailer]
      responses: &storeResponses
        '200':
          description: The store.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/Error' }
  /marketplace/stores:
    post:
      operationId: createStore
      summary: Creates a store and its retailer's account.
      x-roles: [marketplace]
      parameters: [$ref: '#/components/parameters/RequiredIdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewStore' } } }
      responses:
        '201':
          description: The store.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/Error' }
  /marketplace/stores/{id}:
    get:
      operationId: getMarketplaceStore
      summary: Returns a store with its current status.
      x-roles: [marketplace]
      parameters: [$ref: '#/components/parameters/Id']
      responses: *storeResponses
components:
  schemas:
    StoreStatus: { type: string, enum: [open, busy, paused, closed] }
    Store:
      type: object
      required:
        [id, name, timezone, currency, feeBasisPoints, status, acceptingOrders, statusChangesAt, paused, pausedUntil,
         busyMode, busyExtraMinutes, busyUntil, closedToday, preparationMinutes, estimatedMinutes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        feeBasisPoints: { type: integer, format: int32 }
        status: { $ref: '#/components/schemas/StoreStatus' }
        acceptingOrders: { type: boolean }
        statusChangesAt: { type: string, format: date-time, nullable: true, description: Null when no change is scheduled. }
        paused: { type: boolean }
        pausedUntil: { type: string, format: date-time, nullable: true }
        busyMode: { type: boolean }
        busyExtraMinutes: { type: integer, format: int32 }
        busyUntil: { type: string, format: date-time, nullable: true }
        closedToday: { type: boolean }
        preparationMinutes: { type: integer, format: int32 }
        estimatedMinutes: { type: integer, format: int32, description: preparationMinutes plus the busy minutes in force. }
    TimeRange:
      type: object
      required: [open, close]
      properties:
        open: { type: string, description: 'HH:MM in store time, included.' }
        close: { type: string, description: 'HH:MM in store time, excluded; 24:00 is allowed.' }
    OpeningHours:
      type: object
      required: [weekday, ranges]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        ranges: { type: array, maxItems: 2, items: { $ref: '#/components/schemas/TimeRange' } }
    NewStore:
      type: object
      required: [name, timezone, currency, feeBasisPoints, retailerName, retailerEmail]
      properties:
        name: { type: string, pattern: '\S', maxLength: 120 }
        timezone: { type: string, maxLength: 64, description: IANA name. }
        currency: { type: string, minLength: 3, maxLength: 3, description: ISO 4217 code. }
        feeBasisPoints: { type: integer, format: int32, minimum: 0, maximum: 10000 }
        retailerName: { type: string, pattern: '\S', maxLength: 120 }
        retailerEmail: { type: string, maxLength: 320 }
