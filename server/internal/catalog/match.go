package catalog

import (
	"cmp"
	"slices"
	"strings"

	"pickbay/server/api"
	"pickbay/server/internal/db"
)

// matcher finds the product that an entry refers to.
type matcher struct {
	products     *snapshot
	hasSkuColumn bool
	byName       map[string][]*db.Product
	byBarcode    map[string][]*db.Product
}

func newMatcher(products *snapshot, hasSkuColumn bool) matcher {
	m := matcher{products: products, hasSkuColumn: hasSkuColumn, byName: map[string][]*db.Product{}, byBarcode: map[string][]*db.Product{}}
	for _, product := range products.byID {
		nameKey := getNameKey(product.Name)
		m.byName[nameKey] = append(m.byName[nameKey], product)
		if barcodeKey := trimLeadingZeros(product.Barcode); barcodeKey != "" {
			m.byBarcode[barcodeKey] = append(m.byBarcode[barcodeKey], product)
		}
	}
	return m
}

// matchEntry returns the entry's SKU, and its product if the store has one.
func (m matcher) matchEntry(e entry) (string, *db.Product, *api.ImportReason) {
	if e.sku == "" {
		return m.matchWithoutSku(e)
	}
	if product := m.products.findBySku(e.sku); product != nil {
		return product.Sku, product, nil
	}
	// A spreadsheet saves SKU 0042 as 42. The name confirms that it is the same product.
	for _, product := range m.byName[getNameKey(e.name)] {
		if trimLeadingZeros(product.Sku) == e.sku {
			return product.Sku, product, nil
		}
	}
	return e.sku, nil, nil
}

// matchWithoutSku matches by barcode and then by name. It generates a SKU only for a file that has none at all.
func (m matcher) matchWithoutSku(e entry) (string, *db.Product, *api.ImportReason) {
	candidates := m.byBarcode[trimLeadingZeros(e.barcode)]
	if len(candidates) == 0 {
		candidates = slices.DeleteFunc(slices.Clone(m.byName[getNameKey(e.name)]), func(product *db.Product) bool {
			return e.barcode != "" && product.Barcode != ""
		})
	}
	switch {
	case len(candidates) == 1:
		return candidates[0].Sku, candidates[0], nil
	case len(candidates) > 1:
		return "", nil, &api.ImportReason{Code: api.ImportReasonCodeAmbiguousProduct}
	case equalsAny(strings.TrimSuffix(e.name, ":"), "total", "totals", "subtotal", "grand total", "sum"):
		return "", nil, &api.ImportReason{Code: api.ImportReasonCodeSummaryRow}
	case m.hasSkuColumn:
		return "", nil, newReason(api.ImportReasonCodeMissingValue, api.ImportFieldSku, "")
	}
	sku := generateSku("item", cmp.Or(e.barcode, e.name))
	if sku == "" {
		return "", nil, newReason(api.ImportReasonCodeMissingValue, api.ImportFieldName, "")
	}
	return sku, m.products.findBySku(sku), nil
}

func getNameKey(name string) string {
	return strings.ToLower(normalizeText(name))
}

// trimLeadingZeros returns code as a spreadsheet saves it after reading it as a number.
func trimLeadingZeros(code string) string {
	if !hasOnlyDigits(code) {
		return code
	}
	return strings.TrimLeft(code, "0")
}
