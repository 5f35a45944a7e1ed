-- +goose Up

-- A row holds no content: its kind's composer builds the message from reference_id at send time.
CREATE TABLE mail_outbox (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    reference_id uuid NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX mail_outbox_due ON mail_outbox (next_attempt_at);
GRANT SELECT, INSERT, UPDATE, DELETE ON mail_outbox TO pickbay_system;
