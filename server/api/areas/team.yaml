paths:
  /team:
    get:
      operationId: listTeamMembers
      summary: Lists the store's pickers and drivers.
      x-roles: [retailer]
      responses:
        '200':
          description: Every member, by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamMemberPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTeamMember
      summary: Adds a picker, who gets an invite, or a driver.
      description: >
        A store has at most 500 members; one more is the field error `team_full`.
      x-roles: [retailer]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewTeamMember' } } }
      responses:
        '201':
          description: The new member.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamMember' } } }
        default: { $ref: '#/components/responses/Error' }
  /team/{id}:
    patch:
      operationId: updateTeamMember
      summary: Edits, deactivates or reactivates a member.
      description: >
        A new email signs the picker out and invites the new address. Deactivating a member who has accepted,
        preparing or packed orders is 409 `member_has_orders`, with their numbers in the parameter `orderNumbers`.
      x-roles: [retailer]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TeamMemberUpdate' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamMember' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeTeamMember
      summary: Removes a member. Past orders keep their name.
      description: >
        The guard is that of deactivation.
      x-roles: [retailer]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The member is removed. }
        default: { $ref: '#/components/responses/Error' }
  /team/{id}/invite:
    post:
      operationId: resendTeamInvite
      summary: Revokes a picker's invite and mails a new one.
      description: >
        Refusals are 409 `not_invited` and 429 `too_many_mails`.
      x-roles: [retailer]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The invite is queued. }
        default: { $ref: '#/components/responses/Error' }
  /team/{id}/orders:
    get:
      operationId: listTeamMemberOrders
      summary: Lists the orders that must be reassigned before the member can be deactivated or removed.
      x-roles: [retailer]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The member's accepted, preparing and packed orders, by number.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberOrderPage' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MemberRole: { type: string, enum: [picker, driver] }
    TeamMember:
      type: object
      required: [id, storeId, role, name, phone, email, accountId, active, openOrderCount]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/MemberRole' }
        name: { type: string }
        phone: { type: string }
        email: { type: string, nullable: true }
        accountId: { type: string, format: uuid, nullable: true }
        accountStatus: { $ref: '#/components/schemas/AccountStatus' }
        active: { type: boolean }
        openOrderCount: { type: integer, format: int64, description: Unfinished orders that this member is working on. }
    TeamMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TeamMember' } }
        nextCursor: { type: string, nullable: true }
    MemberName: { type: string, pattern: '\S', maxLength: 120 }
    MemberPhone:
      type: string
      description: 6 to 15 digits, in national or international notation. It is stored as it was typed.
      pattern: '\S'
      maxLength: 40
    NewTeamMember:
      type: object
      required: [role, name, phone]
      properties:
        role: { $ref: '#/components/schemas/MemberRole' }
        name: { $ref: '#/components/schemas/MemberName' }
        phone: { $ref: '#/components/schemas/MemberPhone' }
        email: { type: string, nullable: true, maxLength: 320, description: 'Required for a picker, and refused for a driver.' }
    TeamMemberUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/MemberName' }
        phone: { $ref: '#/components/schemas/MemberPhone' }
        email: { type: string, pattern: '\S', maxLength: 320 }
        active: { type: boolean }
    MemberOrder:
      type: object
      required: [id, number, customerFirstName, status]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        customerFirstName: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
    MemberOrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberOrder' } }
        nextCursor: { type: string, nullable: true }
