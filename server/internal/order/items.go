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

// UpdateItem sets an item's flags or adjustment, and recalculates the total. The system cancels an order with no item left.
func (s *Service) UpdateItem(ctx context.Context, caller database.Caller, orderID, itemID uuid.UUID, update api.OrderItemUpdate) (api.Order, error) {
	return s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if err := checkItemUpdate(e.order, caller, update); err != nil {
			return err
		}
		index := slices.IndexFunc(e.order.items, func(item db.OrderItem) bool { return item.ID == itemID })
		if index < 0 {
			return apperror.NewNotFound("order item", itemID)
		}
		item := &e.order.items[index]
		wasUnavailable := item.Unavailable
		if err := e.applyItemUpdate(ctx, item, update); err != nil {
			return err
		}
		e.order.TotalMinor = calculateTotal(e.order.items)

		if !slices.ContainsFunc(e.order.items, func(item db.OrderItem) bool { return !item.Unavailable }) {
			if err := e.cancelEmptyOrder(ctx, update.ConfirmCancellation); err != nil {
				return err
			}
		}
		if caller.IsPicker() && item.Unavailable && !wasUnavailable {
			return s.Push.NotifyRetailers(ctx, e.tx, newPushMessage(api.PushKindItemUnavailable, e.order))
		}
		return nil
	})
}

func checkItemUpdate(order *record, caller database.Caller, update api.OrderItemUpdate) error {
	isAdjustment := update.FoundQty != nil || update.Substitute != nil
	if isAdjustment {
		if err := checkAction(order, caller, api.OrderActionAdjustItems); err != nil {
			return err
		}
	}
	if !isAdjustment || update.Picked != nil {
		if err := checkAction(order, caller, api.OrderActionUpdateItems); err != nil {
			return err
		}
	}

	switch {
	case update.Substitute != nil && update.FoundQty == nil:
		return apperror.NewInvalidField("foundQty", "required", "foundQty is required with substitute")
	case isAdjustment && update.Unavailable != nil:
		return apperror.NewInvalidField("unavailable", "invalid", "unavailable cannot be combined with foundQty")
	case isTrue(update.Picked) && isTrue(update.Unavailable):
		return apperror.NewInvalidField("picked", "invalid", "picked and unavailable cannot both be true")
	case isTrue(update.Picked) && isAdjustment && *update.FoundQty == 0 && update.Substitute == nil:
		return apperror.NewInvalidField("picked", "invalid", "picked cannot be true when foundQty is 0 without a substitute")
	}
	return nil
}

// applyItemUpdate changes and saves item, and records a change of its supply or a retailer's confirmation of its removal.
func (e *editor) applyItemUpdate(ctx context.Context, item *db.OrderItem, update api.OrderItemUpdate) error {
	previous := *item
	if update.FoundQty != nil {
		if err := e.adjustItem(ctx, item, *update.FoundQty, update.Substitute); err != nil {
			return err
		}
	}
	setItemFlags(item, update)
	err := e.tx.AsCaller().SetOrderItemFlags(ctx, db.SetOrderItemFlagsParams{
		OrderID: item.OrderID, LineIndex: item.LineIndex, Picked: item.Picked, Unavailable: item.Unavailable,
	})
	if err != nil {
		return fmt.Errorf("set flags of item %s: %w", item.ID, err)
	}
	if item.Unavailable {
		if err := e.clearAdjustment(ctx, item); err != nil {
			return err
		}
	}

	isRemovalConfirmed := item.Unavailable && update.FoundQty != nil
	if getSupply(item) == getSupply(&previous) && !isRemovalConfirmed {
		return nil
	}
	if err := e.saveAdjustment(ctx, item); err != nil {
		return err
	}
	return e.appendChange(describeItem(item, e.tx.Caller))
}

// setItemFlags applies the flags of update. Setting one flag clears the other.
func setItemFlags(item *db.OrderItem, update api.OrderItemUpdate) {
	if update.Picked != nil {
		item.Picked = *update.Picked
		item.Unavailable = item.Unavailable && !item.Picked
	}
	if update.Unavailable != nil {
		item.Unavailable = *update.Unavailable
		item.Picked = item.Picked && !item.Unavailable
	}
}

func (e *editor) cancelEmptyOrder(ctx context.Context, isConfirmed bool) error {
	if !isConfirmed {
		return apperror.NewConflict("cancellation_not_confirmed",
			"order %s would have no available item; set confirmCancellation to cancel it", e.order.ID)
	}
	if err := e.disableUnavailableProducts(ctx); err != nil {
		return err
	}
	return e.cancelOrder(ctx, api.CancelReasonCodeItemsUnavailable, "All items are unavailable", nil)
}

func isTrue(flag *bool) bool {
	return flag != nil && *flag
}
