-- +goose Up

CREATE TABLE stores (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    timezone text NOT NULL,
    currency text NOT NULL,
    fee_basis_points integer NOT NULL CONSTRAINT stores_fee_range CHECK (fee_basis_points BETWEEN 0 AND 10000),
    preparation_minutes integer NOT NULL DEFAULT 20,
    -- An array of the contract's OpeningHours. It is on this row because placing an order has it locked already.
    weekly_hours jsonb NOT NULL DEFAULT '[]',
    paused boolean NOT NULL DEFAULT false,
    paused_until timestamptz,
    busy_extra_minutes integer NOT NULL DEFAULT 0
        CONSTRAINT stores_busy_minutes CHECK (busy_extra_minutes IN (0, 10, 20, 30)),
    busy_until timestamptz,
    closed_today_date date,
    revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 50); -- Every write updates its store's row; free space keeps those updates on the page.
SELECT isolate_by_store('stores', 'id');
GRANT SELECT, INSERT, UPDATE ON stores TO pickbay_system;
GRANT SELECT ON stores TO pickbay_retailer;

-- Daily totals take their dates from PostgreSQL, so it must know a store's timezone. It reads CET, EET, MET and WET
-- as fixed offsets, whereas the IANA zones of those names have summer time.
-- +goose StatementBegin
CREATE FUNCTION check_store_timezone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF upper(NEW.timezone) IN ('CET', 'EET', 'MET', 'WET') THEN
        RAISE invalid_parameter_value;
    END IF;
    PERFORM now() AT TIME ZONE NEW.timezone;
    RETURN NEW;
EXCEPTION WHEN invalid_parameter_value THEN
    RAISE check_violation USING CONSTRAINT = 'stores_timezone',
        MESSAGE = format('timezone %s is unknown to PostgreSQL, or is an abbreviation', NEW.timezone);
END $$;
-- +goose StatementEnd
CREATE TRIGGER stores_timezone BEFORE INSERT ON stores FOR EACH ROW EXECUTE FUNCTION check_store_timezone();

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores,
    email text NOT NULL CONSTRAINT accounts_email_unique UNIQUE, -- Trimmed and lower-case.
    role text NOT NULL CONSTRAINT accounts_role CHECK (role IN ('retailer', 'picker')),
    status text NOT NULL CONSTRAINT accounts_status CHECK (status IN ('active', 'suspended', 'invited')),
    display_name text NOT NULL,
    password_hash text,
    created_at timestamptz NOT NULL
);
CREATE INDEX accounts_by_store ON accounts (store_id);
SELECT isolate_by_store('accounts');
GRANT SELECT, INSERT, UPDATE, DELETE ON accounts TO pickbay_system;
GRANT SELECT (id, store_id, email, role, status, display_name) ON accounts TO pickbay_retailer;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    refresh_generation integer NOT NULL DEFAULT 0,
    push_token text,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_account ON sessions (account_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);
GRANT SELECT, INSERT, UPDATE, DELETE ON sessions TO pickbay_system;

CREATE TABLE team_members (
    id uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores,
    role text NOT NULL CONSTRAINT team_members_role CHECK (role IN ('picker', 'driver')),
    name text NOT NULL,
    phone text NOT NULL,
    account_id uuid UNIQUE REFERENCES accounts ON DELETE SET NULL,
    active boolean NOT NULL DEFAULT true,
    removed_at timestamptz, -- The row stays, because past orders refer to it.
    UNIQUE (store_id, id)
);
SELECT isolate_by_store('team_members');
GRANT SELECT, INSERT, UPDATE ON team_members TO pickbay_system, pickbay_retailer;

CREATE TABLE idempotency_keys (
    key_hash bytea PRIMARY KEY, -- SHA-256 of the caller, the route and the key.
    request_hash bytea NOT NULL,
    response bytea NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX idempotency_keys_by_time ON idempotency_keys (created_at);
GRANT SELECT, INSERT, DELETE ON idempotency_keys TO pickbay_system;
