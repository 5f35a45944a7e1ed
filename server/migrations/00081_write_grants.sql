-- +goose Up

-- A write stores its idempotent response under whichever role it ends with. Only the system reads responses.
GRANT INSERT ON idempotency_keys TO pickbay_retailer, pickbay_picker;

-- The system saves a retailer's change of status, together with its consequences.
REVOKE UPDATE (status) ON orders FROM pickbay_retailer;
