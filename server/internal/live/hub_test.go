package live_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/live"
)

func newSubscriber(storeID uuid.UUID) live.Subscriber {
	return live.Subscriber{StoreID: storeID, SessionID: uuid.New()}
}

func newMessage(storeID uuid.UUID, revision int64) live.Message {
	return live.Message{StoreID: storeID, Revision: revision, Events: []live.Event{{Type: api.StreamEventTypeStoreChanged}}}
}

func drainSubscription(subscription *live.Subscription) (eventTypes []api.StreamEventType, isOpen bool) {
	for {
		select {
		case event, isOpen := <-subscription.Events:
			if !isOpen {
				return eventTypes, false
			}
			eventTypes = append(eventTypes, event.Type)
		default:
			return eventTypes, true
		}
	}
}

func TestConsecutiveRevisionsCauseNoResync(t *testing.T) {
	hub, storeID := live.NewHub(), uuid.New()
	subscription := hub.Subscribe(newSubscriber(storeID), 7)

	hub.Deliver(newMessage(storeID, 8))
	hub.Deliver(newMessage(storeID, 9))

	eventTypes, _ := drainSubscription(subscription)
	assert.Equal(t, []api.StreamEventType{"store_changed", "store_changed"}, eventTypes)
}

func TestSkippedRevisionCausesResync(t *testing.T) {
	hub, storeID := live.NewHub(), uuid.New()
	subscription := hub.Subscribe(newSubscriber(storeID), 7)

	hub.Deliver(newMessage(storeID, 9))

	eventTypes, _ := drainSubscription(subscription)
	assert.Equal(t, []api.StreamEventType{"store_changed", "resync"}, eventTypes)
}

func TestSlowConsumerIsDisconnectedWithoutAffectingOthers(t *testing.T) {
	hub, storeID := live.NewHub(), uuid.New()
	slowSubscription := hub.Subscribe(newSubscriber(storeID), 0)
	fastSubscription := hub.Subscribe(newSubscriber(storeID), 0)

	receivedCount := 0
	for revision := range int64(200) {
		hub.Deliver(newMessage(storeID, revision+1))
		eventTypes, _ := drainSubscription(fastSubscription)
		receivedCount += len(eventTypes)
	}

	_, isSlowOpen := drainSubscription(slowSubscription)
	assert.False(t, isSlowOpen)
	assert.Equal(t, 200, receivedCount)
}

func TestNinthSubscriptionOfASessionEndsItsOldest(t *testing.T) {
	hub, subscriber := live.NewHub(), newSubscriber(uuid.New())
	var subscriptions []*live.Subscription
	for range 9 {
		subscriptions = append(subscriptions, hub.Subscribe(subscriber, 0))
	}

	_, isFirstOpen := drainSubscription(subscriptions[0])
	_, isSecondOpen := drainSubscription(subscriptions[1])
	assert.False(t, isFirstOpen)
	assert.True(t, isSecondOpen)
}

func TestCloseEndsCurrentAndFutureSubscriptions(t *testing.T) {
	hub, storeID := live.NewHub(), uuid.New()
	earlierSubscription := hub.Subscribe(newSubscriber(storeID), 0)

	hub.Close()

	_, isEarlierOpen := drainSubscription(earlierSubscription)
	_, isLaterOpen := drainSubscription(hub.Subscribe(newSubscriber(storeID), 0))
	assert.False(t, isEarlierOpen)
	assert.False(t, isLaterOpen)
}
