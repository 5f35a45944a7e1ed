package orderfeed_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

const feedPath = "/marketplace/order-changes"

func startStore(t *testing.T) (*apitest.Server, *apitest.Store) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	return server, server.CreateStore(fixture.Options{})
}

func readFeed(store *apitest.Store, query string) api.OrderFeedPage {
	return apitest.Decode[api.OrderFeedPage](store.AsMarketplace.Get(feedPath + "?" + query))
}

func getStatuses(page api.OrderFeedPage) (statuses []api.OrderStatus) {
	for _, entry := range page.Items {
		statuses = append(statuses, entry.Status)
	}
	return statuses
}

func TestFeedResumesAfterItsCursor(t *testing.T) {
	_, store := startStore(t)
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPreparing)

	firstPage := readFeed(store, "limit=2")
	secondPage := readFeed(store, "cursor="+firstPage.NextCursor)

	assert.Equal(t, []api.OrderStatus{api.OrderStatusPending, api.OrderStatusAccepted}, getStatuses(firstPage))
	assert.Equal(t, []api.OrderStatus{api.OrderStatusPreparing}, getStatuses(secondPage))
	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, secondPage.HasMore})
}

func TestFeedReportsAChangedTotal(t *testing.T) {
	_, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusAccepted)
	cursor := readFeed(store, "").NextCursor

	store.AsRetailer.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Unavailable: new(true)}).RequireSuccess()

	entries := readFeed(store, "cursor="+cursor).Items
	require.Len(t, entries, 1)
	assert.EqualValues(t, 460, entries[0].TotalMinor)
}

func TestFeedDoesNotSkipAChangeThatCommitsLate(t *testing.T) {
	server, store := startStore(t)
	lateOrder := server.CreateStore(fixture.Options{}).PlaceOrder(api.FulfilmentPickup)
	transaction, err := server.Owner.Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), "UPDATE orders SET status = 'accepted', revision = revision + 1 WHERE id = $1", lateOrder.ID)
	require.NoError(t, err)
	store.PlaceOrder(api.FulfilmentPickup)
	cursor := readFeed(store, "").NextCursor

	require.NoError(t, transaction.Commit(t.Context()))

	assert.Equal(t, []api.OrderStatus{api.OrderStatusAccepted}, getStatuses(readFeed(store, "cursor="+cursor)))
}

func TestConcurrentReadersNumberEachChangeOnce(t *testing.T) {
	_, store := startStore(t)
	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			store.PlaceOrder(api.FulfilmentPickup)
			readFeed(store, "")
		})
	}
	group.Wait()

	entries := readFeed(store, "").Items

	require.Len(t, entries, 20)
	assert.EqualValues(t, 20, entries[19].SequenceNumber)
}

func TestCursorBeforeAnExpiredChangeIsRefused(t *testing.T) {
	server, store := startStore(t)
	cursor := readFeed(store, "").NextCursor
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCancelled)
	server.AdvanceClock(time.Minute)

	server.AdvanceClock(31 * 24 * time.Hour)

	store.AsMarketplace.Get(feedPath+"?cursor="+cursor).RequireError(http.StatusConflict, "cursor_expired")
}

func TestCursorAtTheEndOutlivesTheRetentionPeriod(t *testing.T) {
	server, store := startStore(t)
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCancelled)
	cursor := readFeed(store, "").NextCursor
	server.AdvanceClock(31 * 24 * time.Hour)

	store.PlaceOrder(api.FulfilmentPickup)

	assert.Equal(t, []api.OrderStatus{api.OrderStatusPending}, getStatuses(readFeed(store, "cursor="+cursor)))
}

func TestCursorOfAChangeLostInARestoreIsRefusedOnceItsNumberIsReused(t *testing.T) {
	server, store := startStore(t)
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusAccepted)
	cursor := readFeed(store, "").NextCursor
	server.Exec("DELETE FROM order_feed WHERE sequence_number = 2")
	server.Clock.Advance(time.Minute)

	store.PlaceOrder(api.FulfilmentPickup)

	store.AsMarketplace.Get(feedPath+"?cursor="+cursor).RequireError(http.StatusConflict, "cursor_expired")
}

func TestRetailerCannotReadTheFeed(t *testing.T) {
	_, store := startStore(t)

	store.AsRetailer.Get(feedPath).RequireError(http.StatusForbidden, "forbidden")
}
