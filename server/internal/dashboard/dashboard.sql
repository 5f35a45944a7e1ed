-- name: GetDashboardFigures :one
SELECT
    (SELECT count(*) FROM orders WHERE orders.store_id = @store_id AND status = 'pending') AS pending_count,
    (SELECT count(*) FROM orders WHERE orders.store_id = @store_id AND status IN ('accepted', 'preparing')) AS preparing_count,
    (SELECT count(*) FROM orders WHERE orders.store_id = @store_id AND status = 'packed') AS packed_count,
    (SELECT count(*) FROM orders WHERE orders.store_id = @store_id AND dispatched_at >= @day_start::timestamptz) AS dispatched_count,
    (SELECT count(*) FROM orders WHERE orders.store_id = @store_id AND cancelled_at >= @day_start::timestamptz) AS cancelled_count,
    (SELECT coalesce(sum(earning_minor + fee_minor + refund_minor), 0) FROM daily_ledger_totals
     WHERE daily_ledger_totals.store_id = @store_id AND date = sqlc.arg(today)::date)::bigint AS net_minor,
    -- max reads one index entry, whereas EXISTS may scan other stores' orders until it meets one of this store.
    ((SELECT max(number) FROM orders WHERE orders.store_id = @store_id) IS NOT NULL)::boolean AS has_orders,
    EXISTS (SELECT FROM products WHERE products.store_id = @store_id AND deleted_at IS NULL) AS has_products,
    -- A retailer who picks an order has a member row too, which is not a picker on the team.
    EXISTS (SELECT FROM team_members JOIN accounts ON accounts.id = team_members.account_id
            WHERE team_members.store_id = @store_id AND team_members.active AND accounts.role = 'picker') AS has_picker,
    EXISTS (SELECT FROM stores WHERE stores.id = @store_id AND weekly_hours @? '$[*].ranges[*]') AS has_hours;
