version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/*/*.sql
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        omit_unused_structs: true
        initialisms: [id, url]
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { column: accounts.role, go_type: pickbay/server/api.AccountRole }
          - { column: accounts.status, go_type: pickbay/server/api.AccountStatus }
          - { column: account_links.purpose, go_type: pickbay/server/api.LinkPurpose }
          - { column: team_members.role, go_type: pickbay/server/api.MemberRole }
          - { column: '*orders.status', go_type: pickbay/server/api.OrderStatus }
          - { column: '*orders.fulfilment', go_type: pickbay/server/api.Fulfilment }
          - { column: '*orders.cancel_reason_code', go_type: { import: pickbay/server/api, type: CancelReasonCode, pointer: true } }
          - { column: '*orders.changes', go_type: { import: pickbay/server/api, type: OrderChange, slice: true } }
          - { column: '*order_items.preference', go_type: pickbay/server/api.ItemPreference }
          - { column: order_events.from_status, go_type: { import: pickbay/server/api, type: OrderStatus, pointer: true } }
          - { column: order_events.to_status, go_type: pickbay/server/api.OrderStatus }
