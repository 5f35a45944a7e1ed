package catalog

import (
	"cmp"
	"regexp"
	"strings"
	"unicode/utf8"

	"pickbay/server/api"
	"pickbay/server/internal/db"
)

var (
	// roundedCodePattern matches a long code that a spreadsheet saved as 4.00638E+12.
	roundedCodePattern      = regexp.MustCompile(`^\d([.,]\d+[Ee]\+?|E\+)\d+$`)
	spreadsheetErrorPattern = regexp.MustCompile(`^#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!)$`)
)

// rowsByOutcome holds rows in file order.
type rowsByOutcome map[api.ImportOutcome][]api.ImportRow

func (r rowsByOutcome) addRow(outcome api.ImportOutcome, row api.ImportRow) {
	r[outcome] = append(r[outcome], row)
}

// planner compares each entry of a file with the store's products.
type planner struct {
	matcher
	numbers numberParser
	// firstRowNumbers maps each planned SKU, in lower case, to its row.
	firstRowNumbers map[string]int
	rows            rowsByOutcome
	counts          api.ImportCounts
}

// planImport returns what importing file would do to products.
func planImport(file catalogFile, products *snapshot) (rowsByOutcome, api.ImportCounts) {
	p := &planner{
		matcher:         newMatcher(products, file.columns.hasField(api.ImportFieldSku)),
		numbers:         file.numbers,
		firstRowNumbers: make(map[string]int, len(file.entries)),
		rows:            rowsByOutcome{},
	}
	for _, e := range file.entries {
		if reason := p.planEntry(e); reason != nil {
			p.rows.addRow(api.ImportOutcomeSkipped,
				api.ImportRow{RowNumber: e.rowNumber, Name: truncateText(e.name), Sku: truncateText(e.sku), Reason: reason})
		}
	}
	p.counts.Added = len(p.rows[api.ImportOutcomeAdded])
	p.counts.Changed = len(p.rows[api.ImportOutcomeChanged])
	p.counts.Recounted = len(p.rows[api.ImportOutcomeRecounted])
	p.counts.Skipped = len(p.rows[api.ImportOutcomeSkipped])
	return p.rows, p.counts
}

// planEntry returns the reason to skip e, or nil once it has recorded e's outcome.
func (p *planner) planEntry(e entry) *api.ImportReason {
	if e.hasExtraCells {
		return &api.ImportReason{Code: api.ImportReasonCodeTooManyCells}
	}
	sku, product, reason := p.matchEntry(e)
	if reason != nil {
		return reason
	}
	if rowNumber, isDuplicate := p.firstRowNumbers[strings.ToLower(sku)]; isDuplicate {
		return &api.ImportReason{Code: api.ImportReasonCodeDuplicateProduct, FirstRowNumber: rowNumber}
	}
	if product == nil {
		reason = p.planAddition(e, sku)
	} else {
		reason = p.planChange(e, product)
	}
	if reason == nil {
		p.firstRowNumbers[strings.ToLower(sku)] = e.rowNumber
	}
	return reason
}

func (p *planner) planAddition(e entry, sku string) *api.ImportReason {
	values, reason := p.readValues(e, &db.Product{})
	switch reason = cmp.Or(validateCode(api.ImportFieldSku, &sku, maxTextLength), reason); {
	case reason != nil:
		return reason
	case values.Name == nil:
		return newReason(api.ImportReasonCodeMissingValue, api.ImportFieldName, "")
	case values.PriceMinor == nil:
		return newReason(api.ImportReasonCodeMissingValue, api.ImportFieldPrice, "")
	case values.StockCount == nil:
		p.counts.AddedWithoutStock++
	}
	p.rows.addRow(api.ImportOutcomeAdded,
		api.ImportRow{RowNumber: e.rowNumber, Name: *values.Name, Sku: sku, IsDraft: e.isDraft, Values: values})
	return nil
}

func (p *planner) planChange(e entry, product *db.Product) *api.ImportReason {
	values, reason := p.readValues(e, product)
	if reason != nil {
		return reason
	}
	addRow := func(outcome api.ImportOutcome, changes api.ImportValues) {
		p.rows.addRow(outcome, api.ImportRow{
			RowNumber: e.rowNumber, Name: product.Name, Sku: product.Sku, ProductID: &product.ID,
			Values: changes, PreviousValues: selectPreviousValues(product, changes),
		})
	}
	stockCount := values.StockCount
	values.StockCount = nil
	isChanged, isRecounted := values != (api.ImportValues{}), stockCount != nil && *stockCount != product.StockCount
	if isChanged {
		addRow(api.ImportOutcomeChanged, values)
	}
	if isRecounted {
		addRow(api.ImportOutcomeRecounted, api.ImportValues{StockCount: stockCount})
	}
	if !isChanged && !isRecounted {
		p.counts.Unchanged++
	}
	return nil
}

// readValues returns e's stock count, and those of its other values that differ from product's.
func (p *planner) readValues(e entry, product *db.Product) (api.ImportValues, *api.ImportReason) {
	values := api.ImportValues{
		Name:     diffText(e.name, product.Name),
		Category: diffText(e.category, product.Category),
		Aisle:    diffText(e.aisle, product.Aisle),
	}
	if e.barcode != trimLeadingZeros(product.Barcode) {
		values.Barcode = diffText(e.barcode, product.Barcode)
	}
	if e.price != "" {
		priceMinor, reasonCode := p.numbers.parsePrice(e.price)
		if reasonCode != "" {
			return values, newReason(reasonCode, api.ImportFieldPrice, e.price)
		}
		if priceMinor != product.PriceMinor {
			values.PriceMinor = &priceMinor
		}
	}
	if e.stock != "" {
		stockCount, reasonCode := p.numbers.parseStockCount(e.stock)
		if reasonCode != "" {
			return values, newReason(reasonCode, api.ImportFieldStock, e.stock)
		}
		values.StockCount = &stockCount
	}
	return values, cmp.Or(
		validateText(api.ImportFieldName, values.Name, maxTextLength),
		validateText(api.ImportFieldCategory, values.Category, maxTextLength),
		validateCode(api.ImportFieldBarcode, values.Barcode, maxBarcodeLength),
		validateText(api.ImportFieldAisle, values.Aisle, maxAisleLength),
	)
}

// diffText returns the normalised cell, or nil if it is empty or equivalent to current.
func diffText(cell, current string) *string {
	if cell == current {
		return nil
	}
	if text := normalizeText(cell); text != "" && text != normalizeText(current) {
		return &text
	}
	return nil
}

func selectPreviousValues(product *db.Product, changes api.ImportValues) *api.ImportValues {
	return &api.ImportValues{
		Name:       selectIfSet(changes.Name, product.Name),
		PriceMinor: selectIfSet(changes.PriceMinor, product.PriceMinor),
		StockCount: selectIfSet(changes.StockCount, product.StockCount),
		Category:   selectIfSet(changes.Category, product.Category),
		Barcode:    selectIfSet(changes.Barcode, product.Barcode),
		Aisle:      selectIfSet(changes.Aisle, product.Aisle),
	}
}

func selectIfSet[T any](change *T, previous T) *T {
	if change == nil {
		return nil
	}
	return &previous
}

func validateText(field api.ImportField, text *string, maxLength int) *api.ImportReason {
	switch {
	case text == nil:
		return nil
	case utf8.RuneCountInString(*text) > maxLength:
		return newReason(api.ImportReasonCodeTooLong, field, *text)
	case spreadsheetErrorPattern.MatchString(*text):
		return newReason(api.ImportReasonCodeSpreadsheetError, field, *text)
	}
	return nil
}

func validateCode(field api.ImportField, code *string, maxLength int) *api.ImportReason {
	if code != nil && roundedCodePattern.MatchString(*code) {
		return newReason(api.ImportReasonCodeRoundedCode, field, *code)
	}
	return validateText(field, code, maxLength)
}

func newReason(code api.ImportReasonCode, field api.ImportField, value string) *api.ImportReason {
	return &api.ImportReason{Code: code, Field: &field, Value: truncateText(value)}
}
