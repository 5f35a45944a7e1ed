-- name: InsertEarningAndFee :exec
INSERT INTO wallet_transactions (id, store_id, order_id, type, amount_minor, created_at)
VALUES (@earning_id, @store_id, @order_id, 'earning', @earning_minor, @now),
    (@fee_id, @store_id, @order_id, 'fee', @fee_minor, @now);

-- name: InsertWalletDebit :exec
INSERT INTO wallet_transactions (id, store_id, order_id, type, amount_minor, note, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetRefundableAmount :one
SELECT status,
    ((SELECT coalesce(sum(amount_minor), 0) FROM wallet_transactions WHERE order_id = orders.id AND type = 'earning')
        + (SELECT coalesce(sum(amount_minor), 0) FROM wallet_transactions WHERE order_id = orders.id AND type = 'refund')
    )::bigint AS refundable_minor
FROM orders WHERE orders.id = $1;

-- name: GetBalance :one
SELECT coalesce(sum(earning_minor + fee_minor + refund_minor + payout_minor), 0)::bigint
FROM daily_ledger_totals WHERE store_id = $1;

-- name: GetOpeningBalance :one
SELECT coalesce(sum(earning_minor + fee_minor + refund_minor + payout_minor), 0)::bigint
FROM daily_ledger_totals WHERE store_id = $1 AND date < $2;

-- name: GetLedgerEntry :one
SELECT * FROM ledger_entries WHERE id = $1;

-- name: ListLedgerEntries :many
SELECT * FROM ledger_entries
WHERE store_id = @store_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit;

-- name: ListLedgerEntriesOfType :many
SELECT * FROM ledger_entries
WHERE store_id = @store_id AND type = @type AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit;

-- name: ListStatementEntries :many
-- The instants bound the index scan; the dates select the rows.
SELECT * FROM ledger_entries
WHERE store_id = @store_id AND (created_at, id) > (@after_time::timestamptz, @after_id::uuid) AND created_at < @end_time
    AND date BETWEEN @from_date AND @to_date
ORDER BY created_at, id LIMIT @row_limit;
