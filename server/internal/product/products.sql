-- name: InsertProduct :one
INSERT INTO products (id, store_id, name, sku, price_minor, stock_count, enabled, category, barcode, aisle, revision, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
RETURNING *;

-- name: GetProduct :one
SELECT sqlc.embed(products), stores.currency
FROM products JOIN stores ON stores.id = products.store_id
WHERE products.store_id = $1 AND products.id = $2 AND products.deleted_at IS NULL;

-- name: ListCatalogProducts :many
SELECT * FROM products
WHERE store_id = @store_id AND id > @after_id AND deleted_at IS NULL
ORDER BY id LIMIT @row_limit;
