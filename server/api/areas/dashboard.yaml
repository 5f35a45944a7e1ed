paths:
  /dashboard:
    get:
      operationId: getDashboard
      summary: Returns the store's status and today's figures, in store time.
      x-roles: [retailer]
      responses:
        '200':
          description: The dashboard.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Dashboard:
      type: object
      required: [store, counts, earningsTodayMinor, setup, dayEndsAt]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        counts: { $ref: '#/components/schemas/OrderCounts' }
        earningsTodayMinor: { type: integer, format: int64, description: Earnings less fees and refunds. }
        setup: { $ref: '#/components/schemas/SetupProgress' }
        dayEndsAt: { type: string, format: date-time, description: The store's next midnight. }
    OrderCounts:
      type: object
      description: pending, preparing and packed count every open order; dispatched and cancelled count today's.
      required: [pending, preparing, packed, dispatched, cancelled]
      properties:
        pending: { type: integer, format: int64 }
        preparing: { type: integer, format: int64, description: Accepted and preparing orders. }
        packed: { type: integer, format: int64 }
        dispatched: { type: integer, format: int64 }
        cancelled: { type: integer, format: int64 }
    SetupProgress:
      type: object
      required: [hasHours, hasProducts, hasPicker, hasOrders]
      properties:
        hasHours: { type: boolean }
        hasProducts: { type: boolean }
        hasPicker: { type: boolean }
        hasOrders: { type: boolean, description: Whether the store has ever received an order. }
