paths:
  /orders/stream:
    get:
      operationId: streamEvents
      summary: Streams the store's changes as server-sent events.
      description: >
        Each event's data is a StreamEvent. The first is a `ping`, and another follows every 5 s.
        A picker receives only the events of their own orders.
      x-roles: [retailer, picker]
      responses:
        '200':
          description: The event stream.
          content: { text/event-stream: { schema: { $ref: '#/components/schemas/StreamEvent' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    StreamEventType:
      type: string
      description: '`resync` means that events were lost, and the client must refetch everything.'
      enum: [ping, resync, order_placed, order_changed, store_changed, products_changed, team_changed, wallet_changed]
    StreamEvent:
      type: object
      required: [type, revision]
      properties:
        type: { $ref: '#/components/schemas/StreamEventType' }
        revision: { type: integer, format: int64 }
        orderId: { type: string, format: uuid }
        serverTime: { type: string, format: date-time, description: Set on `ping`. }
