-- name: UpdateAutomation :one
UPDATE stores SET auto_accept = coalesce(sqlc.narg(auto_accept), auto_accept),
    auto_assign = coalesce(sqlc.narg(auto_assign), auto_assign), auto_pause = coalesce(sqlc.narg(auto_pause), auto_pause)
WHERE id = @id
RETURNING *;

-- name: CountMissedOrders :one
SELECT count(*) FROM orders
WHERE store_id = @store_id AND cancelled_at >= sqlc.arg(since)::timestamptz AND cancel_reason_code = 'missed';

-- name: GetLeastLoadedPicker :one
-- The account's role excludes a retailer's own member, and its status a picker who cannot sign in.
SELECT team_members.* FROM team_members
JOIN accounts ON accounts.id = team_members.account_id AND accounts.role = 'picker' AND accounts.status = 'active'
WHERE accounts.store_id = $1 AND team_members.active AND team_members.removed_at IS NULL
ORDER BY (
    SELECT count(*) FROM orders JOIN order_items ON order_items.order_id = orders.id
    WHERE orders.picker_id = team_members.id AND orders.status = 'preparing'
        AND NOT order_items.picked AND NOT order_items.unavailable
), team_members.name, team_members.id
LIMIT 1;

-- name: ListLatestDecidedOrders :many
-- The order being cancelled is still pending in its row. A customer's cancellation of a pending order says
-- nothing about the store, so it neither counts nor interrupts.
SELECT placed_at, (id = @missed_order_id OR cancel_reason_code IS NOT DISTINCT FROM 'missed')::boolean AS is_missed
FROM orders
WHERE store_id = @store_id AND (status <> 'pending' OR id = @missed_order_id)
    AND (accepted_at IS NOT NULL OR cancel_reason_code IS DISTINCT FROM 'customer_cancelled')
ORDER BY number DESC LIMIT @row_limit;

-- name: PauseStoreAutomatically :exec
UPDATE stores SET paused = true, paused_until = @paused_until, auto_paused = true, last_auto_paused_at = @now WHERE id = @id;
