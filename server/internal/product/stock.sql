-- name: ChangeStockCounts :many
-- Returns no row for a product that is deleted, or that is to lose stock while it is off sale or short.
UPDATE products SET stock_count = products.stock_count + changes.delta, revision = @revision, updated_at = @now
FROM (SELECT unnest(@product_ids::uuid[]) AS product_id, unnest(@deltas::integer[]) AS delta) AS changes
WHERE products.store_id = @store_id AND products.id = ANY(@product_ids::uuid[]) AND products.id = changes.product_id
    AND products.deleted_at IS NULL
    AND (changes.delta > 0 OR (products.enabled AND products.stock_count + changes.delta >= 0))
RETURNING products.*;

-- name: DisableProducts :exec
-- A product that is off already keeps its disabled_until.
UPDATE products SET enabled = false, revision = @revision, updated_at = @now
WHERE store_id = @store_id AND id = ANY(@product_ids::uuid[]) AND enabled;
