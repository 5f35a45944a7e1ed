-- +goose Up

-- An operator's suspension is recorded apart from status, so that reactivating a team member does not lift it.
ALTER TABLE accounts ADD COLUMN suspended_at timestamptz;

-- An account has at most one invite or reset link. A new link gets a new id, which makes any unsent mail obsolete.
CREATE TABLE account_links (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
    purpose text NOT NULL CONSTRAINT account_links_purpose CHECK (purpose IN ('invite', 'reset')),
    token_hash bytea UNIQUE, -- SHA-256. NULL until the mail task has generated the token.
    expires_at timestamptz NOT NULL
);
GRANT SELECT, INSERT, UPDATE, DELETE ON account_links TO pickbay_system;

-- The attempts that count towards a rate limit. They are here and not in Redis, so the limits hold while it is down.
CREATE TABLE auth_attempts (
    action text NOT NULL,
    email_hash bytea NOT NULL, -- SHA-256, because people mistype passwords into the email field.
    client_key text NOT NULL,
    is_trusted_client boolean NOT NULL,
    attempted_at timestamptz NOT NULL
);
CREATE INDEX auth_attempts_by_email ON auth_attempts (email_hash, action, attempted_at);
CREATE INDEX auth_attempts_by_client ON auth_attempts (client_key, action, attempted_at);
GRANT SELECT, INSERT, DELETE ON auth_attempts TO pickbay_system;
