-- name: InsertProduct :one
INSERT INTO products (id, store_id, name, sku, price_minor, stock_count, enabled, category, barcode, aisle, revision, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
RETURNING *;

-- name: GetProduct :one
SELECT * FROM products WHERE store_id = $1 AND id = $2 AND deleted_at IS NULL;

-- name: GetStoreCurrency :one
SELECT currency FROM stores WHERE id = $1;

-- name: ListCatalogProducts :many
SELECT * FROM products
WHERE store_id = @store_id AND id > @after_id AND deleted_at IS NULL
ORDER BY id LIMIT @row_limit;

-- name: CountStoreProducts :one
SELECT count(*) FROM products WHERE store_id = $1 AND deleted_at IS NULL;

-- name: ListProductChanges :many
SELECT * FROM products
WHERE store_id = @store_id AND (revision, id) > (@after_revision::bigint, @after_id::uuid)
ORDER BY revision, id LIMIT @row_limit;

-- name: UpdateProduct :exec
UPDATE products SET name = $3, sku = $4, price_minor = $5, stock_count = $6, enabled = $7, disabled_until = $8,
    category = $9, barcode = $10, aisle = $11, photo_id = $12, deleted_at = $13, revision = $14, updated_at = $15
WHERE store_id = $1 AND id = $2;
