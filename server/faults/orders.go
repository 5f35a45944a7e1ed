package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/dev/cluster"
)

const refundMinor = 100

// runOrder places an order, and by index leaves it to expire, cancels it, or completes and partly refunds it.
func (w *workload) runOrder(ctx context.Context, store loadedStore, index int) error {
	var order api.Order
	newOrder := api.NewOrder{CustomerFirstName: customerName, Fulfilment: api.FulfilmentPickup, DeliveryAddress: deliveryAddress}
	request := cluster.NewOrderRequest(store.ID, newOrder, []uuid.UUID{store.Products[0].ID, store.Products[1].ID})
	if err := w.sendUntilAnswered(ctx, w.services.MarketplaceAPIKey, request, &order); err != nil {
		return err
	}
	w.recordEvent(order.ID, api.OrderStatusPending)
	if index%4 == 0 {
		return w.shortenDeadline(ctx, order.ID)
	}
	if err := w.raceTransition(ctx, store.retailerToken, order.ID, api.OrderStatusPending, api.OrderStatusAccepted); err != nil {
		return err
	}
	if index%4 == 1 {
		return w.raceTransition(ctx, store.retailerToken, order.ID, api.OrderStatusAccepted, api.OrderStatusCancelled)
	}
	return w.completeOrder(ctx, store, order)
}

func (w *workload) completeOrder(ctx context.Context, store loadedStore, order api.Order) error {
	assignment := cluster.NewWriteRequest(http.MethodPut, api.AssignmentRequest{MemberID: store.Picker.MemberID}, "/orders/%s/picker", order.ID)
	if err := w.sendUntilAnswered(ctx, store.retailerToken, assignment, nil); err != nil {
		return err
	}
	w.recordEvent(order.ID, api.OrderStatusPreparing)
	for _, item := range order.Items {
		update := cluster.NewWriteRequest(http.MethodPatch, api.OrderItemUpdate{Picked: new(true)}, "/orders/%s/items/%s", order.ID, item.ID)
		if err := w.sendUntilAnswered(ctx, store.pickerToken, update, nil); err != nil {
			return err
		}
	}
	if err := w.raceTransition(ctx, store.pickerToken, order.ID, api.OrderStatusPreparing, api.OrderStatusPacked); err != nil {
		return err
	}
	if err := w.raceTransition(ctx, store.retailerToken, order.ID, api.OrderStatusPacked, api.OrderStatusCompleted); err != nil {
		return err
	}
	refund := cluster.NewWriteRequest(http.MethodPost, api.WalletDebit{AmountMinor: refundMinor}, "/marketplace/stores/%s/orders/%s/refunds", store.ID, order.ID)
	w.recordUnderLock(func() { w.refundedMinor += refundMinor })
	return w.sendUntilAnswered(ctx, w.services.MarketplaceAPIKey, refund, nil)
}

// raceTransition sends one transition from two devices at once, and requires one success and one 409.
func (w *workload) raceTransition(ctx context.Context, token string, orderID uuid.UUID, from, to api.OrderStatus) error {
	results := make(chan error)
	for range 2 {
		go func() {
			results <- w.sendUntilAnswered(ctx, token, cluster.NewTransitionRequest(orderID, from, to), nil)
		}()
	}
	first, second := <-results, <-results
	refusal, _ := errors.AsType[*cluster.StatusError](errors.Join(first, second))
	if (first == nil) == (second == nil) || refusal == nil || refusal.Status != http.StatusConflict {
		return fmt.Errorf("order %s to %s: expected one success and one 409, got %q and %q", orderID, to, fmt.Sprint(first), fmt.Sprint(second))
	}
	w.recordEvent(orderID, to)
	return nil
}

// shortenDeadline stands in for five minutes of waiting, because the production binary has no controllable clock.
func (w *workload) shortenDeadline(ctx context.Context, orderID uuid.UUID) error {
	return cluster.WaitUntil(ctx, retryTimeout, func(ctx context.Context) error {
		_, err := w.services.Superuser.Exec(ctx, "UPDATE orders SET accept_by = placed_at + interval '2 s' WHERE id = $1", orderID)
		return err
	})
}

func (w *workload) recordEvent(orderID uuid.UUID, status api.OrderStatus) {
	w.recordUnderLock(func() {
		w.eventOrderIDs, w.eventStatuses = append(w.eventOrderIDs, orderID), append(w.eventStatuses, string(status))
	})
}
