-- name: ListTeamMembers :many
-- A retailer who picks an order has a member row too, which is not part of the team.
SELECT sqlc.embed(team_members), accounts.email, coalesce(accounts.status, '')::text AS account_status,
    (SELECT count(*) FROM orders
     WHERE orders.store_id = team_members.store_id
        AND orders.status IN ('accepted', 'preparing', 'packed')
        AND team_members.id IN (orders.picker_id, orders.driver_id)) AS open_order_count
FROM team_members LEFT JOIN accounts ON accounts.id = team_members.account_id
WHERE team_members.store_id = @store_id AND team_members.removed_at IS NULL
    AND accounts.role IS DISTINCT FROM 'retailer'
    AND (sqlc.narg(member_id)::uuid IS NULL OR team_members.id = sqlc.narg(member_id))
ORDER BY lower(team_members.name), team_members.id;

-- name: ListTeamMemberOrders :many
SELECT id, number, customer_first_name, status FROM orders
WHERE store_id = @store_id AND status IN ('accepted', 'preparing', 'packed') AND @member_id::uuid IN (picker_id, driver_id)
ORDER BY number;

-- name: InsertTeamMember :exec
INSERT INTO team_members (id, store_id, role, name, phone, account_id) VALUES ($1, $2, $3, $4, $5, $6);

-- name: UpdateTeamMember :exec
UPDATE team_members SET
    name = coalesce(sqlc.narg(name), name),
    phone = coalesce(sqlc.narg(phone), phone),
    active = coalesce(sqlc.narg(active), active)
WHERE id = @id;

-- name: CopyMemberNameToAccount :exec
UPDATE accounts SET display_name = team_members.name FROM team_members
WHERE team_members.id = $1 AND accounts.id = team_members.account_id;

-- name: RemoveTeamMember :exec
UPDATE team_members SET active = false, phone = '', removed_at = $2 WHERE id = $1;
