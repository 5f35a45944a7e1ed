package order

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

var errOrderExpired = apperror.NewConflict("status_changed", "acceptBy has passed, and the order is cancelled")

var systemReasonCodes = []api.CancelReasonCode{
	api.CancelReasonCodeMissed, api.CancelReasonCodeCustomerCancelled, api.CancelReasonCodeItemsUnavailable,
}

// TransitionOrder changes an order's status for a retailer or a picker.
func (s *Service) TransitionOrder(ctx context.Context, caller database.Caller, orderID uuid.UUID, request api.TransitionRequest) (api.Order, error) {
	order, err := s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if e.isExpired() {
			return errOrderExpired
		}
		if e.order.Status != request.ExpectedStatus {
			return newStatusChangedError(e.order)
		}
		if err := checkTransition(e.order, caller, request.Status); err != nil {
			return err
		}
		if request.Status == cancelled {
			return e.cancelAsRetailer(ctx, request)
		}
		if caller.IsPicker() {
			if err := e.setStatusAsPicker(ctx, request.Status); err != nil {
				return err
			}
		}
		return e.changeStatus(ctx, request.Status, caller.GetAccountID())
	})
	// The refusal rolled its transaction back, so the cancellation needs another.
	if errors.Is(err, errOrderExpired) {
		if err := s.cancelIfExpired(ctx, orderReference{StoreID: caller.StoreID, OrderID: orderID}); err != nil {
			return api.Order{}, err
		}
	}
	return order, err
}

// CancelAsCustomer cancels an order that has not left the store.
func (s *Service) CancelAsCustomer(ctx context.Context, caller database.Caller, orderID uuid.UUID, reason string) (api.Order, error) {
	return s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if !slices.Contains(statuses{pending, accepted, preparing, packed}, e.order.Status) {
			return newStatusChangedError(e.order)
		}
		return e.cancelOrder(ctx, api.CancelReasonCodeCustomerCancelled, strings.TrimSpace(reason), nil)
	})
}

// ConfirmDelivery completes a dispatched order.
func (s *Service) ConfirmDelivery(ctx context.Context, caller database.Caller, orderID uuid.UUID) (api.Order, error) {
	return s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if e.order.Status != dispatched {
			return newStatusChangedError(e.order)
		}
		return e.changeStatus(ctx, completed, nil)
	})
}

func (e *editor) cancelAsRetailer(ctx context.Context, request api.TransitionRequest) error {
	reason := strings.TrimSpace(request.Reason)
	if reason == "" {
		return apperror.NewInvalidField("reason", "required", "reason is required to cancel an order")
	}
	code := api.CancelReasonCodeOther
	if request.ReasonCode != nil {
		code = *request.ReasonCode
	}
	if slices.Contains(systemReasonCodes, code) {
		return apperror.NewInvalidField("reasonCode", "invalid", "reasonCode %s is reserved for the system", code)
	}
	return e.cancelOrder(ctx, code, reason, e.tx.Caller.GetAccountID())
}

// setStatusAsPicker writes the status under the picker's role, so that PostgreSQL checks the step too.
func (e *editor) setStatusAsPicker(ctx context.Context, target api.OrderStatus) error {
	rowCount, err := e.tx.AsCaller().SetOrderStatusAsPicker(ctx, db.SetOrderStatusAsPickerParams{ID: e.order.ID, Status: target})
	if err != nil {
		return fmt.Errorf("set status of order %s to %s: %w", e.order.ID, target, err)
	}
	if rowCount == 0 {
		return apperror.NewNotFound("order", e.order.ID)
	}
	return nil
}
