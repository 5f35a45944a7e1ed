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
    patch:
      operationId: updateStore
      summary: Saves the given settings, hours and special dates, all or nothing.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StoreUpdate' } } }
      responses: *storeResponses
  /hours:
    get:
      operationId: getHours
      summary: Returns the hours of all seven weekdays, and the special dates from today on.
      x-roles: [retailer]
      responses: &hoursResponses
        '200':
          description: The hours.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoreHours' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceHours
      summary: Replaces the weekly hours, and the special dates if they are given.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HoursUpdate' } } }
      responses: *hoursResponses
  /marketplace/stores:
    get:
      operationId: listMarketplaceStores
      summary: Lists the stores that are taking orders now, oldest first.
      x-roles: [marketplace]
      parameters: [$ref: '#/components/parameters/Cursor', $ref: '#/components/parameters/Limit']
      responses:
        '200':
          description: One page of stores.
          content: { application/json: { schema: { $ref: '#/components/schemas/StorePage' } } }
        default: { $ref: '#/components/responses/Error' }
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
         busyMode, busyExtraMinutes, busyUntil, closedToday, preparationMinutes, estimatedMinutes, localTimes]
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
        localTimes: { $ref: '#/components/schemas/StoreLocalTimes' }
    StoreLocalTimes:
      type: object
      description: The store's date, and its instants as YYYY-MM-DDTHH:MM in store time. An instant that is null is absent.
      required: [today]
      properties:
        today: { type: string, format: date }
        statusChangesAt: { type: string }
        pausedUntil: { type: string }
        busyUntil: { type: string }
    StorePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Store' } }
        nextCursor: { type: string, nullable: true }
    StoreUpdate:
      type: object
      description: >
        An absent field keeps its value. `paused` replaces the whole pause and `busyMode` the whole busy mode:
        each takes at most one of its three end fields, and lasts until it is switched off if it has none.
      properties:
        paused: { type: boolean }
        pausedUntil: { type: string, format: date-time, nullable: true }
        pausedUntilLocal: { $ref: '#/components/schemas/LocalDateTime' }
        pausedForMinutes: { $ref: '#/components/schemas/DurationMinutes' }
        busyMode: { type: boolean }
        busyExtraMinutes: { type: integer, format: int32, minimum: 0, maximum: 30, description: '10, 20 or 30 when busyMode is true.' }
        busyUntil: { type: string, format: date-time, nullable: true }
        busyUntilLocal: { $ref: '#/components/schemas/LocalDateTime' }
        busyForMinutes: { $ref: '#/components/schemas/DurationMinutes' }
        closedToday: { type: boolean }
        preparationMinutes: { type: integer, format: int32, minimum: 5, maximum: 240 }
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        specialDates: { $ref: '#/components/schemas/SpecialDates' }
    LocalDateTime: { type: string, maxLength: 16, description: 'YYYY-MM-DDTHH:MM in store time.' }
    DurationMinutes: { type: integer, minimum: 1, maximum: 43200, description: Minutes from now. }
    StoreHours:
      type: object
      required: [hours, specialDates]
      properties:
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        specialDates: { $ref: '#/components/schemas/SpecialDates' }
    HoursUpdate:
      type: object
      required: [hours]
      properties:
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        specialDates: { $ref: '#/components/schemas/SpecialDates' }
    WeeklyHours:
      type: array
      description: A weekday that is absent or has no ranges is closed.
      maxItems: 7
      items: { $ref: '#/components/schemas/OpeningHours' }
    SpecialDates: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/SpecialDate' } }
    SpecialDate:
      type: object
      description: Replaces the weekly hours on one date. With no ranges the store is closed.
      required: [date, label, ranges]
      properties:
        date: { type: string, format: date }
        label: { type: string, maxLength: 40, description: The retailer's own name for the date; may be empty. }
        ranges: { type: array, maxItems: 2, items: { $ref: '#/components/schemas/TimeRange' } }
    TimeRange:
      type: object
      required: [open, close]
      properties:
        open: { type: string, maxLength: 5, description: 'HH:MM in store time, included.' }
        close: { type: string, maxLength: 5, description: 'HH:MM in store time, excluded; 24:00 is allowed.' }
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
