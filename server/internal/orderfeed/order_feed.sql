-- name: LockOrderFeed :exec
-- The table's OID keeps the key apart from those of LockAuthAttempts.
SELECT pg_advisory_xact_lock('order_feed'::regclass::integer, 0);

-- name: PublishOrderChanges :execrows
WITH dequeued AS (
    DELETE FROM order_feed_queue
    WHERE id = ANY (ARRAY(SELECT id FROM order_feed_queue ORDER BY id LIMIT @row_limit))
    RETURNING *
)
INSERT INTO order_feed (sequence_number, store_id, order_id, number, revision, status, total_minor, ready_by,
    cancel_reason_code, published_at)
SELECT (SELECT coalesce(max(sequence_number), 0) FROM order_feed) + row_number() OVER (ORDER BY id),
    store_id, order_id, number, revision, status, total_minor, ready_by, cancel_reason_code, @now
FROM dequeued;

-- name: GetOrderFeedBounds :one
SELECT coalesce(min(sequence_number), 1)::bigint AS first_number, coalesce(max(sequence_number), 0)::bigint AS last_number
FROM order_feed;

-- name: HasOrderFeedEntry :one
SELECT EXISTS (SELECT FROM order_feed WHERE sequence_number = $1 AND published_at = $2);

-- name: ListOrderFeed :many
SELECT * FROM order_feed WHERE sequence_number > @after_number ORDER BY sequence_number LIMIT @row_limit;

-- name: DeleteExpiredOrderChanges :exec
-- It deletes only a prefix, and never the last entry, from which the numbering continues.
DELETE FROM order_feed WHERE sequence_number < coalesce(
    (SELECT retained.sequence_number FROM order_feed AS retained WHERE retained.published_at >= @cutoff_time
     ORDER BY retained.sequence_number LIMIT 1),
    (SELECT max(sequence_number) FROM order_feed));
