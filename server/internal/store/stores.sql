-- name: InsertStore :one
INSERT INTO stores (id, name, timezone, currency, fee_basis_points, created_at)
VALUES ($1, $2, $3, $4, $5, $6)
RETURNING *;

-- name: GetStore :one
SELECT * FROM stores WHERE id = $1;

-- name: ListStoresAfter :many
SELECT * FROM stores WHERE id > @after_id ORDER BY id LIMIT @row_limit;

-- name: UpdateStoreSettings :exec
UPDATE stores
SET preparation_minutes = $2, weekly_hours = $3, special_dates = $4, paused = $5, paused_until = $6,
    busy_extra_minutes = $7, busy_until = $8, closed_today_date = $9
WHERE id = $1;

-- name: ListStoresDueToResume :many
SELECT id FROM stores WHERE paused_until <= @now::timestamptz OR busy_until <= @now::timestamptz LIMIT 500;
