-- name: ReplaceAccountLink :exec
INSERT INTO account_links (id, account_id, purpose, expires_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (account_id) DO UPDATE
SET id = excluded.id, purpose = excluded.purpose, token_hash = NULL, expires_at = excluded.expires_at;

-- name: GetAccountLinkRecipient :one
SELECT account_links.purpose, accounts.email, accounts.role, accounts.display_name, stores.name AS store_name
FROM account_links
JOIN accounts ON accounts.id = account_links.account_id
JOIN stores ON stores.id = accounts.store_id
WHERE account_links.id = $1;

-- name: SetAccountLinkToken :execrows
UPDATE account_links SET token_hash = $2, expires_at = $3 WHERE id = $1;

-- name: GetValidAccountLink :one
SELECT account_links.purpose, sqlc.embed(accounts), stores.name AS store_name
FROM account_links
JOIN accounts ON accounts.id = account_links.account_id
JOIN stores ON stores.id = accounts.store_id
WHERE token_hash = @token_hash AND expires_at > @now AND accounts.status <> 'suspended';

-- name: DeleteAccountLink :exec
DELETE FROM account_links WHERE account_id = $1;

-- name: DeleteExpiredAccountLinks :exec
DELETE FROM account_links WHERE expires_at <= $1;
