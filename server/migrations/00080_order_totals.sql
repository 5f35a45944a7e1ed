-- +goose Up

-- An order enters the stored totals once, when it is completed or cancelled, so placing, accepting and picking write
-- no total. A report adds the few open orders through the same two views.

-- What each order adds to the day on which it was placed. reason_code is '' unless it was cancelled.
CREATE VIEW order_contributions WITH (security_invoker = true) AS
SELECT orders.id AS order_id, orders.store_id, orders.status,
    (placed_at AT TIME ZONE stores.timezone)::date AS date,
    (CASE WHEN status = 'cancelled' THEN coalesce(cancel_reason_code, 'other') ELSE '' END)::text AS reason_code,
    1::bigint AS order_count,
    (accepted_at IS NOT NULL)::integer::bigint AS accepted_count,
    coalesce(extract(epoch FROM accepted_at - placed_at) * 1000, 0)::bigint AS accept_ms,
    (packed_at IS NOT NULL)::integer::bigint AS packed_count,
    coalesce(extract(epoch FROM packed_at - accepted_at) * 1000, 0)::bigint AS pack_ms
FROM orders
JOIN stores ON stores.id = orders.store_id;

-- What each line adds for its product, and then for its substitute. A sale has the date of its earning.
CREATE VIEW product_contributions WITH (security_invoker = true) AS
SELECT orders.id AS order_id, orders.store_id, status,
    (coalesce(completed_at, placed_at) AT TIME ZONE stores.timezone)::date AS date,
    product_id,
    (CASE WHEN status = 'completed' AND NOT unavailable THEN coalesce(found_qty, qty) ELSE 0 END)::bigint AS sold_qty,
    (CASE WHEN status = 'completed' AND NOT unavailable THEN coalesce(found_qty, qty) * unit_price_minor ELSE 0 END)::bigint
        AS sales_minor,
    (unavailable OR found_qty IS NOT NULL)::integer::bigint AS unavailable_count
FROM orders
JOIN stores ON stores.id = orders.store_id
JOIN order_items ON order_items.order_id = orders.id
WHERE status = 'completed' OR unavailable OR found_qty IS NOT NULL
UNION ALL
SELECT orders.id, orders.store_id, status, (completed_at AT TIME ZONE stores.timezone)::date,
    substitute_product_id, substitute_qty::bigint, substitute_qty * substitute_unit_price_minor, 0::bigint
FROM orders
JOIN stores ON stores.id = orders.store_id
JOIN order_items ON order_items.order_id = orders.id
WHERE status = 'completed' AND NOT unavailable AND substitute_qty > 0;

CREATE TABLE daily_order_totals (
    store_id uuid NOT NULL REFERENCES stores,
    date date NOT NULL,
    reason_code text NOT NULL,
    order_count bigint NOT NULL,
    accepted_count bigint NOT NULL,
    accept_ms bigint NOT NULL,
    packed_count bigint NOT NULL,
    pack_ms bigint NOT NULL,
    PRIMARY KEY (store_id, date, reason_code)
) WITH (fillfactor = 80);

-- A large catalogue has nearly as many daily rows as order lines, so a long range reads whole months instead.
CREATE TABLE product_totals (
    store_id uuid NOT NULL REFERENCES stores,
    period text NOT NULL CONSTRAINT product_totals_period CHECK (period IN ('day', 'month')),
    start_date date NOT NULL,
    product_id uuid NOT NULL,
    sold_qty bigint NOT NULL,
    sales_minor bigint NOT NULL,
    unavailable_count bigint NOT NULL,
    PRIMARY KEY (store_id, period, start_date, product_id)
) WITH (fillfactor = 90);

SELECT isolate_by_store('daily_order_totals');
SELECT isolate_by_store('product_totals');
GRANT SELECT, INSERT, UPDATE ON daily_order_totals, product_totals TO pickbay_system;
GRANT SELECT ON daily_order_totals, product_totals TO pickbay_retailer;
GRANT SELECT ON order_contributions, product_contributions TO pickbay_system, pickbay_retailer;

-- +goose StatementBegin
CREATE FUNCTION add_to_order_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO daily_order_totals AS totals
        (store_id, date, reason_code, order_count, accepted_count, accept_ms, packed_count, pack_ms)
    SELECT store_id, date, reason_code, order_count, accepted_count, accept_ms, packed_count, pack_ms
    FROM order_contributions WHERE order_id = NEW.id
    ON CONFLICT (store_id, date, reason_code) DO UPDATE SET
        order_count = totals.order_count + excluded.order_count,
        accepted_count = totals.accepted_count + excluded.accepted_count,
        accept_ms = totals.accept_ms + excluded.accept_ms,
        packed_count = totals.packed_count + excluded.packed_count,
        pack_ms = totals.pack_ms + excluded.pack_ms;

    INSERT INTO product_totals AS totals
        (store_id, period, start_date, product_id, sold_qty, sales_minor, unavailable_count)
    SELECT store_id, period, date_trunc(period, date::timestamp)::date, product_id,
        sum(sold_qty), sum(sales_minor), sum(unavailable_count)
    FROM product_contributions, (VALUES ('day'), ('month')) AS periods (period)
    WHERE order_id = NEW.id
    GROUP BY 1, 2, 3, 4
    ON CONFLICT (store_id, period, start_date, product_id) DO UPDATE SET
        sold_qty = totals.sold_qty + excluded.sold_qty,
        sales_minor = totals.sales_minor + excluded.sales_minor,
        unavailable_count = totals.unavailable_count + excluded.unavailable_count;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER order_totals AFTER UPDATE OF completed_at, cancelled_at ON orders FOR EACH ROW
    WHEN (coalesce(OLD.completed_at, OLD.cancelled_at) IS NULL AND coalesce(NEW.completed_at, NEW.cancelled_at) IS NOT NULL)
    EXECUTE FUNCTION add_to_order_totals();

-- Recomputes a store's totals from its orders. The schema's owner runs it after inserting finished orders directly.
-- +goose StatementBegin
CREATE FUNCTION rebuild_order_totals(target_store_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM stores WHERE id = target_store_id FOR NO KEY UPDATE;
    DELETE FROM daily_order_totals WHERE store_id = target_store_id;
    DELETE FROM product_totals WHERE store_id = target_store_id;

    INSERT INTO daily_order_totals
        (store_id, date, reason_code, order_count, accepted_count, accept_ms, packed_count, pack_ms)
    SELECT store_id, date, reason_code,
        sum(order_count), sum(accepted_count), sum(accept_ms), sum(packed_count), sum(pack_ms)
    FROM order_contributions
    WHERE store_id = target_store_id AND status IN ('completed', 'cancelled')
    GROUP BY 1, 2, 3;

    INSERT INTO product_totals (store_id, period, start_date, product_id, sold_qty, sales_minor, unavailable_count)
    SELECT store_id, period, date_trunc(period, date::timestamp)::date, product_id,
        sum(sold_qty), sum(sales_minor), sum(unavailable_count)
    FROM product_contributions, (VALUES ('day'), ('month')) AS periods (period)
    WHERE store_id = target_store_id AND status IN ('completed', 'cancelled')
    GROUP BY 1, 2, 3, 4
    ORDER BY 1, 2, 3;
END $$;
-- +goose StatementEnd

-- With orders_pending and orders_active, this index finds every open order.
CREATE INDEX orders_in_delivery ON orders (store_id) WHERE status = 'dispatched';

SELECT rebuild_order_totals(id) FROM stores;
