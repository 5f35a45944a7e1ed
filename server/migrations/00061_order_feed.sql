-- +goose Up

-- A sequence value is no cursor, because transactions commit out of order. So a change waits here until it has
-- committed, and then moves to order_feed with the next sequence_number. Within one store, id is in commit order,
-- because it is drawn under the store's row lock. Neither table has a foreign key, which would cost each write a lookup.
CREATE TABLE order_feed_queue (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    store_id uuid NOT NULL,
    order_id uuid NOT NULL,
    number bigint NOT NULL,
    revision bigint NOT NULL,
    status text NOT NULL,
    total_minor bigint NOT NULL,
    ready_by timestamptz,
    cancel_reason_code text
);

CREATE TABLE order_feed (
    sequence_number bigint PRIMARY KEY, -- Consecutive from 1.
    store_id uuid NOT NULL,
    order_id uuid NOT NULL,
    number bigint NOT NULL,
    revision bigint NOT NULL,
    status text NOT NULL,
    total_minor bigint NOT NULL,
    ready_by timestamptz,
    cancel_reason_code text,
    published_at timestamptz NOT NULL
);

SELECT isolate_by_store('order_feed_queue');
SELECT isolate_by_store('order_feed');
GRANT SELECT, INSERT, DELETE ON order_feed_queue, order_feed TO pickbay_system;

-- +goose StatementBegin
CREATE FUNCTION enqueue_order_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO order_feed_queue (store_id, order_id, number, revision, status, total_minor, ready_by, cancel_reason_code)
    VALUES (NEW.store_id, NEW.id, NEW.number, NEW.revision, NEW.status, NEW.total_minor, NEW.ready_by, NEW.cancel_reason_code);
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER order_feed AFTER INSERT OR UPDATE OF revision ON orders
    FOR EACH ROW EXECUTE FUNCTION enqueue_order_change();
