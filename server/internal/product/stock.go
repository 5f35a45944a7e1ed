package product

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// Quantities maps a product ID to a positive number of units.
type Quantities map[uuid.UUID]int32

// ReserveStock subtracts quantities from stock, and returns the products that could supply theirs.
// The caller must fail the transaction if a product is missing from the result.
func ReserveStock(ctx context.Context, tx *database.Tx, quantities Quantities) (map[uuid.UUID]db.Product, error) {
	products, err := changeStockCounts(ctx, tx, quantities, -1)
	productsByID := make(map[uuid.UUID]db.Product, len(products))
	for _, product := range products {
		productsByID[product.ID] = product
	}
	return productsByID, err
}

// ReturnStock adds quantities back to stock.
func ReturnStock(ctx context.Context, tx *database.Tx, quantities Quantities) error {
	_, err := changeStockCounts(ctx, tx, quantities, +1)
	return err
}

// DisableProducts takes products off sale until the retailer switches them on. It leaves those that are off as they are.
func DisableProducts(ctx context.Context, tx *database.Tx, productIDs []uuid.UUID) error {
	err := tx.AsSystem().DisableProducts(ctx, db.DisableProductsParams{
		StoreID: tx.Store.ID, ProductIds: productIDs, Revision: tx.Store.Revision, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("disable products: %w", err)
	}
	publishChange(tx)
	return nil
}

func changeStockCounts(ctx context.Context, tx *database.Tx, quantities Quantities, sign int32) ([]db.Product, error) {
	if len(quantities) == 0 {
		return nil, nil
	}
	params := db.ChangeStockCountsParams{StoreID: tx.Store.ID, Revision: tx.Store.Revision, Now: tx.Now}
	for productID, quantity := range quantities {
		params.ProductIds = append(params.ProductIds, productID)
		params.Deltas = append(params.Deltas, sign*quantity)
	}
	products, err := tx.AsSystem().ChangeStockCounts(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("change stock counts: %w", err)
	}
	publishChange(tx)
	return products, nil
}

func publishChange(tx *database.Tx) {
	tx.Publish(live.Event{Type: api.StreamEventTypeProductsChanged})
}
