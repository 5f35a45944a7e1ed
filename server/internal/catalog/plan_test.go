package catalog

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/db"
)

var milk = db.Product{Name: "Milk", Sku: "0042", PriceMinor: 190, StockCount: 5, Category: "Dairy", Barcode: "036000291452"}

func TestEachBadRowIsSkippedWithItsReason(t *testing.T) {
	preview := previewText(t, `Name,SKU,Price,Stock,Barcode
Tea,t1,2.00,1,
Green tea,T1,2.00,1,
,3,2.00,1,
Rice,,2.00,1,
Oats,5,,1,
Ham,6,2.00,1.5,
Jam,7,2.00,1,4.00638E+12
#N/A,8,2.00,1,
`+strings.Repeat("é", 121)+`,9,2.00,1,
Total,,18.00,9,
`)
	assert.Equal(t, []string{
		"3 duplicate_product", "4 missing_value name", "5 missing_value sku", "6 missing_value price", "7 too_many_decimals stock",
		"8 rounded_code barcode", "9 spreadsheet_error name", "10 too_long name", "11 summary_row",
	}, preview.formatSkipped())
}

func TestAChangedRowHoldsOnlyWhatDiffers(t *testing.T) {
	rows := previewText(t, "Name,SKU,Price,Category\nMilk,0042,2.10,Dairy\n", milk).rows[api.ImportOutcomeChanged]
	require.Len(t, rows, 1)
	assert.Equal(t, api.ImportValues{PriceMinor: new(int64(210))}, rows[0].Values)
	assert.Equal(t, &api.ImportValues{PriceMinor: new(int64(190))}, rows[0].PreviousValues)
}

func TestEmptyCellsChangeNothing(t *testing.T) {
	assert.Equal(t, api.ImportCounts{Unchanged: 1}, previewText(t, "Name,SKU,Price,Stock,Category,Barcode\n,0042,,,,\n", milk).Counts)
}

func TestCodesThatLostTheirLeadingZerosStillMatch(t *testing.T) {
	assert.Equal(t, api.ImportCounts{Unchanged: 1}, previewText(t, "Name,SKU,Barcode\nMilk,42,36000291452\n", milk).Counts)
}

func TestASkuWithoutLeadingZerosAndWithAnotherNameIsANewProduct(t *testing.T) {
	assert.Equal(t, []string{"Tea|42|200|||"}, previewText(t, "Name,SKU,Price\nTea,42,2\n", milk).formatAdded())
}

func TestAFileWithoutSkusMatchesByName(t *testing.T) {
	assert.Equal(t, api.ImportCounts{Changed: 1}, previewText(t, "Name,Price\nMilk,2.10\n", milk).Counts)
}

func TestAFileWithoutSkusMatchesByBarcode(t *testing.T) {
	assert.Equal(t, api.ImportCounts{Changed: 1}, previewText(t, "Name,Barcode\nWhole milk,036000291452\n", milk).Counts)
}

func TestANameThatTwoProductsShareMatchesNeither(t *testing.T) {
	preview := previewText(t, "Name,Price\nMilk,2.10\n", milk, db.Product{Name: "milk", Sku: "43"})
	assert.Equal(t, []string{"2 ambiguous_product"}, preview.formatSkipped())
}
