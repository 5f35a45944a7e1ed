-- name: InsertOrder :one
-- The store's row lock makes the next number safe to compute.
INSERT INTO orders (id, store_id, number, revision, customer_first_name, fulfilment, status, total_minor,
    delivery_address, delivery_note, placed_at, accept_by)
VALUES (@id, @store_id, (SELECT coalesce(max(number), 1000) + 1 FROM orders WHERE store_id = @store_id), @revision,
    @customer_first_name, @fulfilment, 'pending', @total_minor, @delivery_address, @delivery_note, @placed_at, @accept_by)
RETURNING *;

-- name: InsertOrderItems :many
-- Each line copies its product, so that editing or deleting the product changes no order.
INSERT INTO order_items (id, order_id, store_id, line_index, product_id, name, sku, category, barcode, aisle,
    photo_id, qty, unit_price_minor, note, preference)
SELECT lines.id, @order_id, products.store_id, lines.line_index, products.id, products.name, products.sku,
    products.category, products.barcode, products.aisle, products.photo_id, lines.qty, products.price_minor,
    nullif(lines.note, ''), lines.preference
FROM (
    SELECT unnest(@item_ids::uuid[]) AS id, generate_subscripts(@item_ids::uuid[], 1) AS line_index,
        unnest(@product_ids::uuid[]) AS product_id, unnest(@quantities::integer[]) AS qty, unnest(@notes::text[]) AS note,
        unnest(@preferences::text[]) AS preference
) AS lines
JOIN products ON products.store_id = @store_id AND products.id = lines.product_id
ORDER BY lines.line_index
RETURNING *;

-- name: InsertOrderEvent :exec
INSERT INTO order_events (order_id, store_id, event_index, from_status, to_status, account_id, occurred_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: SetOrderStatusAsPicker :execrows
UPDATE orders SET status = $2 WHERE id = $1;

-- name: UpdateOrder :exec
UPDATE orders SET revision = $2, status = $3, total_minor = $4, accepted_at = $5, ready_by = $6, packed_at = $7,
    dispatched_at = $8, completed_at = $9, cancelled_at = $10, picker_id = $11, picker_name = $12, driver_id = $13,
    driver_name = $14, cancel_reason = $15, cancel_reason_code = $16, changes = $17
WHERE id = $1;

-- name: SetOrderItemFlags :exec
UPDATE order_items SET picked = $3, unavailable = $4 WHERE order_id = $1 AND line_index = $2;

-- name: SetOrderItemAdjustment :exec
UPDATE order_items SET found_qty = $3, substitute_product_id = $4, substitute_name = $5, substitute_sku = $6,
    substitute_category = $7, substitute_barcode = $8, substitute_aisle = $9, substitute_photo_id = $10,
    substitute_qty = $11, substitute_unit_price_minor = $12
WHERE order_id = $1 AND line_index = $2;

-- name: MarkProductsSwitchedOff :exec
UPDATE order_items SET product_switched_off = true WHERE order_id = $1 AND (unavailable OR found_qty = 0);

-- name: UpsertRetailerMember :one
INSERT INTO team_members (id, store_id, role, name, phone, account_id)
SELECT @id, accounts.store_id, 'picker', accounts.display_name, '', accounts.id FROM accounts WHERE accounts.id = @account_id
ON CONFLICT (account_id) DO UPDATE SET name = excluded.name
RETURNING *;
