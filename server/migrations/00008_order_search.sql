-- +goose Up

-- The form in which names are compared: lower-case and without accents.
CREATE FUNCTION to_search_name(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g')) $$;

-- An index on orders would not do: lower() is not leakproof, so row-level security cannot use it, and every update
-- of an order would rewrite it.
CREATE TABLE order_search_names (
    store_id uuid NOT NULL,
    search_name text COLLATE "C" NOT NULL,
    number bigint NOT NULL,
    PRIMARY KEY (store_id, search_name, number)
);
SELECT isolate_by_store('order_search_names');
GRANT INSERT ON order_search_names TO pickbay_system;
GRANT SELECT ON order_search_names TO pickbay_retailer;

-- +goose StatementBegin
CREATE FUNCTION add_order_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO order_search_names (store_id, search_name, number)
    VALUES (NEW.store_id, to_search_name(NEW.customer_first_name), NEW.number);
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER order_search_name AFTER INSERT ON orders FOR EACH ROW EXECUTE FUNCTION add_order_search_name();

-- Returns the newest order numbers for a name prefix. It steps from one distinct name to the next, and reads at most
-- row_limit numbers of each, so its cost does not grow with the store's history.
-- +goose StatementBegin
CREATE FUNCTION find_order_numbers(name_prefix text, before_number bigint, row_limit integer)
RETURNS bigint[] LANGUAGE plpgsql STABLE AS $$
DECLARE
    lower_bound text COLLATE "C" := to_search_name(name_prefix);
    upper_bound text COLLATE "C" := lower_bound || chr(1114111);
BEGIN
    RETURN ARRAY(
        WITH RECURSIVE names (search_name) AS (
            SELECT min(search_name) FROM order_search_names WHERE search_name >= lower_bound AND search_name < upper_bound
            UNION ALL
            SELECT (SELECT min(search_name) FROM order_search_names WHERE search_name > names.search_name AND search_name < upper_bound)
            FROM names WHERE names.search_name IS NOT NULL
        )
        SELECT newest.number FROM names, LATERAL (
            SELECT number FROM order_search_names
            WHERE search_name = names.search_name AND number < before_number
            ORDER BY number DESC LIMIT row_limit
        ) AS newest
        ORDER BY newest.number DESC LIMIT row_limit
    );
END $$;
-- +goose StatementEnd
