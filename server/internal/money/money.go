// Package money holds the arithmetic on amounts, which are integers in a currency's minor unit.
package money

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/bojanz/currency"

	"pickbay/server/api"
)

const basisPointsPerUnit = 10_000

// IsKnownCurrency reports whether code is an upper-case ISO 4217 code.
func IsKnownCurrency(code string) bool {
	_, ok := currency.GetDigits(code)
	return ok
}

// GetCurrency returns the currency of a store's code, with its number of decimals.
func GetCurrency(code string) api.Currency {
	digits, _ := currency.GetDigits(code)
	return api.Currency{Code: code, Digits: int(digits)}
}

// CalculateFee returns basisPoints of a non-negative amountMinor, rounded half up.
func CalculateFee(amountMinor int64, basisPoints int32) int64 {
	// Multiplying quotient and remainder separately keeps the largest order within int64.
	quotient, remainder := amountMinor/basisPointsPerUnit, amountMinor%basisPointsPerUnit
	return quotient*int64(basisPoints) + (remainder*int64(basisPoints)+basisPointsPerUnit/2)/basisPointsPerUnit
}

// FormatDecimal returns amountMinor in major units, with all of currencyCode's decimals and no grouping: "-1234.50".
func FormatDecimal(amountMinor int64, currencyCode string) string {
	decimalCount := GetCurrency(currencyCode).Digits
	text := strconv.FormatInt(amountMinor, 10)
	if decimalCount == 0 {
		return text
	}
	sign := ""
	if amountMinor < 0 {
		sign = "-"
	}
	digits := fmt.Sprintf("%0*s", decimalCount+1, strings.TrimPrefix(text, sign))
	pointIndex := len(digits) - decimalCount
	return sign + digits[:pointIndex] + "." + digits[pointIndex:]
}
