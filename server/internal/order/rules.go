package order

import (
	"slices"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

const (
	pending    = api.OrderStatusPending
	accepted   = api.OrderStatusAccepted
	preparing  = api.OrderStatusPreparing
	packed     = api.OrderStatusPacked
	dispatched = api.OrderStatusDispatched
	completed  = api.OrderStatusCompleted
	cancelled  = api.OrderStatusCancelled
)

// actionRule says who may take an action, on which orders, and what status results.
type actionRule struct {
	action api.OrderAction
	from   []api.OrderStatus
	// to is set for the actions that POST /orders/{id}/transition takes.
	to api.OrderStatus
	// fulfilment limits the rule to one kind of order when it is set.
	fulfilment api.Fulfilment
	byRetailer bool
	// byPicker admits the order's assigned picker.
	byPicker bool
	// checkPrecondition explains why an action that applies cannot be taken yet.
	checkPrecondition func(order *record) error
}

type statuses = []api.OrderStatus

// actionRules is the state machine for signed-in users. It decides both allowedActions and refusals.
var actionRules = []actionRule{
	{action: api.OrderActionAccept, from: statuses{pending}, to: accepted, byRetailer: true},
	{action: api.OrderActionReject, from: statuses{pending}, to: cancelled, byRetailer: true},
	{action: api.OrderActionAssignPicker, from: statuses{accepted, preparing, packed}, byRetailer: true},
	{action: api.OrderActionAssignDriver, from: statuses{accepted, preparing, packed}, fulfilment: api.FulfilmentDelivery, byRetailer: true},
	{action: api.OrderActionUpdateItems, from: statuses{accepted, preparing}, byRetailer: true, byPicker: true},
	{action: api.OrderActionAdjustItems, from: statuses{accepted, preparing, packed}, byRetailer: true},
	{action: api.OrderActionExtendTime, from: statuses{accepted, preparing, packed}, byRetailer: true},
	{action: api.OrderActionPack, from: statuses{preparing}, to: packed, byPicker: true, checkPrecondition: checkItemsResolved},
	{
		action: api.OrderActionDispatch, from: statuses{packed}, to: dispatched, fulfilment: api.FulfilmentDelivery,
		byRetailer: true, checkPrecondition: checkDriverAssigned,
	},
	{action: api.OrderActionComplete, from: statuses{packed}, to: completed, fulfilment: api.FulfilmentPickup, byRetailer: true, byPicker: true},
	{action: api.OrderActionComplete, from: statuses{dispatched}, to: completed, byRetailer: true},
	{action: api.OrderActionCancel, from: statuses{accepted, preparing, packed}, to: cancelled, byRetailer: true},
}

func (rule *actionRule) appliesTo(order *record) bool {
	return slices.Contains(rule.from, order.Status) && (rule.fulfilment == "" || rule.fulfilment == order.Fulfilment)
}

func (rule *actionRule) admitsCaller(order *record, caller database.Caller) bool {
	return (rule.byRetailer && caller.Role == database.RoleRetailer) || (rule.byPicker && isAssignedPicker(order, caller))
}

func isAssignedPicker(order *record, caller database.Caller) bool {
	return order.PickerID != nil && *order.PickerID == caller.MemberID
}

func listAllowedActions(order *record, caller database.Caller) []api.OrderAction {
	actions := []api.OrderAction{}
	for index := range actionRules {
		rule := &actionRules[index]
		if rule.appliesTo(order) && rule.admitsCaller(order, caller) &&
			(rule.checkPrecondition == nil || rule.checkPrecondition(order) == nil) {
			actions = append(actions, rule.action)
		}
	}
	return actions
}

// checkAction refuses an action that is not among the caller's allowedActions.
func checkAction(order *record, caller database.Caller, action api.OrderAction) error {
	rule := findRule(order, func(rule *actionRule) bool { return rule.action == action })
	if rule == nil {
		return newStatusChangedError(order)
	}
	return rule.check(order, caller)
}

// checkTransition refuses a change to target that no allowed action makes.
func checkTransition(order *record, caller database.Caller, target api.OrderStatus) error {
	rule := findRule(order, func(rule *actionRule) bool { return rule.to == target })
	if rule == nil {
		return apperror.NewInvalidField("status", "invalid_transition",
			"a %s order cannot change from %s to %s", order.Fulfilment, order.Status, target)
	}
	return rule.check(order, caller)
}

func findRule(order *record, isMatch func(rule *actionRule) bool) *actionRule {
	for index := range actionRules {
		if rule := &actionRules[index]; isMatch(rule) && rule.appliesTo(order) {
			return rule
		}
	}
	return nil
}

func (rule *actionRule) check(order *record, caller database.Caller) error {
	if !rule.admitsCaller(order, caller) {
		return apperror.New(apperror.KindForbidden, "forbidden", "the caller may not take action %s on order %s", rule.action, order.ID)
	}
	if rule.checkPrecondition != nil {
		return rule.checkPrecondition(order)
	}
	return nil
}

func checkItemsResolved(order *record) error {
	if slices.ContainsFunc(order.items, func(item db.OrderItem) bool { return !item.Picked && !item.Unavailable }) {
		return apperror.NewInvalidField("items", "items_not_picked", "every item must be picked or unavailable")
	}
	return nil
}

func checkDriverAssigned(order *record) error {
	if order.DriverID == nil {
		return apperror.NewInvalidField("driverId", "driver_required", "a driver must be assigned before dispatch")
	}
	return nil
}

func newStatusChangedError(order *record) error {
	return apperror.NewConflict("status_changed", "order %s is now %s", order.ID, order.Status)
}
