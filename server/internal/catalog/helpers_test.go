package catalog

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/db"
)

// testPreview is a preview for a store that sells in USD.
type testPreview struct {
	api.ImportPreview
	rows rowsByOutcome
}

func newTestSnapshot(products ...db.Product) *snapshot {
	s := &snapshot{byID: map[uuid.UUID]*db.Product{}, bySku: map[string]*db.Product{}}
	for index := range products {
		products[index].ID = uuid.New()
	}
	s.mergeProducts(products)
	return s
}

func previewText(t *testing.T, file string, products ...db.Product) testPreview {
	t.Helper()
	return previewWithOptions(t, file, api.ImportOptions{}, products...)
}

func previewWithOptions(t *testing.T, file string, options api.ImportOptions, products ...db.Product) testPreview {
	t.Helper()
	preview, rows, err := previewFile([]byte(file), options, "USD", newTestSnapshot(products...))
	require.NoError(t, err)
	return testPreview{ImportPreview: preview, rows: rows}
}

func requireFileError(t *testing.T, file, expectedCode string) api.MessageParams {
	t.Helper()
	_, _, err := previewFile([]byte(file), api.ImportOptions{}, "USD", newTestSnapshot())
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	require.Equal(t, expectedCode, appError.Code)
	return appError.Params
}

// formatAdded returns "name|sku|price|stock|category|barcode" for each added row.
func (p testPreview) formatAdded() []string {
	var lines []string
	for _, row := range p.rows[api.ImportOutcomeAdded] {
		values := row.Values
		lines = append(lines, fmt.Sprintf("%s|%s|%s|%s|%s|%s", row.Name, row.Sku,
			formatOptional(values.PriceMinor), formatOptional(values.StockCount), formatOptional(values.Category), formatOptional(values.Barcode)))
	}
	return lines
}

// formatSkipped returns "row code field" for each skipped row.
func (p testPreview) formatSkipped() []string {
	var lines []string
	for _, row := range p.rows[api.ImportOutcomeSkipped] {
		lines = append(lines, joinNonEmpty(" ", fmt.Sprint(row.RowNumber), string(row.Reason.Code), formatOptional(row.Reason.Field)))
	}
	return lines
}

func formatOptional[T any](value *T) string {
	if value == nil {
		return ""
	}
	return fmt.Sprint(*value)
}
