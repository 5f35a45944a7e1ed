-- name: ListDailyLedgerTotals :many
SELECT date, earning_minor, fee_minor, refund_minor FROM daily_ledger_totals
WHERE store_id = @store_id AND date BETWEEN @from_date AND @to_date;

-- name: ListDailyOrderTotals :many
-- One statement reads the finished and the open orders, so an order that finishes meanwhile counts once.
SELECT date, reason_code, order_count, accepted_count, accept_ms, packed_count, pack_ms
FROM daily_order_totals AS finished
WHERE finished.store_id = @store_id AND finished.date BETWEEN @from_date AND @to_date
UNION ALL
SELECT date, reason_code, order_count, accepted_count, accept_ms, packed_count, pack_ms
FROM order_contributions AS unfinished
WHERE unfinished.store_id = @store_id AND unfinished.date BETWEEN @from_date AND @to_date
    AND (status = 'pending' OR status IN ('accepted', 'preparing', 'packed') OR status = 'dispatched');

-- name: ListRankedProducts :many
-- Whole months cover [months_start, months_end), and daily rows the rest of the range.
WITH contributions AS (
    SELECT product_id, sold_qty, sales_minor, unavailable_count FROM product_totals AS months
    WHERE months.store_id = @store_id AND months.period = 'month'
        AND months.start_date >= @months_start::date AND months.start_date < @months_end::date
    UNION ALL
    SELECT product_id, sold_qty, sales_minor, unavailable_count FROM product_totals AS first_days
    WHERE first_days.store_id = @store_id AND first_days.period = 'day'
        AND first_days.start_date >= @from_date::date AND first_days.start_date < @months_start::date
    UNION ALL
    SELECT product_id, sold_qty, sales_minor, unavailable_count FROM product_totals AS last_days
    WHERE last_days.store_id = @store_id AND last_days.period = 'day'
        AND last_days.start_date >= @months_end::date AND last_days.start_date <= @to_date::date
    UNION ALL
    SELECT product_id, sold_qty, sales_minor, unavailable_count FROM product_contributions AS unfinished
    WHERE unfinished.store_id = @store_id AND unfinished.date BETWEEN @from_date::date AND @to_date::date
        AND (status IN ('accepted', 'preparing', 'packed') OR status = 'dispatched')
), totals AS (
    SELECT product_id, sum(sold_qty)::bigint AS sold_qty, sum(sales_minor)::bigint AS sales_minor,
        sum(unavailable_count)::bigint AS unavailable_count
    FROM contributions GROUP BY product_id
), ranked AS (
    (SELECT true AS is_top_product, sales_minor AS score, totals.* FROM totals
     WHERE sold_qty > 0 ORDER BY sales_minor DESC, product_id LIMIT @row_limit)
    UNION ALL
    (SELECT false, unavailable_count, totals.* FROM totals
     WHERE unavailable_count > 0 ORDER BY unavailable_count DESC, product_id LIMIT @row_limit)
)
SELECT is_top_product, product_id, name, category, (deleted_at IS NOT NULL)::boolean AS deleted,
    sold_qty, sales_minor, unavailable_count
FROM ranked JOIN products ON products.store_id = @store_id AND products.id = ranked.product_id
ORDER BY score DESC, product_id;
