-- name: InsertAccount :exec
INSERT INTO accounts (id, store_id, email, role, status, display_name, created_at)
VALUES ($1, $2, $3, $4, 'invited', $5, $6);
