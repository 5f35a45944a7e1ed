package order

import "pickbay/server/internal/db"

// getFoundQty returns how many units of its own product a line supplies.
func getFoundQty(item *db.OrderItem) int32 {
	switch {
	case item.Unavailable:
		return 0
	case item.FoundQty != nil:
		return *item.FoundQty
	default:
		return item.Qty
	}
}

func calculateLineTotal(item *db.OrderItem) int64 {
	return int64(getFoundQty(item))*item.UnitPriceMinor + int64(item.SubstituteQty)*item.SubstituteUnitPriceMinor
}

func calculateTotal(items []db.OrderItem) int64 {
	var totalMinor int64
	for index := range items {
		totalMinor += calculateLineTotal(&items[index])
	}
	return totalMinor
}

func calculateOriginalTotal(items []db.OrderItem) int64 {
	var totalMinor int64
	for index := range items {
		totalMinor += int64(items[index].Qty) * items[index].UnitPriceMinor
	}
	return totalMinor
}
