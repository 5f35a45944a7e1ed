package order

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"pickbay/server/api"
)

// newPushMessage returns a message of kind about order.
func newPushMessage(kind api.PushKind, order *record) api.PushMessage {
	return api.PushMessage{Kind: kind, OrderID: &order.ID, OrderNumber: strconv.FormatInt(order.Number, 10)}
}

// notifyOrderPlaced announces a new order. It runs after any automatic acceptance and assignment.
func (s *Service) notifyOrderPlaced(ctx context.Context, e *editor) error {
	kind := api.PushKindNewOrder
	if e.order.Status != pending {
		kind = api.PushKindOrderAutoAccepted
	}
	if err := s.Push.NotifyRetailers(ctx, e.tx, newPushMessage(kind, e.order)); err != nil {
		return err
	}
	return s.notifyPicker(ctx, e, e.order.PickerID, api.PushKindOrderAssigned)
}

// notifyOrderChanged announces a cancellation or a change of picker.
func (s *Service) notifyOrderChanged(ctx context.Context, e *editor) error {
	if e.order.Status == cancelled && e.original.Status != cancelled {
		return s.notifyCancellation(ctx, e)
	}
	previousID, currentID := e.original.PickerID, e.order.PickerID
	if previousID != nil && currentID != nil && *previousID == *currentID {
		return nil
	}
	if err := s.notifyPicker(ctx, e, previousID, api.PushKindOrderReassigned); err != nil {
		return err
	}
	return s.notifyPicker(ctx, e, currentID, api.PushKindOrderAssigned)
}

func (s *Service) notifyCancellation(ctx context.Context, e *editor) error {
	if *e.order.CancelReasonCode == api.CancelReasonCodeCustomerCancelled {
		if err := s.Push.NotifyRetailers(ctx, e.tx, newPushMessage(api.PushKindCustomerCancelled, e.order)); err != nil {
			return err
		}
	}
	return s.notifyPicker(ctx, e, e.order.PickerID, api.PushKindOrderCancelled)
}

// notifyPicker does nothing if pickerID is nil, or is the member who made the change.
func (s *Service) notifyPicker(ctx context.Context, e *editor, pickerID *uuid.UUID, kind api.PushKind) error {
	if pickerID == nil || *pickerID == e.tx.Caller.MemberID {
		return nil
	}
	return s.Push.NotifyPicker(ctx, e.tx, *pickerID, newPushMessage(kind, e.order))
}
