-- +goose Up

-- Roles are cluster-wide, so another database may have created them, or be creating them now.
-- +goose StatementBegin
DO $$
DECLARE
    role_name text;
BEGIN
    FOREACH role_name IN ARRAY ARRAY['pickbay_retailer', 'pickbay_picker', 'pickbay_system'] LOOP
        BEGIN
            IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = role_name) THEN
                EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
            END IF;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN
            NULL;
        END;
    END LOOP;
END $$;
-- +goose StatementEnd

-- A transaction-local setting reads '' once its transaction has ended.
CREATE FUNCTION current_store_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
AS $$ SELECT nullif(current_setting('pickbay.store_id', true), '')::uuid $$;

CREATE FUNCTION current_member_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
AS $$ SELECT nullif(current_setting('pickbay.member_id', true), '')::uuid $$;

-- Confines the retailer role to the current store. The system role is confined too whenever a store is set.
-- The subquery evaluates the setting once per statement, not once per row.
-- +goose StatementBegin
CREATE FUNCTION isolate_by_store(table_name regclass, store_column name DEFAULT 'store_id')
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
    EXECUTE format('CREATE POLICY retailer_store ON %s TO pickbay_retailer USING (%I = (SELECT current_store_id()))',
        table_name, store_column);
    EXECUTE format('CREATE POLICY system_store ON %s TO pickbay_system USING (coalesce(%I = (SELECT current_store_id()), true))',
        table_name, store_column);
END $$;
-- +goose StatementEnd
