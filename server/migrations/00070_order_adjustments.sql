-- +goose Up

-- A line supplies coalesce(found_qty, qty) units of its product at unit_price_minor, and substitute_qty units of
-- its substitute at substitute_unit_price_minor. An unavailable line supplies nothing.
ALTER TABLE order_items
    ADD COLUMN preference text NOT NULL DEFAULT 'substitute'
        CONSTRAINT order_items_preference CHECK (preference IN ('substitute', 'remove')),
    ADD COLUMN found_qty integer, -- NULL unless the retailer recorded fewer units than qty.
    ADD COLUMN substitute_product_id uuid,
    ADD COLUMN substitute_name text NOT NULL DEFAULT '',
    ADD COLUMN substitute_sku text NOT NULL DEFAULT '',
    ADD COLUMN substitute_category text NOT NULL DEFAULT '',
    ADD COLUMN substitute_barcode text NOT NULL DEFAULT '',
    ADD COLUMN substitute_aisle text NOT NULL DEFAULT '',
    ADD COLUMN substitute_photo_id uuid,
    ADD COLUMN substitute_qty integer NOT NULL DEFAULT 0,
    ADD COLUMN substitute_unit_price_minor bigint NOT NULL DEFAULT 0, -- The price charged, not the catalogue's.
    ADD CONSTRAINT order_items_found_qty_range CHECK (found_qty >= 0 AND found_qty < qty),
    ADD CONSTRAINT order_items_substitute_qty_range CHECK (substitute_qty BETWEEN 0 AND qty - coalesce(found_qty, qty)),
    ADD CONSTRAINT order_items_substitute_complete CHECK ((substitute_product_id IS NULL) = (substitute_qty = 0)),
    ADD CONSTRAINT order_items_substitute_price_capped CHECK (substitute_unit_price_minor BETWEEN 0 AND unit_price_minor);

CREATE INDEX order_items_by_substitute_photo ON order_items (substitute_photo_id) WHERE substitute_photo_id IS NOT NULL;

-- An array of the contract's OrderChange, which has no amount. It is on this row so that loading an order
-- takes no further statement.
ALTER TABLE orders ADD COLUMN changes jsonb NOT NULL DEFAULT '[]';

GRANT SELECT (changes) ON orders TO pickbay_picker;
GRANT SELECT (preference, found_qty, substitute_product_id, substitute_name, substitute_sku, substitute_category,
    substitute_barcode, substitute_aisle, substitute_photo_id, substitute_qty) ON order_items TO pickbay_picker;

DROP VIEW picker_orders;
CREATE VIEW picker_orders WITH (security_invoker = true) AS
SELECT id, store_id, number, revision, customer_first_name, fulfilment, status, 0::bigint AS total_minor,
    ''::text AS delivery_address, ''::text AS delivery_note, placed_at, accept_by, accepted_at, ready_by,
    packed_at, dispatched_at, completed_at, cancelled_at, picker_id, picker_name, driver_id, driver_name,
    cancel_reason, cancel_reason_code, changes
FROM orders;

DROP VIEW picker_order_items;
CREATE VIEW picker_order_items WITH (security_invoker = true) AS
SELECT id, order_id, store_id, line_index, product_id, name, sku, category, barcode, aisle, photo_id, qty,
    0::bigint AS unit_price_minor, note, picked, unavailable, product_switched_off, preference, found_qty,
    substitute_product_id, substitute_name, substitute_sku, substitute_category, substitute_barcode,
    substitute_aisle, substitute_photo_id, substitute_qty, 0::bigint AS substitute_unit_price_minor
FROM order_items;

GRANT SELECT ON picker_orders, picker_order_items TO pickbay_picker;
