// Package csvexport writes CSV files whose text cells cannot run as spreadsheet formulas.
package csvexport

import (
	"encoding/csv"
	"io"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

const (
	// A spreadsheet whose locale separates fields with semicolons starts a new cell after each one.
	cellStartPattern = `(^|;)`
	// Leading apostrophes count as part of a formula, so that escaping is reversible.
	formulaPattern = `('*(?:[\t\r]|[\s"]*[=+\-@＝＋－＠]))`
)

var (
	unescapedFormula = regexp.MustCompile(cellStartPattern + formulaPattern)
	escapedFormula   = regexp.MustCompile(cellStartPattern + `'` + formulaPattern)
)

// EscapeText puts an apostrophe before whatever a spreadsheet could evaluate as a formula.
func EscapeText(text string) string {
	// Most cells are plain words or numbers, for which the search would dominate an export's time.
	if first, _ := utf8.DecodeRuneInString(text); (unicode.IsLetter(first) || unicode.IsDigit(first)) && !strings.Contains(text, ";") {
		return text
	}
	return unescapedFormula.ReplaceAllString(text, "${1}'${2}")
}

// UnescapeText is the inverse of EscapeText. Other apostrophes stay.
func UnescapeText(cell string) string {
	return escapedFormula.ReplaceAllString(cell, "${1}${2}")
}

// Cell is one field of a row: a Text or a Number.
type Cell interface {
	formatField() string
}

// Text is a cell that is escaped with EscapeText.
type Text string

func (t Text) formatField() string {
	return EscapeText(string(t))
}

// Number is a decimal such as "-5.00", which stays a number. Any other value is escaped like Text.
type Number string

var decimalNumber = regexp.MustCompile(`^-?\d+(\.\d+)?$`)

func (n Number) formatField() string {
	if decimalNumber.MatchString(string(n)) {
		return string(n)
	}
	return EscapeText(string(n))
}

// Writer writes comma-separated UTF-8 rows. Call Flush after the last row.
type Writer struct {
	records *csv.Writer
}

// NewWriter writes a byte order mark and a header row of columnNames to output.
func NewWriter(output io.Writer, columnNames ...string) (*Writer, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, err
	}
	header := make([]Cell, len(columnNames))
	for index, name := range columnNames {
		header[index] = Text(name)
	}
	writer := &Writer{records: csv.NewWriter(output)}
	return writer, writer.WriteRow(header...)
}

// WriteRow writes one row.
func (w *Writer) WriteRow(cells ...Cell) error {
	record := make([]string, len(cells))
	for index, cell := range cells {
		record[index] = cell.formatField()
	}
	return w.records.Write(record)
}

// Flush writes the buffered rows to the output.
func (w *Writer) Flush() error {
	w.records.Flush()
	return w.records.Error()
}
