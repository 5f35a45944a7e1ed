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
  /me/push-messages:
    get:
      operationId: getPushBacklog
      summary: Lists the push messages that this device was sent after a revision.
      description: >
        The app calls it whenever its stream may have lost events. It returns the newest 50 messages of the last
        15 minutes, oldest first. Without `afterRevision` it returns only the revision to continue from.
      x-roles: [retailer, picker]
      parameters:
        - { name: afterRevision, in: query, schema: { type: integer, format: int64, minimum: 0, maximum: 9007199254740991 } }
      responses:
        '200':
          description: The messages.
          content: { application/json: { schema: { $ref: '#/components/schemas/PushBacklog' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    StreamEventType:
      type: string
      description: '`resync` means that events were lost, and the client must refetch everything.'
      enum: [ping, resync, push, order_placed, order_changed, store_changed, products_changed, team_changed, wallet_changed]
    StreamEvent:
      type: object
      required: [type, revision]
      properties:
        type: { $ref: '#/components/schemas/StreamEventType' }
        revision: { type: integer, format: int64 }
        orderId: { type: string, format: uuid }
        serverTime: { type: string, format: date-time, description: Set on `ping`. }
        push: { $ref: '#/components/schemas/PushMessage' }
    PushKind:
      type: string
      description: Pickers receive order_assigned, order_reassigned and order_cancelled; retailers receive the rest.
      enum:
        [new_order, order_auto_accepted, customer_cancelled, item_unavailable, store_auto_paused,
         order_assigned, order_reassigned, order_cancelled]
    PushMessage:
      type: object
      description: A notification without text or personal data. The app words it.
      required: [id, kind]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PushKind' }
        orderId: { type: string, format: uuid }
        orderNumber: { type: string, x-go-type-skip-optional-pointer: true }
    PushBacklog:
      type: object
      required: [items, revision]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PushMessage' } }
        revision: { type: integer, format: int64, description: The next request's afterRevision. }
        serverTime: { type: string, format: date-time, description: For a device whose stream does not open. }
