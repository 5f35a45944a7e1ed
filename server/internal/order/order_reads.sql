-- name: ListPendingOrders :many
SELECT * FROM orders
WHERE store_id = @store_id AND status = 'pending'
    AND (accept_by, number) > (@cursor_time::timestamptz, @cursor_number::bigint)
ORDER BY accept_by, number LIMIT @row_limit;

-- name: ListActiveOrders :many
SELECT * FROM orders
WHERE store_id = @store_id AND status IN ('accepted', 'preparing', 'packed')
    AND (ready_by, number) > (@cursor_time::timestamptz, @cursor_number::bigint)
ORDER BY ready_by, number LIMIT @row_limit;

-- name: ListDispatchedOrders :many
SELECT * FROM orders
WHERE store_id = @store_id AND dispatched_at IS NOT NULL
    AND (dispatched_at, number) < (@cursor_time::timestamptz, @cursor_number::bigint)
ORDER BY dispatched_at DESC, number DESC LIMIT @row_limit;

-- name: ListCancelledOrders :many
SELECT * FROM orders
WHERE store_id = @store_id AND cancelled_at IS NOT NULL
    AND (cancelled_at, number) < (@cursor_time::timestamptz, @cursor_number::bigint)
ORDER BY cancelled_at DESC, number DESC LIMIT @row_limit;

-- name: ListOrderHistory :many
SELECT * FROM orders
WHERE store_id = @store_id AND number < @cursor_number
ORDER BY number DESC LIMIT @row_limit;

-- name: FindOrdersByNumber :many
SELECT * FROM orders WHERE store_id = $1 AND number = $2;

-- name: FindOrdersByCustomerName :many
SELECT * FROM orders
WHERE store_id = @store_id
    AND number = ANY((SELECT find_order_numbers(sqlc.arg(name_prefix)::text, sqlc.arg(cursor_number)::bigint, sqlc.arg(row_limit)::integer))::bigint[])
ORDER BY number DESC;

-- name: GetOrder :one
SELECT * FROM orders WHERE id = $1;

-- name: ListOrderItems :many
SELECT * FROM order_items WHERE order_id = ANY(@order_ids::uuid[]) ORDER BY order_id, line_index;

-- name: ListOrderEvents :many
SELECT * FROM order_events WHERE order_id = ANY(@order_ids::uuid[]);

-- name: ListExpiredOrders :many
SELECT id, store_id FROM orders WHERE status = 'pending' AND accept_by <= @now;

-- name: GetAssignableMember :one
-- An invited picker is assignable, because they can still sign in; one whom an operator suspended cannot.
SELECT * FROM team_members
WHERE team_members.id = $1 AND team_members.role = $2 AND active AND removed_at IS NULL
    AND NOT EXISTS (SELECT FROM accounts WHERE accounts.id = team_members.account_id AND accounts.status = 'suspended');
