package order

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/store"
	"pickbay/server/internal/wallet"
)

// changeStatus records the change to target and applies its consequences. accountID is nil for the system.
func (e *editor) changeStatus(ctx context.Context, target api.OrderStatus, accountID *uuid.UUID) error {
	order, now := e.order, e.tx.Now
	from := order.Status
	order.Status = target
	if err := e.appendEvent(ctx, &from, accountID); err != nil {
		return err
	}

	switch target {
	case accepted:
		order.AcceptedAt = &now
		order.ReadyBy = new(now.Add(time.Duration(store.GetEstimatedMinutes(e.tx.Store, now)) * time.Minute))
		return e.assignPickerAutomatically(ctx)
	case packed:
		order.PackedAt = &now
		return e.disableUnavailableProducts(ctx)
	case dispatched:
		order.DispatchedAt = &now
		return e.disableUnavailableProducts(ctx)
	case completed:
		order.CompletedAt = &now
		if err := e.disableUnavailableProducts(ctx); err != nil {
			return err
		}
		return wallet.PostEarningAndFee(ctx, e.tx, order.ID, order.TotalMinor)
	case cancelled:
		order.CancelledAt = &now
		return e.returnStock(ctx)
	case pending, preparing:
	}
	return nil
}

func (e *editor) cancelOrder(ctx context.Context, code api.CancelReasonCode, reason string, accountID *uuid.UUID) error {
	e.order.CancelReasonCode, e.order.CancelReason = &code, &reason
	return e.changeStatus(ctx, cancelled, accountID)
}
