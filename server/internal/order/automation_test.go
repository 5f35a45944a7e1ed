package order_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func (s *pickingStore) updateAutomation(update api.AutomationUpdate) {
	s.AsRetailer.Patch("/store/automation", update).RequireSuccess()
}

func (s *pickingStore) getAutomation() api.Automation {
	return apitest.Decode[api.Automation](s.AsRetailer.Get("/store/automation"))
}

func (s *pickingStore) getStatus() api.StoreStatus {
	return apitest.Decode[api.Store](s.AsRetailer.Get("/store")).Status
}

func (s *pickingStore) placeSmallOrder() api.Order {
	return s.PlaceOrder(api.FulfilmentPickup, api.NewOrderItem{ProductID: s.pear, Qty: 1})
}

func (s *pickingStore) missOrders(count int) {
	for range count {
		s.placeSmallOrder()
	}
	s.server.AdvanceClock(5 * time.Minute)
	s.AsRetailer.RefreshToken()
}

func startAutoPauseStore(t *testing.T) *pickingStore {
	t.Helper()
	t.Parallel()
	store := createPickingStore(apitest.StartServer(t), "America/Chicago")
	store.updateAutomation(api.AutomationUpdate{AutoPause: new(true)})
	return store
}

func TestAutomationIsOffByDefault(t *testing.T) {
	store := startPickingStore(t)

	store.missOrders(3)

	assert.Equal(t, api.Automation{MissedTodayCount: 3}, store.getAutomation())
	assert.Equal(t, api.StoreStatusOpen, store.getStatus())
}

func TestAutomationUpdateKeepsOtherSettings(t *testing.T) {
	store := startAutoPauseStore(t)

	store.updateAutomation(api.AutomationUpdate{AutoAccept: new(true)})

	assert.Equal(t, api.Automation{AutoAccept: true, AutoPause: true}, store.getAutomation())
}

func TestAutoAcceptAndAutoAssignAreBySystem(t *testing.T) {
	store := startPickingStore(t)
	store.updateAutomation(api.AutomationUpdate{AutoAccept: new(true), AutoAssign: new(true)})

	order := store.GetOrder(store.placeSmallOrder().ID)

	var steps []string
	for _, event := range order.Events {
		steps = append(steps, fmt.Sprintf("%s by %s", event.To, event.By))
	}
	assert.Equal(t, []string{"pending by system", "accepted by system", "preparing by system"}, steps)
}

func TestAutoAcceptedOrderDoesNotExpire(t *testing.T) {
	store := startPickingStore(t)
	store.updateAutomation(api.AutomationUpdate{AutoAccept: new(true)})
	order := store.placeSmallOrder()

	store.server.AdvanceClock(5 * time.Minute)

	assert.Equal(t, api.OrderStatusAccepted, store.GetOrder(order.ID).Status)
}

func TestAutoAssignChoosesFewestOpenItems(t *testing.T) {
	store := startPickingStore(t)
	store.createOrder(api.OrderStatusPreparing) // Jonas has two open items.
	store.updateAutomation(api.AutomationUpdate{AutoAssign: new(true)})

	var names []string
	for range 3 {
		order := apitest.Decode[api.Order](store.AsRetailer.Transition(store.placeSmallOrder(), api.OrderStatusAccepted))
		names = append(names, *order.PickerName)
	}

	assert.Equal(t, []string{"Nadia", "Nadia", "Jonas"}, names)
}

func TestAutoAssignSkipsRetailerAndUnavailablePickers(t *testing.T) {
	store := startPickingStore(t)
	store.sendSelfAssignment(store.createOrder(api.OrderStatusAccepted)).RequireSuccess()
	store.server.Exec("UPDATE team_members SET active = false WHERE id = $1", store.Picker.MemberID)
	store.server.Exec("UPDATE accounts SET status = 'invited' WHERE id = $1", store.SecondPicker.AccountID)
	store.updateAutomation(api.AutomationUpdate{AutoAccept: new(true), AutoAssign: new(true)})

	assert.Equal(t, api.OrderStatusAccepted, store.placeSmallOrder().Status)
}

func TestThirdMissPausesUntilStoreMidnight(t *testing.T) {
	store := startAutoPauseStore(t)
	store.missOrders(2)
	assert.Equal(t, api.StoreStatusOpen, store.getStatus())

	store.missOrders(1)

	assert.Equal(t, api.StoreStatusPaused, store.getStatus())
	assert.Equal(t, "2027-01-12T06:00:00Z", store.getAutomation().AutoPausedUntil.UTC().Format(time.RFC3339))
}

func TestAutoPauseNotifiesRetailerOnce(t *testing.T) {
	store := startAutoPauseStore(t)

	store.missOrders(5)

	assert.Equal(t, 1, store.countPushMessages(api.PushKindStoreAutoPaused))
}

func TestAnsweredOrderInterruptsMisses(t *testing.T) {
	store := startAutoPauseStore(t)
	for _, answer := range []api.OrderStatus{api.OrderStatusAccepted, api.OrderStatusCancelled} {
		store.missOrders(2)
		store.AdvanceOrder(store.placeSmallOrder(), answer)
	}

	store.missOrders(2)

	assert.Equal(t, api.StoreStatusOpen, store.getStatus())
}

func TestCustomerCancellationDoesNotInterruptMisses(t *testing.T) {
	store := startAutoPauseStore(t)
	store.missOrders(2)
	store.AsMarketplace.Post(store.GetMarketplacePath(fmt.Sprintf("/orders/%s/cancellation", store.placeSmallOrder().ID)),
		api.CustomerCancellation{Reason: "No answer"}).RequireSuccess()

	store.missOrders(1)

	assert.Equal(t, api.StoreStatusPaused, store.getStatus())
}

func TestResumedStoreCountsMissesFromZero(t *testing.T) {
	store := startAutoPauseStore(t)
	store.missOrders(3)
	store.AsRetailer.Patch("/store", map[string]bool{"paused": false}).RequireSuccess()

	store.missOrders(2)

	assert.Equal(t, api.StoreStatusOpen, store.getStatus())
	assert.Nil(t, store.getAutomation().AutoPausedUntil)
}

func TestAutoPauseKeepsRetailersOwnPause(t *testing.T) {
	store := startAutoPauseStore(t)
	store.missOrders(2)
	store.placeSmallOrder()
	store.AsRetailer.Patch("/store", map[string]bool{"paused": true}).RequireSuccess()

	store.missOrders(0)

	assert.Nil(t, apitest.Decode[api.Store](store.AsRetailer.Get("/store")).PausedUntil)
}

func TestAutoPauseEndsAtStoreMidnight(t *testing.T) {
	store := startAutoPauseStore(t)
	store.missOrders(3)

	store.server.AdvanceClock(20 * time.Hour)
	store.AsRetailer.RefreshToken()

	assert.Equal(t, api.StoreStatusOpen, store.getStatus())
	assert.Equal(t, api.Automation{AutoPause: true}, store.getAutomation())
}
