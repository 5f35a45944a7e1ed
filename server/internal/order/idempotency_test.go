package order_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func TestRetriedPlacementReturnsTheFirstOrder(t *testing.T) {
	_, store := startStore(t)
	store.AsMarketplace = store.AsMarketplace.WithIdempotencyKey("checkout-1")

	first := store.PlaceOrder(api.FulfilmentPickup)

	assert.Equal(t, first, store.PlaceOrder(api.FulfilmentPickup))
}

func TestConcurrentRetriesReserveStockOnce(t *testing.T) {
	_, store := startStore(t)
	store.AsMarketplace = store.AsMarketplace.WithIdempotencyKey("checkout-1")

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { store.PlaceOrder(api.FulfilmentPickup) })
	}
	group.Wait()

	assert.EqualValues(t, 498, fetchProduct(store, 0).StockCount)
}

func TestIdempotencyKeyWithAnotherBodyIsRefused(t *testing.T) {
	_, store := startStore(t)
	store.AsMarketplace = store.AsMarketplace.WithIdempotencyKey("checkout-1")
	store.PlaceOrder(api.FulfilmentPickup)

	response := store.AsMarketplace.Post(store.GetMarketplacePath("/orders"), store.NewOrder(api.FulfilmentDelivery))

	response.RequireFieldError("Idempotency-Key", "idempotency_key_reused")
}

func TestRetriedAcceptGetsTheFirstResultInsteadOfAConflict(t *testing.T) {
	_, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)
	client := store.AsRetailer.WithIdempotencyKey("accept-1")
	first := apitest.Decode[api.Order](client.Transition(order, api.OrderStatusAccepted))

	assert.Equal(t, first, apitest.Decode[api.Order](client.Transition(order, api.OrderStatusAccepted)))
}

func TestIdempotencyKeyIsScopedToItsCaller(t *testing.T) {
	_, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPacked)
	store.AsRetailer.WithIdempotencyKey("shared").Transition(order, api.OrderStatusCompleted).RequireSuccess()

	response := store.AsPicker.WithIdempotencyKey("shared").Transition(order, api.OrderStatusCompleted)

	response.RequireError(http.StatusConflict, "status_changed")
}

func TestIdempotencyKeyIsScopedToItsRoute(t *testing.T) {
	server, store := startStore(t)
	otherStore := server.CreateStore(fixture.Options{})
	store.AsMarketplace = store.AsMarketplace.WithIdempotencyKey("shared")
	otherStore.AsMarketplace = store.AsMarketplace
	store.PlaceOrder(api.FulfilmentPickup)

	assert.Equal(t, otherStore.ID, otherStore.PlaceOrder(api.FulfilmentPickup).StoreID)
}

func TestPlacementRequiresAnIdempotencyKey(t *testing.T) {
	_, store := startStore(t)
	request := store.AsMarketplace.NewRequest(http.MethodPost, store.GetMarketplacePath("/orders"), []byte("{}"))
	request.Header.Del("Idempotency-Key")

	store.AsMarketplace.SendRequest(request).RequireFieldError("Idempotency-Key", "required")
}
