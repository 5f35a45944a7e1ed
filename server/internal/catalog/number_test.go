package catalog

import (
	"math/big"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/money"
)

func TestParsePriceReadsUsualSpellings(t *testing.T) {
	parser := newNumberParser("USD", noSeparator)
	for text, expected := range map[string]int64{
		"1.99": 199, "1,99": 199, "1.234,56": 123456, "1,234.56": 123456, "1 234,56": 123456, "1\u202f234,56": 123456,
		"1'234.50": 123450, "1,23,456.00": 12345600, "1.234.567": 123456700, "5": 500, "5,-": 500, "1.5": 150, ".99": 99,
		"$.99": 99, "0.500": 50, "2.5000": 250, "$1.99": 199, "1.99 $": 199, "US$ 1.99": 199, "usd 1.99": 199, "+1.99": 199,
	} {
		priceMinor, reasonCode := parser.parsePrice(text)
		assert.Empty(t, reasonCode, text)
		assert.Equal(t, expected, priceMinor, text)
	}
}

func TestParsePriceNamesWhatIsWrong(t *testing.T) {
	parser := newNumberParser("USD", noSeparator)
	for expected, texts := range map[api.ImportReasonCode][]string{
		api.ImportReasonCodeNotANumber:      {"free", "99¢", "50c", "2.99/kg", "2 for 5", "1.2.3", "1,23,4", "1 99", "1-2", "1e3", "5%", "1,800"},
		api.ImportReasonCodeOtherCurrency:   {"€1,99", "1.99 GBP"},
		api.ImportReasonCodeTooManyDecimals: {"0.125", "1.9999"},
		api.ImportReasonCodeOutOfRange:      {"0", "0.00", "-1.99", "(1.99)", "1.99-", "10000000.01", "99999999999999999999"},
	} {
		for _, text := range texts {
			_, reasonCode := parser.parsePrice(text)
			assert.Equal(t, expected, reasonCode, text)
		}
	}
}

func TestParsePriceUsesTheDecimalsAndSymbolOfTheCurrency(t *testing.T) {
	for _, testCase := range []struct {
		currencyCode, text string
		separator          byte
		expected           int64
	}{
		{"CLP", "$1.000", ',', 1000},
		{"JOD", "20.000", '.', 20000},
		{"EUR", "1,99 €", noSeparator, 199},
		{"DKK", "kr.99", noSeparator, 9900},
		{"PLN", "4,50 zł", noSeparator, 450},
	} {
		priceMinor, _ := newNumberParser(testCase.currencyCode, testCase.separator).parsePrice(testCase.text)
		assert.Equal(t, testCase.expected, priceMinor, testCase.text)
	}
}

func TestParseStockCountReadsWholeNumbers(t *testing.T) {
	for text, expected := range map[string]int32{"12": 12, "12.0": 12, "12,00": 12, "1,200": 1200, "1 200": 1200, "0": 0, "-3": 0} {
		count, reasonCode := newNumberParser("USD", '.').parseStockCount(text)
		assert.Empty(t, reasonCode, text)
		assert.Equal(t, expected, count, text)
	}
}

func TestParseStockCountNamesWhatIsWrong(t *testing.T) {
	for text, expected := range map[string]api.ImportReasonCode{
		"many": api.ImportReasonCodeNotANumber, "12 kg": api.ImportReasonCodeNotANumber,
		"2.5": api.ImportReasonCodeTooManyDecimals, "1000001": api.ImportReasonCodeOutOfRange,
	} {
		_, reasonCode := newNumberParser("USD", '.').parseStockCount(text)
		assert.Equal(t, expected, reasonCode, text)
	}
}

// FuzzParsePrice checks that an accepted price is in range, has the digits of its text, equals the
// text's value where that is a plain decimal, and is read back from its own export.
func FuzzParsePrice(f *testing.F) {
	for _, text := range []string{"1.99", "1,99", "1.234,56", "1,800", "$ 1 234.5", "5,-", ".5", "-1", "1e9", "0.001", "١٢", "9223372036854775808"} {
		f.Add(text, uint8(0), uint8(0))
		f.Add(text, uint8(2), uint8(1))
	}
	currencyCodes, separators := []string{"USD", "CLP", "JOD"}, []byte{noSeparator, '.', ','}
	extractSignificantDigits := func(text string) string {
		return strings.Trim(strings.Join(strings.FieldsFunc(text, func(character rune) bool { return !isDigit(character) }), ""), "0")
	}
	f.Fuzz(func(t *testing.T, text string, currencyIndex, separatorIndex uint8) {
		currencyCode, separator := currencyCodes[currencyIndex%3], separators[separatorIndex%3]
		priceMinor, reasonCode := newNumberParser(currencyCode, separator).parsePrice(text)
		if reasonCode != "" {
			require.Zero(t, priceMinor)
			return
		}
		require.True(t, priceMinor >= 1 && priceMinor <= maxPriceMinor, "price %d is out of range", priceMinor)

		formatted := money.FormatDecimal(priceMinor, currencyCode)
		require.Equal(t, extractSignificantDigits(text), extractSignificantDigits(formatted))
		if expected, isDecimal := new(big.Rat).SetString(text); isDecimal && separator == '.' {
			actual, _ := new(big.Rat).SetString(formatted)
			require.Equal(t, expected.String(), actual.String())
		}
		reparsed, _ := newNumberParser(currencyCode, '.').parsePrice(formatted)
		require.Equal(t, priceMinor, reparsed)
	})
}
