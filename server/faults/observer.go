package main

import (
	"context"
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/dev/cluster"
)

// observer is a client that follows the app's protocol: it fetches the order of each event, and everything
// after it connects or is told to resync. It never fetches unprompted, so a lost event leaves it stale.
type observer struct {
	workload *workload
	token    string

	mutex     sync.Mutex
	revisions map[uuid.UUID]int64
}

func newObserver(load *workload, token string) *observer {
	return &observer{workload: load, token: token, revisions: map[uuid.UUID]int64{}}
}

func (o *observer) followStore(ctx context.Context) {
	for ; ctx.Err() == nil; time.Sleep(actionInterval) {
		isFirstEvent := true
		// Any end of the stream leads to a reconnection, and checkInvariants reports a fetch that failed for good.
		_ = o.workload.getNextClient(o.token).ReadStream(ctx, func(event api.StreamEvent) {
			var order api.Order
			if isFirstEvent || event.Type == api.StreamEventTypeResync {
				isFirstEvent = false
				o.fetchAllOrders(ctx)
			} else if event.OrderID != nil && o.sendRequest(ctx, cluster.NewGetRequest("/orders/%s", event.OrderID), &order) {
				o.storeOrders(order)
			}
		})
	}
}

func (o *observer) fetchAllOrders(ctx context.Context) {
	for cursorParameter := ""; ; {
		var page api.OrderPage
		if !o.sendRequest(ctx, cluster.NewGetRequest("/orders?tab=history&limit=100%s", cursorParameter), &page) {
			return
		}
		o.storeOrders(page.Items...)
		if page.NextCursor == nil {
			return
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

func (o *observer) sendRequest(ctx context.Context, request cluster.Request, result any) bool {
	return o.workload.sendUntilAnswered(ctx, o.token, request, result) == nil
}

func (o *observer) storeOrders(orders ...api.Order) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	for _, order := range orders {
		o.revisions[order.ID] = max(o.revisions[order.ID], order.Revision)
	}
}

func (o *observer) hasRevisions(expected map[uuid.UUID]int64) bool {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return maps.Equal(o.revisions, expected)
}
