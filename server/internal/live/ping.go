package live

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/db"
)

// PingInterval is the time between two pings on a stream.
const PingInterval = 5 * time.Second

// pingSpread bounds the time over which one round of pings is paced. Thousands at once would delay order events.
const pingSpread = 2 * time.Second

// NewPing returns the event that tells a client the store's revision and the server's time.
func NewPing(revision int64, now time.Time) *api.StreamEvent {
	return &api.StreamEvent{Type: api.StreamEventTypePing, Revision: revision, ServerTime: new(now.UTC())}
}

// SendPings checks every subscription against PostgreSQL and pings it. That covers whatever Redis lost:
// an ended session is disconnected, and a store with an undelivered revision resyncs.
func (h *Hub) SendPings(ctx context.Context, queries *db.Queries, now time.Time) error {
	subscriptions := h.listSubscriptions()
	if len(subscriptions) == 0 {
		return nil
	}
	sessionIDs := make([]uuid.UUID, len(subscriptions))
	for index, subscription := range subscriptions {
		sessionIDs[index] = subscription.SessionID
	}
	sessions, err := queries.ListLiveSessions(ctx, sessionIDs)
	if err != nil {
		return fmt.Errorf("list live sessions: %w", err)
	}

	isSessionLive := make(map[uuid.UUID]bool, len(sessions))
	revisionByStore := map[uuid.UUID]int64{}
	for _, session := range sessions {
		isSessionLive[session.ID] = true
		revisionByStore[session.StoreID] = session.Revision
	}
	for _, subscription := range subscriptions {
		if !isSessionLive[subscription.SessionID] {
			h.Unsubscribe(subscription)
		}
	}
	startTime := time.Now()
	for storeID, revision := range revisionByStore {
		h.pingStore(storeID, revision, now.Add(time.Since(startTime).Truncate(100*time.Millisecond)))
		time.Sleep(min(time.Millisecond, pingSpread/time.Duration(len(revisionByStore))))
	}
	return nil
}

func (h *Hub) pingStore(storeID uuid.UUID, revision int64, now time.Time) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	store := h.stores[storeID]
	if store == nil {
		return
	}
	if revision > store.revision {
		store.revision = revision
		h.broadcastEvent(store, &api.StreamEvent{Type: api.StreamEventTypeResync, Revision: revision})
	}
	h.broadcastEvent(store, NewPing(store.revision, now))
}
