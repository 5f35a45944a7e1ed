// Package product manages a store's products and their stock.
package product

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/paging"
	"pickbay/server/internal/photo"
	"pickbay/server/internal/service"
	"pickbay/server/internal/store"
)

const defaultPageSize = 1000

// Service manages products.
type Service struct {
	service.Dependencies
	photoConverter *photo.Converter
}

// NewService returns the product service, and registers its background work.
func NewService(dependencies service.Dependencies) *Service {
	s := &Service{Dependencies: dependencies, photoConverter: photo.NewConverter()}
	s.Tasks.RegisterPeriodicJob("end timed unavailability", availabilityCheckInterval, s.endTimedUnavailability)
	s.Tasks.RegisterPeriodicJob("delete unused photos", photoCleanupInterval, s.deleteUnusedPhotos)
	return s
}

// GetProduct returns one product of the caller's store.
func (s *Service) GetProduct(ctx context.Context, caller database.Caller, productID uuid.UUID) (api.Product, error) {
	var product db.Product
	var currencyCode string
	readCurrency := func(queries *db.Queries) (err error) {
		currencyCode, err = queries.GetStoreCurrency(ctx, caller.StoreID)
		return err
	}
	if err := s.Database.ReadAll(ctx, caller, newProductRead(ctx, caller.StoreID, productID, &product), readCurrency); err != nil {
		return api.Product{}, fmt.Errorf("read product %s: %w", productID, err)
	}
	return presentProduct(product, currencyCode), nil
}

// ListCatalog returns one page of the store's products.
func (s *Service) ListCatalog(ctx context.Context, caller database.Caller, params api.ListMarketplaceProductsParams) (api.ProductPage, error) {
	afterID, err := paging.DecodeCursor(params.Cursor, uuid.Nil)
	if err != nil {
		return api.ProductPage{}, err
	}
	queries := s.Database.As(caller)
	storeRow, err := store.LoadStore(ctx, queries, caller.StoreID)
	if err != nil {
		return api.ProductPage{}, err
	}
	limit := paging.GetLimit(params.Limit, defaultPageSize)
	rows, err := queries.ListCatalogProducts(ctx, db.ListCatalogProductsParams{StoreID: caller.StoreID, AfterID: afterID, RowLimit: limit + 1})
	if err != nil {
		return api.ProductPage{}, fmt.Errorf("list products: %w", err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, limit, func(row db.Product) uuid.UUID { return row.ID })
	page := api.ProductPage{Items: make([]api.Product, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = presentProduct(row, storeRow.Currency)
	}
	return page, err
}

func newProductRead(ctx context.Context, storeID, productID uuid.UUID, product *db.Product) database.Read {
	return func(queries *db.Queries) (err error) {
		if *product, err = queries.GetProduct(ctx, db.GetProductParams{StoreID: storeID, ID: productID}); database.IsNoRows(err) {
			return apperror.NewNotFound("product", productID)
		}
		return err
	}
}

func presentProduct(product db.Product, currencyCode string) api.Product {
	return api.Product{
		ID:               product.ID,
		StoreID:          product.StoreID,
		Name:             product.Name,
		Sku:              product.Sku,
		PriceMinor:       product.PriceMinor,
		Currency:         currencyCode,
		StockCount:       product.StockCount,
		Available:        product.Enabled && product.StockCount > 0,
		UnavailableUntil: product.DisabledUntil,
		Category:         product.Category,
		Barcode:          product.Barcode,
		Aisle:            product.Aisle,
		PhotoID:          product.PhotoID,
		Revision:         product.Revision,
		UpdatedAt:        product.UpdatedAt,
	}
}
