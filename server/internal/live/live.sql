-- name: ListLiveSessions :many
SELECT sessions.id, accounts.store_id, stores.revision
FROM sessions
JOIN accounts ON accounts.id = sessions.account_id
JOIN stores ON stores.id = accounts.store_id
WHERE sessions.id = ANY(@session_ids::uuid[]) AND accounts.status = 'active';

-- name: GetStoreRevision :one
SELECT revision FROM stores WHERE id = $1;
