package catalog

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode"

	"github.com/xuri/excelize/v2"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

// noColumn is the index of a column that the file lacks.
const noColumn = -1

var importFields = []api.ImportField{
	api.ImportFieldName, api.ImportFieldSku, api.ImportFieldPrice, api.ImportFieldStock,
	api.ImportFieldCategory, api.ImportFieldBarcode, api.ImportFieldAisle,
}

// headerNames lists the normalised headers of each field, best first. A final * matches any text.
type headerNames map[api.ImportField][]string

// layout locates the columns of one file.
type layout struct {
	// headers are normalised.
	headers      []string
	fieldColumns map[api.ImportField]int
}

func (l layout) getField(r record, field api.ImportField) string {
	if index, isMapped := l.fieldColumns[field]; isMapped {
		return r.getCell(index)
	}
	return ""
}

func (l layout) hasField(field api.ImportField) bool {
	_, isMapped := l.fieldColumns[field]
	return isMapped
}

// findColumn returns the column of the first of names that the file has, or noColumn.
func (l layout) findColumn(names ...string) int {
	if indexes := l.findColumns(names); len(indexes) > 0 {
		return indexes[0]
	}
	return noColumn
}

// findColumns returns every column that matches the first of names that the file has.
func (l layout) findColumns(names []string) []int {
	for _, name := range names {
		var indexes []int
		for index, header := range l.headers {
			if matchesHeader(name, header) {
				indexes = append(indexes, index)
			}
		}
		if len(indexes) > 0 {
			return indexes
		}
	}
	return nil
}

// mapFields assigns a column to each field: the retailer's choice, or else the one that names identifies.
func (l layout) mapFields(names headerNames, choices []api.ImportColumnChoice) *api.ImportAmbiguity {
	for _, choice := range choices {
		if choice.ColumnIndex != nil {
			l.fieldColumns[choice.Field] = *choice.ColumnIndex
		}
	}
	chosenIndexes := slices.Collect(maps.Values(l.fieldColumns))

	var ambiguity *api.ImportAmbiguity
	for _, field := range importFields {
		if slices.ContainsFunc(choices, func(choice api.ImportColumnChoice) bool { return choice.Field == field }) {
			continue
		}
		indexes := slices.DeleteFunc(l.findColumns(names[field]), func(index int) bool { return slices.Contains(chosenIndexes, index) })
		if len(indexes) == 1 {
			l.fieldColumns[field] = indexes[0]
		} else if len(indexes) > 1 && ambiguity == nil {
			ambiguity = &api.ImportAmbiguity{
				Code: api.ImportAmbiguityCodeAmbiguousColumn, Field: &field, ColumnIndexes: indexes,
				Message: fmt.Sprintf("columns %v all match field %s; choose one in options.columns", indexes, field),
			}
		}
	}
	if ambiguity == nil && (len(l.fieldColumns) < 2 || (!l.hasField(api.ImportFieldName) && !l.hasField(api.ImportFieldSku))) {
		return &api.ImportAmbiguity{
			Code:    api.ImportAmbiguityCodeUnknownColumns,
			Message: "an import needs a name or sku column and one more; choose them in options.columns",
		}
	}
	return ambiguity
}

func validateChoices(choices []api.ImportColumnChoice, columnCount int) error {
	for index, choice := range choices {
		isRepeated := slices.ContainsFunc(choices[:index], func(earlier api.ImportColumnChoice) bool {
			return earlier.Field == choice.Field ||
				(earlier.ColumnIndex != nil && choice.ColumnIndex != nil && *earlier.ColumnIndex == *choice.ColumnIndex)
		})
		if isRepeated || (choice.ColumnIndex != nil && *choice.ColumnIndex >= columnCount) {
			return apperror.NewInvalidField(fmt.Sprintf("columns.%d", index), "invalid",
				"a field and a column can each be chosen once, and columnIndex must be below %d", columnCount)
		}
	}
	return nil
}

// describeColumns returns each column with its header and its first value.
func describeColumns(content table) []api.ImportColumn {
	columns := []api.ImportColumn{}
	extendColumns := func(count int) {
		for index := len(columns); index < count; index++ {
			letter, _ := excelize.ColumnNumberToName(index + 1) // Every index below maxColumnCount has a name.
			columns = append(columns, api.ImportColumn{Letter: letter, Header: truncateText(content.header.getCell(index))})
		}
	}
	extendColumns(len(content.header.cells))
	for _, r := range content.records {
		extendColumns(len(r.cells))
		for index, cell := range r.cells {
			if columns[index].Sample == "" {
				columns[index].Sample = truncateText(cell)
			}
		}
	}
	return columns
}

// normalizeHeaders returns the words of each cell in lower case: "Variant_SKU *" becomes "variant sku".
func normalizeHeaders(header record) []string {
	headers := make([]string, len(header.cells))
	for index, cell := range header.cells {
		headers[index] = strings.Join(splitWords(truncateText(cell)), " ")
	}
	return headers
}

func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark)
	})
}

// matchesHeader ignores spaces, so that "ProductName" matches "product name".
func matchesHeader(name, header string) bool {
	if prefix, isPattern := strings.CutSuffix(name, "*"); isPattern {
		return strings.HasPrefix(header, prefix)
	}
	return strings.ReplaceAll(name, " ", "") == strings.ReplaceAll(header, " ", "")
}

// countKnownHeaders returns the number of fields that r names, in the format where it names most.
func countKnownHeaders(r record) int {
	candidate := layout{headers: normalizeHeaders(r)}
	bestCount := 0
	for _, format := range formats {
		count := 0
		for _, names := range format.headerNames {
			if candidate.findColumn(names...) != noColumn {
				count++
			}
		}
		bestCount = max(bestCount, count)
	}
	return bestCount
}
