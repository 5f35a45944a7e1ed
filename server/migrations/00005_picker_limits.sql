-- +goose Up

-- The policy names picker_id alone: its foreign key already ties the picker to the store, and a
-- second column makes the planner misestimate.
CREATE POLICY picker_own ON orders TO pickbay_picker USING (picker_id = current_member_id());
CREATE POLICY picker_own ON order_items TO pickbay_picker
    USING (EXISTS (SELECT FROM orders WHERE orders.id = order_items.order_id));
CREATE POLICY picker_own ON order_events TO pickbay_picker
    USING (EXISTS (SELECT FROM orders WHERE orders.id = order_events.order_id));

GRANT SELECT (id, store_id, number, revision, customer_first_name, fulfilment, status, placed_at, accept_by,
    accepted_at, ready_by, packed_at, dispatched_at, completed_at, cancelled_at, picker_id, picker_name,
    driver_id, driver_name, cancel_reason, cancel_reason_code) ON orders TO pickbay_picker;
GRANT SELECT (id, order_id, store_id, line_index, product_id, name, sku, category, barcode, aisle, photo_id,
    qty, note, picked, unavailable, product_switched_off) ON order_items TO pickbay_picker;
GRANT SELECT ON order_events TO pickbay_picker;
GRANT UPDATE (status) ON orders TO pickbay_picker;
GRANT UPDATE (picked, unavailable) ON order_items TO pickbay_picker;

-- Each view has its table's columns, with a constant for those that a picker cannot read, so one Go type serves both.
CREATE VIEW picker_orders WITH (security_invoker = true) AS
SELECT id, store_id, number, revision, customer_first_name, fulfilment, status, 0::bigint AS total_minor,
    ''::text AS delivery_address, ''::text AS delivery_note, placed_at, accept_by, accepted_at, ready_by,
    packed_at, dispatched_at, completed_at, cancelled_at, picker_id, picker_name, driver_id, driver_name,
    cancel_reason, cancel_reason_code
FROM orders;

CREATE VIEW picker_order_items WITH (security_invoker = true) AS
SELECT id, order_id, store_id, line_index, product_id, name, sku, category, barcode, aisle, photo_id, qty,
    0::bigint AS unit_price_minor, note, picked, unavailable, product_switched_off
FROM order_items;

GRANT SELECT ON picker_orders, picker_order_items TO pickbay_picker;

-- +goose StatementBegin
CREATE FUNCTION check_picker_transition() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.status = 'preparing' AND NEW.status = 'packed' AND NOT EXISTS (
        SELECT FROM order_items WHERE order_id = OLD.id AND NOT picked AND NOT unavailable
    ) THEN
        RETURN NEW;
    END IF;
    IF OLD.status = 'packed' AND NEW.status = 'completed' AND OLD.fulfilment = 'pickup' THEN
        RETURN NEW;
    END IF;
    RAISE insufficient_privilege
        USING MESSAGE = format('a picker cannot change order %s from %s to %s', OLD.id, OLD.status, NEW.status);
END $$;
-- +goose StatementEnd
CREATE TRIGGER picker_transition BEFORE UPDATE ON orders
    FOR EACH ROW WHEN (current_user = 'pickbay_picker') EXECUTE FUNCTION check_picker_transition();

-- +goose StatementBegin
CREATE FUNCTION check_picker_item_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM orders WHERE id = OLD.order_id AND status = 'preparing') THEN
        RAISE insufficient_privilege
            USING MESSAGE = format('a picker cannot change the items of order %s unless it is preparing', OLD.order_id);
    END IF;
    RETURN NEW;
END $$;
-- +goose StatementEnd
CREATE TRIGGER picker_item_update BEFORE UPDATE ON order_items
    FOR EACH ROW WHEN (current_user = 'pickbay_picker') EXECUTE FUNCTION check_picker_item_update();
