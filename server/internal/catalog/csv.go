package catalog

import (
	"encoding/csv"
	"errors"
	"io"
	"math"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"pickbay/server/api"
)

// delimiters puts the comma last, so that it loses a tie: it also occurs in names and prices.
var delimiters = []rune{'\t', ';', '|', ','}

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readCSV(file []byte) (table, error) {
	decoded, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), file)
	if err != nil {
		return table{}, newFileError("import_not_utf8", nil, "file is not UTF-8 text; save it as CSV UTF-8 or .xlsx")
	}
	text := lineEndReplacer.Replace(string(decoded))
	if strings.ContainsRune(text, 0) {
		return table{}, newUnsupportedFileError()
	}
	delimiter := delimiters[findMaxIndex(delimiters, func(candidate rune) int { return scoreDelimiter(text, candidate) })]
	records, err := readRecords(text, delimiter, math.MaxInt)
	return splitHeader(records), err
}

// scoreDelimiter ranks a delimiter by the known headers that it yields, and then by the rows as wide as the header.
func scoreDelimiter(text string, delimiter rune) int {
	records, _ := readRecords(text, delimiter, maxHeaderDepth) // A wrong delimiter can fail; the rows before that count.
	sample := splitHeader(records)
	if sample.header.fieldCount < 2 {
		return 0
	}
	score := countKnownHeaders(sample.header) * (maxHeaderDepth + 1)
	for _, r := range records {
		if r.fieldCount == sample.header.fieldCount {
			score++
		}
	}
	return score
}

// readRecords returns at most limit records. With an error, it returns those that precede it.
func readRecords(text string, delimiter rune, limit int) ([]record, error) {
	reader := newCSVReader(text, delimiter)
	var records []record
	for rowNumber := 1; len(records) < limit; rowNumber++ {
		start := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		source := text[start:reader.InputOffset()]
		rowNumber += len(source) - len(strings.TrimLeft(source, "\n")) // The reader skips empty lines.

		// An inch mark is accepted for this row alone: LazyQuotes on the whole file would let an
		// unclosed quote absorb the rows below it.
		if errors.Is(err, csv.ErrBareQuote) {
			rowReader := newCSVReader(source, delimiter)
			rowReader.LazyQuotes = true
			cells, err = rowReader.Read()
		}
		if err != nil {
			return records, newFileError("import_unmatched_quote", api.MessageParams{"rowNumber": rowNumber},
				"row %d has a quoted cell that does not end at a delimiter", rowNumber)
		}
		if records, err = appendRecord(records, rowNumber, cells); err != nil {
			return records, err
		}
	}
	return records, nil
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	reader.TrimLeadingSpace = delimiter != '\t' // It would also trim the tab of an empty cell.
	return reader
}
