-- +goose Up

ALTER TABLE products ADD CONSTRAINT products_sku_not_empty CHECK (sku <> '');
