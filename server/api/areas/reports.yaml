paths:
  /reports:
    get:
      operationId: getReport
      summary: Returns the figures of a range, of each of its days and of the equally long range before it.
      x-roles: [retailer]
      parameters: &rangeParameters
        - $ref: '#/components/parameters/FromDate'
        - $ref: '#/components/parameters/ToDate'
      responses:
        '200':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/products:
    get:
      operationId: getProductReport
      summary: Returns the five products of a range that sold most, and the five that were most often unavailable.
      x-roles: [retailer]
      parameters: *rangeParameters
      responses:
        '200':
          description: The two rankings.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductReport' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    FromDate:
      name: from
      in: query
      required: true
      description: The first day, in the store's timezone.
      schema: { type: string, format: date, maxLength: 10 }
    ToDate:
      name: to
      in: query
      required: true
      description: The last day. A range spans at most 2 years.
      schema: { type: string, format: date, maxLength: 10 }
  schemas:
    Report:
      type: object
      required: [current, previous, days, cancellations]
      properties:
        current: { $ref: '#/components/schemas/ReportPeriod' }
        previous: { $ref: '#/components/schemas/ReportPeriod' }
        days:
          type: array
          description: Every day of the range, oldest first.
          items: { $ref: '#/components/schemas/ReportDay' }
        cancellations:
          type: array
          description: The cancelled orders by reason, most frequent first. Missed orders are in missedCount instead.
          items: { $ref: '#/components/schemas/CancellationCount' }
    ReportPeriod:
      type: object
      description: Orders count on the day on which they were placed, and amounts on the day of their transaction.
      required:
        [from, to, orderCount, cancelledCount, missedCount, cancellationRate, grossMinor, feesMinor, refundsMinor,
         netMinor, averageAcceptSeconds, averagePackSeconds]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        orderCount: { type: integer, format: int64 }
        cancelledCount: { type: integer, format: int64, description: Includes missedCount. }
        missedCount: { type: integer, format: int64 }
        cancellationRate: { type: number, format: double, description: 'cancelledCount / orderCount, or 0.' }
        grossMinor: { type: integer, format: int64 }
        feesMinor: { type: integer, format: int64, description: A magnitude. }
        refundsMinor: { type: integer, format: int64, description: A magnitude. }
        netMinor: { type: integer, format: int64 }
        averageAcceptSeconds: { type: integer, format: int64, nullable: true, description: From placed to accepted. }
        averagePackSeconds: { type: integer, format: int64, nullable: true, description: From accepted to packed. }
    ReportDay:
      type: object
      required: [date, orderCount, cancelledCount, grossMinor, feesMinor, refundsMinor, netMinor]
      properties:
        date: { type: string, format: date }
        orderCount: { type: integer, format: int64 }
        cancelledCount: { type: integer, format: int64 }
        grossMinor: { type: integer, format: int64 }
        feesMinor: { type: integer, format: int64 }
        refundsMinor: { type: integer, format: int64 }
        netMinor: { type: integer, format: int64 }
    CancellationCount:
      type: object
      required: [reasonCode, orderCount]
      properties:
        reasonCode: { $ref: '#/components/schemas/CancelReasonCode' }
        orderCount: { type: integer, format: int64 }
    ProductReport:
      type: object
      required: [topProducts, unavailableProducts]
      properties:
        topProducts: { type: array, items: { $ref: '#/components/schemas/ProductFigures' } }
        unavailableProducts: { type: array, items: { $ref: '#/components/schemas/ProductFigures' } }
    ProductFigures:
      type: object
      required: [productId, name, category, deleted, soldQty, salesMinor, unavailableCount]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        category: { type: string }
        deleted: { type: boolean }
        soldQty: { type: integer, format: int64, description: 'Units supplied in completed orders, also as a substitute.' }
        salesMinor: { type: integer, format: int64 }
        unavailableCount: { type: integer, format: int64, description: Order lines that were unavailable or short. }
