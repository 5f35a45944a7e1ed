-- name: InsertAccount :exec
INSERT INTO accounts (id, store_id, email, role, status, display_name, created_at)
VALUES ($1, $2, $3, $4, 'invited', $5, $6);

-- name: GetAccountByID :one
SELECT * FROM accounts WHERE id = $1;

-- name: SetAccountPassword :exec
UPDATE accounts SET password_hash = $2, status = 'active' WHERE id = $1;

-- name: ReplaceAccountEmail :exec
UPDATE accounts SET email = $2, password_hash = NULL WHERE id = $1;

-- name: SetAccountSuspendedAt :exec
UPDATE accounts SET suspended_at = $2 WHERE id = $1;

-- name: RecomputeAccountStatus :one
UPDATE accounts SET status = CASE
    WHEN suspended_at IS NOT NULL THEN 'suspended'
    WHEN accounts.role = 'picker'
        AND NOT EXISTS (SELECT FROM team_members WHERE account_id = accounts.id AND active) THEN 'suspended'
    WHEN password_hash IS NULL THEN 'invited'
    ELSE 'active' END
WHERE accounts.id = $1
RETURNING status;

-- name: GetAccountByEmailForShare :one
-- The lock keeps a new link from outliving a concurrent change of address or suspension.
SELECT * FROM accounts WHERE email = $1 FOR SHARE;

-- name: PauseStoreIndefinitely :exec
UPDATE stores SET paused = true, paused_until = NULL WHERE id = $1;
