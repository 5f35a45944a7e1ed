package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/db"
	"pickbay/server/internal/product"
)

// supply is what a line gives the customer.
type supply struct {
	foundQty int32
	// substituteID is uuid.Nil without a substitute.
	substituteID  uuid.UUID
	substituteQty int32
}

func getSupply(item *db.OrderItem) supply {
	result := supply{foundQty: getFoundQty(item), substituteQty: item.SubstituteQty}
	if item.SubstituteProductID != nil {
		result.substituteID = *item.SubstituteProductID
	}
	return result
}

// exceeds reports whether s has a unit that previous lacks.
func (s supply) exceeds(previous supply) bool {
	hasOtherSubstitute := s.substituteQty > 0 && s.substituteID != previous.substituteID
	return s.foundQty > previous.foundQty || s.substituteQty > previous.substituteQty || hasOtherSubstitute
}

// adjustItem replaces the found quantity and the substitute of item, and moves the substitute's stock.
func (e *editor) adjustItem(ctx context.Context, item *db.OrderItem, foundQty int32, request *api.SubstituteRequest) error {
	target, err := parseAdjustment(item, foundQty, request)
	if err != nil {
		return err
	}
	previous := getSupply(item)
	if target.substituteID != previous.substituteID {
		if err := e.removeSubstitute(ctx, item); err != nil {
			return err
		}
	}
	if request != nil {
		if err := e.setSubstitute(ctx, item, target.substituteID, target.substituteQty); err != nil {
			return err
		}
	}

	item.FoundQty = nil
	if foundQty < item.Qty {
		item.FoundQty = &foundQty
	}
	item.Unavailable = target == supply{}
	// Added units send the line back to the picker. A packed order has no open line, so the retailer adds them.
	item.Picked = !item.Unavailable && (e.order.Status == packed || (item.Picked && !target.exceeds(previous)))
	return nil
}

func parseAdjustment(item *db.OrderItem, foundQty int32, request *api.SubstituteRequest) (supply, error) {
	missingQty := item.Qty - foundQty
	if missingQty < 0 {
		return supply{}, apperror.NewInvalidField("foundQty", "exceeds_ordered", "foundQty %d exceeds the ordered %d", foundQty, item.Qty)
	}
	if request == nil {
		return supply{foundQty: foundQty}, nil
	}
	qty := missingQty
	if request.Qty != nil {
		qty = *request.Qty
	}
	switch {
	case item.Preference == api.ItemPreferenceRemove:
		return supply{}, apperror.NewConflict("substitution_declined", "the preference of item %s is remove", item.ID)
	case request.ProductID == item.ProductID:
		return supply{}, apperror.NewInvalidField("substitute.productId", "same_product", "a product cannot substitute itself")
	case missingQty == 0 || qty > missingQty:
		return supply{}, apperror.NewInvalidField("substitute.qty", "exceeds_missing", "only %d units of item %s are missing", missingQty, item.ID)
	}
	return supply{foundQty: foundQty, substituteID: request.ProductID, substituteQty: qty}, nil
}

// setSubstitute makes item hold qty units of productID. The item must have that substitute already, or none.
func (e *editor) setSubstitute(ctx context.Context, item *db.OrderItem, productID uuid.UUID, qty int32) error {
	addedQty := qty - item.SubstituteQty
	item.SubstituteQty = qty
	if addedQty == 0 {
		return nil
	}
	if addedQty < 0 {
		return product.ReturnStock(ctx, e.tx, product.Quantities{productID: -addedQty})
	}

	reservedProducts, err := product.ReserveStock(ctx, e.tx, product.Quantities{productID: addedQty})
	if err != nil {
		return err
	}
	substitute, ok := reservedProducts[productID]
	if !ok {
		return apperror.NewConflict("substitute_not_available", "product %s is unknown, off sale or has fewer than %d in stock", productID, addedQty)
	}
	copySubstitute(item, substitute)
	item.SubstituteProductID = &productID
	return nil
}

// removeSubstitute returns the stock of the item's substitute, if it has one.
func (e *editor) removeSubstitute(ctx context.Context, item *db.OrderItem) error {
	if item.SubstituteProductID == nil {
		return nil
	}
	quantities := product.Quantities{*item.SubstituteProductID: item.SubstituteQty}
	copySubstitute(item, db.Product{})
	item.SubstituteProductID, item.SubstituteQty = nil, 0
	return product.ReturnStock(ctx, e.tx, quantities)
}

// clearAdjustment keeps an unavailable line free of a found quantity and a substitute.
func (e *editor) clearAdjustment(ctx context.Context, item *db.OrderItem) error {
	item.FoundQty = nil
	return e.removeSubstitute(ctx, item)
}

// copySubstitute gives item its own copy of substitute, at no more than the price of the ordered product.
func copySubstitute(item *db.OrderItem, substitute db.Product) {
	item.SubstituteName = substitute.Name
	item.SubstituteSku = substitute.Sku
	item.SubstituteCategory = substitute.Category
	item.SubstituteBarcode = substitute.Barcode
	item.SubstituteAisle = substitute.Aisle
	item.SubstitutePhotoID = substitute.PhotoID
	item.SubstituteUnitPriceMinor = min(substitute.PriceMinor, item.UnitPriceMinor)
}

func (e *editor) saveAdjustment(ctx context.Context, item *db.OrderItem) error {
	err := e.tx.AsSystem().SetOrderItemAdjustment(ctx, db.SetOrderItemAdjustmentParams{
		OrderID:                  item.OrderID,
		LineIndex:                item.LineIndex,
		FoundQty:                 item.FoundQty,
		SubstituteProductID:      item.SubstituteProductID,
		SubstituteName:           item.SubstituteName,
		SubstituteSku:            item.SubstituteSku,
		SubstituteCategory:       item.SubstituteCategory,
		SubstituteBarcode:        item.SubstituteBarcode,
		SubstituteAisle:          item.SubstituteAisle,
		SubstitutePhotoID:        item.SubstitutePhotoID,
		SubstituteQty:            item.SubstituteQty,
		SubstituteUnitPriceMinor: item.SubstituteUnitPriceMinor,
	})
	if err != nil {
		return fmt.Errorf("set adjustment of item %s: %w", item.ID, err)
	}
	return nil
}
