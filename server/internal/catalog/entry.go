package catalog

import (
	"crypto/sha256"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"pickbay/server/api"
	"pickbay/server/internal/csvexport"
)

// These equal the bounds of NewProduct in the contract.
const (
	maxTextLength    = 120
	maxBarcodeLength = 64
	maxAisleLength   = 40
)

// protectedCodePattern matches '0123 and ="0123", which keep a spreadsheet from reading a code as a number.
var protectedCodePattern = regexp.MustCompile(`^'(\d+)$|^="(\d+)"$`)

// entry is one product as the file states it. An empty field leaves the product's value as it is.
type entry struct {
	record
	name, sku, price, stock, category, barcode, aisle string
	isDraft                                           bool
	// hasExtraCells means that an unquoted delimiter moved the row's values into other columns.
	hasExtraCells bool
}

// catalogFile is a file after its format, columns and number style are settled.
type catalogFile struct {
	source  api.ImportSource
	columns layout
	entries []entry
	numbers numberParser
	// ambiguity is set, and entries is empty, if the options must settle something first.
	ambiguity *api.ImportAmbiguity
}

func interpretTable(content table, options api.ImportOptions, currencyCode string) catalogFile {
	columns := layout{headers: normalizeHeaders(content.header), fieldColumns: map[api.ImportField]int{}}
	fileFormat := detectFormat(columns)
	for index, header := range columns.headers {
		columns.headers[index] = strings.TrimSuffix(header, " "+strings.ToLower(currencyCode)) // "Price (USD)"
	}
	file := catalogFile{source: fileFormat.source, columns: columns}
	if file.ambiguity = columns.mapFields(fileFormat.headerNames, options.Columns); file.ambiguity != nil {
		return file
	}

	entries := readEntries(content, columns, fileFormat.source)
	if fileFormat.adjustEntries != nil {
		entries = fileFormat.adjustEntries(columns, entries)
	}
	separator, ambiguity := resolveSeparator(entries, options.DecimalSeparator, func(n number) bool {
		// A workbook stores a number with a decimal point, and without trailing zeros.
		isStoredNumber := content.isWorkbook() && !strings.HasSuffix(n.digits, "0")
		return strings.Contains(n.digits, ".") && (fileFormat.writesDecimalPoint || isStoredNumber)
	})
	if file.ambiguity = ambiguity; ambiguity == nil {
		file.entries, file.numbers = entries, newNumberParser(currencyCode, separator)
	}
	return file
}

func readEntries(content table, columns layout, source api.ImportSource) []entry {
	headerWidth := content.header.fieldCount
	narrowestWidth := math.MaxInt // It exceeds the header's if every row ends with a delimiter.
	for _, r := range content.records {
		narrowestWidth = min(narrowestWidth, r.fieldCount)
	}
	entries := make([]entry, 0, len(content.records))
	for _, r := range content.records {
		if slices.Equal(r.cells, content.header.cells) {
			continue // A printed list repeats its header on each page.
		}
		readField := func(field api.ImportField) string { return unescapeCell(columns.getField(r, field)) }
		e := entry{
			record:        r,
			name:          readField(api.ImportFieldName),
			sku:           readField(api.ImportFieldSku),
			price:         readField(api.ImportFieldPrice),
			stock:         readField(api.ImportFieldStock),
			category:      readField(api.ImportFieldCategory),
			barcode:       readField(api.ImportFieldBarcode),
			aisle:         readField(api.ImportFieldAisle),
			hasExtraCells: !content.isWorkbook() && (len(r.cells) > headerWidth || r.fieldCount > max(headerWidth, narrowestWidth)),
		}
		if source != api.ImportSourcePickbay {
			e.sku, e.barcode = unwrapCode(e.sku), unwrapCode(e.barcode)
		}
		entries = append(entries, e)
	}
	return entries
}

// resolveSeparator returns the decimal separator for numbers such as "1,800": the chosen one, or else
// the one that every other number of the file agrees on.
func resolveSeparator(entries []entry, chosen *api.DecimalSeparator, isPointDecimal func(number) bool) (byte, *api.ImportAmbiguity) {
	if chosen != nil {
		return map[api.DecimalSeparator]byte{api.DecimalSeparatorPoint: '.', api.DecimalSeparatorComma: ','}[*chosen], nil
	}
	var ambiguity *api.ImportAmbiguity
	seenSeparators := map[byte]bool{}
	inspectCell := func(rowNumber int, field api.ImportField, cell string) {
		switch n := splitNumber(cell); {
		case !n.isAmbiguous():
			if separator := n.inferSeparator(); separator != noSeparator && isNumber(n.digits) {
				seenSeparators[separator] = true
			}
			return
		case isPointDecimal(n):
			seenSeparators['.'] = true
		}
		if ambiguity == nil {
			ambiguity = &api.ImportAmbiguity{
				Code: api.ImportAmbiguityCodeAmbiguousNumber, Field: &field, RowNumber: rowNumber, Value: truncateText(cell),
				Message: fmt.Sprintf("%s %q in row %d is ambiguous: its separator could mark decimals or thousands; set options.decimalSeparator",
					field, truncateText(cell), rowNumber),
			}
		}
	}
	for _, e := range entries {
		if !e.hasExtraCells {
			inspectCell(e.rowNumber, api.ImportFieldPrice, e.price)
			inspectCell(e.rowNumber, api.ImportFieldStock, e.stock)
		}
	}
	switch {
	case seenSeparators['.'] == seenSeparators[',']:
		return noSeparator, ambiguity
	case seenSeparators['.']:
		return '.', nil
	default:
		return ',', nil
	}
}

func unescapeCell(cell string) string {
	if !strings.Contains(cell, "'") { // Spares nearly every cell a regular expression.
		return cell
	}
	return strings.TrimSpace(csvexport.UnescapeText(cell))
}

func unwrapCode(code string) string {
	if match := protectedCodePattern.FindStringSubmatch(code); match != nil {
		return match[1] + match[2]
	}
	return code
}

// generateSku returns "" for an identifier without words. The prefix keeps the result from matching a real SKU.
func generateSku(prefix, identifier string) string {
	words := splitWords(normalizeText(identifier))
	if len(words) == 0 {
		return ""
	}
	sku := prefix + "-" + strings.Join(words, "-")
	if utf8.RuneCountInString(sku) > maxTextLength {
		hash := sha256.Sum256([]byte(sku))
		return fmt.Sprintf("%s-%x", prefix, hash[:12])
	}
	return sku
}

// normalizeText composes accents, and turns line breaks and runs of spaces into one space.
func normalizeText(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

// truncateText bounds a value that is only displayed.
func truncateText(text string) string {
	if len(text) <= maxTextLength {
		return text
	}
	return fmt.Sprintf("%.*s", maxTextLength, text)
}
