// Package money holds the arithmetic on amounts, which are integers in a currency's minor unit.
package money

import (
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
