// Package product manages a store's products and their stock.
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
	"pickbay/server/internal/paging"
	"pickbay/server/internal/service"
	"pickbay/server/internal/store"
)

const defaultPageSize = 1000

// Service manages products.
type Service struct {
	service.Dependencies
}

// NewService returns the product service.
func NewService(dependencies service.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// CreateProduct adds a product, which is on sale if it has stock.
func (s *Service) CreateProduct(ctx context.Context, caller database.Caller, request api.NewProduct) (api.Product, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.Product, error) {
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
		if database.ViolatesConstraint(err, "products_sku_unique") {
			return api.Product{}, apperror.NewInvalidField("sku", "sku_taken", "sku %q belongs to another product", request.Sku)
		}
		if err != nil {
			return api.Product{}, fmt.Errorf("insert product: %w", err)
		}
		publishChange(tx)
		return presentProduct(product, tx.Store.Currency), nil
	})
}

// GetProduct returns one product of the caller's store.
func (s *Service) GetProduct(ctx context.Context, caller database.Caller, productID uuid.UUID) (api.Product, error) {
	row, err := s.Database.As(caller).GetProduct(ctx, db.GetProductParams{StoreID: caller.StoreID, ID: productID})
	if database.IsNoRows(err) {
		return api.Product{}, apperror.NewNotFound("product", productID)
	}
	if err != nil {
		return api.Product{}, fmt.Errorf("read product %s: %w", productID, err)
	}
	return presentProduct(row.Product, row.Currency), nil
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

func presentProduct(product db.Product, currencyCode string) api.Product {
	return api.Product{
		ID:         product.ID,
		StoreID:    product.StoreID,
		Name:       product.Name,
		Sku:        product.Sku,
		PriceMinor: product.PriceMinor,
		Currency:   currencyCode,
		StockCount: product.StockCount,
		Available:  product.Enabled && product.StockCount > 0,
		Category:   product.Category,
		Barcode:    product.Barcode,
		Aisle:      product.Aisle,
		PhotoID:    product.PhotoID,
		UpdatedAt:  product.UpdatedAt,
	}
}
