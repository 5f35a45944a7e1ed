package money_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/internal/money"
)

func TestFormatDecimalUsesTheDecimalsOfTheCurrency(t *testing.T) {
	assert.Equal(t, "1000", money.FormatDecimal(1000, "CLP"))
	assert.Equal(t, "20.000", money.FormatDecimal(20000, "JOD"))
	assert.Equal(t, "19.99", money.FormatDecimal(1999, "USD"))
}

func TestFormatDecimalPadsAmountsBelowOneUnit(t *testing.T) {
	assert.Equal(t, "0.00", money.FormatDecimal(0, "USD"))
	assert.Equal(t, "-0.05", money.FormatDecimal(-5, "USD"))
}

func TestCalculateFeeRoundsHalfUp(t *testing.T) {
	assert.EqualValues(t, 10, money.CalculateFee(104, 1000))
	assert.EqualValues(t, 11, money.CalculateFee(105, 1000))
}

func TestCalculateFeeDoesNotOverflow(t *testing.T) {
	assert.EqualValues(t, math.MaxInt64, money.CalculateFee(math.MaxInt64, 10_000))
}
