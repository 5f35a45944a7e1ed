-- Pickers have statements of their own, because PostgreSQL plans a statement again whenever its role changes.

-- name: ListOpenPickerOrders :many
SELECT * FROM picker_orders
WHERE status IN ('preparing', 'packed') AND status = @status
    AND (ready_by, number) > (@cursor_time::timestamptz, @cursor_number::bigint)
ORDER BY ready_by, number LIMIT @row_limit;

-- name: ListFinishedPickerOrders :many
SELECT * FROM picker_orders
WHERE status IN ('dispatched', 'completed')
    AND (packed_at, number) < (@cursor_time::timestamptz, @cursor_number::bigint)
ORDER BY packed_at DESC, number DESC LIMIT @row_limit;

-- name: GetPickerOrder :one
SELECT * FROM picker_orders WHERE id = $1;

-- name: ListPickerOrderItems :many
SELECT * FROM picker_order_items WHERE order_id = ANY(@order_ids::uuid[]) ORDER BY order_id, line_index;

-- name: ListPickerOrderEvents :many
SELECT * FROM order_events WHERE order_id = ANY(@order_ids::uuid[]);
