-- +goose Up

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
