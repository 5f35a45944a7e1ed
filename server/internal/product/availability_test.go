package product_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

// durationUntilChicagoMidnight is the time from apitest.StartTime, 04:00 in Chicago, to the next midnight there.
const durationUntilChicagoMidnight = 20 * time.Hour

func (s testStore) advanceClock(duration time.Duration) {
	s.server.AdvanceClock(duration)
	s.AsRetailer.RefreshToken()
}

func TestCountOfZeroSwitchesOffUntilSwitchedOn(t *testing.T) {
	store := startStore(t)
	productID := store.createProduct(5)

	assert.False(t, store.setStockCount(productID, 5, 0).Available)
	assert.False(t, store.setStockCount(productID, 0, 3).Available)
	assert.True(t, apitest.Decode[api.Product](store.patchProduct(productID, api.ProductUpdate{Available: new(true)})).Available)
}

func TestSwitchingOnNeedsStock(t *testing.T) {
	store := startStore(t)

	store.patchProduct(store.createProduct(0), api.ProductUpdate{Available: new(true)}).RequireFieldError("available", "out_of_stock")
}

func TestSoldOutProductIsOnSaleAgainWhenItsOrderIsCancelled(t *testing.T) {
	store := startStore(t)
	productID := store.createProduct(2)
	order := store.orderProduct(productID, 2)
	assert.False(t, store.getProduct(productID).Available)

	store.AdvanceOrder(order, api.OrderStatusCancelled)

	assert.True(t, store.getProduct(productID).Available)
}

func TestProductCountedToZeroStaysOffWhenAnOrderIsCancelled(t *testing.T) {
	store := startStore(t)
	productID := store.createProduct(5)
	order := store.orderProduct(productID, 2)
	store.setStockCount(productID, 3, 0)

	store.AdvanceOrder(order, api.OrderStatusCancelled)

	product := store.getProduct(productID)
	assert.EqualValues(t, 2, product.StockCount)
	assert.False(t, product.Available)
}

func TestSwitchingSeveralOnSkipsThoseWithoutStock(t *testing.T) {
	store := startStore(t)
	stockedID, emptyID := store.createProduct(5), store.createProduct(0)
	store.setAvailability(api.AvailabilityUnavailable, stockedID, emptyID)

	result := store.setAvailability(api.AvailabilityAvailable, stockedID, emptyID)

	assert.EqualValues(t, 1, result.SwitchedCount)
	assert.True(t, store.getProduct(stockedID).Available)
	assert.False(t, store.setStockCount(emptyID, 0, 1).Available)
}

func TestOffUntilTomorrowLastsUntilTheStoresMidnight(t *testing.T) {
	store := startStoreIn(t, "America/Chicago")
	productID := store.createProduct(5)
	store.setAvailability(api.AvailabilityUnavailableUntilTomorrow, productID)

	store.advanceClock(durationUntilChicagoMidnight - time.Second)

	product := store.getProduct(productID)
	assert.False(t, product.Available)
	assert.Equal(t, new(time.Date(2027, time.January, 12, 6, 0, 0, 0, time.UTC)), product.UnavailableUntil)
}

func TestOffUntilTomorrowSwitchesOnOnlyProductsWithStock(t *testing.T) {
	store := startStoreIn(t, "America/Chicago")
	stockedID, emptyID := store.createProduct(5), store.createProduct(0)
	store.setAvailability(api.AvailabilityUnavailableUntilTomorrow, stockedID, emptyID)

	store.advanceClock(durationUntilChicagoMidnight)

	assert.True(t, store.getProduct(stockedID).Available)
	assert.False(t, store.getProduct(emptyID).Available)
	assert.Nil(t, store.getProduct(emptyID).UnavailableUntil)
}

func TestSwitchingOffReplacesOffUntilTomorrow(t *testing.T) {
	store := startStore(t)
	productID := store.createProduct(5)
	store.setAvailability(api.AvailabilityUnavailableUntilTomorrow, productID)
	store.setAvailability(api.AvailabilityUnavailable, productID)

	store.advanceClock(24 * time.Hour)

	assert.False(t, store.getProduct(productID).Available)
}
