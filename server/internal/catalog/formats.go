package catalog

import (
	"cmp"
	"slices"
	"strings"

	"pickbay/server/api"
)

// format describes the files of one source.
type format struct {
	source api.ImportSource
	// signature lists headers that identify the source. A file must have one header of each group.
	signature   [][]string
	headerNames headerNames
	// writesDecimalPoint is set if the source writes a decimal point in every locale.
	writesDecimalPoint bool
	// adjustEntries applies the source's own conventions. It is nil if there are none.
	adjustEntries func(columns layout, entries []entry) []entry
}

var shopifyHandleHeaders = []string{"handle", "url handle"}

// formats ends with the one that matches every file.
var formats = []format{
	{
		source:    api.ImportSourceShopify,
		signature: [][]string{shopifyHandleHeaders, {"title", "option1 value", "variant sku", "variant price"}},
		headerNames: headerNames{
			api.ImportFieldName:     {"title"},
			api.ImportFieldSku:      {"variant sku", "sku"},
			api.ImportFieldPrice:    {"variant price", "price"},
			api.ImportFieldStock:    {"variant inventory qty", "inventory quantity"},
			api.ImportFieldCategory: {"type", "product category"},
			api.ImportFieldBarcode:  {"variant barcode", "barcode"},
			api.ImportFieldAisle:    {"aisle"},
		},
		writesDecimalPoint: true,
		adjustEntries:      adjustShopifyEntries,
	},
	{
		source:    api.ImportSourceWoocommerce,
		signature: [][]string{{"regular price"}, {"id", "type"}, {"name"}},
		headerNames: headerNames{
			api.ImportFieldName:     {"name"},
			api.ImportFieldSku:      {"sku"},
			api.ImportFieldPrice:    {"regular price"},
			api.ImportFieldStock:    {"stock"},
			api.ImportFieldCategory: {"categories"},
			api.ImportFieldBarcode:  {"gtin upc ean or isbn"},
			api.ImportFieldAisle:    {"aisle"},
		},
		adjustEntries: adjustWooCommerceEntries,
	},
	{
		source:    api.ImportSourceSquare,
		signature: [][]string{{"item name"}, {"token", "variation name"}},
		headerNames: headerNames{
			api.ImportFieldName:     {"item name"},
			api.ImportFieldSku:      {"sku"},
			api.ImportFieldPrice:    {"price *", "price"},
			api.ImportFieldStock:    {"current quantity*"},
			api.ImportFieldCategory: {"categories", "category"},
			api.ImportFieldBarcode:  {"gtin"},
			api.ImportFieldAisle:    {"aisle"},
		},
		writesDecimalPoint: true,
		adjustEntries:      adjustSquareEntries,
	},
	{
		source:             api.ImportSourcePickbay,
		signature:          [][]string{{"name"}, {"sku"}, {"price *"}, {"stock count"}, {"switched on"}},
		headerNames:        spreadsheetHeaderNames,
		writesDecimalPoint: true,
		adjustEntries:      adjustPickbayEntries,
	},
	{source: api.ImportSourceSpreadsheet, headerNames: spreadsheetHeaderNames},
}

var spreadsheetHeaderNames = headerNames{
	api.ImportFieldName: {"name", "product name", "item name", "title", "product", "item", "item description", "description"},
	api.ImportFieldSku:  {"sku", "item code", "product code", "item number", "item no", "article number", "stock code", "plu", "code"},
	api.ImportFieldPrice: {
		"price", "retail price", "selling price", "sell price", "regular price", "unit price", "sales price",
	},
	api.ImportFieldStock:    {"stock", "stock count", "stock quantity", "stock qty", "quantity", "qty", "on hand", "qty on hand", "inventory"},
	api.ImportFieldCategory: {"category", "categories", "product category", "department"},
	api.ImportFieldBarcode:  {"barcode", "gtin", "ean", "ean13", "upc"},
	api.ImportFieldAisle:    {"aisle"},
}

func detectFormat(columns layout) format {
	index := slices.IndexFunc(formats, func(candidate format) bool {
		return !slices.ContainsFunc(candidate.signature, func(names []string) bool { return columns.findColumn(names...) == noColumn })
	})
	return formats[index]
}

// adjustShopifyEntries names each variant after the row of its handle that has the title, and drops rows that only add an image.
func adjustShopifyEntries(columns layout, entries []entry) []entry {
	handleColumn, statusColumn := columns.findColumn(shopifyHandleHeaders...), columns.findColumn("status")
	taxonomyColumn := columns.findColumn("product category")
	optionColumns := []int{columns.findColumn("option1 value"), columns.findColumn("option2 value"), columns.findColumn("option3 value")}
	parents := map[string]entry{}
	for _, e := range entries {
		if handle := e.getCell(handleColumn); handle != "" && e.name != "" && parents[handle].name == "" {
			parents[handle] = e
		}
	}

	var variants []entry
	for _, e := range entries {
		options := joinNonEmpty(" / ", e.getCell(optionColumns[0]), e.getCell(optionColumns[1]), e.getCell(optionColumns[2]))
		handle := e.getCell(handleColumn)
		if handle != "" && options+e.name+e.sku+e.price == "" {
			continue
		}
		if strings.EqualFold(options, "Default Title") {
			options = ""
		}
		parent, hasParent := parents[handle]
		if !hasParent {
			parent = e
		}
		e.name = joinVariantName(cmp.Or(e.name, parent.name), options)
		if columns.hasField(api.ImportFieldCategory) {
			e.category = extractLeafCategory(cmp.Or(parent.category, parent.getCell(taxonomyColumn)))
		}
		e.isDraft = equalsAny(parent.getCell(statusColumn), "draft", "archived")
		if e.sku == "" && handle != "" {
			e.sku = generateSku("shopify", handle+" "+options)
		}
		variants = append(variants, e)
	}
	return variants
}

// adjustWooCommerceEntries drops the parent rows, which are not sold, and gives each variation its parent's category.
func adjustWooCommerceEntries(columns layout, entries []entry) []entry {
	idColumn, typeColumn := columns.findColumn("id"), columns.findColumn("type")
	parentColumn, publishedColumn := columns.findColumn("parent"), columns.findColumn("published")
	isParent := func(e entry) bool {
		productType, _, _ := strings.Cut(e.getCell(typeColumn), ",")
		return equalsAny(productType, "variable", "grouped")
	}
	isDraft := func(e entry) bool { return equalsAny(unescapeCell(e.getCell(publishedColumn)), "0", "-1", "false") }
	parents := map[string]entry{}
	for _, e := range entries {
		if isParent(e) {
			parents["id:"+e.getCell(idColumn)], parents[e.sku] = e, e
		}
	}
	delete(parents, "")

	entries = slices.DeleteFunc(entries, isParent)
	for index := range entries {
		e := &entries[index]
		parent := parents[unescapeCell(e.getCell(parentColumn))]
		e.category = extractLeafCategory(extractFirstCategory(cmp.Or(e.category, parent.category)))
		e.isDraft = isDraft(*e) || isDraft(parent)
		if strings.EqualFold(e.stock, "parent") {
			e.stock = ""
		}
		if e.sku == "" {
			e.sku = generateSku("woo", e.getCell(idColumn))
		}
	}
	return entries
}

func adjustSquareEntries(columns layout, entries []entry) []entry {
	tokenColumn, variationColumn := columns.findColumn("token"), columns.findColumn("variation name")
	basePriceColumn, archivedColumn := columns.findColumn("price"), columns.findColumn("archived")
	for index := range entries {
		e := &entries[index]
		if variation := e.getCell(variationColumn); !equalsAny(variation, "Regular", e.name) {
			e.name = joinVariantName(e.name, variation)
		}
		if columns.hasField(api.ImportFieldPrice) {
			e.price = cmp.Or(e.price, e.getCell(basePriceColumn))
		}
		e.category = extractLeafCategory(extractFirstCategory(e.category))
		e.isDraft = equalsAny(e.getCell(archivedColumn), "Y")
		if e.sku == "" {
			e.sku = generateSku("square", e.getCell(tokenColumn))
		}
	}
	return entries
}

func adjustPickbayEntries(columns layout, entries []entry) []entry {
	switchColumn := columns.findColumn("switched on")
	for index := range entries {
		entries[index].isDraft = equalsAny(entries[index].getCell(switchColumn), "no")
	}
	return entries
}

func joinVariantName(name, variant string) string {
	if name == "" {
		return ""
	}
	return joinNonEmpty(" - ", name, variant)
}

// extractFirstCategory reads a comma-separated list, in which a backslash escapes a comma.
func extractFirstCategory(categories string) string {
	const placeholder = "\x00"
	first, _, _ := strings.Cut(strings.ReplaceAll(categories, `\,`, placeholder), ",")
	return strings.ReplaceAll(first, placeholder, ",")
}

// extractLeafCategory returns "Cheese" for "Dairy > Cheese".
func extractLeafCategory(path string) string {
	levels := strings.Split(path, " > ")
	return strings.TrimSpace(levels[len(levels)-1])
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}

func equalsAny(text string, candidates ...string) bool {
	return slices.ContainsFunc(candidates, func(candidate string) bool { return strings.EqualFold(text, candidate) })
}
