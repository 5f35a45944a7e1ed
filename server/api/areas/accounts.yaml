paths:
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a password reset link, or a new invite to an account that has no password yet.
      description: The answer does not depend on whether the address has an account. A refusal is 429 `too_many_mails`.
      x-roles: [anonymous]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '204': { description: The request is recorded. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    post:
      operationId: changePassword
      summary: Changes the caller's password, and ends the account's other sessions.
      description: A wrong `currentPassword` is the field error `wrong_password`, and counts as a failed sign-in.
      x-roles: [retailer, picker]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } }
      responses:
        '204': { description: The password has changed. }
        default: { $ref: '#/components/responses/Error' }
  /auth/link/inspect:
    post:
      operationId: inspectAccountLink
      summary: Describes an invite or reset link without using it up.
      description: A link that is unknown, used, revoked or expired is 404 `link_invalid`.
      x-roles: [anonymous]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountLinkQuery' } } }
      responses:
        '200':
          description: The link is valid.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/link/redeem:
    post:
      operationId: redeemAccountLink
      summary: Sets the password through an invite or reset link, and ends the account's sessions.
      description: A link that is unknown, used, revoked or expired is 404 `link_invalid`.
      x-roles: [anonymous]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountLinkRedemption' } } }
      responses:
        '204': { description: The account is active with the new password. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LinkPurpose: { type: string, enum: [invite, reset] }
    NewPassword: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, pattern: '\S', maxLength: 320 }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 1000 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    AccountLinkQuery:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 200 }
    AccountLinkRedemption:
      type: object
      required: [token, password]
      properties:
        token: { type: string, maxLength: 200 }
        password: { $ref: '#/components/schemas/NewPassword' }
    AccountLink:
      type: object
      required: [purpose, email, role, storeName]
      properties:
        purpose: { $ref: '#/components/schemas/LinkPurpose' }
        email: { type: string }
        role: { $ref: '#/components/schemas/AccountRole' }
        storeName: { type: string }
