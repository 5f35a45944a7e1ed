-- name: SetProductsEnabled :execrows
UPDATE products SET enabled = @enabled, disabled_until = @disabled_until, revision = @revision, updated_at = @now
WHERE store_id = @store_id AND id = ANY(@product_ids::uuid[]) AND deleted_at IS NULL
    AND (NOT @enabled OR stock_count > 0);

-- name: ListStoresWithDueProducts :many
SELECT DISTINCT store_id FROM products WHERE disabled_until <= @now::timestamptz;

-- name: EnableDueProducts :exec
UPDATE products SET enabled = stock_count > 0, disabled_until = NULL, revision = @revision, updated_at = @now
WHERE store_id = @store_id AND disabled_until <= @now::timestamptz;
