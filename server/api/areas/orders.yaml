paths:
  /orders:
    get:
      operationId: listOrders
      summary: Lists one tab of orders.
      description: >
        A retailer's tabs are pending, active, dispatched, cancelled and history.
        A picker's are preparing, packed and completed.
      x-roles: [retailer, picker]
      parameters:
        - { name: tab, in: query, required: true, schema: { $ref: '#/components/schemas/OrderTab' } }
        - name: search
          in: query
          description: In history, an order number or the start of a customer's name.
          x-go-type-skip-optional-pointer: true
          schema: { type: string, maxLength: 80 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}:
    get:
      operationId: getOrder
      summary: Returns one order.
      x-roles: [retailer, picker]
      parameters: [$ref: '#/components/parameters/Id']
      responses: &orderResponses
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/transition:
    post:
      operationId: transitionOrder
      summary: Changes an order's status.
      description: Answers 409 `status_changed` when expectedStatus is stale.
      x-roles: [retailer, picker]
      parameters: &writeParameters
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TransitionRequest' } } }
      responses: *orderResponses
  /orders/{id}/picker:
    put:
      operationId: assignPicker
      summary: Assigns or replaces the picker. An accepted order becomes preparing.
      x-roles: [retailer]
      parameters: *writeParameters
      requestBody: &assignmentBody
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssignmentRequest' } } }
      responses: *orderResponses
  /orders/{id}/picker/me:
    put:
      operationId: assignSelfAsPicker
      summary: Makes the calling retailer the picker. An accepted order becomes preparing.
      x-roles: [retailer]
      parameters: *writeParameters
      responses: *orderResponses
  /orders/{id}/extension:
    post:
      operationId: extendOrder
      summary: Moves an open order's readyBy later.
      x-roles: [retailer]
      parameters: *writeParameters
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrderExtension' } } }
      responses: *orderResponses
  /orders/{id}/driver:
    put:
      operationId: assignDriver
      summary: Assigns or replaces a delivery order's driver.
      x-roles: [retailer]
      parameters: *writeParameters
      requestBody: *assignmentBody
      responses: *orderResponses
  /orders/{id}/items/{itemId}:
    patch:
      operationId: updateOrderItem
      summary: Sets an item's flags, or its found quantity and substitute.
      description: >
        Marking the last remaining item unavailable cancels the order, and requires confirmCancellation.
        Only a retailer may send foundQty and substitute. A substitute is refused with 409 `substitution_declined`
        when the line's preference is remove, and with 409 `substitute_not_available` when its stock is short.
      x-roles: [retailer, picker]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrderItemUpdate' } } }
      responses: *orderResponses
  /marketplace/stores/{id}/orders:
    post:
      operationId: placeOrder
      summary: Places an order and reserves its stock.
      description: Refusals are 409 `store_not_accepting_orders`, and 409 `items_not_available` with a field error per line.
      x-roles: [marketplace]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RequiredIdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewOrder' } } }
      responses:
        '201':
          description: The pending order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /marketplace/stores/{id}/orders/{orderId}:
    get:
      operationId: getMarketplaceOrder
      summary: Returns one order.
      x-roles: [marketplace]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OrderId'
      responses: *orderResponses
  /marketplace/stores/{id}/orders/{orderId}/cancellation:
    post:
      operationId: cancelOrderAsCustomer
      summary: Cancels an order for its customer, until it is dispatched or completed.
      x-roles: [marketplace]
      parameters: &marketplaceWriteParameters
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OrderId'
        - $ref: '#/components/parameters/RequiredIdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CustomerCancellation' } } }
      responses: *orderResponses
  /marketplace/stores/{id}/orders/{orderId}/delivery:
    post:
      operationId: confirmDelivery
      summary: Completes a dispatched order.
      x-roles: [marketplace]
      parameters: *marketplaceWriteParameters
      responses: *orderResponses
components:
  parameters:
    OrderId: { name: orderId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    OrderStatus: { type: string, enum: [pending, accepted, preparing, packed, dispatched, completed, cancelled] }
    OrderTab: { type: string, enum: [pending, active, dispatched, cancelled, history, preparing, packed, completed] }
    Fulfilment: { type: string, enum: [delivery, pickup] }
    OrderAction:
      type: string
      enum: [accept, reject, assignPicker, assignDriver, updateItems, adjustItems, extendTime, pack, dispatch, complete, cancel]
    CancelReasonCode:
      type: string
      description: The system alone records missed, customer_cancelled and items_unavailable.
      enum: [out_of_stock, too_busy, closing_soon, no_driver, customer_request, other, missed, customer_cancelled, items_unavailable]
    Order:
      type: object
      description: A picker's copy has no amount, address or delivery note.
      required:
        [id, storeId, number, revision, customerFirstName, fulfilment, status, items, placedAt, acceptBy, readyBy,
         pickerId, pickerName, driverId, driverName, cancelReason, events, allowedActions]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        number: { type: string }
        revision: { type: integer, format: int64, description: Increases with every change of the order. }
        customerFirstName: { type: string }
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        items: { type: array, items: { $ref: '#/components/schemas/OrderItem' } }
        totalMinor: { type: integer, format: int64 }
        originalTotalMinor: { type: integer, format: int64, description: The total when the order was placed. }
        deliveryAddress: { type: string, x-go-type-skip-optional-pointer: true }
        deliveryNote: { type: string, x-go-type-skip-optional-pointer: true }
        placedAt: { type: string, format: date-time }
        acceptBy: { type: string, format: date-time }
        readyBy: { type: string, format: date-time, nullable: true }
        pickerId: { type: string, format: uuid, nullable: true }
        pickerName: { type: string, nullable: true }
        assignedToCaller: { type: boolean, description: True when the caller is the order's picker., x-go-type-skip-optional-pointer: true }
        driverId: { type: string, format: uuid, nullable: true }
        driverName: { type: string, nullable: true }
        cancelReason: { type: string, nullable: true }
        cancelReasonCode: { $ref: '#/components/schemas/CancelReasonCode' }
        events: { type: array, items: { $ref: '#/components/schemas/OrderEvent' } }
        changes:
          type: array
          description: Changes other than those of the status, oldest first.
          items: { $ref: '#/components/schemas/OrderChange' }
          x-go-type-skip-optional-pointer: true
        allowedActions: { type: array, items: { $ref: '#/components/schemas/OrderAction' } }
    OrderItem:
      type: object
      required: [id, productId, name, sku, category, qty, picked, unavailable, note]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        category: { type: string }
        barcode: { type: string, x-go-type-skip-optional-pointer: true }
        aisle: { type: string, x-go-type-skip-optional-pointer: true }
        photoId: { type: string, format: uuid }
        qty: { type: integer, format: int32 }
        unitPriceMinor: { type: integer, format: int64 }
        lineTotalMinor: { type: integer, format: int64, description: What the customer pays for this line. }
        picked: { type: boolean }
        unavailable: { type: boolean }
        productSwitchedOff: { type: boolean, description: True when this line took its product off sale., x-go-type-skip-optional-pointer: true }
        note: { type: string, nullable: true }
        preference: { $ref: '#/components/schemas/ItemPreference' }
        foundQty: { type: integer, format: int32, description: Present when the retailer recorded fewer units than qty. }
        substitute: { $ref: '#/components/schemas/OrderItemSubstitute' }
    ItemPreference:
      type: string
      description: What the customer asks for when units are missing. A line without one accepts a substitute.
      enum: [substitute, remove]
    OrderItemSubstitute:
      type: object
      required: [productId, name, sku, category, qty]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        category: { type: string }
        barcode: { type: string, x-go-type-skip-optional-pointer: true }
        aisle: { type: string, x-go-type-skip-optional-pointer: true }
        photoId: { type: string, format: uuid }
        qty: { type: integer, format: int32 }
        unitPriceMinor: { type: integer, format: int64, description: The lower of its own price and the line's. }
    OrderChangeKind:
      type: string
      description: A picker's unavailable line is item_unavailable. A retailer's, or one that a retailer confirms, is item_removed.
      enum: [item_unavailable, item_removed, item_short, item_substituted, item_restored, time_extended]
    OrderChange:
      type: object
      description: An item's change holds the line's state after it.
      required: [at, by, kind]
      properties:
        at: { type: string, format: date-time }
        by: { type: string, description: An account id. }
        kind: { $ref: '#/components/schemas/OrderChangeKind' }
        itemId: { type: string, format: uuid }
        foundQty: { type: integer, format: int32 }
        substituteName: { type: string, x-go-type-skip-optional-pointer: true }
        substituteQty: { type: integer, format: int32, x-go-type-skip-optional-pointer: true }
        minutes: { type: integer, format: int32, x-go-type-skip-optional-pointer: true }
    OrderEvent:
      type: object
      required: [at, by, to]
      properties:
        at: { type: string, format: date-time }
        by: { type: string, description: 'An account id, or "system".' }
        from: { $ref: '#/components/schemas/OrderStatus' }
        to: { $ref: '#/components/schemas/OrderStatus' }
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor: { type: string, nullable: true }
    TransitionRequest:
      type: object
      required: [status, expectedStatus]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        expectedStatus: { $ref: '#/components/schemas/OrderStatus' }
        reason: { type: string, maxLength: 500, description: Required to cancel., x-go-type-skip-optional-pointer: true }
        reasonCode: { $ref: '#/components/schemas/CancelReasonCode' }
    AssignmentRequest:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string, format: uuid }
    OrderItemUpdate:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        picked: { type: boolean }
        unavailable: { type: boolean }
        foundQty:
          type: integer
          format: int32
          minimum: 0
          maximum: 999
          description: >
            With substitute, it replaces the line's adjustment. Alone, the ordered quantity restores the line,
            and 0 makes it unavailable.
        substitute: { $ref: '#/components/schemas/SubstituteRequest' }
        confirmCancellation: { type: boolean, x-go-type-skip-optional-pointer: true }
    SubstituteRequest:
      type: object
      description: Requires foundQty.
      required: [productId]
      properties:
        productId: { type: string, format: uuid }
        qty: { type: integer, format: int32, minimum: 1, maximum: 999, description: 'At most, and by default, the missing units.' }
    OrderExtension:
      type: object
      required: [minutes]
      properties:
        minutes: { type: integer, format: int32, enum: [5, 10, 20], x-go-type: int32 }
    NewOrder:
      type: object
      required: [customerFirstName, fulfilment, items]
      properties:
        customerFirstName: { type: string, pattern: '\S', maxLength: 80 }
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        deliveryAddress: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        deliveryNote: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/NewOrderItem' } }
    NewOrderItem:
      type: object
      required: [productId, qty]
      properties:
        productId: { type: string, format: uuid }
        qty: { type: integer, format: int32, minimum: 1, maximum: 999 }
        note: { type: string, nullable: true, maxLength: 500 }
        preference: { $ref: '#/components/schemas/ItemPreference' }
    CustomerCancellation:
      type: object
      required: [reason]
      properties:
        reason: { type: string, pattern: '\S', maxLength: 500 }
