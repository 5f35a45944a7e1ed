-- +goose Up

CREATE TABLE wallet_transactions (
    id uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores,
    order_id uuid,
    type text NOT NULL CONSTRAINT wallet_transactions_type CHECK (type IN ('earning', 'fee', 'refund', 'payout')),
    amount_minor bigint NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (order_id, store_id) REFERENCES orders (id, store_id),
    CONSTRAINT wallet_transactions_sign
        CHECK (CASE WHEN type = 'earning' THEN amount_minor >= 0 ELSE amount_minor <= 0 END)
);
CREATE UNIQUE INDEX wallet_transactions_once_per_order ON wallet_transactions (order_id, type)
    WHERE type IN ('earning', 'fee');
CREATE INDEX wallet_transactions_by_time ON wallet_transactions (store_id, created_at, id);
SELECT isolate_by_store('wallet_transactions');
GRANT SELECT, INSERT ON wallet_transactions TO pickbay_system;
GRANT SELECT ON wallet_transactions TO pickbay_retailer;
