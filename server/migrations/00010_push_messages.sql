-- +goose Up

-- Messages are kept for a few minutes, so that a device whose stream was down can fetch what it missed.
CREATE TABLE push_messages (
    id uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores,
    revision bigint NOT NULL,
    session_ids uuid[] NOT NULL,
    message jsonb NOT NULL, -- The contract's PushMessage.
    created_at timestamptz NOT NULL
);
CREATE INDEX push_messages_by_revision ON push_messages (store_id, revision);
SELECT isolate_by_store('push_messages');
GRANT SELECT, INSERT, DELETE ON push_messages TO pickbay_system;
