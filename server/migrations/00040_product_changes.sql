-- +goose Up

-- Set while a product is off until tomorrow. Any other write of enabled must clear it.
ALTER TABLE products ADD COLUMN disabled_until timestamptz;
CREATE INDEX products_by_disabled_until ON products (disabled_until) WHERE disabled_until IS NOT NULL;

-- Devices page through this index to fetch changes. A deleted product keeps its row, as a tombstone.
CREATE INDEX products_by_revision ON products (store_id, revision, id);

-- Photos that no product shows. Each is deleted from object storage after delete_after, unless an order shows it.
CREATE TABLE unused_photos (
    id uuid PRIMARY KEY,
    delete_after timestamptz NOT NULL
);
GRANT SELECT, INSERT, DELETE ON unused_photos TO pickbay_system;
CREATE INDEX order_items_by_photo ON order_items (photo_id) WHERE photo_id IS NOT NULL;
