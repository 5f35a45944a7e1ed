openapi: 3.0.3
info:
  title: Pickbay API
  version: 1.0.0
  description: >
    The API of the Pickbay partner app and of the marketplace that sends it orders.
    Each operation's `x-roles` lists the callers that may use it: `anonymous`, `retailer`, `picker` or `marketplace`.
    Amounts are integers in the minor unit of the store's currency.
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      x-roles: [anonymous]
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports whether PostgreSQL is reachable.
      x-roles: [anonymous]
      security: []
      responses:
        '204': { description: The instance can serve requests. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      description: An access token from POST /auth/login, or the marketplace's API key.
  parameters:
    Id:
      { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 25 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key and body gets the first attempt's result.
      schema: { type: string, minLength: 1, maxLength: 200 }
    RequiredIdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A retry with the same key and body gets the first attempt's result.
      schema: { type: string, minLength: 1, maxLength: 200 }
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message, fieldErrors]
      properties:
        code: { type: string, description: Stable identifier; the app translates it. }
        message: { type: string }
        fieldErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        params: { $ref: '#/components/schemas/MessageParams' }
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string, description: 'Dot-separated path, such as items.2.qty.' }
        code: { type: string }
        message: { type: string }
        params: { $ref: '#/components/schemas/MessageParams' }
    MessageParams:
      type: object
      description: Values that a translated message interpolates.
      additionalProperties: true
      x-go-type-skip-optional-pointer: true
    Currency:
      type: object
      required: [code, digits]
      properties:
        code: { type: string, description: ISO 4217 code. }
        digits: { type: integer, description: Number of decimals of the minor unit. }
