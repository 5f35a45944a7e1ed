-- name: ListTeamMembers :many
SELECT sqlc.embed(team_members), accounts.email,
    (SELECT count(*) FROM orders
     WHERE orders.store_id = team_members.store_id
        AND orders.status IN ('accepted', 'preparing', 'packed')
        AND team_members.id IN (orders.picker_id, orders.driver_id)) AS open_order_count
FROM team_members LEFT JOIN accounts ON accounts.id = team_members.account_id
WHERE team_members.store_id = $1 AND team_members.removed_at IS NULL
ORDER BY lower(team_members.name), team_members.id;
