package live

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"pickbay/server/api"
)

const (
	// subscriptionBufferSize is how far a consumer may fall behind before it is disconnected.
	subscriptionBufferSize = 128
	// maxSubscriptionsPerSession bounds the half-open streams that a device on an unstable network leaves behind.
	maxSubscriptionsPerSession = 8
)

// Subscriber identifies the session behind a stream.
type Subscriber struct {
	StoreID   uuid.UUID
	SessionID uuid.UUID
	IsPicker  bool
	MemberID  uuid.UUID
}

// Subscription is one open stream.
type Subscription struct {
	Subscriber
	// Events is closed when the hub ends the subscription.
	Events chan *api.StreamEvent
}

type storeSubscriptions struct {
	revision int64
	// subscriptions is ordered oldest first. A removal replaces the slice, so it is safe inside a loop over it.
	subscriptions []*Subscription
}

// Hub holds the subscriptions of this instance.
type Hub struct {
	mutex    sync.Mutex
	stores   map[uuid.UUID]*storeSubscriptions
	isClosed bool
}

// NewHub returns a hub without subscriptions.
func NewHub() *Hub {
	return &Hub{stores: map[uuid.UUID]*storeSubscriptions{}}
}

// Subscribe opens a subscription. revision is the store's revision, read just before the call.
// Past maxSubscriptionsPerSession, it ends the session's oldest subscription.
func (h *Hub) Subscribe(subscriber Subscriber, revision int64) *Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscription := &Subscription{Subscriber: subscriber, Events: make(chan *api.StreamEvent, subscriptionBufferSize)}
	if h.isClosed {
		close(subscription.Events)
		return subscription
	}
	store := h.stores[subscriber.StoreID]
	if store == nil {
		store = &storeSubscriptions{revision: revision}
		h.stores[subscriber.StoreID] = store
	}
	store.subscriptions = append(store.subscriptions, subscription)

	sessionSubscriptions := slices.DeleteFunc(slices.Clone(store.subscriptions), func(other *Subscription) bool {
		return other.SessionID != subscriber.SessionID
	})
	if len(sessionSubscriptions) > maxSubscriptionsPerSession {
		h.removeSubscription(sessionSubscriptions[0])
	}
	return subscription
}

// Unsubscribe ends subscription unless it has ended already.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscription(subscription)
}

// Close ends every current and future subscription, so that a graceful shutdown need not wait for streams.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	for _, subscription := range h.listSubscriptions() {
		h.Unsubscribe(subscription)
	}
}

// Deliver passes message to its store's subscriptions. A skipped revision makes them resync.
func (h *Hub) Deliver(message Message) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	store := h.stores[message.StoreID]
	if store == nil {
		return
	}
	for _, event := range message.Events {
		h.deliverEvent(store, event, message.Revision)
	}
	if message.Revision > store.revision+1 {
		h.broadcastEvent(store, &api.StreamEvent{Type: api.StreamEventTypeResync, Revision: message.Revision})
	}
	store.revision = max(store.revision, message.Revision)
}

func (h *Hub) deliverEvent(store *storeSubscriptions, event Event, revision int64) {
	streamEvent := &api.StreamEvent{Type: event.Type, Revision: revision, OrderID: event.OrderID, Push: event.Push}
	for _, subscription := range store.subscriptions {
		switch {
		case len(event.EndedSessionIDs) > 0:
			if slices.Contains(event.EndedSessionIDs, subscription.SessionID) {
				h.removeSubscription(subscription)
			}
		case event.Push != nil:
			if slices.Contains(event.RecipientSessionIDs, subscription.SessionID) {
				h.sendEvent(subscription, streamEvent)
			}
		case !subscription.IsPicker || slices.Contains(event.PickerIDs, subscription.MemberID):
			h.sendEvent(subscription, streamEvent)
		}
	}
}

func (h *Hub) broadcastEvent(store *storeSubscriptions, event *api.StreamEvent) {
	for _, subscription := range store.subscriptions {
		h.sendEvent(subscription, event)
	}
}

func (h *Hub) sendEvent(subscription *Subscription, event *api.StreamEvent) {
	select {
	case subscription.Events <- event:
	default:
		h.removeSubscription(subscription)
	}
}

func (h *Hub) removeSubscription(subscription *Subscription) {
	store := h.stores[subscription.StoreID]
	if store == nil {
		return
	}
	index := slices.Index(store.subscriptions, subscription)
	if index < 0 {
		return
	}
	close(subscription.Events)
	store.subscriptions = slices.Concat(store.subscriptions[:index], store.subscriptions[index+1:])
	if len(store.subscriptions) == 0 {
		delete(h.stores, subscription.StoreID)
	}
}

func (h *Hub) listSubscriptions() []*Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var subscriptions []*Subscription
	for _, store := range h.stores {
		subscriptions = append(subscriptions, store.subscriptions...)
	}
	return subscriptions
}
