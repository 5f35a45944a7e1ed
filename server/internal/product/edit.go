package product

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// MaxProductCount is the number of products that one store can have.
const MaxProductCount = 50_000

// CreateProduct adds a product, which is on sale if it has stock.
func (s *Service) CreateProduct(ctx context.Context, caller database.Caller, request api.NewProduct) (api.Product, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.Product, error) {
		if err := checkProductLimit(ctx, tx); err != nil {
			return api.Product{}, err
		}
		product, err := tx.AsCaller().InsertProduct(ctx, db.InsertProductParams{
			ID:         database.NewID(),
			StoreID:    caller.StoreID,
			Name:       strings.TrimSpace(request.Name),
			Sku:        strings.TrimSpace(request.Sku),
			PriceMinor: request.PriceMinor,
			StockCount: request.StockCount,
			Enabled:    request.StockCount > 0,
			Category:   strings.TrimSpace(request.Category),
			Barcode:    strings.TrimSpace(request.Barcode),
			Aisle:      strings.TrimSpace(request.Aisle),
			Revision:   tx.Store.Revision,
			UpdatedAt:  tx.Now,
		})
		if err != nil {
			return api.Product{}, convertWriteError(err, request.Sku)
		}
		publishChange(tx)
		return presentProduct(product, tx.Store.Currency), nil
	})
}

// UpdateProduct changes the fields that update has, and leaves the others as they are.
func (s *Service) UpdateProduct(ctx context.Context, caller database.Caller, productID uuid.UUID, update api.ProductUpdate) (api.Product, error) {
	return s.editProduct(ctx, caller, productID, func(_ *database.Tx, product *db.Product) error {
		applyText(&product.Name, update.Name)
		applyText(&product.Sku, update.Sku)
		applyText(&product.Category, update.Category)
		applyText(&product.Barcode, update.Barcode)
		applyText(&product.Aisle, update.Aisle)
		if update.PriceMinor != nil {
			product.PriceMinor = *update.PriceMinor
		}
		if update.StockCount != nil {
			if err := applyStockCount(product, *update.StockCount, update.ExpectedStockCount); err != nil {
				return err
			}
		}
		if update.Available != nil {
			return applyAvailable(product, *update.Available)
		}
		return nil
	})
}

// DeleteProduct turns the product into a tombstone, which tells devices of the deletion and frees its SKU.
func (s *Service) DeleteProduct(ctx context.Context, caller database.Caller, productID uuid.UUID) error {
	_, err := s.editProduct(ctx, caller, productID, func(tx *database.Tx, product *db.Product) error {
		product.DeletedAt = &tx.Now
		return detachPhoto(ctx, tx, product)
	})
	return err
}

// editProduct loads the product under the store's lock, lets edit change it, and saves it.
func (s *Service) editProduct(
	ctx context.Context, caller database.Caller, productID uuid.UUID, edit func(tx *database.Tx, product *db.Product) error,
) (api.Product, error) {
	var product db.Product
	load := database.Load{Role: caller.Role, Reads: []database.Read{newProductRead(ctx, caller.StoreID, productID, &product)}}
	result, err := database.LoadAndWriteStore(ctx, s.Database, caller, load, func(tx *database.Tx) (api.Product, error) {
		if err := edit(tx, &product); err != nil {
			return api.Product{}, err
		}
		product.Revision, product.UpdatedAt = tx.Store.Revision, tx.Now
		publishChange(tx)
		return presentProduct(product, tx.Store.Currency), tx.QueueAsCaller().UpdateProduct(ctx, db.UpdateProductParams{
			StoreID:       product.StoreID,
			ID:            product.ID,
			Name:          product.Name,
			Sku:           product.Sku,
			PriceMinor:    product.PriceMinor,
			StockCount:    product.StockCount,
			Enabled:       product.Enabled,
			DisabledUntil: product.DisabledUntil,
			Category:      product.Category,
			Barcode:       product.Barcode,
			Aisle:         product.Aisle,
			PhotoID:       product.PhotoID,
			DeletedAt:     product.DeletedAt,
			Revision:      product.Revision,
			UpdatedAt:     product.UpdatedAt,
		})
	})
	if err != nil {
		// The queued update travels with the commit, so a duplicate SKU is reported only here.
		return api.Product{}, convertWriteError(err, product.Sku)
	}
	return result, nil
}

func applyText(field, value *string) {
	if value != nil {
		*field = strings.TrimSpace(*value)
	}
}

func applyStockCount(product *db.Product, stockCount int32, expectedStockCount *int32) error {
	if expectedStockCount == nil {
		return apperror.NewInvalidField("expectedStockCount", "required", "expectedStockCount is required with stockCount")
	}
	if *expectedStockCount != product.StockCount {
		conflict := apperror.NewConflict("stock_changed", "stockCount is %d, but expectedStockCount is %d", product.StockCount, *expectedStockCount)
		conflict.Params = api.MessageParams{"stockCount": product.StockCount}
		return conflict
	}
	product.StockCount = stockCount
	if stockCount == 0 {
		return applyAvailable(product, false)
	}
	return nil
}

func applyAvailable(product *db.Product, isAvailable bool) error {
	if isAvailable && product.StockCount == 0 {
		return apperror.NewInvalidField("available", "out_of_stock", "available can be true only while stockCount is at least 1")
	}
	product.Enabled, product.DisabledUntil = isAvailable, nil
	return nil
}

func checkProductLimit(ctx context.Context, tx *database.Tx) error {
	productCount, err := tx.AsCaller().CountStoreProducts(ctx, tx.Store.ID)
	if err != nil {
		return fmt.Errorf("count products: %w", err)
	}
	if productCount >= MaxProductCount {
		refusal := apperror.New(apperror.KindInvalid, "product_limit_reached", "a store is limited to %d products", MaxProductCount)
		refusal.Params = api.MessageParams{"limit": MaxProductCount}
		return refusal
	}
	return nil
}

func convertWriteError(err error, sku string) error {
	if database.ViolatesConstraint(err, "products_sku_unique") {
		return apperror.NewInvalidField("sku", "sku_taken", "sku %q belongs to another product", sku)
	}
	return fmt.Errorf("write product: %w", err)
}
