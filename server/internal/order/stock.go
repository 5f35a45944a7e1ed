package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/internal/product"
)

// returnStock puts the reserved units back, except the missing ones, which were not on the shelf.
func (e *editor) returnStock(ctx context.Context) error {
	quantities := product.Quantities{}
	for index := range e.order.items {
		item := &e.order.items[index]
		if foundQty := getFoundQty(item); foundQty > 0 {
			quantities[item.ProductID] += foundQty
		}
		if item.SubstituteProductID != nil {
			quantities[*item.SubstituteProductID] += item.SubstituteQty
		}
	}
	return product.ReturnStock(ctx, e.tx, quantities)
}

// disableUnavailableProducts takes off sale, once, each product of which no unit was found.
// It runs at packing, and again when the order leaves, because a packed order can still be adjusted.
func (e *editor) disableUnavailableProducts(ctx context.Context) error {
	var productIDs []uuid.UUID
	for index := range e.order.items {
		if item := &e.order.items[index]; getFoundQty(item) == 0 && !item.ProductSwitchedOff {
			item.ProductSwitchedOff = true
			productIDs = append(productIDs, item.ProductID)
		}
	}
	if len(productIDs) == 0 {
		return nil
	}
	if err := e.tx.AsSystem().MarkProductsSwitchedOff(ctx, e.order.ID); err != nil {
		return fmt.Errorf("mark switched-off products of order %s: %w", e.order.ID, err)
	}
	return product.DisableProducts(ctx, e.tx, productIDs)
}
