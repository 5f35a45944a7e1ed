paths:
  /auth/login:
    post:
      operationId: login
      summary: Starts a session.
      description: >
        Refusals are 401 `invalid_credentials`, 403 `inactive`, 403 `wrong_role`, and 429 `too_many_attempts`
        with the parameter `retryAfterMinutes`.
      x-roles: [anonymous]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token and issues an access token.
      description: >
        The previous refresh token stays valid until its successor is used, so a lost response can be retried.
        Any older token ends the session.
      x-roles: [anonymous]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenRequest' } } }
      responses:
        '200':
          description: The session with its new tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      summary: Ends the session, with its push token and stream.
      x-roles: [anonymous]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenRequest' } } }
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getAccount
      summary: Returns the signed-in account.
      x-roles: [retailer, picker]
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      summary: Saves or clears this device's push token.
      x-roles: [retailer, picker]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountUpdate' } } }
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AccountRole: { type: string, enum: [retailer, picker] }
    AccountStatus: { type: string, enum: [active, suspended, invited] }
    LoginRequest:
      type: object
      required: [email, password, role]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        password: { type: string, minLength: 1, maxLength: 1000 }
        role: { $ref: '#/components/schemas/AccountRole' }
        deviceTokens:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 2000 }
          description: The deviceToken of each account that has signed in on this device. Invalid ones are ignored.
          x-go-type-skip-optional-pointer: true
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 2000 }
    Session:
      type: object
      required: [accessToken, refreshToken, account]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        account: { $ref: '#/components/schemas/Account' }
        deviceToken:
          type: string
          description: >
            Set on sign-in. A device that presents it later is not blocked by other clients' failed sign-ins.
            It grants no access, and outlives sign-out.
          x-go-type-skip-optional-pointer: true
    Account:
      type: object
      required: [id, email, role, storeId, status, displayName, pushToken, createdAt, storeName, timezone, currency]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/AccountRole' }
        storeId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/AccountStatus' }
        displayName: { type: string }
        pushToken: { type: string, nullable: true, description: The token of the requesting device. }
        createdAt: { type: string, format: date-time }
        storeName: { type: string }
        timezone: { type: string, description: The store's IANA timezone. }
        currency: { $ref: '#/components/schemas/Currency' }
    AccountUpdate:
      type: object
      required: [pushToken]
      properties:
        pushToken: { type: string, nullable: true, minLength: 16, maxLength: 512 }
