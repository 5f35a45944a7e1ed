-- name: InsertImport :exec
INSERT INTO product_imports (id, store_id, file, version, is_ambiguous, created_at) VALUES ($1, $2, $3, 1, $4, $5);

-- name: GetImportFile :one
SELECT file FROM product_imports WHERE store_id = $1 AND id = $2;

-- name: GetImport :one
SELECT version, is_ambiguous, result FROM product_imports WHERE store_id = $1 AND id = $2;

-- name: LockImport :one
SELECT version, is_ambiguous, result FROM product_imports WHERE store_id = $1 AND id = $2 FOR UPDATE;

-- name: IncrementImportVersion :one
UPDATE product_imports SET version = version + 1, is_ambiguous = $3
WHERE store_id = $1 AND id = $2 AND result IS NULL
RETURNING version;

-- name: CompleteImport :exec
UPDATE product_imports SET result = $3, file = NULL WHERE store_id = $1 AND id = $2;

-- name: DeleteOlderImports :exec
DELETE FROM product_imports
WHERE product_imports.store_id = @store_id AND product_imports.id IN (
    SELECT older.id FROM product_imports AS older WHERE older.store_id = @store_id
    ORDER BY older.id DESC OFFSET sqlc.arg(kept_count)::integer
);

-- name: DeleteExpiredImports :exec
DELETE FROM product_imports WHERE created_at <= $1;

-- name: InsertImportPages :exec
INSERT INTO product_import_pages (store_id, import_id, outcome, page_index, content)
SELECT @store_id, @import_id, unnest(@outcomes::text[]), unnest(@page_indexes::integer[]), unnest(@contents::bytea[]);

-- name: DeleteImportPages :exec
DELETE FROM product_import_pages WHERE store_id = $1 AND import_id = $2;

-- name: ListImportPages :many
SELECT page_index, content FROM product_import_pages
WHERE store_id = @store_id AND import_id = @import_id AND outcome = @outcome AND page_index > @after_index
ORDER BY page_index LIMIT @row_limit;

-- name: ListStoreProducts :many
SELECT * FROM products WHERE store_id = $1 AND deleted_at IS NULL;

-- name: ListProductsAfterRevision :many
SELECT * FROM products WHERE store_id = $1 AND revision > $2;

-- name: UpsertImportedProducts :exec
-- An upsert has no join, so its plan cannot turn quadratic on a store that has no statistics yet.
-- A count that changes to 0 switches the product off until the retailer switches it on.
INSERT INTO products (store_id, revision, updated_at, id, name, sku, price_minor, stock_count, enabled, category, barcode, aisle)
SELECT @store_id, @revision, @now, unnest(@ids::uuid[]), unnest(@names::text[]), unnest(@skus::text[]),
    unnest(@prices_minor::bigint[]), unnest(@stock_counts::integer[]), unnest(@enabled_flags::boolean[]),
    unnest(@categories::text[]), unnest(@barcodes::text[]), unnest(@aisles::text[])
ON CONFLICT (store_id, id) DO UPDATE SET
    name = excluded.name, price_minor = excluded.price_minor, stock_count = excluded.stock_count, enabled = excluded.enabled,
    category = excluded.category, barcode = excluded.barcode, aisle = excluded.aisle,
    disabled_until = CASE WHEN excluded.stock_count > 0 OR products.stock_count = 0 THEN products.disabled_until END,
    revision = excluded.revision, updated_at = excluded.updated_at;
