package catalog

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"

	"pickbay/server/internal/csvexport"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/money"
	"pickbay/server/internal/store"
)

// ExportProducts returns the store's products as a CSV file, sorted by category and name.
func (s *Service) ExportProducts(ctx context.Context, caller database.Caller) ([]byte, error) {
	queries := s.Database.As(caller)
	storeRow, err := store.LoadStore(ctx, queries, caller.StoreID)
	if err != nil {
		return nil, err
	}
	products, err := queries.ListStoreProducts(ctx, caller.StoreID)
	if err != nil {
		return nil, fmt.Errorf("list products: %w", err)
	}
	slices.SortFunc(products, func(a, b db.Product) int {
		return cmp.Or(cmp.Compare(a.Category, b.Category), cmp.Compare(a.Name, b.Name), cmp.Compare(a.Sku, b.Sku))
	})
	return formatExport(products, storeRow.Currency)
}

func formatExport(products []db.Product, currencyCode string) ([]byte, error) {
	var file bytes.Buffer
	writer, err := csvexport.NewWriter(&file,
		"Name", "SKU", "Price ("+currencyCode+")", "Stock count", "Category", "Barcode", "Aisle", "Switched on")
	if err != nil {
		return nil, err
	}
	for _, product := range products {
		switchState := "no"
		if product.Enabled {
			switchState = "yes"
		}
		err := writer.WriteRow(
			csvexport.Text(product.Name),
			csvexport.Text(product.Sku),
			csvexport.Number(money.FormatDecimal(product.PriceMinor, currencyCode)),
			csvexport.Number(strconv.Itoa(int(product.StockCount))),
			csvexport.Text(product.Category),
			csvexport.Text(product.Barcode),
			csvexport.Text(product.Aisle),
			csvexport.Text(switchState),
		)
		if err != nil {
			return nil, err
		}
	}
	err = writer.Flush()
	return file.Bytes(), err
}
