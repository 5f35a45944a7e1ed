-- +goose Up

-- The settings are on this row because every order write has it locked already.
ALTER TABLE stores
    ADD COLUMN auto_accept boolean NOT NULL DEFAULT false,
    ADD COLUMN auto_assign boolean NOT NULL DEFAULT false,
    ADD COLUMN auto_pause boolean NOT NULL DEFAULT false,
    ADD COLUMN auto_paused boolean NOT NULL DEFAULT false, -- Whether the system set paused and paused_until.
    ADD COLUMN last_auto_paused_at timestamptz;
GRANT UPDATE (auto_accept, auto_assign, auto_pause) ON stores TO pickbay_retailer;

-- Any other change of the pause ends the automatic one, whichever statement makes it.
-- +goose StatementBegin
CREATE FUNCTION clear_auto_paused() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.auto_paused := false;
    RETURN NEW;
END $$;
-- +goose StatementEnd
CREATE TRIGGER pause_changed BEFORE UPDATE OF paused, paused_until ON stores FOR EACH ROW
    WHEN ((NEW.paused <> OLD.paused OR NEW.paused_until IS DISTINCT FROM OLD.paused_until)
        AND NEW.last_auto_paused_at IS NOT DISTINCT FROM OLD.last_auto_paused_at)
    EXECUTE FUNCTION clear_auto_paused();
