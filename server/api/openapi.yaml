# Code generated from areas/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Pickbay API
  version: 1.0.0
  description: >
    The API of the Pickbay partner app and of the marketplace that sends it orders. Each operation's `x-roles` lists the
    callers that may use it: `anonymous`, `retailer`, `picker` or `marketplace`. Amounts are integers in the minor unit
    of the store's currency.
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      x-roles:
        - anonymous
      security: []
      responses:
        "204":
          description: The process is running.
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports whether PostgreSQL is reachable.
      x-roles:
        - anonymous
      security: []
      responses:
        "204":
          description: The instance can serve requests.
        default:
          $ref: "#/components/responses/Error"
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a password reset link, or a new invite to an account that has no password yet.
      description: The answer does not depend on whether the address has an account. A refusal is 429 `too_many_mails`.
      x-roles:
        - anonymous
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetRequest"
      responses:
        "204":
          description: The request is recorded.
        default:
          $ref: "#/components/responses/Error"
  /auth/password:
    post:
      operationId: changePassword
      summary: Changes the caller's password, and ends the account's other sessions.
      description: A wrong `currentPassword` is the field error `wrong_password`, and counts as a failed sign-in.
      x-roles:
        - retailer
        - picker
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChange"
      responses:
        "204":
          description: The password has changed.
        default:
          $ref: "#/components/responses/Error"
  /auth/link/inspect:
    post:
      operationId: inspectAccountLink
      summary: Describes an invite or reset link without using it up.
      description: A link that is unknown, used, revoked or expired is 404 `link_invalid`.
      x-roles:
        - anonymous
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccountLinkQuery"
      responses:
        "200":
          description: The link is valid.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountLink"
        default:
          $ref: "#/components/responses/Error"
  /auth/link/redeem:
    post:
      operationId: redeemAccountLink
      summary: Sets the password through an invite or reset link, and ends the account's sessions.
      description: A link that is unknown, used, revoked or expired is 404 `link_invalid`.
      x-roles:
        - anonymous
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccountLinkRedemption"
      responses:
        "204":
          description: The account is active with the new password.
        default:
          $ref: "#/components/responses/Error"
  /store/automation:
    get:
      operationId: getAutomation
      summary: Returns the store's automation settings, and what they did today.
      x-roles:
        - retailer
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Automation"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateAutomation
      summary: Changes the automation settings that the body names.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AutomationUpdate"
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Automation"
        default:
          $ref: "#/components/responses/Error"
  /products/imports:
    post:
      operationId: createImport
      summary: Uploads a CSV or .xlsx file of at most 50 MiB, and previews its import. No product is written.
      x-roles:
        - retailer
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The preview, which is kept for 24 hours.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportPreview"
        default:
          $ref: "#/components/responses/Error"
  /products/imports/{id}/options:
    put:
      operationId: setImportOptions
      summary: Previews the uploaded file again with other options.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ImportOptions"
      responses:
        "200":
          description: The preview that replaces the previous one.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportPreview"
        default:
          $ref: "#/components/responses/Error"
  /products/imports/{id}/rows:
    get:
      operationId: listImportRows
      summary: Lists the rows that have one outcome, in file order and 100 at a time.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: outcome
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/ImportOutcome"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of rows.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportRowPage"
        default:
          $ref: "#/components/responses/Error"
  /products/imports/{id}/confirmation:
    post:
      operationId: confirmImport
      summary: Applies a preview in one transaction. A repeated request returns the first result.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ImportConfirmation"
      responses:
        "200":
          description: What was written.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          $ref: "#/components/responses/Error"
  /products/imports/{id}/progress:
    get:
      operationId: getImportProgress
      summary: Reports how far a running confirmation is.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The progress, which is 0 while it is unknown.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportProgress"
        default:
          $ref: "#/components/responses/Error"
  /products/export:
    get:
      operationId: exportProducts
      summary: Returns every product as a CSV file that imports back unchanged.
      x-roles:
        - retailer
      responses:
        "200":
          description: The file, in UTF-8 with a byte-order mark.
          content:
            text/csv; charset=utf-8:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /dashboard:
    get:
      operationId: getDashboard
      summary: Returns the store's status and today's figures, in store time.
      x-roles:
        - retailer
      responses:
        "200":
          description: The dashboard.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dashboard"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/order-changes:
    get:
      operationId: listOrderFeed
      summary: Lists the changes of every store's orders after a cursor, oldest first.
      description: >
        No committed change is skipped, and the changes of one store are in the order in which they happened. Changes
        are kept for 30 days; a cursor that would skip one gets 409 `cursor_expired`.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The next changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OrderFeedPage"
        default:
          $ref: "#/components/responses/Error"
  /orders:
    get:
      operationId: listOrders
      summary: Lists one tab of orders.
      description: >
        A retailer's tabs are pending, active, dispatched, cancelled and history. A picker's are preparing, packed and
        completed.
      x-roles:
        - retailer
        - picker
      parameters:
        - name: tab
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/OrderTab"
        - name: search
          in: query
          description: In history, an order number or the start of a customer's name.
          x-go-type-skip-optional-pointer: true
          schema:
            type: string
            maxLength: 80
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of orders.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OrderPage"
        default:
          $ref: "#/components/responses/Error"
  /orders/{id}:
    get:
      operationId: getOrder
      summary: Returns one order.
      x-roles:
        - retailer
        - picker
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /orders/{id}/transition:
    post:
      operationId: transitionOrder
      summary: Changes an order's status.
      description: Answers 409 `status_changed` when expectedStatus is stale.
      x-roles:
        - retailer
        - picker
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TransitionRequest"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /orders/{id}/picker:
    put:
      operationId: assignPicker
      summary: Assigns or replaces the picker. An accepted order becomes preparing.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssignmentRequest"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /orders/{id}/picker/me:
    put:
      operationId: assignSelfAsPicker
      summary: Makes the calling retailer the picker. An accepted order becomes preparing.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /orders/{id}/extension:
    post:
      operationId: extendOrder
      summary: Moves an open order's readyBy later.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrderExtension"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /orders/{id}/driver:
    put:
      operationId: assignDriver
      summary: Assigns or replaces a delivery order's driver.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssignmentRequest"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /orders/{id}/items/{itemId}:
    patch:
      operationId: updateOrderItem
      summary: Sets an item's flags, or its found quantity and substitute.
      description: >
        Marking the last remaining item unavailable cancels the order, and requires confirmCancellation. Only a retailer
        may send foundQty and substitute. A substitute is refused with 409 `substitution_declined` when the line's
        preference is remove, and with 409 `substitute_not_available` when its stock is short.
      x-roles:
        - retailer
        - picker
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrderItemUpdate"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}/orders:
    post:
      operationId: placeOrder
      summary: Places an order and reserves its stock.
      description: Refusals are 409 `store_not_accepting_orders`, and 409 `items_not_available` with a field error per line.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/RequiredIdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewOrder"
      responses:
        "201":
          description: The pending order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}/orders/{orderId}:
    get:
      operationId: getMarketplaceOrder
      summary: Returns one order.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/OrderId"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}/orders/{orderId}/cancellation:
    post:
      operationId: cancelOrderAsCustomer
      summary: Cancels an order for its customer, until it is dispatched or completed.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/OrderId"
        - $ref: "#/components/parameters/RequiredIdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CustomerCancellation"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}/orders/{orderId}/delivery:
    post:
      operationId: confirmDelivery
      summary: Completes a dispatched order.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/OrderId"
        - $ref: "#/components/parameters/RequiredIdempotencyKey"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Error"
  /products:
    get:
      operationId: listProductChanges
      summary: Lists the products that changed after a revision, oldest change first.
      description: >
        Without sinceRevision it lists every product. A sinceRevision that the store has not reached, as after a restore
        from backup, is refused with 409 `revision_unknown`.
      x-roles:
        - retailer
      parameters:
        - name: sinceRevision
          in: query
          description: The revision of the last page of the previous fetch.
          schema:
            type: integer
            format: int64
            minimum: 0
            maximum: 9007199254740991
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/ProductLimit"
      responses:
        "200":
          description: One page of changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductChangePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createProduct
      summary: Adds a product.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewProduct"
      responses:
        "201":
          description: The product.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
  /products/{id}:
    get:
      operationId: getProduct
      summary: Returns one product.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The product.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateProduct
      summary: Changes the fields that the body has.
      description: A stock count other than expectedStockCount refuses the whole change with 409 `stock_changed`.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProductUpdate"
      responses:
        "200":
          description: The product.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteProduct
      summary: Deletes a product. Its orders do not change.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: The product is deleted.
        default:
          $ref: "#/components/responses/Error"
  /products/availability:
    post:
      operationId: setProductAvailability
      summary: Switches several products on or off together.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AvailabilityRequest"
      responses:
        "200":
          description: How many products were switched.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AvailabilityResult"
        default:
          $ref: "#/components/responses/Error"
  /products/{id}/photo:
    put:
      operationId: setProductPhoto
      summary: Sets the product's photo from a JPEG, PNG or WebP of at most 15 MiB and 50 megapixels.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - photo
              properties:
                photo:
                  type: string
                  format: binary
                  maxLength: 15728640
      responses:
        "200":
          description: The product.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeProductPhoto
      summary: Removes the product's photo.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The product.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns a product photo. It needs no token, because the marketplace shows photos to customers.
      x-roles:
        - anonymous
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: size
          in: query
          schema:
            $ref: "#/components/schemas/PhotoSize"
      responses:
        "200":
          description: The photo, which never changes.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}/products:
    get:
      operationId: listMarketplaceProducts
      summary: Lists a store's catalogue.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/ProductLimit"
      responses:
        "200":
          description: One page of products.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductPage"
        default:
          $ref: "#/components/responses/Error"
  /reports:
    get:
      operationId: getReport
      summary: Returns the figures of a range, of each of its days and of the equally long range before it.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/FromDate"
        - $ref: "#/components/parameters/ToDate"
      responses:
        "200":
          description: The report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/Error"
  /reports/products:
    get:
      operationId: getProductReport
      summary: Returns the five products of a range that sold most, and the five that were most often unavailable.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/FromDate"
        - $ref: "#/components/parameters/ToDate"
      responses:
        "200":
          description: The two rankings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductReport"
        default:
          $ref: "#/components/responses/Error"
  /auth/login:
    post:
      operationId: login
      summary: Starts a session.
      description: >
        Refusals are 401 `invalid_credentials`, 403 `inactive`, 403 `wrong_role`, and 429 `too_many_attempts` with the
        parameter `retryAfterMinutes`.
      x-roles:
        - anonymous
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LoginRequest"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token and issues an access token.
      description: >
        The previous refresh token stays valid until its successor is used, so a lost response can be retried. Any older
        token ends the session.
      x-roles:
        - anonymous
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenRequest"
      responses:
        "200":
          description: The session with its new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/logout:
    post:
      operationId: logout
      summary: Ends the session, with its push token and stream.
      x-roles:
        - anonymous
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenRequest"
      responses:
        "204":
          description: The session has ended.
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getAccount
      summary: Returns the signed-in account.
      x-roles:
        - retailer
        - picker
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateAccount
      summary: Saves or clears this device's push token.
      x-roles:
        - retailer
        - picker
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccountUpdate"
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Error"
  /store:
    get:
      operationId: getStore
      summary: Returns the store with its current status.
      x-roles:
        - retailer
      responses:
        "200":
          description: The store.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Store"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateStore
      summary: Saves the given settings, hours and special dates, all or nothing.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StoreUpdate"
      responses:
        "200":
          description: The store.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Store"
        default:
          $ref: "#/components/responses/Error"
  /hours:
    get:
      operationId: getHours
      summary: Returns the hours of all seven weekdays, and the special dates from today on.
      x-roles:
        - retailer
      responses:
        "200":
          description: The hours.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StoreHours"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: replaceHours
      summary: Replaces the weekly hours, and the special dates if they are given.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HoursUpdate"
      responses:
        "200":
          description: The hours.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StoreHours"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores:
    get:
      operationId: listMarketplaceStores
      summary: Lists the stores that are taking orders now, oldest first.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of stores.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StorePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createStore
      summary: Creates a store and its retailer's account.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/RequiredIdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewStore"
      responses:
        "201":
          description: The store.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Store"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}:
    get:
      operationId: getMarketplaceStore
      summary: Returns a store with its current status.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The store.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Store"
        default:
          $ref: "#/components/responses/Error"
  /orders/stream:
    get:
      operationId: streamEvents
      summary: Streams the store's changes as server-sent events.
      description: >
        Each event's data is a StreamEvent. The first is a `ping`, and another follows every 5 s. A picker receives only
        the events of their own orders.
      x-roles:
        - retailer
        - picker
      responses:
        "200":
          description: The event stream.
          content:
            text/event-stream:
              schema:
                $ref: "#/components/schemas/StreamEvent"
        default:
          $ref: "#/components/responses/Error"
  /me/push-messages:
    get:
      operationId: getPushBacklog
      summary: Lists the push messages that this device was sent after a revision.
      description: >
        The app calls it whenever its stream may have lost events. It returns the newest 50 messages of the last 15
        minutes, oldest first. Without `afterRevision` it returns only the revision to continue from.
      x-roles:
        - retailer
        - picker
      parameters:
        - name: afterRevision
          in: query
          schema:
            type: integer
            format: int64
            minimum: 0
            maximum: 9007199254740991
      responses:
        "200":
          description: The messages.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushBacklog"
        default:
          $ref: "#/components/responses/Error"
  /support:
    get:
      operationId: listTickets
      summary: Lists the caller's own support tickets, newest first.
      x-roles:
        - retailer
        - picker
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of tickets.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SupportTicketPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTicket
      summary: Stores a support ticket and mails it to support. An account may open 10 an hour.
      x-roles:
        - retailer
        - picker
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewSupportTicket"
      responses:
        "201":
          description: The ticket.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SupportTicket"
        default:
          $ref: "#/components/responses/Error"
  /team:
    get:
      operationId: listTeamMembers
      summary: Lists the store's pickers and drivers.
      x-roles:
        - retailer
      responses:
        "200":
          description: Every member, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamMemberPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTeamMember
      summary: Adds a picker, who gets an invite, or a driver.
      description: |
        A store has at most 500 members; one more is the field error `team_full`.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewTeamMember"
      responses:
        "201":
          description: The new member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamMember"
        default:
          $ref: "#/components/responses/Error"
  /team/{id}:
    patch:
      operationId: updateTeamMember
      summary: Edits, deactivates or reactivates a member.
      description: >
        A new email signs the picker out and invites the new address. Deactivating a member who has accepted, preparing
        or packed orders is 409 `member_has_orders`, with their numbers in the parameter `orderNumbers`.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeamMemberUpdate"
      responses:
        "200":
          description: The member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamMember"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeTeamMember
      summary: Removes a member. Past orders keep their name.
      description: |
        The guard is that of deactivation.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: The member is removed.
        default:
          $ref: "#/components/responses/Error"
  /team/{id}/invite:
    post:
      operationId: resendTeamInvite
      summary: Revokes a picker's invite and mails a new one.
      description: |
        Refusals are 409 `not_invited` and 429 `too_many_mails`.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IdempotencyKey"
      responses:
        "204":
          description: The invite is queued.
        default:
          $ref: "#/components/responses/Error"
  /team/{id}/orders:
    get:
      operationId: listTeamMemberOrders
      summary: Lists the orders that must be reassigned before the member can be deactivated or removed.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The member's accepted, preparing and packed orders, by number.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberOrderPage"
        default:
          $ref: "#/components/responses/Error"
  /wallet:
    get:
      operationId: getWallet
      summary: Returns the balance, which is the sum of every transaction.
      x-roles:
        - retailer
      responses:
        "200":
          description: The wallet.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Wallet"
        default:
          $ref: "#/components/responses/Error"
  /wallet/transactions:
    get:
      operationId: listWalletTransactions
      summary: Lists transactions, newest first.
      x-roles:
        - retailer
      parameters:
        - name: type
          in: query
          schema:
            $ref: "#/components/schemas/WalletTransactionType"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of transactions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WalletTransactionPage"
        default:
          $ref: "#/components/responses/Error"
  /wallet/statement:
    get:
      operationId: getWalletStatement
      summary: Returns the transactions of a range as CSV, between its opening and closing balance.
      x-roles:
        - retailer
      parameters:
        - $ref: "#/components/parameters/FromDate"
        - $ref: "#/components/parameters/ToDate"
      responses:
        "200":
          description: The statement, in UTF-8.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}/wallet:
    get:
      operationId: getMarketplaceWallet
      summary: Returns a store's balance, which limits its next payout.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The wallet.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Wallet"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}/orders/{orderId}/refunds:
    post:
      operationId: refundOrder
      summary: Refunds all or part of a completed order.
      description: Refusals are 409 `order_not_completed`, and 409 `refund_exceeds_earning` with `refundableMinor`.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/OrderId"
        - $ref: "#/components/parameters/RequiredIdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WalletDebit"
      responses:
        "201":
          description: The transaction, with a negative amount.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WalletTransaction"
        default:
          $ref: "#/components/responses/Error"
  /marketplace/stores/{id}/payouts:
    post:
      operationId: createPayout
      summary: Records a payout to the store.
      description: The refusal is 409 `payout_exceeds_balance` with `balanceMinor`.
      x-roles:
        - marketplace
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/RequiredIdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WalletDebit"
      responses:
        "201":
          description: The transaction, with a negative amount.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WalletTransaction"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      description: An access token from POST /auth/login, or the marketplace's API key.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      schema:
        type: string
        maxLength: 200
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 100
        default: 25
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key and body gets the first attempt's result.
      schema:
        type: string
        minLength: 1
        maxLength: 200
    RequiredIdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A retry with the same key and body gets the first attempt's result.
      schema:
        type: string
        minLength: 1
        maxLength: 200
    OrderId:
      name: orderId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ProductLimit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 5000
        default: 1000
    FromDate:
      name: from
      in: query
      required: true
      description: The first day, in the store's timezone.
      schema:
        type: string
        format: date
        maxLength: 10
    ToDate:
      name: to
      in: query
      required: true
      description: The last day. A range spans at most 2 years.
      schema:
        type: string
        format: date
        maxLength: 10
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ErrorBody"
  schemas:
    ErrorBody:
      type: object
      required:
        - code
        - message
        - fieldErrors
      properties:
        code:
          type: string
          description: Stable identifier; the app translates it.
        message:
          type: string
        fieldErrors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
        params:
          $ref: "#/components/schemas/MessageParams"
    FieldError:
      type: object
      required:
        - field
        - code
        - message
      properties:
        field:
          type: string
          description: Dot-separated path, such as items.2.qty.
        code:
          type: string
        message:
          type: string
        params:
          $ref: "#/components/schemas/MessageParams"
    MessageParams:
      type: object
      description: Values that a translated message interpolates.
      additionalProperties: true
      x-go-type-skip-optional-pointer: true
    Currency:
      type: object
      required:
        - code
        - digits
      properties:
        code:
          type: string
          description: ISO 4217 code.
        digits:
          type: integer
          description: Number of decimals of the minor unit.
    LinkPurpose:
      type: string
      enum:
        - invite
        - reset
    NewPassword:
      type: string
      minLength: 8
      maxLength: 72
      description: At most 72 bytes in UTF-8.
    PasswordResetRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          pattern: \S
          maxLength: 320
    PasswordChange:
      type: object
      required:
        - currentPassword
        - newPassword
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 1000
        newPassword:
          $ref: "#/components/schemas/NewPassword"
    AccountLinkQuery:
      type: object
      required:
        - token
      properties:
        token:
          type: string
          maxLength: 200
    AccountLinkRedemption:
      type: object
      required:
        - token
        - password
      properties:
        token:
          type: string
          maxLength: 200
        password:
          $ref: "#/components/schemas/NewPassword"
    AccountLink:
      type: object
      required:
        - purpose
        - email
        - role
        - storeName
      properties:
        purpose:
          $ref: "#/components/schemas/LinkPurpose"
        email:
          type: string
        role:
          $ref: "#/components/schemas/AccountRole"
        storeName:
          type: string
    Automation:
      type: object
      required:
        - autoAccept
        - autoAssign
        - autoPause
        - autoPausedUntil
        - missedTodayCount
      properties:
        autoAccept:
          type: boolean
          description: The system accepts each order as it is placed.
        autoAssign:
          type: boolean
          description: The system gives each accepted order to the picker with the fewest open items.
        autoPause:
          type: boolean
          description: The system pauses the store until its midnight after three missed orders in a row.
        autoPausedUntil:
          type: string
          format: date-time
          nullable: true
          description: Set while the system's pause is in force.
        missedTodayCount:
          type: integer
          format: int64
    AutomationUpdate:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        autoAccept:
          type: boolean
        autoAssign:
          type: boolean
        autoPause:
          type: boolean
    ImportField:
      type: string
      enum:
        - name
        - sku
        - price
        - stock
        - category
        - barcode
        - aisle
    ImportSource:
      type: string
      enum:
        - shopify
        - woocommerce
        - square
        - pickbay
        - spreadsheet
    DecimalSeparator:
      type: string
      enum:
        - point
        - comma
    ImportOutcome:
      type: string
      description: >
        `recounted` rows differ in stock count, and can also be `changed`. `conflicted` rows exist after confirmation:
        their product changed since the preview, and was kept.
      enum:
        - added
        - changed
        - recounted
        - skipped
        - conflicted
    ImportColumnChoice:
      type: object
      required:
        - field
        - columnIndex
      properties:
        field:
          $ref: "#/components/schemas/ImportField"
        columnIndex:
          type: integer
          minimum: 0
          maximum: 299
          nullable: true
          description: Null leaves the field out.
    ImportOptions:
      type: object
      description: Whatever is left out is detected from the file.
      properties:
        sheetName:
          type: string
          maxLength: 100
          x-go-type-skip-optional-pointer: true
        decimalSeparator:
          $ref: "#/components/schemas/DecimalSeparator"
        columns:
          type: array
          maxItems: 7
          items:
            $ref: "#/components/schemas/ImportColumnChoice"
          x-go-type-skip-optional-pointer: true
    ImportColumn:
      type: object
      required:
        - letter
        - header
        - sample
      properties:
        letter:
          type: string
          description: The column as a spreadsheet names it, such as C.
        header:
          type: string
        sample:
          type: string
          description: The column's first value.
        field:
          $ref: "#/components/schemas/ImportField"
    ImportAmbiguity:
      type: object
      description: What the options must settle before any row is read.
      required:
        - code
        - message
      properties:
        code:
          type: string
          enum:
            - unknown_columns
            - ambiguous_column
            - ambiguous_number
        message:
          type: string
        field:
          $ref: "#/components/schemas/ImportField"
        columnIndexes:
          type: array
          items:
            type: integer
          x-go-type-skip-optional-pointer: true
        rowNumber:
          type: integer
          x-go-type-skip-optional-pointer: true
        value:
          type: string
          x-go-type-skip-optional-pointer: true
    ImportCounts:
      type: object
      required:
        - added
        - changed
        - recounted
        - unchanged
        - skipped
        - addedWithoutStock
      properties:
        added:
          type: integer
        changed:
          type: integer
        recounted:
          type: integer
        unchanged:
          type: integer
        skipped:
          type: integer
        addedWithoutStock:
          type: integer
          description: Added rows that need the confirmation's startingStockCount.
    ImportPreview:
      type: object
      required:
        - id
        - version
        - source
        - currency
        - sheetNames
        - options
        - columns
        - counts
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          format: int32
        source:
          $ref: "#/components/schemas/ImportSource"
        currency:
          $ref: "#/components/schemas/Currency"
        sheetName:
          type: string
          x-go-type-skip-optional-pointer: true
        sheetNames:
          type: array
          items:
            type: string
          description: A workbook's visible sheets.
        options:
          $ref: "#/components/schemas/ImportOptions"
        columns:
          type: array
          items:
            $ref: "#/components/schemas/ImportColumn"
        ambiguity:
          $ref: "#/components/schemas/ImportAmbiguity"
        counts:
          $ref: "#/components/schemas/ImportCounts"
    ImportValues:
      type: object
      properties:
        name:
          type: string
        priceMinor:
          type: integer
          format: int64
        stockCount:
          type: integer
          format: int32
        category:
          type: string
        barcode:
          type: string
        aisle:
          type: string
    ImportReasonCode:
      type: string
      enum:
        - missing_value
        - too_long
        - not_a_number
        - out_of_range
        - too_many_decimals
        - other_currency
        - rounded_code
        - spreadsheet_error
        - too_many_cells
        - duplicate_product
        - ambiguous_product
        - summary_row
        - stock_changed
        - product_deleted
        - sku_taken
    ImportReason:
      type: object
      required:
        - code
      properties:
        code:
          $ref: "#/components/schemas/ImportReasonCode"
        field:
          $ref: "#/components/schemas/ImportField"
        value:
          type: string
          x-go-type-skip-optional-pointer: true
        firstRowNumber:
          type: integer
          description: Set on `duplicate_product`.
          x-go-type-skip-optional-pointer: true
    ImportRow:
      type: object
      required:
        - rowNumber
        - name
        - sku
        - values
      properties:
        rowNumber:
          type: integer
          description: The row as a spreadsheet numbers it.
        name:
          type: string
        sku:
          type: string
        productId:
          type: string
          format: uuid
        isDraft:
          type: boolean
          description: The product is added switched off.
          x-go-type-skip-optional-pointer: true
        values:
          $ref: "#/components/schemas/ImportValues"
        previousValues:
          $ref: "#/components/schemas/ImportValues"
        reason:
          $ref: "#/components/schemas/ImportReason"
    ImportRowPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ImportRow"
        nextCursor:
          type: string
          nullable: true
    ImportConfirmation:
      type: object
      required:
        - version
      properties:
        version:
          type: integer
          format: int32
          minimum: 1
          maximum: 1000000
          description: The preview that the retailer saw.
        replaceStock:
          type: boolean
          x-go-type-skip-optional-pointer: true
        startingStockCount:
          type: integer
          format: int32
          minimum: 0
          maximum: 1000000
    ImportResult:
      type: object
      required:
        - added
        - changed
        - recounted
        - conflicted
      properties:
        added:
          type: integer
        changed:
          type: integer
        recounted:
          type: integer
        conflicted:
          type: integer
    ImportProgress:
      type: object
      required:
        - percent
      properties:
        percent:
          type: integer
    Dashboard:
      type: object
      required:
        - store
        - counts
        - earningsTodayMinor
        - setup
        - dayEndsAt
      properties:
        store:
          $ref: "#/components/schemas/Store"
        counts:
          $ref: "#/components/schemas/OrderCounts"
        earningsTodayMinor:
          type: integer
          format: int64
          description: Earnings less fees and refunds.
        setup:
          $ref: "#/components/schemas/SetupProgress"
        dayEndsAt:
          type: string
          format: date-time
          description: The store's next midnight.
    OrderCounts:
      type: object
      description: pending, preparing and packed count every open order; dispatched and cancelled count today's.
      required:
        - pending
        - preparing
        - packed
        - dispatched
        - cancelled
      properties:
        pending:
          type: integer
          format: int64
        preparing:
          type: integer
          format: int64
          description: Accepted and preparing orders.
        packed:
          type: integer
          format: int64
        dispatched:
          type: integer
          format: int64
        cancelled:
          type: integer
          format: int64
    SetupProgress:
      type: object
      required:
        - hasHours
        - hasProducts
        - hasPicker
        - hasOrders
      properties:
        hasHours:
          type: boolean
        hasProducts:
          type: boolean
        hasPicker:
          type: boolean
        hasOrders:
          type: boolean
          description: Whether the store has ever received an order.
    OrderFeedPage:
      type: object
      required:
        - items
        - nextCursor
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OrderFeedEntry"
        nextCursor:
          type: string
          description: Where to resume. An empty page has one too.
        hasMore:
          type: boolean
          description: Whether further changes are waiting already.
    OrderFeedEntry:
      type: object
      description: An order as one change left it.
      required:
        - sequenceNumber
        - storeId
        - orderId
        - number
        - revision
        - status
        - totalMinor
        - readyBy
      properties:
        sequenceNumber:
          type: integer
          format: int64
          description: Identifies the change; consecutive across stores.
        storeId:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
        number:
          type: string
        revision:
          type: integer
          format: int64
        status:
          $ref: "#/components/schemas/OrderStatus"
        totalMinor:
          type: integer
          format: int64
        readyBy:
          type: string
          format: date-time
          nullable: true
        cancelReasonCode:
          $ref: "#/components/schemas/CancelReasonCode"
    OrderStatus:
      type: string
      enum:
        - pending
        - accepted
        - preparing
        - packed
        - dispatched
        - completed
        - cancelled
    OrderTab:
      type: string
      enum:
        - pending
        - active
        - dispatched
        - cancelled
        - history
        - preparing
        - packed
        - completed
    Fulfilment:
      type: string
      enum:
        - delivery
        - pickup
    OrderAction:
      type: string
      enum:
        - accept
        - reject
        - assignPicker
        - assignDriver
        - updateItems
        - adjustItems
        - extendTime
        - pack
        - dispatch
        - complete
        - cancel
    CancelReasonCode:
      type: string
      description: The system alone records missed, customer_cancelled and items_unavailable.
      enum:
        - out_of_stock
        - too_busy
        - closing_soon
        - no_driver
        - customer_request
        - other
        - missed
        - customer_cancelled
        - items_unavailable
    Order:
      type: object
      description: A picker's copy has no amount, address or delivery note.
      required:
        - id
        - storeId
        - number
        - revision
        - customerFirstName
        - fulfilment
        - status
        - items
        - placedAt
        - acceptBy
        - readyBy
        - pickerId
        - pickerName
        - driverId
        - driverName
        - cancelReason
        - events
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        storeId:
          type: string
          format: uuid
        number:
          type: string
        revision:
          type: integer
          format: int64
          description: Increases with every change of the order.
        customerFirstName:
          type: string
        fulfilment:
          $ref: "#/components/schemas/Fulfilment"
        status:
          $ref: "#/components/schemas/OrderStatus"
        items:
          type: array
          items:
            $ref: "#/components/schemas/OrderItem"
        totalMinor:
          type: integer
          format: int64
        originalTotalMinor:
          type: integer
          format: int64
          description: The total when the order was placed.
        deliveryAddress:
          type: string
          x-go-type-skip-optional-pointer: true
        deliveryNote:
          type: string
          x-go-type-skip-optional-pointer: true
        placedAt:
          type: string
          format: date-time
        acceptBy:
          type: string
          format: date-time
        readyBy:
          type: string
          format: date-time
          nullable: true
        pickerId:
          type: string
          format: uuid
          nullable: true
        pickerName:
          type: string
          nullable: true
        assignedToCaller:
          type: boolean
          description: True when the caller is the order's picker.
          x-go-type-skip-optional-pointer: true
        driverId:
          type: string
          format: uuid
          nullable: true
        driverName:
          type: string
          nullable: true
        cancelReason:
          type: string
          nullable: true
        cancelReasonCode:
          $ref: "#/components/schemas/CancelReasonCode"
        events:
          type: array
          items:
            $ref: "#/components/schemas/OrderEvent"
        changes:
          type: array
          description: Changes other than those of the status, oldest first.
          items:
            $ref: "#/components/schemas/OrderChange"
          x-go-type-skip-optional-pointer: true
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/OrderAction"
    OrderItem:
      type: object
      required:
        - id
        - productId
        - name
        - sku
        - category
        - qty
        - picked
        - unavailable
        - note
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        name:
          type: string
        sku:
          type: string
        category:
          type: string
        barcode:
          type: string
          x-go-type-skip-optional-pointer: true
        aisle:
          type: string
          x-go-type-skip-optional-pointer: true
        photoId:
          type: string
          format: uuid
        qty:
          type: integer
          format: int32
        unitPriceMinor:
          type: integer
          format: int64
        lineTotalMinor:
          type: integer
          format: int64
          description: What the customer pays for this line.
        picked:
          type: boolean
        unavailable:
          type: boolean
        productSwitchedOff:
          type: boolean
          description: True when this line took its product off sale.
          x-go-type-skip-optional-pointer: true
        note:
          type: string
          nullable: true
        preference:
          $ref: "#/components/schemas/ItemPreference"
        foundQty:
          type: integer
          format: int32
          description: Present when the retailer recorded fewer units than qty.
        substitute:
          $ref: "#/components/schemas/OrderItemSubstitute"
    ItemPreference:
      type: string
      description: What the customer asks for when units are missing. A line without one accepts a substitute.
      enum:
        - substitute
        - remove
    OrderItemSubstitute:
      type: object
      required:
        - productId
        - name
        - sku
        - category
        - qty
      properties:
        productId:
          type: string
          format: uuid
        name:
          type: string
        sku:
          type: string
        category:
          type: string
        barcode:
          type: string
          x-go-type-skip-optional-pointer: true
        aisle:
          type: string
          x-go-type-skip-optional-pointer: true
        photoId:
          type: string
          format: uuid
        qty:
          type: integer
          format: int32
        unitPriceMinor:
          type: integer
          format: int64
          description: The lower of its own price and the line's.
    OrderChangeKind:
      type: string
      description: A picker's unavailable line is item_unavailable. A retailer's, or one that a retailer confirms, is item_removed.
      enum:
        - item_unavailable
        - item_removed
        - item_short
        - item_substituted
        - item_restored
        - time_extended
    OrderChange:
      type: object
      description: An item's change holds the line's state after it.
      required:
        - at
        - by
        - kind
      properties:
        at:
          type: string
          format: date-time
        by:
          type: string
          description: An account id.
        kind:
          $ref: "#/components/schemas/OrderChangeKind"
        itemId:
          type: string
          format: uuid
        foundQty:
          type: integer
          format: int32
        substituteName:
          type: string
          x-go-type-skip-optional-pointer: true
        substituteQty:
          type: integer
          format: int32
          x-go-type-skip-optional-pointer: true
        minutes:
          type: integer
          format: int32
          x-go-type-skip-optional-pointer: true
    OrderEvent:
      type: object
      required:
        - at
        - by
        - to
      properties:
        at:
          type: string
          format: date-time
        by:
          type: string
          description: An account id, or "system".
        from:
          $ref: "#/components/schemas/OrderStatus"
        to:
          $ref: "#/components/schemas/OrderStatus"
    OrderPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Order"
        nextCursor:
          type: string
          nullable: true
    TransitionRequest:
      type: object
      required:
        - status
        - expectedStatus
      properties:
        status:
          $ref: "#/components/schemas/OrderStatus"
        expectedStatus:
          $ref: "#/components/schemas/OrderStatus"
        reason:
          type: string
          maxLength: 500
          description: Required to cancel.
          x-go-type-skip-optional-pointer: true
        reasonCode:
          $ref: "#/components/schemas/CancelReasonCode"
    AssignmentRequest:
      type: object
      required:
        - memberId
      properties:
        memberId:
          type: string
          format: uuid
    OrderItemUpdate:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        picked:
          type: boolean
        unavailable:
          type: boolean
        foundQty:
          type: integer
          format: int32
          minimum: 0
          maximum: 999
          description: >
            With substitute, it replaces the line's adjustment. Alone, the ordered quantity restores the line, and 0
            makes it unavailable.
        substitute:
          $ref: "#/components/schemas/SubstituteRequest"
        confirmCancellation:
          type: boolean
          x-go-type-skip-optional-pointer: true
    SubstituteRequest:
      type: object
      description: Requires foundQty.
      required:
        - productId
      properties:
        productId:
          type: string
          format: uuid
        qty:
          type: integer
          format: int32
          minimum: 1
          maximum: 999
          description: At most, and by default, the missing units.
    OrderExtension:
      type: object
      required:
        - minutes
      properties:
        minutes:
          type: integer
          format: int32
          enum:
            - 5
            - 10
            - 20
          x-go-type: int32
    NewOrder:
      type: object
      required:
        - customerFirstName
        - fulfilment
        - items
      properties:
        customerFirstName:
          type: string
          pattern: \S
          maxLength: 80
        fulfilment:
          $ref: "#/components/schemas/Fulfilment"
        deliveryAddress:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
        deliveryNote:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
        items:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: "#/components/schemas/NewOrderItem"
    NewOrderItem:
      type: object
      required:
        - productId
        - qty
      properties:
        productId:
          type: string
          format: uuid
        qty:
          type: integer
          format: int32
          minimum: 1
          maximum: 999
        note:
          type: string
          nullable: true
          maxLength: 500
        preference:
          $ref: "#/components/schemas/ItemPreference"
    CustomerCancellation:
      type: object
      required:
        - reason
      properties:
        reason:
          type: string
          pattern: \S
          maxLength: 500
    Product:
      type: object
      required:
        - id
        - storeId
        - name
        - sku
        - priceMinor
        - currency
        - stockCount
        - available
        - category
        - revision
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        storeId:
          type: string
          format: uuid
        name:
          type: string
        sku:
          type: string
        priceMinor:
          type: integer
          format: int64
        currency:
          type: string
        stockCount:
          type: integer
          format: int32
        available:
          type: boolean
        unavailableUntil:
          type: string
          format: date-time
          description: Set while the product is off until tomorrow.
        category:
          type: string
        barcode:
          type: string
          x-go-type-skip-optional-pointer: true
        aisle:
          type: string
          x-go-type-skip-optional-pointer: true
        photoId:
          type: string
          format: uuid
        revision:
          type: integer
          format: int64
          description: The store's revision at the last change.
        updatedAt:
          type: string
          format: date-time
    NewProduct:
      type: object
      required:
        - name
        - sku
        - priceMinor
        - stockCount
        - category
      properties:
        name:
          type: string
          pattern: \S
          maxLength: 120
        sku:
          type: string
          pattern: \S
          maxLength: 120
        priceMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
        stockCount:
          type: integer
          format: int32
          minimum: 0
          maximum: 1000000
        category:
          type: string
          maxLength: 120
        barcode:
          type: string
          maxLength: 64
          x-go-type-skip-optional-pointer: true
        aisle:
          type: string
          maxLength: 40
          x-go-type-skip-optional-pointer: true
    ProductUpdate:
      type: object
      properties:
        name:
          type: string
          pattern: \S
          maxLength: 120
        sku:
          type: string
          pattern: \S
          maxLength: 120
        priceMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
        stockCount:
          type: integer
          format: int32
          minimum: 0
          maximum: 1000000
        expectedStockCount:
          type: integer
          format: int32
          minimum: 0
          maximum: 2147483647
          description: Required with stockCount.
        available:
          type: boolean
        category:
          type: string
          maxLength: 120
        barcode:
          type: string
          maxLength: 64
        aisle:
          type: string
          maxLength: 40
    Availability:
      type: string
      enum:
        - available
        - unavailable
        - unavailable_until_tomorrow
    AvailabilityRequest:
      type: object
      required:
        - productIds
        - availability
      properties:
        productIds:
          type: array
          minItems: 1
          maxItems: 5000
          items:
            type: string
            format: uuid
        availability:
          $ref: "#/components/schemas/Availability"
    AvailabilityResult:
      type: object
      required:
        - switchedCount
      properties:
        switchedCount:
          type: integer
          format: int64
          description: Excludes products that do not exist and, when switching on, those without stock.
    PhotoSize:
      type: string
      description: The longer side is at most 1200 pixels for `full`, the default, and 256 for `thumbnail`.
      enum:
        - full
        - thumbnail
    ProductChangePage:
      type: object
      required:
        - items
        - deletedIds
        - revision
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Product"
        deletedIds:
          type: array
          items:
            type: string
            format: uuid
        revision:
          type: integer
          format: int64
          description: On the last page it is the next sinceRevision.
        nextCursor:
          type: string
          nullable: true
    ProductPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Product"
        nextCursor:
          type: string
          nullable: true
    Report:
      type: object
      required:
        - current
        - previous
        - days
        - cancellations
      properties:
        current:
          $ref: "#/components/schemas/ReportPeriod"
        previous:
          $ref: "#/components/schemas/ReportPeriod"
        days:
          type: array
          description: Every day of the range, oldest first.
          items:
            $ref: "#/components/schemas/ReportDay"
        cancellations:
          type: array
          description: The cancelled orders by reason, most frequent first. Missed orders are in missedCount instead.
          items:
            $ref: "#/components/schemas/CancellationCount"
    ReportPeriod:
      type: object
      description: Orders count on the day on which they were placed, and amounts on the day of their transaction.
      required:
        - from
        - to
        - orderCount
        - cancelledCount
        - missedCount
        - cancellationRate
        - grossMinor
        - feesMinor
        - refundsMinor
        - netMinor
        - averageAcceptSeconds
        - averagePackSeconds
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        orderCount:
          type: integer
          format: int64
        cancelledCount:
          type: integer
          format: int64
          description: Includes missedCount.
        missedCount:
          type: integer
          format: int64
        cancellationRate:
          type: number
          format: double
          description: cancelledCount / orderCount, or 0.
        grossMinor:
          type: integer
          format: int64
        feesMinor:
          type: integer
          format: int64
          description: A magnitude.
        refundsMinor:
          type: integer
          format: int64
          description: A magnitude.
        netMinor:
          type: integer
          format: int64
        averageAcceptSeconds:
          type: integer
          format: int64
          nullable: true
          description: From placed to accepted.
        averagePackSeconds:
          type: integer
          format: int64
          nullable: true
          description: From accepted to packed.
    ReportDay:
      type: object
      required:
        - date
        - orderCount
        - cancelledCount
        - grossMinor
        - feesMinor
        - refundsMinor
        - netMinor
      properties:
        date:
          type: string
          format: date
        orderCount:
          type: integer
          format: int64
        cancelledCount:
          type: integer
          format: int64
        grossMinor:
          type: integer
          format: int64
        feesMinor:
          type: integer
          format: int64
        refundsMinor:
          type: integer
          format: int64
        netMinor:
          type: integer
          format: int64
    CancellationCount:
      type: object
      required:
        - reasonCode
        - orderCount
      properties:
        reasonCode:
          $ref: "#/components/schemas/CancelReasonCode"
        orderCount:
          type: integer
          format: int64
    ProductReport:
      type: object
      required:
        - topProducts
        - unavailableProducts
      properties:
        topProducts:
          type: array
          items:
            $ref: "#/components/schemas/ProductFigures"
        unavailableProducts:
          type: array
          items:
            $ref: "#/components/schemas/ProductFigures"
    ProductFigures:
      type: object
      required:
        - productId
        - name
        - category
        - deleted
        - soldQty
        - salesMinor
        - unavailableCount
      properties:
        productId:
          type: string
          format: uuid
        name:
          type: string
        category:
          type: string
        deleted:
          type: boolean
        soldQty:
          type: integer
          format: int64
          description: Units supplied in completed orders, also as a substitute.
        salesMinor:
          type: integer
          format: int64
        unavailableCount:
          type: integer
          format: int64
          description: Order lines that were unavailable or short.
    AccountRole:
      type: string
      enum:
        - retailer
        - picker
    AccountStatus:
      type: string
      enum:
        - active
        - suspended
        - invited
    LoginRequest:
      type: object
      required:
        - email
        - password
        - role
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 320
        password:
          type: string
          minLength: 1
          maxLength: 1000
        role:
          $ref: "#/components/schemas/AccountRole"
        deviceTokens:
          type: array
          maxItems: 20
          items:
            type: string
            maxLength: 2000
          description: The deviceToken of each account that has signed in on this device. Invalid ones are ignored.
          x-go-type-skip-optional-pointer: true
    RefreshTokenRequest:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 2000
    Session:
      type: object
      required:
        - accessToken
        - refreshToken
        - account
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        account:
          $ref: "#/components/schemas/Account"
        deviceToken:
          type: string
          description: >
            Set on sign-in. A device that presents it later is not blocked by other clients' failed sign-ins. It grants
            no access, and outlives sign-out.
          x-go-type-skip-optional-pointer: true
    Account:
      type: object
      required:
        - id
        - email
        - role
        - storeId
        - status
        - displayName
        - pushToken
        - createdAt
        - storeName
        - timezone
        - currency
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          $ref: "#/components/schemas/AccountRole"
        storeId:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/AccountStatus"
        displayName:
          type: string
        pushToken:
          type: string
          nullable: true
          description: The token of the requesting device.
        createdAt:
          type: string
          format: date-time
        storeName:
          type: string
        timezone:
          type: string
          description: The store's IANA timezone.
        currency:
          $ref: "#/components/schemas/Currency"
    AccountUpdate:
      type: object
      required:
        - pushToken
      properties:
        pushToken:
          type: string
          nullable: true
          minLength: 16
          maxLength: 512
    StoreStatus:
      type: string
      enum:
        - open
        - busy
        - paused
        - closed
    Store:
      type: object
      required:
        - id
        - name
        - timezone
        - currency
        - feeBasisPoints
        - status
        - acceptingOrders
        - statusChangesAt
        - paused
        - pausedUntil
        - busyMode
        - busyExtraMinutes
        - busyUntil
        - closedToday
        - preparationMinutes
        - estimatedMinutes
        - localTimes
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timezone:
          type: string
        currency:
          $ref: "#/components/schemas/Currency"
        feeBasisPoints:
          type: integer
          format: int32
        status:
          $ref: "#/components/schemas/StoreStatus"
        acceptingOrders:
          type: boolean
        statusChangesAt:
          type: string
          format: date-time
          nullable: true
          description: Null when no change is scheduled.
        paused:
          type: boolean
        pausedUntil:
          type: string
          format: date-time
          nullable: true
        busyMode:
          type: boolean
        busyExtraMinutes:
          type: integer
          format: int32
        busyUntil:
          type: string
          format: date-time
          nullable: true
        closedToday:
          type: boolean
        preparationMinutes:
          type: integer
          format: int32
        estimatedMinutes:
          type: integer
          format: int32
          description: preparationMinutes plus the busy minutes in force.
        localTimes:
          $ref: "#/components/schemas/StoreLocalTimes"
    StoreLocalTimes:
      type: object
      description: The store's date, and its instants as YYYY-MM-DDTHH:MM in store time. An instant that is null is absent.
      required:
        - today
      properties:
        today:
          type: string
          format: date
        statusChangesAt:
          type: string
        pausedUntil:
          type: string
        busyUntil:
          type: string
    StorePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Store"
        nextCursor:
          type: string
          nullable: true
    StoreUpdate:
      type: object
      description: >
        An absent field keeps its value. `paused` replaces the whole pause and `busyMode` the whole busy mode: each
        takes at most one of its three end fields, and lasts until it is switched off if it has none.
      properties:
        paused:
          type: boolean
        pausedUntil:
          type: string
          format: date-time
          nullable: true
        pausedUntilLocal:
          $ref: "#/components/schemas/LocalDateTime"
        pausedForMinutes:
          $ref: "#/components/schemas/DurationMinutes"
        busyMode:
          type: boolean
        busyExtraMinutes:
          type: integer
          format: int32
          minimum: 0
          maximum: 30
          description: 10, 20 or 30 when busyMode is true.
        busyUntil:
          type: string
          format: date-time
          nullable: true
        busyUntilLocal:
          $ref: "#/components/schemas/LocalDateTime"
        busyForMinutes:
          $ref: "#/components/schemas/DurationMinutes"
        closedToday:
          type: boolean
        preparationMinutes:
          type: integer
          format: int32
          minimum: 5
          maximum: 240
        hours:
          $ref: "#/components/schemas/WeeklyHours"
        specialDates:
          $ref: "#/components/schemas/SpecialDates"
    LocalDateTime:
      type: string
      maxLength: 16
      description: YYYY-MM-DDTHH:MM in store time.
    DurationMinutes:
      type: integer
      minimum: 1
      maximum: 43200
      description: Minutes from now.
    StoreHours:
      type: object
      required:
        - hours
        - specialDates
      properties:
        hours:
          $ref: "#/components/schemas/WeeklyHours"
        specialDates:
          $ref: "#/components/schemas/SpecialDates"
    HoursUpdate:
      type: object
      required:
        - hours
      properties:
        hours:
          $ref: "#/components/schemas/WeeklyHours"
        specialDates:
          $ref: "#/components/schemas/SpecialDates"
    WeeklyHours:
      type: array
      description: A weekday that is absent or has no ranges is closed.
      maxItems: 7
      items:
        $ref: "#/components/schemas/OpeningHours"
    SpecialDates:
      type: array
      maxItems: 60
      items:
        $ref: "#/components/schemas/SpecialDate"
    SpecialDate:
      type: object
      description: Replaces the weekly hours on one date. With no ranges the store is closed.
      required:
        - date
        - label
        - ranges
      properties:
        date:
          type: string
          format: date
        label:
          type: string
          maxLength: 40
          description: The retailer's own name for the date; may be empty.
        ranges:
          type: array
          maxItems: 2
          items:
            $ref: "#/components/schemas/TimeRange"
    TimeRange:
      type: object
      required:
        - open
        - close
      properties:
        open:
          type: string
          maxLength: 5
          description: HH:MM in store time, included.
        close:
          type: string
          maxLength: 5
          description: HH:MM in store time, excluded; 24:00 is allowed.
    OpeningHours:
      type: object
      required:
        - weekday
        - ranges
      properties:
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        ranges:
          type: array
          maxItems: 2
          items:
            $ref: "#/components/schemas/TimeRange"
    NewStore:
      type: object
      required:
        - name
        - timezone
        - currency
        - feeBasisPoints
        - retailerName
        - retailerEmail
      properties:
        name:
          type: string
          pattern: \S
          maxLength: 120
        timezone:
          type: string
          maxLength: 64
          description: IANA name.
        currency:
          type: string
          minLength: 3
          maxLength: 3
          description: ISO 4217 code.
        feeBasisPoints:
          type: integer
          format: int32
          minimum: 0
          maximum: 10000
        retailerName:
          type: string
          pattern: \S
          maxLength: 120
        retailerEmail:
          type: string
          maxLength: 320
    StreamEventType:
      type: string
      description: "`resync` means that events were lost, and the client must refetch everything."
      enum:
        - ping
        - resync
        - push
        - order_placed
        - order_changed
        - store_changed
        - products_changed
        - team_changed
        - wallet_changed
    StreamEvent:
      type: object
      required:
        - type
        - revision
      properties:
        type:
          $ref: "#/components/schemas/StreamEventType"
        revision:
          type: integer
          format: int64
        orderId:
          type: string
          format: uuid
        serverTime:
          type: string
          format: date-time
          description: Set on `ping`.
        push:
          $ref: "#/components/schemas/PushMessage"
    PushKind:
      type: string
      description: Pickers receive order_assigned, order_reassigned and order_cancelled; retailers receive the rest.
      enum:
        - new_order
        - order_auto_accepted
        - customer_cancelled
        - item_unavailable
        - store_auto_paused
        - order_assigned
        - order_reassigned
        - order_cancelled
    PushMessage:
      type: object
      description: A notification without text or personal data. The app words it.
      required:
        - id
        - kind
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/PushKind"
        orderId:
          type: string
          format: uuid
        orderNumber:
          type: string
          x-go-type-skip-optional-pointer: true
    PushBacklog:
      type: object
      required:
        - items
        - revision
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PushMessage"
        revision:
          type: integer
          format: int64
          description: The next request's afterRevision.
        serverTime:
          type: string
          format: date-time
          description: For a device whose stream does not open.
    NewSupportTicket:
      type: object
      required:
        - subject
        - message
      properties:
        subject:
          type: string
          pattern: \S
          maxLength: 120
        message:
          type: string
          pattern: \S
          maxLength: 5000
    SupportTicket:
      type: object
      required:
        - id
        - number
        - accountId
        - subject
        - message
        - state
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          format: int64
          description: The reference that the user and support quote.
        accountId:
          type: string
          format: uuid
        subject:
          type: string
        message:
          type: string
        state:
          type: string
          enum:
            - open
            - closed
        createdAt:
          type: string
          format: date-time
    SupportTicketPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SupportTicket"
        nextCursor:
          type: string
          nullable: true
    MemberRole:
      type: string
      enum:
        - picker
        - driver
    TeamMember:
      type: object
      required:
        - id
        - storeId
        - role
        - name
        - phone
        - email
        - accountId
        - active
        - openOrderCount
      properties:
        id:
          type: string
          format: uuid
        storeId:
          type: string
          format: uuid
        role:
          $ref: "#/components/schemas/MemberRole"
        name:
          type: string
        phone:
          type: string
        email:
          type: string
          nullable: true
        accountId:
          type: string
          format: uuid
          nullable: true
        accountStatus:
          $ref: "#/components/schemas/AccountStatus"
        active:
          type: boolean
        openOrderCount:
          type: integer
          format: int64
          description: Unfinished orders that this member is working on.
    TeamMemberPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TeamMember"
        nextCursor:
          type: string
          nullable: true
    MemberName:
      type: string
      pattern: \S
      maxLength: 120
    MemberPhone:
      type: string
      description: 6 to 15 digits, in national or international notation. It is stored as it was typed.
      pattern: \S
      maxLength: 40
    NewTeamMember:
      type: object
      required:
        - role
        - name
        - phone
      properties:
        role:
          $ref: "#/components/schemas/MemberRole"
        name:
          $ref: "#/components/schemas/MemberName"
        phone:
          $ref: "#/components/schemas/MemberPhone"
        email:
          type: string
          nullable: true
          maxLength: 320
          description: Required for a picker, and refused for a driver.
    TeamMemberUpdate:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/MemberName"
        phone:
          $ref: "#/components/schemas/MemberPhone"
        email:
          type: string
          pattern: \S
          maxLength: 320
        active:
          type: boolean
    MemberOrder:
      type: object
      required:
        - id
        - number
        - customerFirstName
        - status
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        customerFirstName:
          type: string
        status:
          $ref: "#/components/schemas/OrderStatus"
    MemberOrderPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MemberOrder"
        nextCursor:
          type: string
          nullable: true
    Wallet:
      type: object
      required:
        - balanceMinor
        - currency
        - today
        - dayEndsAt
      properties:
        balanceMinor:
          type: integer
          format: int64
          description: Negative when a refund follows a payout.
        currency:
          $ref: "#/components/schemas/Currency"
        today:
          type: string
          format: date
          description: The current date in the store's timezone.
        dayEndsAt:
          type: string
          format: date-time
        lastPayout:
          $ref: "#/components/schemas/WalletTransaction"
    WalletTransactionType:
      type: string
      enum:
        - earning
        - fee
        - refund
        - payout
    WalletTransaction:
      type: object
      required:
        - id
        - storeId
        - orderId
        - orderNumber
        - type
        - amountMinor
        - note
        - createdAt
        - date
      properties:
        id:
          type: string
          format: uuid
        storeId:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
          nullable: true
        orderNumber:
          type: string
          nullable: true
        type:
          $ref: "#/components/schemas/WalletTransactionType"
        amountMinor:
          type: integer
          format: int64
          description: Only an earning is positive.
        note:
          type: string
        createdAt:
          type: string
          format: date-time
        date:
          type: string
          format: date
          description: The date of createdAt in the store's timezone.
    WalletTransactionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/WalletTransaction"
        nextCursor:
          type: string
          nullable: true
    WalletDebit:
      type: object
      required:
        - amountMinor
      properties:
        amountMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 9007199254740991
        note:
          type: string
          maxLength: 200
          description: A refund's reason or a payout's reference, which the retailer sees.
          x-go-type-skip-optional-pointer: true
