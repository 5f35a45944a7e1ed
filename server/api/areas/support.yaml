paths:
  /support:
    get:
      operationId: listTickets
      summary: Lists the caller's own support tickets, newest first.
      x-roles: [retailer, picker]
      parameters: [$ref: '#/components/parameters/Cursor', $ref: '#/components/parameters/Limit']
      responses:
        '200':
          description: One page of tickets.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupportTicketPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTicket
      summary: Stores a support ticket and mails it to support. An account may open 10 an hour.
      x-roles: [retailer, picker]
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewSupportTicket' } } }
      responses:
        '201':
          description: The ticket.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupportTicket' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NewSupportTicket:
      type: object
      required: [subject, message]
      properties:
        subject: { type: string, pattern: '\S', maxLength: 120 }
        message: { type: string, pattern: '\S', maxLength: 5000 }
    SupportTicket:
      type: object
      required: [id, number, accountId, subject, message, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, format: int64, description: The reference that the user and support quote. }
        accountId: { type: string, format: uuid }
        subject: { type: string }
        message: { type: string }
        state: { type: string, enum: [open, closed] }
        createdAt: { type: string, format: date-time }
    SupportTicketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SupportTicket' } }
        nextCursor: { type: string, nullable: true }
