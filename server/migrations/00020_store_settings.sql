-- +goose Up

-- An array of the contract's SpecialDate, sorted by date.
ALTER TABLE stores ADD COLUMN special_dates jsonb NOT NULL DEFAULT '[]';

CREATE INDEX stores_by_pause_end ON stores (paused_until) WHERE paused_until IS NOT NULL;
CREATE INDEX stores_by_busy_end ON stores (busy_until) WHERE busy_until IS NOT NULL;

GRANT UPDATE (preparation_minutes, weekly_hours, special_dates, paused, paused_until, busy_extra_minutes, busy_until,
    closed_today_date) ON stores TO pickbay_retailer;
