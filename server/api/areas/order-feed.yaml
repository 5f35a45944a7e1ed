paths:
  /marketplace/order-changes:
    get:
      operationId: listOrderFeed
      summary: Lists the changes of every store's orders after a cursor, oldest first.
      description: >
        No committed change is skipped, and the changes of one store are in the order in which they happened.
        Changes are kept for 30 days; a cursor that would skip one gets 409 `cursor_expired`.
      x-roles: [marketplace]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The next changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderFeedPage' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    OrderFeedPage:
      type: object
      required: [items, nextCursor, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OrderFeedEntry' } }
        nextCursor: { type: string, description: Where to resume. An empty page has one too. }
        hasMore: { type: boolean, description: Whether further changes are waiting already. }
    OrderFeedEntry:
      type: object
      description: An order as one change left it.
      required: [sequenceNumber, storeId, orderId, number, revision, status, totalMinor, readyBy]
      properties:
        sequenceNumber: { type: integer, format: int64, description: Identifies the change; consecutive across stores. }
        storeId: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        number: { type: string }
        revision: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/OrderStatus' }
        totalMinor: { type: integer, format: int64 }
        readyBy: { type: string, format: date-time, nullable: true }
        cancelReasonCode: { $ref: '#/components/schemas/CancelReasonCode' }
