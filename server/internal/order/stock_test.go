package order_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func fetchProduct(store *apitest.Store, productIndex int) api.Product {
	return apitest.Decode[api.Product](store.AsRetailer.Get("/products/" + store.Products[productIndex].ID.String()))
}

func requestPickup(store *apitest.Store, items ...api.NewOrderItem) apitest.Response {
	return store.AsMarketplace.Post(store.GetMarketplacePath("/orders"), store.NewOrder(api.FulfilmentPickup, items...))
}

func newOrderLine(store *apitest.Store, productIndex int, qty int32) api.NewOrderItem {
	return api.NewOrderItem{ProductID: store.Products[productIndex].ID, Qty: qty}
}

func TestPlacementReservesStock(t *testing.T) {
	_, store := startStore(t)

	store.PlaceOrder(api.FulfilmentPickup, newOrderLine(store, 0, 3))

	assert.EqualValues(t, 497, fetchProduct(store, 0).StockCount)
}

func TestShortLineRefusesTheWholeOrderAndIsNamed(t *testing.T) {
	_, store := startStore(t)

	refusal := requestPickup(store, newOrderLine(store, 0, 1), newOrderLine(store, 1, 501)).RequireError(http.StatusConflict, "items_not_available")

	require.Len(t, refusal.FieldErrors, 1)
	assert.Equal(t, "items.1", refusal.FieldErrors[0].Field)
	assert.EqualValues(t, 500, fetchProduct(store, 0).StockCount)
}

func TestLinesOfOneProductShareItsStock(t *testing.T) {
	_, store := startStore(t)

	requestPickup(store, newOrderLine(store, 0, 300), newOrderLine(store, 0, 201)).RequireError(http.StatusConflict, "items_not_available")
}

func TestProductThatIsSwitchedOffCannotBeOrdered(t *testing.T) {
	server, store := startStore(t)
	server.Exec("UPDATE products SET enabled = false")

	requestPickup(store).RequireError(http.StatusConflict, "items_not_available")
}

func TestConcurrentOrdersNeverOversell(t *testing.T) {
	server, store := startStore(t)

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { requestPickup(store, newOrderLine(store, 0, 150)) })
	}
	group.Wait()

	assert.Equal(t, 3, apitest.QueryValue[int](server, "SELECT count(*) FROM orders"))
	assert.EqualValues(t, 50, fetchProduct(store, 0).StockCount)
}

func TestCancellationReturnsStockOnce(t *testing.T) {
	server, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCancelled)

	requestCustomerCancellation(store, order)
	server.AdvanceClock(5 * time.Minute)

	assert.EqualValues(t, 500, fetchProduct(store, 0).StockCount)
}

func TestCancellationDoesNotReturnUnavailableLines(t *testing.T) {
	_, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusAccepted)
	store.AsRetailer.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Unavailable: new(true)}).RequireSuccess()

	store.AdvanceOrder(order, api.OrderStatusCancelled)

	assert.EqualValues(t, 498, fetchProduct(store, 0).StockCount)
	assert.EqualValues(t, 500, fetchProduct(store, 1).StockCount)
}

func TestSoldOutProductIsOnSaleAgainWhenItsOrderExpires(t *testing.T) {
	server, store := startStore(t)
	store.PlaceOrder(api.FulfilmentPickup, newOrderLine(store, 0, 500))
	require.False(t, fetchProduct(store, 0).Available)

	server.AdvanceClock(5 * time.Minute)

	assert.True(t, fetchProduct(store, 0).Available)
}

func TestPackingSwitchesOffTheProductOfAnUnavailableLine(t *testing.T) {
	_, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPreparing)
	order = apitest.Decode[api.Order](store.AsPicker.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Unavailable: new(true)}))

	order = store.AdvanceOrder(order, api.OrderStatusPacked)

	assert.True(t, order.Items[0].ProductSwitchedOff)
	assert.False(t, fetchProduct(store, 0).Available)
	assert.True(t, fetchProduct(store, 1).Available)
}

func TestOrderKeepsItsOwnNamesAndPrices(t *testing.T) {
	server, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)

	server.Exec("UPDATE products SET name = 'Renamed', price_minor = 9999")

	assert.Equal(t, order.Items, store.GetOrder(order.ID).Items)
}

func TestPackingKeepsTheEndOfOffUntilTomorrow(t *testing.T) {
	_, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPreparing)
	order = apitest.Decode[api.Order](store.AsPicker.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Unavailable: new(true)}))
	store.AsRetailer.Post("/products/availability", api.AvailabilityRequest{
		ProductIds: []uuid.UUID{store.Products[0].ID}, Availability: api.AvailabilityUnavailableUntilTomorrow,
	}).RequireSuccess()

	store.AdvanceOrder(order, api.OrderStatusPacked)

	assert.NotNil(t, fetchProduct(store, 0).UnavailableUntil)
}
