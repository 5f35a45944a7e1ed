-- +goose Up

-- An upload and its latest preview live here, so that any instance can preview again or confirm.
CREATE TABLE product_imports (
    id uuid NOT NULL,
    store_id uuid NOT NULL REFERENCES stores,
    file bytea, -- Null once confirmed.
    version integer NOT NULL, -- Incremented by each preview.
    is_ambiguous boolean NOT NULL,
    result jsonb, -- Set once confirmed.
    created_at timestamptz NOT NULL,
    PRIMARY KEY (store_id, id)
);
SELECT isolate_by_store('product_imports');
GRANT SELECT, INSERT, UPDATE, DELETE ON product_imports TO pickbay_system, pickbay_retailer;

-- Rows are only ever read a page at a time, so each page is one JSON array.
CREATE TABLE product_import_pages (
    store_id uuid NOT NULL,
    import_id uuid NOT NULL,
    outcome text NOT NULL,
    page_index integer NOT NULL,
    content bytea NOT NULL,
    PRIMARY KEY (store_id, import_id, outcome, page_index),
    FOREIGN KEY (store_id, import_id) REFERENCES product_imports ON DELETE CASCADE
);
SELECT isolate_by_store('product_import_pages');
GRANT SELECT, INSERT, DELETE ON product_import_pages TO pickbay_system, pickbay_retailer;

-- Compression would take longer than the rest of a preview, for data that is kept for a day.
ALTER TABLE product_imports ALTER COLUMN file SET STORAGE EXTERNAL;
ALTER TABLE product_import_pages ALTER COLUMN content SET STORAGE EXTERNAL;
