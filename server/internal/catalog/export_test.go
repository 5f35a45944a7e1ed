package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

var awkwardProducts = []fixture.Product{
	{Name: "=1+1", Sku: "-5", Category: "@home", PriceMinor: 1800, StockCount: 1200},
	{Name: `'=Pizza 12", thin; +hot`, Sku: "'007", Barcode: "036000291452", Aisle: "+1", PriceMinor: 20000},
	{Name: "Crème brûlée", Sku: "0042", Category: "Dairy > Desserts, cold", PriceMinor: 1234, StockCount: 3},
}

func (s testStore) exportFile() string {
	response := s.AsRetailer.Get("/products/export")
	response.RequireSuccess()
	return string(response.Body)
}

func TestExportedCellsCannotRunAsFormulas(t *testing.T) {
	t.Parallel()
	store := createStore(t, apitest.StartServer(t), fixture.Options{Products: awkwardProducts[:1]})
	assert.Equal(t, "\uFEFFName,SKU,Price (USD),Stock count,Category,Barcode,Aisle,Switched on\n'=1+1,'-5,18.00,1200,'@home,,,yes\n", store.exportFile())
}

func TestAnExportImportsBackUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	products := append([]fixture.Product{{Name: "Two  spaces\r\nand a line", Sku: "1.5E+3", PriceMinor: 1000}}, awkwardProducts...)
	for _, currencyCode := range []string{"USD", "CLP", "JOD"} {
		store := createStore(t, server, fixture.Options{Currency: currencyCode, Products: products})
		assert.Equal(t, api.ImportCounts{Unchanged: 4}, store.previewFile(store.exportFile()).Counts, currencyCode)
	}
}

func TestAnExportRebuildsTheCatalogInAnEmptyStore(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	source := createStore(t, server, fixture.Options{Currency: "JOD", Products: awkwardProducts})
	server.Exec("UPDATE products SET enabled = false WHERE sku = '0042'")
	target := createStore(t, server, fixture.Options{Currency: "JOD", IsEmpty: true})
	target.importFile(source.exportFile(), api.ImportConfirmation{})
	assert.Equal(t, source.exportFile(), target.exportFile())
}
