package catalog

import (
	"bytes"
	"slices"
	"strings"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

const (
	maxRowCount    = 50_000
	maxColumnCount = 300
	// maxHeaderDepth is the number of non-empty rows that are searched for the header.
	maxHeaderDepth = 30
)

var (
	zipSignature = []byte("PK\x03\x04")
	// oleSignature starts an .xls file, and an .xlsx file that has a password.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// record is one non-empty row of a file.
type record struct {
	// rowNumber is the number that a spreadsheet shows beside the row.
	rowNumber int
	// cells are trimmed, and end at the last non-empty one.
	cells []string
	// fieldCount includes the empty cells at the end.
	fieldCount int
}

// getCell returns "" for noColumn and for an index past the last cell.
func (r record) getCell(index int) string {
	if index < 0 || index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

// table is the content of a CSV file or of one sheet.
type table struct {
	header  record
	records []record
	// sheetName and sheetNames are empty for a CSV file.
	sheetName  string
	sheetNames []string
}

func (t table) isWorkbook() bool {
	return t.sheetName != ""
}

// readTable reads file by its content, whatever its name. An empty sheetName selects the sheet with the products.
func readTable(file []byte, sheetName string) (table, error) {
	var result table
	var err error
	switch {
	case bytes.HasPrefix(file, zipSignature):
		result, err = readWorkbook(file, sheetName)
	case bytes.HasPrefix(file, oleSignature):
		err = newUnsupportedFileError()
	default:
		result, err = readCSV(file)
	}
	switch {
	case err != nil:
		return table{}, err
	case len(result.records) > maxRowCount:
		return table{}, newTooManyRowsError()
	case len(result.records) == 0 && sheetName == "":
		return table{}, newFileError("import_empty", nil, "file has no rows below its header")
	}
	return result, nil
}

// appendRecord adds a copy of cells to records, unless every cell is empty.
func appendRecord(records []record, rowNumber int, cells []string) ([]record, error) {
	usedCount := 0
	for index, cell := range cells {
		if cells[index] = strings.TrimSpace(strings.ReplaceAll(cell, "\x00", "")); cells[index] != "" {
			usedCount = index + 1
		}
	}
	switch {
	case usedCount == 0:
		return records, nil
	case usedCount > maxColumnCount:
		return records, newFileError("import_too_many_columns", api.MessageParams{"limit": maxColumnCount},
			"row %d has more than %d columns", rowNumber, maxColumnCount)
	case len(records) >= maxRowCount+maxHeaderDepth:
		return records, newTooManyRowsError()
	}
	return append(records, record{rowNumber: rowNumber, cells: slices.Clone(cells[:usedCount]), fieldCount: len(cells)}), nil
}

// splitHeader drops the titles above the header. A file without a header gets an empty one.
func splitHeader(records []record) table {
	if len(records) == 0 {
		return table{}
	}
	candidates := records[:min(len(records), maxHeaderDepth)]
	if index := findMaxIndex(candidates, countKnownHeaders); countKnownHeaders(candidates[index]) >= 2 {
		return table{header: records[index], records: records[index+1:]}
	}

	// No header is known. A title fills fewer cells than the rows of the table, and a header holds no number.
	usualCount := findMode(candidates, countFilledCells)
	index := slices.IndexFunc(candidates, func(r record) bool { return countFilledCells(r) >= usualCount })
	if slices.ContainsFunc(records[index].cells, isNumber) {
		index = slices.IndexFunc(candidates, func(r record) bool { return slices.ContainsFunc(r.cells, isNumber) })
		return table{header: record{fieldCount: records[index].fieldCount}, records: records[index:]}
	}
	return table{header: records[index], records: records[index+1:]}
}

func countFilledCells(r record) int {
	count := 0
	for _, cell := range r.cells {
		if cell != "" {
			count++
		}
	}
	return count
}

// findMaxIndex returns the index of the first item with the highest score. items must not be empty.
func findMaxIndex[T any](items []T, getScore func(T) int) int {
	scores := make([]int, len(items))
	for index, item := range items {
		scores[index] = getScore(item)
	}
	return slices.Index(scores, slices.Max(scores))
}

// findMode returns the most frequent value among records, and the larger one of a tie.
func findMode(records []record, getValue func(record) int) int {
	frequencies := map[int]int{}
	mode := 0
	for _, r := range records {
		value := getValue(r)
		frequencies[value]++
		if frequencies[value] > frequencies[mode] || (frequencies[value] == frequencies[mode] && value > mode) {
			mode = value
		}
	}
	return mode
}

func newFileError(code string, params api.MessageParams, format string, arguments ...any) error {
	err := apperror.New(apperror.KindInvalid, code, format, arguments...)
	err.Params = params
	return err
}

func newTooManyRowsError() error {
	return newFileError("import_too_many_rows", api.MessageParams{"limit": maxRowCount}, "file has more than %d rows", maxRowCount)
}

func newUnsupportedFileError() error {
	return newFileError("import_unsupported_file", nil, "file is neither CSV nor an .xlsx workbook without a password")
}
