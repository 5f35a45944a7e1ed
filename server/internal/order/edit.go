package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// editor changes one order inside its store's transaction.
type editor struct {
	tx    *database.Tx
	order *record
	// original is the order's row before the edit.
	original db.Order
}

// editOrder locks the store, loads the order, applies edit, and saves and publishes the result.
func (s *Service) editOrder(ctx context.Context, caller database.Caller, orderID uuid.UUID, edit func(e *editor) error) (api.Order, error) {
	order := &record{}
	// The system reads the order, because the consequences of a picker's edit need its prices.
	load := database.Load{Role: database.RoleSystem, Reads: newRecordReads(ctx, database.RoleSystem, orderID, order)}
	return database.LoadAndWriteStore(ctx, s.Database, caller, load, func(tx *database.Tx) (api.Order, error) {
		if caller.IsPicker() && !isAssignedPicker(order, caller) {
			return api.Order{}, apperror.NewNotFound("order", orderID)
		}
		e := &editor{tx: tx, order: order, original: order.Order}
		if err := edit(e); err != nil {
			return api.Order{}, err
		}
		if err := e.saveOrder(ctx); err != nil {
			return api.Order{}, err
		}
		return presentOrder(order, tx.Caller), s.notifyOrderChanged(ctx, e)
	})
}

func (e *editor) saveOrder(ctx context.Context) error {
	order := e.order
	order.Revision = e.tx.Store.Revision
	err := e.tx.QueueAsSystem().UpdateOrder(ctx, db.UpdateOrderParams{
		ID:               order.ID,
		Revision:         order.Revision,
		Status:           order.Status,
		TotalMinor:       order.TotalMinor,
		AcceptedAt:       order.AcceptedAt,
		ReadyBy:          order.ReadyBy,
		PackedAt:         order.PackedAt,
		DispatchedAt:     order.DispatchedAt,
		CompletedAt:      order.CompletedAt,
		CancelledAt:      order.CancelledAt,
		PickerID:         order.PickerID,
		PickerName:       order.PickerName,
		DriverID:         order.DriverID,
		DriverName:       order.DriverName,
		CancelReason:     order.CancelReason,
		CancelReasonCode: order.CancelReasonCode,
		Changes:          order.Changes,
	})
	if err != nil {
		return fmt.Errorf("update order %s: %w", order.ID, err)
	}

	event := live.Event{Type: api.StreamEventTypeOrderChanged, OrderID: &order.ID}
	for _, pickerID := range []*uuid.UUID{e.original.PickerID, order.PickerID} {
		if pickerID != nil {
			event.PickerIDs = append(event.PickerIDs, *pickerID)
		}
	}
	e.tx.Publish(event)
	return nil
}

// appendEvent records that the order reached its status. accountID is nil for the system.
func (e *editor) appendEvent(ctx context.Context, from *api.OrderStatus, accountID *uuid.UUID) error {
	event := db.OrderEvent{
		OrderID:    e.order.ID,
		StoreID:    e.order.StoreID,
		EventIndex: int32(len(e.order.events)),
		FromStatus: from,
		ToStatus:   e.order.Status,
		AccountID:  accountID,
		OccurredAt: e.tx.Now,
	}
	if err := e.tx.QueueAsSystem().InsertOrderEvent(ctx, db.InsertOrderEventParams(event)); err != nil {
		return fmt.Errorf("insert event of order %s: %w", e.order.ID, err)
	}
	e.order.events = append(e.order.events, event)
	return nil
}
