-- name: ListRetailerDevices :many
SELECT sessions.id AS session_id, sessions.push_token::text AS push_token
FROM accounts
JOIN sessions ON sessions.account_id = accounts.id
WHERE accounts.store_id = $1 AND accounts.role = 'retailer' AND accounts.status = 'active'
    AND sessions.push_token IS NOT NULL;

-- name: ListPickerDevices :many
-- A retailer who picks an order is left out, because the retailers' message reaches them already.
SELECT sessions.id AS session_id, sessions.push_token::text AS push_token
FROM team_members
JOIN accounts ON accounts.id = team_members.account_id
JOIN sessions ON sessions.account_id = accounts.id
WHERE team_members.id = $1 AND accounts.role = 'picker' AND accounts.status = 'active' AND sessions.push_token IS NOT NULL;

-- name: InsertPushMessage :exec
INSERT INTO push_messages (id, store_id, revision, session_ids, message, created_at) VALUES ($1, $2, $3, $4, $5, $6);

-- name: ListPushMessages :many
SELECT message FROM push_messages
WHERE store_id = @store_id AND revision > @after_revision AND sqlc.arg(session_id)::uuid = ANY(session_ids)
ORDER BY revision DESC, id DESC
LIMIT @row_limit;

-- name: DeleteExpiredPushMessages :exec
DELETE FROM push_messages WHERE created_at < $1;
