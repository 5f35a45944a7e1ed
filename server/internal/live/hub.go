package live

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"pickbay/server/api"
)

// subscriptionBufferSize is how far a consumer may fall behind before it is disconnected.
const subscriptionBufferSize = 128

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
	revision      int64
	subscriptions map[*Subscription]struct{}
}

// Hub holds the subscriptions of this instance.
type Hub struct {
	mutex  sync.Mutex
	stores map[uuid.UUID]*storeSubscriptions
}

// NewHub returns a hub without subscriptions.
func NewHub() *Hub {
	return &Hub{stores: map[uuid.UUID]*storeSubscriptions{}}
}

// Subscribe opens a subscription. revision is the store's revision, read just before the call.
func (h *Hub) Subscribe(subscriber Subscriber, revision int64) *Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	store := h.stores[subscriber.StoreID]
	if store == nil {
		store = &storeSubscriptions{revision: revision, subscriptions: map[*Subscription]struct{}{}}
		h.stores[subscriber.StoreID] = store
	}
	subscription := &Subscription{Subscriber: subscriber, Events: make(chan *api.StreamEvent, subscriptionBufferSize)}
	store.subscriptions[subscription] = struct{}{}
	return subscription
}

// Unsubscribe ends subscription unless it has ended already.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscription(subscription)
}

// UnsubscribeAll ends every subscription, so that a graceful shutdown need not wait for streams.
func (h *Hub) UnsubscribeAll() {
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
	for subscription := range store.subscriptions {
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
	for subscription := range store.subscriptions {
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
	if _, isOpen := store.subscriptions[subscription]; !isOpen {
		return
	}
	close(subscription.Events)
	delete(store.subscriptions, subscription)
	if len(store.subscriptions) == 0 {
		delete(h.stores, subscription.StoreID)
	}
}

func (h *Hub) listSubscriptions() []*Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var subscriptions []*Subscription
	for _, store := range h.stores {
		for subscription := range store.subscriptions {
			subscriptions = append(subscriptions, subscription)
		}
	}
	return subscriptions
}
