package order_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
)

func TestOrderHasAtMost500Lines(t *testing.T) {
	_, store := startStore(t)
	lines := slices.Repeat([]api.NewOrderItem{newOrderLine(store, 0, 1)}, 501)

	requestPickup(store, lines...).RequireFieldError("items", "too_many")
	assert.Len(t, store.PlaceOrder(api.FulfilmentPickup, lines[:500]...).Items, 500)
}

func TestLineHasAtMost999Units(t *testing.T) {
	server, store := startStore(t)
	server.Exec("UPDATE products SET stock_count = 2000")

	requestPickup(store, newOrderLine(store, 0, 1000)).RequireFieldError("items.0.qty", "too_large")
	requestPickup(store, newOrderLine(store, 0, 999)).RequireSuccess()
}

func TestPageHasAtMost100Orders(t *testing.T) {
	_, store := startStore(t)

	store.AsRetailer.Get("/orders?tab=pending&limit=101").RequireFieldError("limit", "too_large")
	store.AsRetailer.Get("/orders?tab=pending&limit=100").RequireSuccess()
}
