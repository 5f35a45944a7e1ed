package order_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

var statusesByFulfilment = map[api.Fulfilment][]api.OrderStatus{
	"delivery": {"pending", "accepted", "preparing", "packed", "dispatched", "completed", "cancelled"},
	"pickup":   {"pending", "accepted", "preparing", "packed", "completed", "cancelled"},
}

// allowedTransitions lists every change that POST /orders/{id}/transition makes. All others must be refused.
var allowedTransitions = []string{
	"delivery pending to accepted by retailer",
	"delivery pending to cancelled by retailer",
	"delivery accepted to cancelled by retailer",
	"delivery preparing to packed by picker",
	"delivery preparing to cancelled by retailer",
	"delivery packed to dispatched by retailer",
	"delivery packed to cancelled by retailer",
	"delivery dispatched to completed by retailer",
	"pickup pending to accepted by retailer",
	"pickup pending to cancelled by retailer",
	"pickup accepted to cancelled by retailer",
	"pickup preparing to packed by picker",
	"pickup preparing to cancelled by retailer",
	"pickup packed to completed by retailer",
	"pickup packed to completed by picker",
	"pickup packed to cancelled by retailer",
}

// createUnblockedOrder returns an order in status that meets every precondition of its next step.
// A cancelled order has a picker, so that a refusal is not merely for lack of access.
func createUnblockedOrder(store *apitest.Store, fulfilment api.Fulfilment, status api.OrderStatus) api.Order {
	order := store.PlaceOrder(fulfilment, api.NewOrderItem{ProductID: store.Products[0].ID, Qty: 1})
	if status == api.OrderStatusCancelled {
		order = store.AdvanceOrder(order, api.OrderStatusPreparing)
	}
	order = store.AdvanceOrder(order, status)
	if status == api.OrderStatusPreparing {
		store.AsPicker.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Picked: new(true)}).RequireSuccess()
	}
	if status == api.OrderStatusPacked && fulfilment == api.FulfilmentDelivery {
		store.AsRetailer.AssignMember(order, api.MemberRoleDriver, store.Driver.MemberID).RequireSuccess()
	}
	return store.GetOrder(order.ID)
}

func TestEveryStatusTargetAndRole(t *testing.T) {
	_, store := startStore(t)
	clientsByRole := map[string]*apitest.Client{
		"retailer": store.AsRetailer, "picker": store.AsPicker, "other picker": store.AsSecondPicker, "marketplace": store.AsMarketplace,
	}

	for fulfilment, statuses := range statusesByFulfilment {
		for _, status := range statuses {
			unchangedOrder := createUnblockedOrder(store, fulfilment, status)
			for _, target := range statusesByFulfilment["delivery"] {
				for role, client := range clientsByRole {
					name := fmt.Sprintf("%s %s to %s by %s", fulfilment, status, target, role)
					if slices.Contains(allowedTransitions, name) {
						order := createUnblockedOrder(store, fulfilment, status)
						assert.Equal(t, http.StatusOK, client.Transition(order, target).Status, name)
						assert.Equal(t, target, store.GetOrder(order.ID).Status, name)
					} else {
						assert.Contains(t, []int{403, 404, 422}, client.Transition(unchangedOrder, target).Status, name)
					}
				}
			}
			assert.Equal(t, unchangedOrder, store.GetOrder(unchangedOrder.ID))
		}
	}
}

func TestAllowedActions(t *testing.T) {
	_, store := startStore(t)
	type actions = []api.OrderAction

	for _, testCase := range []struct {
		fulfilment       api.Fulfilment
		status           api.OrderStatus
		retailer, picker actions
	}{
		{"delivery", "pending", actions{"accept", "reject"}, nil},
		{"delivery", "accepted", actions{"assignPicker", "assignDriver", "updateItems", "adjustItems", "extendTime", "cancel"}, nil},
		{"delivery", "preparing", actions{"assignPicker", "assignDriver", "updateItems", "adjustItems", "extendTime", "cancel"}, actions{"updateItems", "pack"}},
		{"delivery", "packed", actions{"assignPicker", "assignDriver", "dispatch", "adjustItems", "extendTime", "cancel"}, actions{}},
		{"delivery", "dispatched", actions{"complete"}, actions{}},
		{"delivery", "completed", actions{}, actions{}},
		{"delivery", "cancelled", actions{}, actions{}},
		{"pickup", "accepted", actions{"assignPicker", "updateItems", "adjustItems", "extendTime", "cancel"}, nil},
		{"pickup", "preparing", actions{"assignPicker", "updateItems", "adjustItems", "extendTime", "cancel"}, actions{"updateItems", "pack"}},
		{"pickup", "packed", actions{"assignPicker", "complete", "adjustItems", "extendTime", "cancel"}, actions{"complete"}},
	} {
		path := "/orders/" + createUnblockedOrder(store, testCase.fulfilment, testCase.status).ID.String()
		name := fmt.Sprintf("%s %s", testCase.fulfilment, testCase.status)
		assert.ElementsMatch(t, testCase.retailer, apitest.Decode[api.Order](store.AsRetailer.Get(path)).AllowedActions, name)
		if testCase.picker != nil {
			assert.ElementsMatch(t, testCase.picker, apitest.Decode[api.Order](store.AsPicker.Get(path)).AllowedActions, name)
		}
	}
}

func TestStaleExpectedStatusIsAConflictEvenIfTheTargetIsReachable(t *testing.T) {
	_, store := startStore(t)
	staleOrder := store.PlaceOrder(api.FulfilmentPickup)
	store.AdvanceOrder(staleOrder, api.OrderStatusAccepted)

	store.AsRetailer.Transition(staleOrder, api.OrderStatusCancelled).RequireError(http.StatusConflict, "status_changed")
}

func TestPackIsRefusedWhileAnItemIsUnpicked(t *testing.T) {
	_, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPreparing)
	store.AsPicker.UpdateItem(order, order.Items[0], api.OrderItemUpdate{Picked: new(true)}).RequireSuccess()

	store.AsPicker.Transition(order, api.OrderStatusPacked).RequireFieldError("items", "items_not_picked")
}

func TestDispatchIsRefusedWithoutADriver(t *testing.T) {
	_, store := startStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusPacked)

	store.AsRetailer.Transition(order, api.OrderStatusDispatched).RequireFieldError("driverId", "driver_required")
}

func TestCancelIsRefusedWithABlankReason(t *testing.T) {
	_, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)

	response := store.AsRetailer.Post("/orders/"+order.ID.String()+"/transition",
		api.TransitionRequest{Status: "cancelled", ExpectedStatus: "pending", Reason: "  "})

	response.RequireFieldError("reason", "required")
}

func TestRetailerCannotRecordASystemReasonCode(t *testing.T) {
	_, store := startStore(t)
	order := store.PlaceOrder(api.FulfilmentPickup)

	response := store.AsRetailer.Post("/orders/"+order.ID.String()+"/transition", api.TransitionRequest{
		Status: "cancelled", ExpectedStatus: "pending", Reason: "No", ReasonCode: new(api.CancelReasonCodeCustomerCancelled),
	})

	response.RequireFieldError("reasonCode", "invalid")
}

func TestRejectRecordsItsReasonAndAccount(t *testing.T) {
	_, store := startStore(t)

	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCancelled)

	assert.Equal(t, new("Too busy"), order.CancelReason)
	assert.Equal(t, store.Retailer.AccountID.String(), order.Events[1].By)
}

func TestReadyByAddsPreparationAndBusyMinutesToAcceptance(t *testing.T) {
	server, store := startStore(t)
	server.Exec("UPDATE stores SET busy_extra_minutes = 10")
	order := store.PlaceOrder(api.FulfilmentPickup)
	server.AdvanceClock(2 * time.Minute)

	order = store.AdvanceOrder(order, api.OrderStatusAccepted)

	require.NotNil(t, order.ReadyBy)
	assert.Equal(t, "2027-01-11T10:32:00Z", order.ReadyBy.UTC().Format(time.RFC3339))
}

func TestFeeIsRoundedHalfUp(t *testing.T) {
	server, store := startStore(t)
	banana := api.NewOrderItem{ProductID: store.Products[3].ID, Qty: 1}

	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup, banana), api.OrderStatusCompleted)

	assert.Equal(t, []int64{35, -4}, apitest.QueryValue[[]int64](server,
		"SELECT array_agg(amount_minor ORDER BY type) FROM wallet_transactions"))
}
