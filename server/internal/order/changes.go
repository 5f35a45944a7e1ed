package order

import (
	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// maxChangeCount bounds an order's row. It allows four changes to each line of the largest order.
const maxChangeCount = 2000

// appendChange adds change to the timeline, as made now by the caller.
func (e *editor) appendChange(change api.OrderChange) error {
	if len(e.order.Changes) >= maxChangeCount {
		return apperror.New(apperror.KindInvalid, "too_many_changes", "order %s has reached the limit of %d changes", e.order.ID, maxChangeCount)
	}
	change.At, change.By = e.tx.Now, e.tx.Caller.AccountID.String()
	e.order.Changes = append(e.order.Changes, change)
	return nil
}

// describeItem returns the change by which caller produced the state of item.
func describeItem(item *db.OrderItem, caller database.Caller) api.OrderChange {
	change := api.OrderChange{
		ItemID: &item.ID, FoundQty: item.FoundQty, SubstituteName: item.SubstituteName, SubstituteQty: item.SubstituteQty,
	}
	switch {
	case item.Unavailable && caller.IsPicker():
		change.Kind = api.OrderChangeKindItemUnavailable
	case item.Unavailable:
		change.Kind = api.OrderChangeKindItemRemoved
	case item.SubstituteProductID != nil:
		change.Kind = api.OrderChangeKindItemSubstituted
	case item.FoundQty != nil:
		change.Kind = api.OrderChangeKindItemShort
	default:
		change.Kind = api.OrderChangeKindItemRestored
	}
	return change
}
