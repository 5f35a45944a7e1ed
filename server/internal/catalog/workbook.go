package catalog

import (
	"bytes"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"pickbay/server/internal/apperror"
)

const (
	maxUnzippedBytes = 256 << 20
	// significantDigits is the precision of a spreadsheet's numbers.
	significantDigits = 15
)

var (
	// floatPattern matches how a workbook stores 19.99 and a barcode: 19.989999999999998 and 4.006381333931E12.
	floatPattern = regexp.MustCompile(`^-?\d+\.(\d{10,}|\d+[Ee][+-]?\d+)$`)
	datePattern  = regexp.MustCompile(`^(\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}\b|\d{1,2}[-/.]+ ?\p{Lu}\p{Ll}{2}|\p{Lu}\p{Ll}{2}-\d|\d{1,2}[/:]\d)`)
)

func readWorkbook(file []byte, sheetName string) (table, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(file), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return table{}, newUnsupportedFileError()
	}
	defer workbook.Close()

	sheetNames := slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, _ := workbook.GetSheetVisible(name)
		return !isVisible
	})
	switch {
	case len(sheetNames) == 0:
		return table{}, newUnsupportedFileError()
	case sheetName == "":
		sheetName = sheetNames[findMaxIndex(sheetNames, func(name string) int { return scoreSheet(workbook, name) })]
	case !slices.Contains(sheetNames, sheetName):
		return table{}, apperror.NewInvalidField("sheetName", "invalid", "workbook has no visible sheet %q", sheetName)
	}
	records, err := readSheet(workbook, sheetName, math.MaxInt)
	result := splitHeader(records)
	result.sheetName, result.sheetNames = sheetName, sheetNames
	return result, err
}

// scoreSheet ranks a sheet by its known headers, and an empty sheet last.
func scoreSheet(workbook *excelize.File, sheetName string) int {
	records, _ := readSheet(workbook, sheetName, maxHeaderDepth) // A sheet that fails, such as a chart, has no rows.
	sample := splitHeader(records)
	if len(sample.records) == 0 {
		return -1
	}
	return countKnownHeaders(sample.header)
}

// readSheet returns at most limit records. An excelize iterator yields either stored or displayed values, so two run in step.
func readSheet(workbook *excelize.File, sheetName string, limit int) ([]record, error) {
	storedRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, newUnsupportedFileError()
	}
	defer storedRows.Close()
	displayedRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, newUnsupportedFileError()
	}
	defer displayedRows.Close()

	var records []record
	for rowNumber := 1; len(records) < limit && storedRows.Next() && displayedRows.Next(); rowNumber++ {
		cells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		displayedCells, displayedErr := displayedRows.Columns()
		if storedErr != nil || displayedErr != nil {
			return nil, newUnsupportedFileError()
		}
		for index := range min(len(cells), len(displayedCells)) {
			cells[index] = resolveCell(cells[index], displayedCells[index])
		}
		if records, err = appendRecord(records, rowNumber, cells); err != nil {
			return nil, err
		}
	}
	if storedRows.Error() != nil {
		return nil, newUnsupportedFileError()
	}
	return records, nil
}

// resolveCell prefers the stored value, because a number format rounds. The displayed value is used where the
// format carries the meaning: a code's leading zeros, or a date, whose serial number would pass for a price.
func resolveCell(stored, displayed string) string {
	if floatPattern.MatchString(stored) {
		stored = formatFloat(stored)
	}
	if displayed != stored && (strings.TrimLeft(displayed, "0") == stored || datePattern.MatchString(displayed)) {
		return displayed
	}
	return stored
}

// formatFloat returns stored as a plain decimal, unless it has more digits than a spreadsheet keeps.
func formatFloat(stored string) string {
	value, err := strconv.ParseFloat(stored, 64)
	if err != nil || math.Abs(value) >= math.Pow10(significantDigits) {
		return stored
	}
	rounded, _ := strconv.ParseFloat(strconv.FormatFloat(value, 'g', significantDigits, 64), 64)
	return strconv.FormatFloat(rounded, 'f', -1, 64)
}
