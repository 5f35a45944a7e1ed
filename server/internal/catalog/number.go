package catalog

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/bojanz/currency"
	textcurrency "golang.org/x/text/currency"

	"pickbay/server/api"
	"pickbay/server/internal/money"
)

// These equal the bounds of NewProduct in the contract.
const (
	maxPriceMinor = 1_000_000_000
	maxStockCount = 1_000_000
)

// noSeparator is the decimal separator of a file that shows none.
const noSeparator = 0

var (
	// ambiguousPattern matches a number whose one separator could mark decimals or thousands.
	ambiguousPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	// groupedPattern admits groups of three, and the Indian groups of two.
	groupedPattern = regexp.MustCompile(`^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$`)
	groupReplacer  = strings.NewReplacer(".", "_", ",", "_", " ", "_", "\u00a0", "_", "\u202f", "_", "'", "_", "’", "_")
)

// number is a cell, split around its digits: "-$1,200.50" is negative, with unit "$" and digits "1,200.50".
type number struct {
	isNegative bool
	unit       string
	digits     string
}

// splitNumber returns empty digits if text has none.
func splitNumber(text string) number {
	start, end := strings.IndexFunc(text, isDigit), strings.LastIndexFunc(text, isDigit)+1
	if start < 0 {
		return number{}
	}
	// The separator of ".99" belongs to the number, and that of "kr.99" to the unit.
	if start > 0 && isSeparator(text[start-1]) && (start == 1 || !unicode.IsLetter(rune(text[start-2]))) {
		start--
	}
	prefix, suffix := text[:start], text[end:]
	if len(suffix) > 1 && isSeparator(suffix[0]) {
		suffix = strings.TrimLeft(suffix[1:], "-–") // "5,-" is a whole amount.
	}
	return number{
		isNegative: strings.ContainsAny(prefix+suffix, "-−("),
		unit:       strings.Trim(prefix+suffix, "-−+(). \u00a0\u202f"),
		digits:     text[start:end],
	}
}

func (n number) isAmbiguous() bool {
	return len(n.digits) >= 5 && isSeparator(n.digits[len(n.digits)-4]) && ambiguousPattern.MatchString(n.digits)
}

// inferSeparator returns the decimal separator that the digits alone prove, or noSeparator.
func (n number) inferSeparator() byte {
	index := strings.LastIndexAny(n.digits, ".,")
	switch {
	case index < 0 || n.isAmbiguous():
		return noSeparator
	case strings.IndexByte(n.digits, n.digits[index]) == index:
		return n.digits[index]
	case n.digits[index] == '.': // Only a thousands separator repeats.
		return ','
	default:
		return '.'
	}
}

// scaleToInteger returns the magnitude times 10^decimalCount, exactly. fileSeparator decides an ambiguous number.
func (n number) scaleToInteger(decimalCount int, fileSeparator byte) (int64, api.ImportReasonCode) {
	separator := n.inferSeparator()
	if n.isAmbiguous() {
		separator = fileSeparator
	}
	if n.digits == "" || (n.isAmbiguous() && separator == noSeparator) || strings.Contains(n.digits, "_") {
		return 0, api.ImportReasonCodeNotANumber
	}
	whole, fraction := n.digits, ""
	if separator != noSeparator {
		whole, fraction, _ = strings.Cut(n.digits, string(separator))
	}
	if !hasOnlyDigits(whole) {
		if whole = groupReplacer.Replace(whole); !groupedPattern.MatchString(whole) {
			return 0, api.ImportReasonCodeNotANumber
		}
		whole = strings.ReplaceAll(whole, "_", "")
	}
	if !hasOnlyDigits(fraction) {
		return 0, api.ImportReasonCodeNotANumber
	}
	if fraction = strings.TrimRight(fraction, "0"); len(fraction) > decimalCount {
		return 0, api.ImportReasonCodeTooManyDecimals
	}
	value, err := strconv.ParseInt("0"+whole+fraction+strings.Repeat("0", decimalCount-len(fraction)), 10, 64)
	if err != nil {
		return 0, api.ImportReasonCodeOutOfRange
	}
	return value, ""
}

// numberParser reads the prices and stock counts of one file. Its methods return a reason code for a bad cell.
type numberParser struct {
	currency         api.Currency
	currencySymbols  []string
	decimalSeparator byte
}

func newNumberParser(currencyCode string, decimalSeparator byte) numberParser {
	symbol, _ := currency.GetSymbol(currencyCode, currency.NewLocale("en"))
	symbols := []string{"", currencyCode, symbol}
	if unit, err := textcurrency.ParseISO(currencyCode); err == nil {
		narrowSymbol := formatNarrowSymbol(unit)
		symbols = append(symbols, narrowSymbol, currencyCode[:2]+narrowSymbol) // "$" and "US$"
	}
	return numberParser{currency: money.GetCurrency(currencyCode), currencySymbols: symbols, decimalSeparator: decimalSeparator}
}

// parsePrice returns minor units. It never rounds, and refuses another currency.
func (p numberParser) parsePrice(text string) (int64, api.ImportReasonCode) {
	price := splitNumber(text)
	if !slices.ContainsFunc(p.currencySymbols, func(symbol string) bool { return strings.EqualFold(symbol, price.unit) }) {
		if isCurrencyUnit(price.unit) {
			return 0, api.ImportReasonCodeOtherCurrency
		}
		return 0, api.ImportReasonCodeNotANumber
	}
	priceMinor, reasonCode := price.scaleToInteger(p.currency.Digits, p.decimalSeparator)
	if reasonCode != "" {
		return 0, reasonCode
	}
	if price.isNegative || priceMinor < 1 || priceMinor > maxPriceMinor {
		return 0, api.ImportReasonCodeOutOfRange
	}
	return priceMinor, ""
}

// parseStockCount reads a negative count as 0, because shop systems export an oversold product that way.
func (p numberParser) parseStockCount(text string) (int32, api.ImportReasonCode) {
	quantity := splitNumber(text)
	count, reasonCode := quantity.scaleToInteger(0, p.decimalSeparator)
	switch {
	case quantity.unit != "":
		return 0, api.ImportReasonCodeNotANumber
	case reasonCode != "" || quantity.isNegative:
		return 0, reasonCode
	case count > maxStockCount:
		return 0, api.ImportReasonCodeOutOfRange
	}
	return int32(count), ""
}

func formatNarrowSymbol(unit textcurrency.Unit) string {
	return fmt.Sprint(textcurrency.NarrowSymbol(unit))
}

func isCurrencyUnit(unit string) bool {
	symbols := []rune(unit)
	return money.IsKnownCurrency(unit) || (len(symbols) == 1 && unicode.Is(unicode.Sc, symbols[0]) && unit != "¢")
}

// isNumber reports whether text is a number in some currency or in none.
func isNumber(text string) bool {
	candidate := splitNumber(text)
	_, reasonCode := candidate.scaleToInteger(3, '.')
	return reasonCode == "" && (candidate.unit == "" || isCurrencyUnit(candidate.unit))
}

func isDigit(character rune) bool {
	return character >= '0' && character <= '9'
}

func isSeparator(character byte) bool {
	return character == '.' || character == ','
}

// hasOnlyDigits is true for an empty text.
func hasOnlyDigits(text string) bool {
	return strings.TrimLeftFunc(text, isDigit) == ""
}
