package catalog

import (
	"slices"
	"strconv"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// changeSet applies a preview's rows to the products as they are now. A stock count that changed since
// the preview is kept, and so is every field that the preview left unchanged.
type changeSet struct {
	products *snapshot
	// writes holds each product once, with its new values.
	writes     []*db.Product
	writtenIDs map[uuid.UUID]bool
	conflicts  []api.ImportRow
	result     api.ImportResult
}

// buildChangeSet modifies the products in the snapshot.
func buildChangeSet(rows rowsByOutcome, products *snapshot, startingStockCount int32) *changeSet {
	c := &changeSet{products: products, writtenIDs: map[uuid.UUID]bool{}}
	for _, row := range rows[api.ImportOutcomeAdded] {
		c.addProduct(row, startingStockCount)
	}
	for _, row := range rows[api.ImportOutcomeChanged] {
		c.changeProduct(row)
	}
	for _, row := range rows[api.ImportOutcomeRecounted] {
		c.recountProduct(row)
	}
	slices.SortStableFunc(c.conflicts, func(a, b api.ImportRow) int { return a.RowNumber - b.RowNumber })
	// A deleted product conflicts with both its changed and its recounted row.
	c.conflicts = slices.CompactFunc(c.conflicts, func(a, b api.ImportRow) bool { return a.RowNumber == b.RowNumber })
	c.result.Conflicted = len(c.conflicts)
	return c
}

func (c *changeSet) addProduct(row api.ImportRow, startingStockCount int32) {
	if c.products.findBySku(row.Sku) != nil {
		c.addConflict(row, api.ImportReason{Code: api.ImportReasonCodeSkuTaken})
		return
	}
	product := &db.Product{ID: database.NewID(), Sku: row.Sku, StockCount: startingStockCount}
	assignValues(product, row.Values)
	product.Enabled = product.StockCount > 0 && !row.IsDraft
	c.writes = append(c.writes, product)
	c.result.Added++
}

func (c *changeSet) changeProduct(row api.ImportRow) {
	product := c.products.byID[*row.ProductID]
	if product == nil {
		c.addConflict(row, api.ImportReason{Code: api.ImportReasonCodeProductDeleted})
		return
	}
	c.updateProduct(product, row.Values)
	c.result.Changed++
}

func (c *changeSet) recountProduct(row api.ImportRow) {
	switch product := c.products.byID[*row.ProductID]; {
	case product == nil:
		c.addConflict(row, api.ImportReason{Code: api.ImportReasonCodeProductDeleted})
	case product.StockCount != *row.PreviousValues.StockCount:
		c.addConflict(row, api.ImportReason{Code: api.ImportReasonCodeStockChanged, Value: strconv.Itoa(int(product.StockCount))})
	default:
		c.updateProduct(product, row.Values)
		product.Enabled = product.Enabled && product.StockCount > 0
		c.result.Recounted++
	}
}

func (c *changeSet) updateProduct(product *db.Product, values api.ImportValues) {
	assignValues(product, values)
	if !c.writtenIDs[product.ID] {
		c.writtenIDs[product.ID] = true
		c.writes = append(c.writes, product)
	}
}

func (c *changeSet) addConflict(row api.ImportRow, reason api.ImportReason) {
	c.conflicts = append(c.conflicts, api.ImportRow{RowNumber: row.RowNumber, Name: row.Name, Sku: row.Sku, Reason: &reason})
}

func assignValues(product *db.Product, values api.ImportValues) {
	assignIfSet(&product.Name, values.Name)
	assignIfSet(&product.PriceMinor, values.PriceMinor)
	assignIfSet(&product.StockCount, values.StockCount)
	assignIfSet(&product.Category, values.Category)
	assignIfSet(&product.Barcode, values.Barcode)
	assignIfSet(&product.Aisle, values.Aisle)
}

func assignIfSet[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
