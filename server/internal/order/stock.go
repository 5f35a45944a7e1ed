package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/internal/product"
)

// returnStock puts the reserved units back, except those of unavailable lines, which were not on the shelf.
func (e *editor) returnStock(ctx context.Context) error {
	quantities := product.Quantities{}
	for _, item := range e.order.items {
		if !item.Unavailable {
			quantities[item.ProductID] += item.Qty
		}
	}
	return product.ReturnStock(ctx, e.tx, quantities)
}

// disableUnavailableProducts takes the products of unavailable lines off sale.
func (e *editor) disableUnavailableProducts(ctx context.Context) error {
	var productIDs []uuid.UUID
	for index := range e.order.items {
		if item := &e.order.items[index]; item.Unavailable {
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
