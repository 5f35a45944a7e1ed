-- name: GetAccountByEmail :one
SELECT * FROM accounts WHERE email = $1;

-- name: InsertSession :execrows
-- The share lock and the conditions keep a sign-in from outliving a concurrent password change or suspension.
INSERT INTO sessions (id, account_id, expires_at)
SELECT @id, accounts.id, @expires_at FROM accounts
WHERE accounts.id = @account_id AND status = 'active' AND password_hash = @password_hash
FOR SHARE;

-- name: ListSessionCallers :many
-- LIMIT keeps the subquery an index lookup for each ID. A plain join would scan tables of a few thousand rows whole.
SELECT callers.* FROM unnest(@session_ids::uuid[]) AS requested (id), LATERAL (
    SELECT sessions.id AS session_id, accounts.id AS account_id, accounts.store_id, accounts.role, team_members.id AS member_id
    FROM sessions
    JOIN accounts ON accounts.id = sessions.account_id
    LEFT JOIN team_members ON team_members.account_id = accounts.id
    WHERE sessions.id = requested.id AND accounts.status = 'active'
    LIMIT 1
) AS callers;

-- name: GetSessionAccount :one
SELECT sqlc.embed(accounts), sessions.push_token, stores.name AS store_name, stores.timezone, stores.currency
FROM sessions
JOIN accounts ON accounts.id = sessions.account_id
JOIN stores ON stores.id = accounts.store_id
WHERE sessions.id = $1 AND accounts.status = 'active';

-- name: RotateSession :execrows
-- The previous generation is accepted again, because its response may have been lost.
UPDATE sessions SET refresh_generation = sqlc.arg(presented_generation)::integer + 1, expires_at = @expires_at
WHERE id = @id AND expires_at > @now
    AND refresh_generation - sqlc.arg(presented_generation)::integer IN (0, 1);

-- name: GetSessionStoreID :one
SELECT accounts.store_id FROM sessions JOIN accounts ON accounts.id = sessions.account_id WHERE sessions.id = $1;

-- name: SetSessionPushToken :exec
UPDATE sessions SET push_token = $2 WHERE id = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteAccountSessions :many
DELETE FROM sessions WHERE account_id = @account_id AND id <> @kept_session_id RETURNING id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= $1;
