package order_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

// confidentialPattern matches the name of any amount or address field, and the fixture's address and note.
const confidentialPattern = `(?i)minor|price|total|address|deliveryNote|Harbour Road|Ring twice`

func TestRetailerSeesAmountsAndAddress(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPending)

	order = apitest.Decode[api.Order](store.AsRetailer.Get("/orders/" + order.ID.String()))

	assert.Equal(t, new(int64(840)), order.TotalMinor)
	assert.Equal(t, "12 Harbour Road", order.DeliveryAddress)
}

func TestNoPickerResponseHoldsAnAmountOrAddress(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusCompleted)
	retryingPicker := store.AsPicker.WithIdempotencyKey("pack-1")

	for _, response := range []apitest.Response{
		store.AsPicker.Get("/orders/" + order.ID.String()),
		store.AsPicker.Get("/orders?tab=preparing"),
		store.AsPicker.UpdateItem(order, order.Items[0], pickedUpdate),
		store.AsPicker.UpdateItem(order, order.Items[1], unavailableUpdate),
		retryingPicker.Transition(order, api.OrderStatusPacked),
		retryingPicker.Transition(order, api.OrderStatusPacked),
		store.AsPicker.Get("/orders?tab=packed"),
		store.AsPicker.Get("/orders?tab=completed"),
	} {
		require.Contains(t, string(response.Body), "Whole milk 1 L")
		assert.NotRegexp(t, confidentialPattern, string(response.Body))
	}
}

func TestNoPickerStreamEventHoldsAnAmountOrAddress(t *testing.T) {
	_, store := startStore(t)
	stream := store.AsPicker.OpenStream()
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusCompleted)
	store.AsPicker.Post("/auth/logout", api.RefreshTokenRequest{RefreshToken: store.AsPicker.Session.RefreshToken}).RequireSuccess()

	encodedEvents, err := json.Marshal(stream.ReadUntilClosed())

	require.NoError(t, err)
	require.Contains(t, string(encodedEvents), "order_changed")
	assert.NotRegexp(t, confidentialPattern+"|wallet|products", string(encodedEvents))
}

func TestPickerStreamOmitsAnotherPickersOrder(t *testing.T) {
	_, store := startStore(t)
	stream := store.AsSecondPicker.OpenStream()
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusCompleted)
	ownOrder := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusAccepted)

	store.AsRetailer.AssignMember(ownOrder, "picker", store.SecondPicker.MemberID).RequireSuccess()

	for _, event := range stream.ReadUntil(api.StreamEventTypeOrderChanged) {
		if event.Type != api.StreamEventTypeResync {
			assert.Equal(t, &ownOrder.ID, event.OrderID)
		}
	}
}

func TestPickerCannotReadAnotherPickersOrder(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)

	store.AsSecondPicker.Get("/orders/"+order.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestPickerTabsOmitAnotherPickersOrders(t *testing.T) {
	_, store := startStore(t)
	placeOrderInEveryStatus(store)

	for _, tab := range []string{"preparing", "packed", "completed"} {
		assert.Empty(t, listOrderNumbers(store.AsSecondPicker, "tab="+tab), tab)
	}
}

func TestPickerCannotCallRetailerRoutes(t *testing.T) {
	_, store := startStore(t)

	for _, path := range []string{"/dashboard", "/team", "/products/" + store.Products[0].ID.String()} {
		store.AsPicker.Get(path).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestAnotherStoreCanNeitherReadNorChangeAnOrder(t *testing.T) {
	server, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)
	otherStore := server.CreateStore(fixture.Options{})

	otherStore.AsRetailer.Get("/orders/"+order.ID.String()).RequireError(http.StatusNotFound, "not_found")
	otherStore.AsRetailer.Transition(order, api.OrderStatusAccepted).RequireError(http.StatusNotFound, "not_found")
	requestCustomerCancellation(otherStore, order).RequireError(http.StatusNotFound, "not_found")
}
