package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func TestRetailerPicksAndPacksOwnOrder(t *testing.T) {
	store := startPickingStore(t)
	order := apitest.Decode[api.Order](store.sendSelfAssignment(store.createOrder(api.OrderStatusAccepted)))
	assert.True(t, order.AssignedToCaller)
	for _, item := range order.Items {
		store.AsRetailer.UpdateItem(order, item, api.OrderItemUpdate{Picked: new(true)}).RequireSuccess()
	}

	order = apitest.Decode[api.Order](store.AsRetailer.Transition(order, api.OrderStatusPacked))

	assert.Equal(t, api.OrderStatusPacked, order.Status)
	assert.Equal(t, "Maria", *order.PickerName)
}

func TestSelfPickerCannotPackOpenLines(t *testing.T) {
	store := startPickingStore(t)
	order := apitest.Decode[api.Order](store.sendSelfAssignment(store.createOrder(api.OrderStatusAccepted)))

	store.AsRetailer.Transition(order, api.OrderStatusPacked).RequireFieldError("items", "items_not_picked")
}

func TestSelfAssignmentReusesItsMember(t *testing.T) {
	store := startPickingStore(t)

	first := apitest.Decode[api.Order](store.sendSelfAssignment(store.createOrder(api.OrderStatusAccepted)))
	second := apitest.Decode[api.Order](store.sendSelfAssignment(store.createOrder(api.OrderStatusPreparing)))

	assert.Equal(t, first.PickerID, second.PickerID)
}

func TestSelfAssignmentOfPendingOrderIsRefused(t *testing.T) {
	store := startPickingStore(t)

	store.sendSelfAssignment(store.createOrder(api.OrderStatusPending)).RequireError(http.StatusConflict, "status_changed")
}

func TestSelfPickerIsNotifiedOnceOfCustomerCancellation(t *testing.T) {
	store := startPickingStore(t)
	order := apitest.Decode[api.Order](store.sendSelfAssignment(store.createOrder(api.OrderStatusAccepted)))

	requestCustomerCancellation(store.Store, order).RequireSuccess()

	assert.Equal(t, 1, store.countPushMessages(api.PushKindCustomerCancelled))
	assert.Zero(t, store.countPushMessages(api.PushKindOrderCancelled))
}
