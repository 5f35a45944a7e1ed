paths:
  /store/automation:
    get:
      operationId: getAutomation
      summary: Returns the store's automation settings, and what they did today.
      x-roles: [retailer]
      responses: &automationResponses
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/Automation' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAutomation
      summary: Changes the automation settings that the body names.
      x-roles: [retailer]
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AutomationUpdate' } } }
      responses: *automationResponses
components:
  schemas:
    Automation:
      type: object
      required: [autoAccept, autoAssign, autoPause, autoPausedUntil, missedTodayCount]
      properties:
        autoAccept: { type: boolean, description: The system accepts each order as it is placed. }
        autoAssign: { type: boolean, description: The system gives each accepted order to the picker with the fewest open items. }
        autoPause: { type: boolean, description: The system pauses the store until its midnight after three missed orders in a row. }
        autoPausedUntil: { type: string, format: date-time, nullable: true, description: Set while the system's pause is in force. }
        missedTodayCount: { type: integer, format: int64 }
    AutomationUpdate:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        autoAccept: { type: boolean }
        autoAssign: { type: boolean }
        autoPause: { type: boolean }
