-- +goose Up

-- Statuses are text, because an enum comparison is not leakproof and defeats indexes under row-level security.
CREATE TABLE orders (
    id uuid NOT NULL,
    store_id uuid NOT NULL REFERENCES stores,
    number bigint NOT NULL,
    revision bigint NOT NULL, -- The store's revision at the last change.
    customer_first_name text NOT NULL,
    fulfilment text NOT NULL CONSTRAINT orders_fulfilment CHECK (fulfilment IN ('delivery', 'pickup')),
    status text NOT NULL CONSTRAINT orders_status
        CHECK (status IN ('pending', 'accepted', 'preparing', 'packed', 'dispatched', 'completed', 'cancelled')),
    total_minor bigint NOT NULL CONSTRAINT orders_total_not_negative CHECK (total_minor >= 0),
    delivery_address text NOT NULL,
    delivery_note text NOT NULL,
    placed_at timestamptz NOT NULL,
    accept_by timestamptz NOT NULL,
    accepted_at timestamptz,
    ready_by timestamptz,
    packed_at timestamptz,
    dispatched_at timestamptz,
    completed_at timestamptz,
    cancelled_at timestamptz,
    picker_id uuid,
    picker_name text,
    driver_id uuid,
    driver_name text,
    cancel_reason text,
    cancel_reason_code text,
    PRIMARY KEY (id, store_id),
    CONSTRAINT orders_number_unique UNIQUE (store_id, number),
    FOREIGN KEY (store_id, picker_id) REFERENCES team_members (store_id, id),
    FOREIGN KEY (store_id, driver_id) REFERENCES team_members (store_id, id)
);
CREATE INDEX orders_pending ON orders (store_id, accept_by, number) WHERE status = 'pending';
CREATE INDEX orders_active ON orders (store_id, ready_by, number) WHERE status IN ('accepted', 'preparing', 'packed');
CREATE INDEX orders_dispatched ON orders (store_id, dispatched_at, number) WHERE dispatched_at IS NOT NULL;
CREATE INDEX orders_cancelled ON orders (store_id, cancelled_at, number) WHERE cancelled_at IS NOT NULL;
CREATE INDEX orders_open_by_picker ON orders (picker_id, ready_by, number) WHERE status IN ('preparing', 'packed');
CREATE INDEX orders_finished_by_picker ON orders (picker_id, packed_at, number)
    WHERE status IN ('dispatched', 'completed');

CREATE TABLE order_items (
    id uuid NOT NULL,
    order_id uuid NOT NULL,
    store_id uuid NOT NULL,
    line_index integer NOT NULL,
    product_id uuid NOT NULL,
    name text NOT NULL,
    sku text NOT NULL,
    category text NOT NULL,
    barcode text NOT NULL,
    aisle text NOT NULL,
    photo_id uuid,
    qty integer NOT NULL CONSTRAINT order_items_qty_positive CHECK (qty > 0),
    unit_price_minor bigint NOT NULL,
    note text,
    picked boolean NOT NULL DEFAULT false,
    unavailable boolean NOT NULL DEFAULT false,
    product_switched_off boolean NOT NULL DEFAULT false,
    PRIMARY KEY (order_id, line_index),
    FOREIGN KEY (order_id, store_id) REFERENCES orders (id, store_id),
    CONSTRAINT order_items_one_flag CHECK (NOT (picked AND unavailable))
);

-- The primary key admits each status once per order, so no order is accepted or completed twice.
CREATE TABLE order_events (
    order_id uuid NOT NULL,
    store_id uuid NOT NULL,
    event_index integer NOT NULL,
    from_status text,
    to_status text NOT NULL,
    account_id uuid, -- NULL means the system.
    occurred_at timestamptz NOT NULL,
    PRIMARY KEY (order_id, to_status),
    FOREIGN KEY (order_id, store_id) REFERENCES orders (id, store_id)
);

SELECT isolate_by_store('orders');
SELECT isolate_by_store('order_items');
SELECT isolate_by_store('order_events');
GRANT SELECT, INSERT, UPDATE ON orders, order_items TO pickbay_system;
GRANT SELECT, INSERT ON order_events TO pickbay_system;
GRANT SELECT ON orders, order_items, order_events TO pickbay_retailer;
GRANT UPDATE (status) ON orders TO pickbay_retailer;
GRANT UPDATE (picked, unavailable) ON order_items TO pickbay_retailer;
