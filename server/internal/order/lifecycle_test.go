package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func startStore(t *testing.T) (*apitest.Server, *apitest.Store) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	return server, server.CreateStore(fixture.Options{})
}

func TestDeliveryRecordsEveryStatusInOrder(t *testing.T) {
	_, store := startStore(t)

	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusCompleted)

	var statuses []api.OrderStatus
	for _, event := range order.Events {
		statuses = append(statuses, event.To)
	}
	assert.Equal(t, []api.OrderStatus{"pending", "accepted", "preparing", "packed", "dispatched", "completed"}, statuses)
}

func TestCompletionPostsEarningAndFee(t *testing.T) {
	server, store := startStore(t)

	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCompleted)

	assert.Equal(t, []int64{840, -84}, apitest.QueryValue[[]int64](server,
		"SELECT array_agg(amount_minor ORDER BY type) FROM wallet_transactions"))
}

func TestDashboardShowsNetEarningsOfCompletedOrder(t *testing.T) {
	_, store := startStore(t)

	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCompleted)

	assert.EqualValues(t, 756, apitest.Decode[api.Dashboard](store.AsRetailer.Get("/dashboard")).EarningsTodayMinor)
}

func TestSystemCancelsOrderAtAcceptBy(t *testing.T) {
	server, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)

	server.AdvanceClock(5 * time.Minute)

	order = store.GetOrder(order.ID)
	assert.Equal(t, api.OrderStatusCancelled, order.Status)
	assert.Equal(t, "system", order.Events[1].By)
}

func TestAcceptAfterRejectIsRefused(t *testing.T) {
	_, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)
	store.AsRetailer.Transition(order, api.OrderStatusCancelled).RequireSuccess()

	store.AsRetailer.Transition(order, api.OrderStatusAccepted).RequireError(http.StatusConflict, "status_changed")

	assert.Equal(t, api.OrderStatusCancelled, store.GetOrder(order.ID).Status)
}

func TestAssignedOrderReachesPickerStreamAndTab(t *testing.T) {
	_, store := startStore(t)
	stream := store.AsPicker.OpenStream()

	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPreparing)

	assert.Equal(t, &order.ID, stream.WaitFor(api.StreamEventTypeOrderChanged).OrderID)
	assert.Len(t, apitest.Decode[api.OrderPage](store.AsPicker.Get("/orders?tab=preparing")).Items, 1)
}

func TestOrderWithoutItemsNamesTheField(t *testing.T) {
	_, store := startStore(t)

	response := store.AsMarketplace.Post(store.GetMarketplacePath("/orders"), map[string]string{"customerFirstName": "Amira"})

	response.RequireFieldError("items", "required")
}
