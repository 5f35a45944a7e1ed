package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
)

func TestShopifyVariantsBecomeProductsAndImageRowsDoNot(t *testing.T) {
	preview := previewText(t, `Handle,Title,Body (HTML),Type,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Qty,Variant Price,Variant Barcode,Image Src
oil,Olive oil,"<p>Cold
pressed</p>",Pantry,500 ml,Glass,,4,8.50,'012345678905,a.jpg
oil,,,,1 L,Tin,OIL-1L,-2,14.00,,
oil,,,,,,,,,,b.jpg
salt,Sea salt,,Pantry,Default Title,,,,2.00,,
`)
	assert.Equal(t, api.ImportSourceShopify, preview.Source)
	assert.Equal(t, []string{
		"Olive oil - 500 ml / Glass|shopify-oil-500-ml-glass|850|4|Pantry|012345678905",
		"Olive oil - 1 L / Tin|OIL-1L|1400|0|Pantry|",
		"Sea salt|shopify-salt|200||Pantry|",
	}, preview.formatAdded())
	assert.Empty(t, preview.formatSkipped())
}

func TestNewerShopifyHeadersAreKnown(t *testing.T) {
	preview := previewText(t, `Title,URL handle,Product category,Type,SKU,Barcode,Option1 value,Price,Price / International,Inventory quantity
Brie,brie,Food > Dairy > Cheese,,B1,123,Default Title,4.20,5.00,6
`)
	assert.Equal(t, []string{"Brie|B1|420|6|Cheese|123"}, preview.formatAdded())
}

func TestAShopifyCategoryThatIsLeftOutHasNoFallback(t *testing.T) {
	options := api.ImportOptions{Columns: []api.ImportColumnChoice{{Field: api.ImportFieldCategory}}}
	preview := previewWithOptions(t, "Handle,Title,Product category,Price\nbrie,Brie,Cheese,4.20\n", options)
	assert.Equal(t, []string{"Brie|shopify-brie|420|||"}, preview.formatAdded())
}

func TestWooCommerceVariationsInheritFromTheirParentRow(t *testing.T) {
	preview := previewText(t, "\uFEFF"+`ID,Type,SKU,"GTIN, UPC, EAN, or ISBN",Name,Stock,Sale price,Regular price,Categories,Parent
10,variable,,,Coffee,30,,,"Drinks > Hot\, brewed, Offers",
4011,variation,,555,Coffee - Ground,parent,"3,00","4,50",,id:10
12,simple,V1,,'+Vitamin water,,,"1,20",Drinks,
`)
	assert.Equal(t, api.ImportSourceWoocommerce, preview.Source)
	assert.Equal(t, []string{"Coffee - Ground|woo-4011|450||Hot, brewed|555", "+Vitamin water|V1|120||Drinks|"}, preview.formatAdded())
	assert.Empty(t, preview.formatSkipped())
}

func TestSquareUsesTheLocationPriceAndElseTheBasePrice(t *testing.T) {
	preview := previewText(t, "\uFEFFReference Handle,Token,Item Name,Variation Name,SKU,Categories,GTIN,Price,Current Quantity Main St,New Quantity Main St,Price Main St\r\n"+
		"#tea-regular,AB12,Tea,Regular,,Drinks,,2.00,5,,\r\n"+
		"#milk-large,CD34,Milk,Large,M2,Dairy,999,3.00,8,,3.25\r\n")
	assert.Equal(t, api.ImportSourceSquare, preview.Source)
	assert.Equal(t, []string{"Tea|square-ab12|200|5|Drinks|", "Milk - Large|M2|325|8|Dairy|999"}, preview.formatAdded())
}

func TestSquareWithTwoLocationsAsksWhichColumnToUse(t *testing.T) {
	preview := previewText(t, "Token,Item Name,Price,Current Quantity North,Current Quantity South\nAB12,Tea,2.00,5,9\n")
	assert.Equal(t, api.ImportAmbiguityCodeAmbiguousColumn, preview.Ambiguity.Code)
	assert.Equal(t, api.ImportFieldStock, *preview.Ambiguity.Field)
	assert.Equal(t, []int{3, 4}, preview.Ambiguity.ColumnIndexes)
}

func TestUnpublishedProductsAreDrafts(t *testing.T) {
	for _, file := range []string{
		"Handle,Title,Variant Price,Status\ntea,Tea,2.00,draft\nrice,Rice,2.00,active\n",
		"ID,Name,Regular price,Published\n1,Tea,2.00,'-1\n2,Rice,2.00,1\n",
		"Token,Item Name,Price,Archived\nA,Tea,2.00,Y\nB,Rice,2.00,N\n",
	} {
		rows := previewText(t, file).rows[api.ImportOutcomeAdded]
		assert.Equal(t, []bool{true, false}, []bool{rows[0].IsDraft, rows[1].IsDraft}, file)
	}
}
