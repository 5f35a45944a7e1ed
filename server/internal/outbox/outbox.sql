-- name: InsertOutboxMail :exec
INSERT INTO mail_outbox (id, kind, reference_id, next_attempt_at, created_at) VALUES ($1, $2, $3, @now, @now);

-- name: ListDueOutboxMail :many
SELECT id, attempt_count FROM mail_outbox WHERE next_attempt_at <= @now ORDER BY next_attempt_at, id LIMIT @row_limit;

-- name: ClaimOutboxMail :one
-- Of the workers that try the same attempt, only the first matches attempt_count.
UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = @next_attempt_at
WHERE id = @id AND attempt_count = @attempt_count
RETURNING kind, reference_id, created_at;

-- name: DeleteOutboxMail :exec
DELETE FROM mail_outbox WHERE id = $1;
