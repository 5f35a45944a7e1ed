package order_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

// listOrderNumbers follows nextCursor through every page of query, two orders at a time.
func listOrderNumbers(client *apitest.Client, query string) []string {
	numbers := []string{}
	for cursorParameter := ""; ; {
		page := apitest.Decode[api.OrderPage](client.Get("/orders?limit=2&" + query + cursorParameter))
		for _, order := range page.Items {
			numbers = append(numbers, order.Number)
		}
		if page.NextCursor == nil {
			return numbers
		}
		cursorParameter = "&cursor=" + url.QueryEscape(*page.NextCursor)
	}
}

// placeOrderInEveryStatus places deliveries 1001 (pending) to 1007 (cancelled), and completed pickup 1008.
func placeOrderInEveryStatus(store *apitest.Store) {
	for _, status := range statusesByFulfilment["delivery"] {
		store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
	}
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCompleted)
}

func TestRetailerTabsHoldTheirStatuses(t *testing.T) {
	_, store := startStore(t)
	placeOrderInEveryStatus(store)

	for tab, expectedNumbers := range map[string][]string{
		"pending":    {"1001"},
		"active":     {"1002", "1003", "1004"},
		"dispatched": {"1006", "1005"},
		"cancelled":  {"1007"},
		"history":    {"1008", "1007", "1006", "1005", "1004", "1003", "1002", "1001"},
	} {
		assert.Equal(t, expectedNumbers, listOrderNumbers(store.AsRetailer, "tab="+tab), tab)
	}
}

func TestPickerTabsHoldTheirStatuses(t *testing.T) {
	_, store := startStore(t)
	placeOrderInEveryStatus(store)

	for tab, expectedNumbers := range map[string][]string{
		"preparing": {"1003"},
		"packed":    {"1004"},
		"completed": {"1008", "1006", "1005"},
	} {
		assert.Equal(t, expectedNumbers, listOrderNumbers(store.AsPicker, "tab="+tab), tab)
	}
}

func TestTabOfTheOtherRoleIsForbidden(t *testing.T) {
	_, store := startStore(t)

	store.AsPicker.Get("/orders?tab=history").RequireError(http.StatusForbidden, "forbidden")
	store.AsRetailer.Get("/orders?tab=preparing").RequireError(http.StatusForbidden, "forbidden")
}

func TestActiveTabSortsByReadyBy(t *testing.T) {
	server, store := startStore(t)
	orders := []api.Order{store.PlaceOrder("pickup"), store.PlaceOrder("pickup"), store.PlaceOrder("pickup")}

	for _, index := range []int{2, 0, 1} {
		store.AdvanceOrder(orders[index], api.OrderStatusAccepted)
		server.AdvanceClock(time.Minute)
	}

	assert.Equal(t, []string{"1003", "1001", "1002"}, listOrderNumbers(store.AsRetailer, "tab=active"))
}

func TestNextPageSkipsNothingWhenAnEarlierOrderLeavesTheTab(t *testing.T) {
	_, store := startStore(t)
	for range 3 {
		store.PlaceOrder(api.FulfilmentPickup)
	}
	firstPage := apitest.Decode[api.OrderPage](store.AsRetailer.Get("/orders?tab=pending&limit=2"))

	store.AdvanceOrder(firstPage.Items[0], api.OrderStatusAccepted)

	assert.Equal(t, []string{"1003"}, listOrderNumbers(store.AsRetailer, "tab=pending&cursor="+*firstPage.NextCursor))
}

func TestMalformedCursorIsAFieldError(t *testing.T) {
	_, store := startStore(t)

	store.AsRetailer.Get("/orders?tab=pending&cursor=nonsense").RequireFieldError("cursor", "invalid")
}

func TestHistorySearchMatchesNumberOrStartOfName(t *testing.T) {
	_, store := startStore(t)
	for _, name := range []string{"Amira", "Tom", "amir", "Amy", "Amin"} {
		request := store.NewOrder(api.FulfilmentPickup)
		request.CustomerFirstName = name
		store.AsMarketplace.Post(store.GetMarketplacePath("/orders"), request).RequireSuccess()
	}

	for _, testCase := range []struct {
		search          string
		expectedNumbers []string
	}{
		{"1002", []string{"1002"}},
		{"#1002", []string{"1002"}},
		{" AMI ", []string{"1005", "1003", "1001"}},
		{"%", []string{}},
		{"9999", []string{}},
	} {
		actualNumbers := listOrderNumbers(store.AsRetailer, "tab=history&search="+url.QueryEscape(testCase.search))
		assert.Equal(t, testCase.expectedNumbers, actualNumbers, testCase.search)
	}
}

func TestDashboardCountsOrdersByStatus(t *testing.T) {
	_, store := startStore(t)

	placeOrderInEveryStatus(store)

	assert.Equal(t, api.OrderCounts{Pending: 1, Preparing: 2, Packed: 1, Dispatched: 2, Cancelled: 1},
		apitest.Decode[api.Dashboard](store.AsRetailer.Get("/dashboard")).Counts)
}

func TestDashboardKeepsOnlyOpenOrdersAfterMidnight(t *testing.T) {
	server, store := startStore(t)
	placeOrderInEveryStatus(store)
	server.AdvanceClock(5 * time.Minute)

	server.AdvanceClock(14 * time.Hour)

	store.AsRetailer.RefreshToken()
	assert.Equal(t, api.OrderCounts{Preparing: 2, Packed: 1}, apitest.Decode[api.Dashboard](store.AsRetailer.Get("/dashboard")).Counts)
}
