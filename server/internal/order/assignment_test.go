package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func TestMembersAreAssignableFromAcceptanceUntilDispatch(t *testing.T) {
	_, store := startStore(t)

	for status, expectedStatus := range map[api.OrderStatus]int{
		"pending": 409, "accepted": 200, "preparing": 200, "packed": 200, "dispatched": 409, "completed": 409, "cancelled": 409,
	} {
		order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
		assert.Equal(t, expectedStatus, store.AsRetailer.AssignMember(order, "driver", store.Driver.MemberID).Status, status)
		assert.Equal(t, expectedStatus, store.AsRetailer.AssignMember(order, "picker", store.SecondPicker.MemberID).Status, status)
	}
}

func TestItemFlagsSurviveReassignment(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)
	store.AsPicker.UpdateItem(order, order.Items[0], pickedUpdate).RequireSuccess()

	store.AsRetailer.AssignMember(order, "picker", store.SecondPicker.MemberID).RequireSuccess()

	assert.True(t, apitest.Decode[api.Order](store.AsSecondPicker.Get("/orders/" + order.ID.String())).Items[0].Picked)
}

func TestPreviousPickerLosesTheOrderAtOnce(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)

	store.AsRetailer.AssignMember(order, "picker", store.SecondPicker.MemberID).RequireSuccess()

	store.AsPicker.UpdateItem(order, order.Items[0], pickedUpdate).RequireError(http.StatusNotFound, "not_found")
}

func TestReassigningAPackedOrderKeepsItPacked(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPacked)

	order = apitest.Decode[api.Order](store.AsRetailer.AssignMember(order, "picker", store.SecondPicker.MemberID))

	assert.Equal(t, api.OrderStatusPacked, order.Status)
}

func TestOnlyAnActivePickerOfTheStoreIsAssignable(t *testing.T) {
	server, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusAccepted)
	server.Exec("UPDATE team_members SET active = false WHERE id = $1", store.SecondPicker.MemberID)

	for _, member := range []fixture.Person{store.Driver, store.SecondPicker, server.CreateStore(fixture.Options{}).Picker} {
		store.AsRetailer.AssignMember(order, "picker", member.MemberID).RequireFieldError("memberId", "member_not_assignable")
	}
}

func TestPickupOrderTakesNoDriver(t *testing.T) {
	_, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusAccepted)

	store.AsRetailer.AssignMember(order, "driver", store.Driver.MemberID).RequireFieldError("memberId", "not_a_delivery")
}

func TestPickerCannotAssignMembers(t *testing.T) {
	store, order := startStoreWithOrder(t, api.OrderStatusPreparing)

	store.AsPicker.AssignMember(order, "picker", store.SecondPicker.MemberID).RequireError(http.StatusForbidden, "forbidden")
	store.AsPicker.AssignMember(order, "driver", store.Driver.MemberID).RequireError(http.StatusForbidden, "forbidden")
}

func TestSuspendedPickerCannotBeAssigned(t *testing.T) {
	server, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusAccepted)
	_, err := server.Auth.SetAccountSuspended(t.Context(), store.Picker.Email, true)
	require.NoError(t, err)

	response := store.AsRetailer.AssignMember(order, "picker", store.Picker.MemberID)

	response.RequireFieldError("memberId", "member_not_assignable")
}
