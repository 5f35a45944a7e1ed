package order

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// UpdateItem sets an item's flags and recalculates the total. The system cancels an order with no item left.
func (s *Service) UpdateItem(ctx context.Context, caller database.Caller, orderID, itemID uuid.UUID, update api.OrderItemUpdate) (api.Order, error) {
	return s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if err := checkAction(e.order, caller, api.OrderActionUpdateItems); err != nil {
			return err
		}
		index := slices.IndexFunc(e.order.items, func(item db.OrderItem) bool { return item.ID == itemID })
		if index < 0 {
			return apperror.NewNotFound("order item", itemID)
		}
		if err := e.setItemFlags(ctx, &e.order.items[index], update); err != nil {
			return err
		}
		e.order.TotalMinor = calculateTotal(e.order.items)

		if slices.ContainsFunc(e.order.items, func(item db.OrderItem) bool { return !item.Unavailable }) {
			return nil
		}
		if !update.ConfirmCancellation {
			return apperror.NewConflict("cancellation_not_confirmed",
				"item %s is the last available one; set confirmCancellation to cancel the order", itemID)
		}
		if err := e.disableUnavailableProducts(ctx); err != nil {
			return err
		}
		return e.cancelOrder(ctx, api.CancelReasonCodeItemsUnavailable, "All items are unavailable", nil)
	})
}

// setItemFlags applies update. Setting one flag clears the other.
func (e *editor) setItemFlags(ctx context.Context, item *db.OrderItem, update api.OrderItemUpdate) error {
	if update.Picked != nil && update.Unavailable != nil && *update.Picked && *update.Unavailable {
		return apperror.NewInvalidField("picked", "invalid", "picked and unavailable cannot both be true")
	}
	if update.Picked != nil {
		item.Picked = *update.Picked
		item.Unavailable = item.Unavailable && !item.Picked
	}
	if update.Unavailable != nil {
		item.Unavailable = *update.Unavailable
		item.Picked = item.Picked && !item.Unavailable
	}
	err := e.tx.AsCaller().SetOrderItemFlags(ctx, db.SetOrderItemFlagsParams{
		OrderID: item.OrderID, LineIndex: item.LineIndex, Picked: item.Picked, Unavailable: item.Unavailable,
	})
	if err != nil {
		return fmt.Errorf("set flags of item %s: %w", item.ID, err)
	}
	return nil
}

func calculateLineTotal(item *db.OrderItem) int64 {
	if item.Unavailable {
		return 0
	}
	return int64(item.Qty) * item.UnitPriceMinor
}

func calculateTotal(items []db.OrderItem) int64 {
	var totalMinor int64
	for index := range items {
		totalMinor += calculateLineTotal(&items[index])
	}
	return totalMinor
}
