-- +goose Up

CREATE TABLE support_tickets (
    id uuid PRIMARY KEY,
    number bigint NOT NULL GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
    store_id uuid NOT NULL REFERENCES stores,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    subject text NOT NULL,
    message text NOT NULL,
    state text NOT NULL DEFAULT 'open' CONSTRAINT support_tickets_state CHECK (state IN ('open', 'closed')),
    created_at timestamptz NOT NULL
);
CREATE INDEX support_tickets_by_account ON support_tickets (account_id, number);
SELECT isolate_by_store('support_tickets');
-- Only the system has access: a ticket is private to its author, even within a store.
GRANT SELECT, INSERT, UPDATE (state) ON support_tickets TO pickbay_system;
