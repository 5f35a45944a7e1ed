-- name: LockStore :one
-- The revision orders a store's events without gaps; a sequence would commit out of order.
UPDATE stores SET revision = revision + 1 WHERE id = $1 RETURNING *;

-- name: GetIdempotencyKey :one
SELECT request_hash, response FROM idempotency_keys WHERE key_hash = $1;

-- name: InsertIdempotencyKey :exec
INSERT INTO idempotency_keys (key_hash, request_hash, response, created_at) VALUES ($1, $2, $3, $4);

-- name: DeleteIdempotencyKeys :execrows
DELETE FROM idempotency_keys WHERE key_hash = ANY(ARRAY(
    SELECT expired.key_hash FROM idempotency_keys AS expired
    WHERE expired.created_at < @created_before ORDER BY expired.created_at LIMIT @row_limit
));
