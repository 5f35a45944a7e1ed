-- +goose Up

CREATE TABLE products (
    id uuid NOT NULL,
    store_id uuid NOT NULL REFERENCES stores,
    name text NOT NULL CONSTRAINT products_name_length CHECK (char_length(name) BETWEEN 1 AND 120),
    sku text NOT NULL CONSTRAINT products_sku_not_empty CHECK (sku <> ''),
    price_minor bigint NOT NULL CONSTRAINT products_price_positive CHECK (price_minor > 0),
    stock_count integer NOT NULL CONSTRAINT products_stock_not_negative CHECK (stock_count >= 0),
    -- The retailer's switch. A product is available while it is enabled and in stock, so one that
    -- sold out through orders is on sale again when stock returns.
    enabled boolean NOT NULL,
    category text NOT NULL,
    barcode text NOT NULL DEFAULT '',
    aisle text NOT NULL DEFAULT '',
    photo_id uuid,
    revision bigint NOT NULL, -- The store's revision at the last change.
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    PRIMARY KEY (store_id, id)
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX products_sku_unique ON products (store_id, lower(sku)) WHERE deleted_at IS NULL;
SELECT isolate_by_store('products');
GRANT SELECT, INSERT, UPDATE ON products TO pickbay_system, pickbay_retailer;
