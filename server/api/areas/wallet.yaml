paths:
  /wallet:
    get:
      operationId: getWallet
      summary: Returns the balance, which is the sum of every transaction.
      x-roles: [retailer]
      responses: &walletResponses
        '200':
          description: The wallet.
          content: { application/json: { schema: { $ref: '#/components/schemas/Wallet' } } }
        default: { $ref: '#/components/responses/Error' }
  /wallet/transactions:
    get:
      operationId: listWalletTransactions
      summary: Lists transactions, newest first.
      x-roles: [retailer]
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/WalletTransactionType' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of transactions.
          content: { application/json: { schema: { $ref: '#/components/schemas/WalletTransactionPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /wallet/statement:
    get:
      operationId: getWalletStatement
      summary: Returns the transactions of a range as CSV, between its opening and closing balance.
      x-roles: [retailer]
      parameters:
        - $ref: '#/components/parameters/FromDate'
        - $ref: '#/components/parameters/ToDate'
      responses:
        '200':
          description: The statement, in UTF-8.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /marketplace/stores/{id}/wallet:
    get:
      operationId: getMarketplaceWallet
      summary: Returns a store's balance, which limits its next payout.
      x-roles: [marketplace]
      parameters: [$ref: '#/components/parameters/Id']
      responses: *walletResponses
  /marketplace/stores/{id}/orders/{orderId}/refunds:
    post:
      operationId: refundOrder
      summary: Refunds all or part of a completed order.
      description: Refusals are 409 `order_not_completed`, and 409 `refund_exceeds_earning` with `refundableMinor`.
      x-roles: [marketplace]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/OrderId'
        - $ref: '#/components/parameters/RequiredIdempotencyKey'
      requestBody: &debitBody
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WalletDebit' } } }
      responses: &debitResponses
        '201':
          description: The transaction, with a negative amount.
          content: { application/json: { schema: { $ref: '#/components/schemas/WalletTransaction' } } }
        default: { $ref: '#/components/responses/Error' }
  /marketplace/stores/{id}/payouts:
    post:
      operationId: createPayout
      summary: Records a payout to the store.
      description: The refusal is 409 `payout_exceeds_balance` with `balanceMinor`.
      x-roles: [marketplace]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/RequiredIdempotencyKey'
      requestBody: *debitBody
      responses: *debitResponses
components:
  schemas:
    Wallet:
      type: object
      required: [balanceMinor, currency, today, dayEndsAt]
      properties:
        balanceMinor: { type: integer, format: int64, description: Negative when a refund follows a payout. }
        currency: { $ref: '#/components/schemas/Currency' }
        today: { type: string, format: date, description: The current date in the store's timezone. }
        dayEndsAt: { type: string, format: date-time }
        lastPayout: { $ref: '#/components/schemas/WalletTransaction' }
    WalletTransactionType: { type: string, enum: [earning, fee, refund, payout] }
    WalletTransaction:
      type: object
      required: [id, storeId, orderId, orderNumber, type, amountMinor, note, createdAt, date]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        orderId: { type: string, format: uuid, nullable: true }
        orderNumber: { type: string, nullable: true }
        type: { $ref: '#/components/schemas/WalletTransactionType' }
        amountMinor: { type: integer, format: int64, description: Only an earning is positive. }
        note: { type: string }
        createdAt: { type: string, format: date-time }
        date: { type: string, format: date, description: The date of createdAt in the store's timezone. }
    WalletTransactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WalletTransaction' } }
        nextCursor: { type: string, nullable: true }
    WalletDebit:
      type: object
      required: [amountMinor]
      properties:
        amountMinor: { type: integer, format: int64, minimum: 1, maximum: 9007199254740991 }
        note:
          type: string
          maxLength: 200
          description: A refund's reason or a payout's reference, which the retailer sees.
          x-go-type-skip-optional-pointer: true
