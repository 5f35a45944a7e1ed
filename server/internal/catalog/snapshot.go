package catalog

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/db"
	"pickbay/server/internal/product"
)

// snapshot holds a store's products as of one revision.
type snapshot struct {
	storeID  uuid.UUID
	revision int64
	byID     map[uuid.UUID]*db.Product
	bySku    map[string]*db.Product
}

func loadSnapshot(ctx context.Context, queries *db.Queries, storeID uuid.UUID) (*snapshot, error) {
	products, err := queries.ListStoreProducts(ctx, storeID)
	if err != nil {
		return nil, fmt.Errorf("list products: %w", err)
	}
	s := &snapshot{
		storeID: storeID,
		byID:    make(map[uuid.UUID]*db.Product, len(products)),
		bySku:   make(map[string]*db.Product, len(products)),
	}
	s.mergeProducts(products)
	return s, nil
}

// refreshProducts reads only what changed since the snapshot, which keeps the store's lock short.
func (s *snapshot) refreshProducts(ctx context.Context, queries *db.Queries) error {
	products, err := queries.ListProductsAfterRevision(ctx, db.ListProductsAfterRevisionParams{StoreID: s.storeID, Revision: s.revision})
	if err != nil {
		return fmt.Errorf("list products after revision %d: %w", s.revision, err)
	}
	s.mergeProducts(products)
	return nil
}

func (s *snapshot) mergeProducts(products []db.Product) {
	// Removal comes first, because a SKU can have moved from one of the products to another.
	for _, product := range products {
		if previous := s.byID[product.ID]; previous != nil {
			delete(s.byID, previous.ID)
			delete(s.bySku, strings.ToLower(previous.Sku))
		}
	}
	for index := range products {
		product := &products[index]
		s.revision = max(s.revision, product.Revision)
		if product.DeletedAt == nil {
			s.byID[product.ID], s.bySku[strings.ToLower(product.Sku)] = product, product
		}
	}
}

func (s *snapshot) findBySku(sku string) *db.Product {
	return s.bySku[strings.ToLower(sku)]
}

func (s *snapshot) checkCapacity(addedCount int) error {
	if addedCount == 0 || len(s.byID)+addedCount <= product.MaxProductCount {
		return nil
	}
	err := apperror.New(apperror.KindInvalid, "import_product_limit",
		"adding %d products to %d exceeds the limit of %d per store", addedCount, len(s.byID), product.MaxProductCount)
	err.Params = api.MessageParams{"limit": product.MaxProductCount}
	return err
}
