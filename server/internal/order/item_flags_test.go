package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

var (
	pickedUpdate      = api.OrderItemUpdate{Picked: new(true)}
	unavailableUpdate = api.OrderItemUpdate{Unavailable: new(true)}
)

// startStoreWithOrder returns a store with one delivery order of 2 × 1.90 and 1 × 4.60 in status.
func startStoreWithOrder(t *testing.T, status api.OrderStatus) (*apitest.Store, api.Order) {
	t.Helper()
	_, store := startStore(t)
	return store, store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
}

func TestUnavailableLineLeavesTheTotal(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)

	store.AsPicker.UpdateItem(order, order.Items[0], unavailableUpdate).RequireSuccess()

	assert.Equal(t, new(int64(460)), store.GetOrder(order.ID).TotalMinor)
}

func TestUndoingUnavailableRestoresTheTotal(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusAccepted)
	store.AsRetailer.UpdateItem(order, order.Items[0], unavailableUpdate).RequireSuccess()

	store.AsRetailer.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Unavailable: new(false)}).RequireSuccess()

	assert.Equal(t, new(int64(840)), store.GetOrder(order.ID).TotalMinor)
}

func TestPickedFlagClearsUnavailableFlag(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)
	store.AsPicker.UpdateItem(order, order.Items[0], unavailableUpdate).RequireSuccess()

	item := apitest.Decode[api.Order](store.AsPicker.UpdateItem(order, order.Items[0], pickedUpdate)).Items[0]

	assert.True(t, item.Picked)
	assert.False(t, item.Unavailable)
}

func TestBothItemFlagsAtOnceAreRefused(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)

	response := store.AsPicker.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Picked: new(true), Unavailable: new(true)})

	response.RequireError(http.StatusUnprocessableEntity, "invalid_input")
}

func TestItemFlagsChangeOnlyWhileAcceptedOrPreparing(t *testing.T) {
	_, store := startStore(t)

	for status, expectedStatus := range map[api.OrderStatus]int{
		"pending": 409, "accepted": 200, "preparing": 200, "packed": 409, "dispatched": 409, "completed": 409, "cancelled": 409,
	} {
		order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
		assert.Equal(t, expectedStatus, store.AsRetailer.UpdateItem(order, order.Items[0], unavailableUpdate).Status, status)
	}
}

func TestLastUnavailableItemNeedsConfirmation(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)
	store.AsPicker.UpdateItem(order, order.Items[0], unavailableUpdate).RequireSuccess()

	store.AsPicker.UpdateItem(order, order.Items[1], unavailableUpdate).RequireError(http.StatusConflict, "cancellation_not_confirmed")

	assert.False(t, store.GetOrder(order.ID).Items[1].Unavailable)
}

func TestConfirmedLastUnavailableItemCancelsTheOrderAsTheSystem(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)
	store.AsPicker.UpdateItem(order, order.Items[0], unavailableUpdate).RequireSuccess()

	order = apitest.Decode[api.Order](store.AsPicker.UpdateItem(order, order.Items[1],
		api.OrderItemUpdate{Unavailable: new(true), ConfirmCancellation: true}))

	assert.Equal(t, new(api.CancelReasonCodeItemsUnavailable), order.CancelReasonCode)
	assert.Equal(t, "system", order.Events[3].By)
}

func TestEarningIsTheTotalWithoutUnavailableLines(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)
	order = apitest.Decode[api.Order](store.AsPicker.UpdateItem(order, order.Items[0], unavailableUpdate))

	store.AdvanceOrder(order, api.OrderStatusCompleted)

	assert.EqualValues(t, 414, apitest.Decode[api.Dashboard](store.AsRetailer.Get("/dashboard")).EarningsTodayMinor)
}
