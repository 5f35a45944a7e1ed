package report_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

var delays = []time.Duration{time.Second, 4 * time.Minute, 7 * time.Hour, 13 * time.Hour, 12 * oneDay}

// history applies seeded random actions to one store, through the API.
type history struct {
	t      *testing.T
	random *rand.Rand
	server *apitest.Server
	store  *apitest.Store
	orders []api.Order
}

func chooseFrom[T any](random *rand.Rand, values []T) T {
	return values[random.IntN(len(values))]
}

func (h *history) applyActions(actionCount int) {
	actions := []func(){
		h.placeOrder, h.placeOrder, h.placeOrder, h.adjustItem, h.adjustItem, h.completeOrder, h.completeOrder,
		h.cancelOrder, h.refundOrder, h.createPayout, h.advanceClock,
	}
	for range actionCount {
		chooseFrom(h.random, actions)()
	}
}

// requireSuccessOrConflict accepts a refusal by a business rule, which must leave the totals intact too.
func (h *history) requireSuccessOrConflict(response apitest.Response) {
	require.Contains(h.t, []int{http.StatusOK, http.StatusCreated, http.StatusConflict}, response.Status, "body: %s", response.Body)
}

// applyToOrder calls action with a random order that has one of statuses, if there is one.
func (h *history) applyToOrder(action func(order api.Order), statuses ...api.OrderStatus) {
	for _, index := range h.random.Perm(len(h.orders)) {
		if order := h.store.GetOrder(h.orders[index].ID); slices.Contains(statuses, order.Status) {
			action(order)
			return
		}
	}
}

func (h *history) placeOrder() {
	// Packing an unavailable line switches its product off.
	h.server.Exec("UPDATE products SET enabled = true")
	items := make([]api.NewOrderItem, 1+h.random.IntN(3))
	for index := range items {
		items[index] = api.NewOrderItem{ProductID: chooseFrom(h.random, h.store.Products).ID, Qty: 1 + h.random.Int32N(4)}
	}
	order := h.store.PlaceOrder(api.FulfilmentDelivery, items...)
	h.orders = append(h.orders, h.store.AdvanceOrder(order, chooseFrom(h.random, []api.OrderStatus{
		api.OrderStatusPending, api.OrderStatusAccepted, api.OrderStatusPreparing, api.OrderStatusDispatched,
	})))
}

func (h *history) adjustItem() {
	h.applyToOrder(func(order api.Order) {
		item := chooseFrom(h.random, order.Items)
		update := api.OrderItemUpdate{FoundQty: new(h.random.Int32N(item.Qty)), ConfirmCancellation: true}
		if substitute := chooseFrom(h.random, h.store.Products); substitute.ID != item.ProductID && h.random.IntN(2) == 0 {
			update.Substitute = &api.SubstituteRequest{ProductID: substitute.ID}
		}
		h.requireSuccessOrConflict(h.store.AsRetailer.UpdateItem(order, item, update))
	}, api.OrderStatusAccepted, api.OrderStatusPreparing)
}

func (h *history) completeOrder() {
	h.applyToOrder(func(order api.Order) { h.store.AdvanceOrder(order, api.OrderStatusCompleted) },
		api.OrderStatusAccepted, api.OrderStatusPreparing, api.OrderStatusDispatched)
}

func (h *history) cancelOrder() {
	h.applyToOrder(func(order api.Order) { h.store.AdvanceOrder(order, api.OrderStatusCancelled) },
		api.OrderStatusPending, api.OrderStatusAccepted, api.OrderStatusPreparing)
}

func (h *history) refundOrder() {
	h.applyToOrder(func(order api.Order) { h.requireSuccessOrConflict(h.store.RefundOrder(order, 1+h.random.Int64N(900))) },
		api.OrderStatusCompleted)
}

func (h *history) createPayout() {
	h.requireSuccessOrConflict(h.store.CreatePayout(1 + h.random.Int64N(2000)))
}

func (h *history) advanceClock() {
	h.store.AdvanceClock(chooseFrom(h.random, delays))
}
