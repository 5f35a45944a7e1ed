package order

import (
	"strconv"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// presentOrder returns the order as caller may see it: a picker's copy has no amount or address.
func presentOrder(order *record, caller database.Caller) api.Order {
	result := api.Order{
		ID:                order.ID,
		StoreID:           order.StoreID,
		Number:            strconv.FormatInt(order.Number, 10),
		Revision:          order.Revision,
		CustomerFirstName: order.CustomerFirstName,
		Fulfilment:        order.Fulfilment,
		Status:            order.Status,
		PlacedAt:          order.PlacedAt,
		AcceptBy:          order.AcceptBy,
		ReadyBy:           order.ReadyBy,
		PickerID:          order.PickerID,
		PickerName:        order.PickerName,
		AssignedToCaller:  isAssignedPicker(order, caller),
		DriverID:          order.DriverID,
		DriverName:        order.DriverName,
		CancelReason:      order.CancelReason,
		CancelReasonCode:  order.CancelReasonCode,
		Items:             make([]api.OrderItem, len(order.items)),
		Events:            make([]api.OrderEvent, len(order.events)),
		Changes:           order.Changes,
		AllowedActions:    listAllowedActions(order, caller),
	}
	if !caller.IsPicker() {
		result.TotalMinor = &order.TotalMinor
		result.OriginalTotalMinor = new(calculateOriginalTotal(order.items))
		result.DeliveryAddress = order.DeliveryAddress
		result.DeliveryNote = order.DeliveryNote
	}
	for index := range order.items {
		result.Items[index] = presentItem(&order.items[index], caller)
	}
	for index, event := range order.events {
		result.Events[index] = presentEvent(event)
	}
	return result
}

func presentItem(item *db.OrderItem, caller database.Caller) api.OrderItem {
	result := api.OrderItem{
		ID:                 item.ID,
		ProductID:          item.ProductID,
		Name:               item.Name,
		Sku:                item.Sku,
		Category:           item.Category,
		Barcode:            item.Barcode,
		Aisle:              item.Aisle,
		PhotoID:            item.PhotoID,
		Qty:                item.Qty,
		Note:               item.Note,
		Picked:             item.Picked,
		Unavailable:        item.Unavailable,
		ProductSwitchedOff: item.ProductSwitchedOff,
		Preference:         &item.Preference,
		FoundQty:           item.FoundQty,
		Substitute:         presentSubstitute(item, caller),
	}
	if !caller.IsPicker() {
		result.UnitPriceMinor = &item.UnitPriceMinor
		result.LineTotalMinor = new(calculateLineTotal(item))
	}
	return result
}

func presentSubstitute(item *db.OrderItem, caller database.Caller) *api.OrderItemSubstitute {
	if item.SubstituteProductID == nil {
		return nil
	}
	result := &api.OrderItemSubstitute{
		ProductID: *item.SubstituteProductID,
		Name:      item.SubstituteName,
		Sku:       item.SubstituteSku,
		Category:  item.SubstituteCategory,
		Barcode:   item.SubstituteBarcode,
		Aisle:     item.SubstituteAisle,
		PhotoID:   item.SubstitutePhotoID,
		Qty:       item.SubstituteQty,
	}
	if !caller.IsPicker() {
		result.UnitPriceMinor = &item.SubstituteUnitPriceMinor
	}
	return result
}

func presentEvent(event db.OrderEvent) api.OrderEvent {
	result := api.OrderEvent{At: event.OccurredAt, By: "system", From: event.FromStatus, To: event.ToStatus}
	if event.AccountID != nil {
		result.By = event.AccountID.String()
	}
	return result
}
