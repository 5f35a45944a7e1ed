-- name: LockAuthAttempts :exec
-- Every transaction takes the email's lock before the client's, so two of them cannot deadlock.
SELECT pg_advisory_xact_lock(1, hashtext(encode(@email_hash::bytea, 'hex'))), pg_advisory_xact_lock(2, hashtext(@client_key::text));

-- name: ListAuthAttempts :many
SELECT attempted_at, email_hash = @email_hash AS is_same_email, client_key = @client_key AS is_same_client
FROM auth_attempts
WHERE action = @action AND is_trusted_client = @is_trusted_client AND attempted_at > @window_start
    AND (email_hash = @email_hash OR client_key = @client_key)
ORDER BY attempted_at DESC;

-- name: InsertAuthAttempt :exec
INSERT INTO auth_attempts (action, email_hash, client_key, is_trusted_client, attempted_at) VALUES ($1, $2, $3, $4, $5);

-- name: DeleteAuthAttempts :exec
DELETE FROM auth_attempts WHERE action = $1 AND email_hash = $2;

-- name: DeleteExpiredAuthAttempts :exec
DELETE FROM auth_attempts WHERE attempted_at <= @window_start;
