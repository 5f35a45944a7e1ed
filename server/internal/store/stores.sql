-- name: InsertStore :one
INSERT INTO stores (id, name, timezone, currency, fee_basis_points, created_at)
VALUES ($1, $2, $3, $4, $5, $6)
RETURNING *;

-- name: GetStore :one
SELECT * FROM stores WHERE id = $1;
