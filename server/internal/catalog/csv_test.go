package catalog

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"pickbay/server/api"
)

const cleanFile = "Name,SKU,Price,Stock\nCrème fraîche,0042,1.99,12\nSaffron,77,1234.50,3\n"

var cleanProducts = []string{"Crème fraîche|0042|199|12||", "Saffron|77|123450|3||"}

func TestUsualWaysOfSavingAFileGiveTheSameProducts(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(cleanFile, ",", "\t"))
	require.NoError(t, err)
	for name, file := range map[string]string{
		"clean":                  cleanFile,
		"byte-order mark":        "\uFEFF" + cleanFile,
		"Excel Unicode text":     utf16File,
		"CRLF":                   strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                     strings.ReplaceAll(cleanFile, "\n", "\r"),
		"semicolons":             strings.ReplaceAll(cleanFile, ",", ";"),
		"pipes":                  strings.ReplaceAll(cleanFile, ",", "|"),
		"spaces around cells":    strings.ReplaceAll(cleanFile, ",", " , "),
		"separator line":         "sep=;\n" + strings.ReplaceAll(cleanFile, ",", ";"),
		"title rows":             "Price list, January\nStock,,,\n\n" + cleanFile,
		"empty rows":             strings.ReplaceAll(cleanFile, "\n", "\n\n,,,\n"),
		"trailing separators":    strings.ReplaceAll(cleanFile, "\n", ",,\n"),
		"repeated header":        cleanFile + "Name,SKU,Price,Stock\n",
		"decomposed accents":     strings.Replace(cleanFile, "è", "e\u0300", 1),
		"line break in a cell":   strings.Replace(cleanFile, "Crème fraîche", "\"Crème\nfraîche\"", 1),
		"code as a formula":      strings.Replace(cleanFile, "0042", `="0042"`, 1),
		"code with apostrophe":   strings.Replace(cleanFile, "0042", "'0042", 1),
		"other header spellings": strings.Replace(cleanFile, "Name,SKU,Price,Stock", "PRODUCT_NAME, sku ,Price (USD),Qty.", 1),
		"decimal commas":         "Name;SKU;Price;Stock\nCrème fraîche;0042;1,99;12\nSaffron;77;1.234,50;3\n",
		"formatted prices":       "Stock,Price,SKU,Name\n12,$1.99,0042,Crème fraîche\n3,\"$1,234.50\",77,Saffron",
	} {
		t.Run(name, func(t *testing.T) {
			preview := previewText(t, file)
			assert.Equal(t, cleanProducts, preview.formatAdded())
			assert.Empty(t, preview.formatSkipped())
		})
	}
}

func TestRowNumbersAreThoseOfASpreadsheet(t *testing.T) {
	preview := previewText(t, "Title\n\nName,SKU,Price\n\"Two\nlines\",1,1.00\n\n\nMilk,2,free\n")
	assert.Equal(t, []string{"7 not_a_number price"}, preview.formatSkipped())
}

func TestAnInchMarkIsPartOfTheName(t *testing.T) {
	assert.Equal(t, []string{`Pizza 12"|1|500|||`, "Milk|2|100|||"}, previewText(t, "Name,SKU,Price\nPizza 12\",1,5\nMilk,2,1\n").formatAdded())
}

func TestAnUnclosedQuoteIsRefusedWithItsRow(t *testing.T) {
	params := requireFileError(t, "Name,SKU,Price\nTea,1,2\n\"Beans,2,5\nMilk,3,1\n", "import_unmatched_quote")
	assert.Equal(t, 3, params["rowNumber"])
}

func TestAnUnquotedDecimalCommaSkipsItsRow(t *testing.T) {
	preview := previewText(t, "Name,SKU,Price,Stock\nTea,1,2,5\nMilk,2,1,99,\nRice,3,3,8\nOats,4,1,50,7\n")
	assert.Equal(t, []string{"3 too_many_cells", "5 too_many_cells"}, preview.formatSkipped())
}

func TestUnreadableFilesAreRefusedWithTheirCause(t *testing.T) {
	for name, testCase := range map[string]struct{ file, expectedCode string }{
		"Windows-1252":     {"Name,Price\nCr\xe8me,1\n", "import_not_utf8"},
		"empty":            {"", "import_empty"},
		"header alone":     {"Name,SKU,Price\n", "import_empty"},
		"xls":              {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", "import_unsupported_file"},
		"damaged xlsx":     {"PK\x03\x04damaged", "import_unsupported_file"},
		"binary":           {"\x00\x01\x02", "import_unsupported_file"},
		"too many rows":    {"Name,Price\n" + strings.Repeat("Tea,1\n", 50_001), "import_too_many_rows"},
		"too many columns": {"Name,Price\nTea" + strings.Repeat(",1", 300), "import_too_many_columns"},
	} {
		t.Run(name, func(t *testing.T) { requireFileError(t, testCase.file, testCase.expectedCode) })
	}
}

func TestUnknownHeadersAskForColumnsAndShowSamples(t *testing.T) {
	preview := previewText(t, "Preisliste\nArtikel;Preis\nMilch;1,99\nTee;2,50\n")
	assert.Equal(t, api.ImportAmbiguityCodeUnknownColumns, preview.Ambiguity.Code)
	assert.Equal(t, []api.ImportColumn{
		{Letter: "A", Header: "Artikel", Sample: "Milch"}, {Letter: "B", Header: "Preis", Sample: "1,99"},
	}, preview.Columns)
}

func TestAFileWithoutAHeaderKeepsItsFirstRow(t *testing.T) {
	preview := previewWithOptions(t, "Milk;1,99\nTea;2,50\n", api.ImportOptions{Columns: []api.ImportColumnChoice{
		{Field: api.ImportFieldName, ColumnIndex: new(0)}, {Field: api.ImportFieldPrice, ColumnIndex: new(1)},
	}})
	assert.Equal(t, []string{"Milk|item-milk|199|||", "Tea|item-tea|250|||"}, preview.formatAdded())
}

func TestAChosenColumnReplacesTheDetectedOne(t *testing.T) {
	preview := previewWithOptions(t, "Name,SKU,Price,Web,Stock\nTea,1,2.00,2.50,9\n", api.ImportOptions{Columns: []api.ImportColumnChoice{
		{Field: api.ImportFieldPrice, ColumnIndex: new(3)}, {Field: api.ImportFieldStock},
	}})
	assert.Equal(t, []string{"Tea|1|250|||"}, preview.formatAdded())
}

func TestOtherNumbersOfTheFileSettleAnAmbiguousOne(t *testing.T) {
	assert.Equal(t, "Ham|2|180000|||", previewText(t, "Name;SKU;Price\nTea;1;2.50\nHam;2;1,800\n").formatAdded()[1])
	assert.Equal(t, "Ham|2|180|||", previewText(t, "Name;SKU;Price\nTea;1;2,50\nHam;2;1,800\n").formatAdded()[1])
}

func TestAFileWithBothSeparatorsSettlesNothing(t *testing.T) {
	preview := previewText(t, "Name;SKU;Price\nTea;1;2.50\nRice;2;2,50\nHam;3;1,800\n")
	assert.Equal(t, api.ImportAmbiguityCodeAmbiguousNumber, preview.Ambiguity.Code)
}
