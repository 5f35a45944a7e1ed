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
        active: { type: boolean }
        openOrderCount: { type: integer, format: int64, description: Unfinished orders that this member is working on. }
    TeamMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TeamMember' } }
        nextCursor: { type: string, nullable: true }
