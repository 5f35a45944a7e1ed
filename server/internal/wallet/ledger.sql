-- name: InsertEarningAndFee :exec
INSERT INTO wallet_transactions (id, store_id, order_id, type, amount_minor, created_at)
VALUES (@earning_id, @store_id, @order_id, 'earning', @earning_minor, @now),
    (@fee_id, @store_id, @order_id, 'fee', @fee_minor, @now);
