-- name: InsertTicket :one
INSERT INTO support_tickets (id, store_id, account_id, subject, message, created_at)
VALUES ($1, $2, $3, $4, $5, $6)
RETURNING *;

-- name: CountTicketsSince :one
SELECT count(*) FROM support_tickets WHERE account_id = $1 AND created_at > @since;

-- name: ListAccountTickets :many
SELECT * FROM support_tickets WHERE account_id = $1 AND number < @before_number ORDER BY number DESC LIMIT @row_limit;

-- name: GetTicketWithAuthor :one
SELECT sqlc.embed(support_tickets), accounts.email, accounts.display_name, accounts.role, stores.name AS store_name
FROM support_tickets
JOIN accounts ON accounts.id = support_tickets.account_id
JOIN stores ON stores.id = support_tickets.store_id
WHERE support_tickets.id = $1;

-- name: ListTicketsWithAuthors :many
SELECT sqlc.embed(support_tickets), accounts.email, stores.name AS store_name
FROM support_tickets
JOIN accounts ON accounts.id = support_tickets.account_id
JOIN stores ON stores.id = support_tickets.store_id
WHERE state = 'open' OR @include_closed::boolean
ORDER BY number;

-- name: CloseTicket :execrows
UPDATE support_tickets SET state = 'closed' WHERE number = $1;
