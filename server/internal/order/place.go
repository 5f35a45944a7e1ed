package order

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
	"pickbay/server/internal/product"
	"pickbay/server/internal/store"
)

// PlaceOrder creates a pending order at the catalogue's prices, and reserves its stock.
func (s *Service) PlaceOrder(ctx context.Context, caller database.Caller, request api.NewOrder) (api.Order, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.Order, error) {
		schedule, err := store.NewSchedule(tx.Store)
		if err != nil {
			return api.Order{}, err
		}
		if !schedule.IsAcceptingOrders(tx.Now) {
			return api.Order{}, apperror.NewConflict("store_not_accepting_orders", "store %s is %s", tx.Store.ID, schedule.GetStatus(tx.Now))
		}
		totalMinor, err := reserveItems(ctx, tx, request.Items)
		if err != nil {
			return api.Order{}, err
		}
		order, err := insertOrder(ctx, tx, request, totalMinor)
		if err != nil {
			return api.Order{}, err
		}
		e := &editor{tx: tx, order: order, original: order.Order}
		if err := e.appendEvent(ctx, nil, nil); err != nil {
			return api.Order{}, err
		}
		tx.Publish(live.Event{Type: api.StreamEventTypeOrderPlaced, OrderID: &order.ID})
		if !tx.Store.AutoAccept {
			s.scheduleExpiry(tx, order)
		} else if err := e.acceptAutomatically(ctx); err != nil {
			return api.Order{}, err
		}
		return presentOrder(order, caller), s.notifyOrderPlaced(ctx, e)
	})
}

// reserveItems reserves the stock of every line and returns the total, or names each line that cannot be supplied.
func reserveItems(ctx context.Context, tx *database.Tx, items []api.NewOrderItem) (totalMinor int64, err error) {
	quantities := product.Quantities{}
	for _, item := range items {
		quantities[item.ProductID] += item.Qty
	}
	reservedProducts, err := product.ReserveStock(ctx, tx, quantities)
	if err != nil {
		return 0, err
	}

	var fieldErrors []api.FieldError
	for index, item := range items {
		reserved, ok := reservedProducts[item.ProductID]
		if !ok {
			fieldErrors = append(fieldErrors, apperror.NewFieldError(fmt.Sprintf("items.%d", index), "not_available",
				"product %s is unknown, off sale or has fewer than %d in stock", item.ProductID, quantities[item.ProductID]))
		}
		totalMinor += int64(item.Qty) * reserved.PriceMinor
	}
	if len(fieldErrors) > 0 {
		refusal := apperror.NewConflict("items_not_available", "%d of %d lines cannot be supplied", len(fieldErrors), len(items))
		refusal.FieldErrors = fieldErrors
		return 0, refusal
	}
	return totalMinor, nil
}

func insertOrder(ctx context.Context, tx *database.Tx, request api.NewOrder, totalMinor int64) (*record, error) {
	row, err := tx.AsSystem().InsertOrder(ctx, db.InsertOrderParams{
		ID:                database.NewID(),
		StoreID:           tx.Store.ID,
		Revision:          tx.Store.Revision,
		CustomerFirstName: strings.TrimSpace(request.CustomerFirstName),
		Fulfilment:        request.Fulfilment,
		TotalMinor:        totalMinor,
		DeliveryAddress:   strings.TrimSpace(request.DeliveryAddress),
		DeliveryNote:      strings.TrimSpace(request.DeliveryNote),
		PlacedAt:          tx.Now,
		AcceptBy:          tx.Now.Add(acceptanceTimeout),
	})
	if err != nil {
		return nil, fmt.Errorf("insert order: %w", err)
	}

	params := db.InsertOrderItemsParams{OrderID: row.ID, StoreID: row.StoreID}
	for _, item := range request.Items {
		note := ""
		if item.Note != nil {
			note = strings.TrimSpace(*item.Note)
		}
		params.ItemIds = append(params.ItemIds, database.NewID())
		params.ProductIds = append(params.ProductIds, item.ProductID)
		params.Quantities = append(params.Quantities, item.Qty)
		params.Notes = append(params.Notes, note)
		params.Preferences = append(params.Preferences, string(*cmp.Or(item.Preference, new(api.ItemPreferenceSubstitute))))
	}
	items, err := tx.AsSystem().InsertOrderItems(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("insert order items: %w", err)
	}
	return &record{Order: row, items: items}, nil
}
