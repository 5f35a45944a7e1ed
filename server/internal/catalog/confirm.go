package catalog

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// productsPerStatement sets how often a confirmation reports its progress.
const productsPerStatement = 2_000

// ConfirmImport writes the previewed rows in one transaction. A repeated call returns the first result.
func (s *Service) ConfirmImport(ctx context.Context, caller database.Caller, importID uuid.UUID, request api.ImportConfirmation) (api.ImportResult, error) {
	// Orders wait for the store's lock, so everything that can be read without it is read first.
	// The version check under the lock proves that these rows are the ones that the retailer saw.
	outcomes := []api.ImportOutcome{api.ImportOutcomeAdded, api.ImportOutcomeChanged}
	if request.ReplaceStock {
		outcomes = append(outcomes, api.ImportOutcomeRecounted)
	}
	rows, err := s.loadRows(ctx, caller, importID, outcomes)
	if err != nil {
		return api.ImportResult{}, err
	}
	products, err := loadSnapshot(ctx, s.Database.As(caller), caller.StoreID)
	if err != nil {
		return api.ImportResult{}, err
	}
	progress := s.startProgressReporter(ctx, caller.StoreID, importID)
	defer progress.Close()

	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (result api.ImportResult, err error) {
		stored, err := tx.AsCaller().LockImport(ctx, db.LockImportParams{StoreID: caller.StoreID, ID: importID})
		switch {
		case err != nil:
			return result, wrapImportError(err, importID)
		case stored.Result != nil:
			err = json.Unmarshal(stored.Result, &result)
			return result, err
		case stored.Version != request.Version:
			return result, apperror.NewConflict("import_outdated", "version is %d, but the latest preview is %d", request.Version, stored.Version)
		case stored.IsAmbiguous:
			return result, apperror.NewConflict("import_ambiguous", "the preview has an ambiguity that its options must settle")
		}
		startingStockCount, err := resolveStartingStockCount(request, rows[api.ImportOutcomeAdded])
		if err != nil {
			return result, err
		}
		if err := products.refreshProducts(ctx, tx.AsCaller()); err != nil {
			return result, err
		}
		changes := buildChangeSet(rows, products, startingStockCount)
		if err := products.checkCapacity(changes.result.Added); err != nil {
			return result, err
		}
		if err := writeProducts(ctx, tx, changes.writes, progress); err != nil {
			return result, err
		}
		return changes.result, saveResult(ctx, tx, importID, changes)
	})
}

// resolveStartingStockCount has no default, because a blank quantity is not 0.
func resolveStartingStockCount(request api.ImportConfirmation, addedRows []api.ImportRow) (int32, error) {
	if request.StartingStockCount != nil {
		return *request.StartingStockCount, nil
	}
	if slices.ContainsFunc(addedRows, func(row api.ImportRow) bool { return row.Values.StockCount == nil }) {
		return 0, apperror.NewInvalidField("startingStockCount", "required", "startingStockCount is required: some added rows have no stock count")
	}
	return 0, nil
}

func writeProducts(ctx context.Context, tx *database.Tx, products []*db.Product, progress progressReporter) error {
	writtenCount := 0
	for batch := range slices.Chunk(products, productsPerStatement) {
		params := db.UpsertImportedProductsParams{StoreID: tx.Store.ID, Revision: tx.Store.Revision, Now: tx.Now}
		for _, product := range batch {
			params.Ids = append(params.Ids, product.ID)
			params.Names = append(params.Names, product.Name)
			params.Skus = append(params.Skus, product.Sku)
			params.PricesMinor = append(params.PricesMinor, product.PriceMinor)
			params.StockCounts = append(params.StockCounts, product.StockCount)
			params.EnabledFlags = append(params.EnabledFlags, product.Enabled)
			params.Categories = append(params.Categories, product.Category)
			params.Barcodes = append(params.Barcodes, product.Barcode)
			params.Aisles = append(params.Aisles, product.Aisle)
		}
		err := tx.AsCaller().UpsertImportedProducts(ctx, params)
		if database.ViolatesConstraint(err, "products_sku_unique") { // PostgreSQL's locale can fold a letter that Go does not.
			return apperror.NewConflict("import_duplicate_sku", "two SKUs differ only in letter case")
		}
		if err != nil {
			return fmt.Errorf("write imported products: %w", err)
		}
		writtenCount += len(batch)
		progress.reportPercent(100 * writtenCount / len(products))
	}
	if writtenCount > 0 {
		tx.Publish(live.Event{Type: api.StreamEventTypeProductsChanged})
	}
	return nil
}

func saveResult(ctx context.Context, tx *database.Tx, importID uuid.UUID, changes *changeSet) error {
	result, err := json.Marshal(changes.result)
	if err != nil {
		return fmt.Errorf("encode import result: %w", err)
	}
	if err := tx.AsCaller().CompleteImport(ctx, db.CompleteImportParams{StoreID: tx.Store.ID, ID: importID, Result: result}); err != nil {
		return wrapImportError(err, importID)
	}
	return saveRows(ctx, tx, importID, rowsByOutcome{api.ImportOutcomeConflicted: changes.conflicts})
}
