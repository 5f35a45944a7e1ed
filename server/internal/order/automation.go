package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
	"pickbay/server/internal/store"
	"pickbay/server/internal/storetime"
)

// autoPauseThreshold is the number of consecutive missed orders that pauses a store.
const autoPauseThreshold = 3

func (e *editor) acceptAutomatically(ctx context.Context) error {
	if err := e.changeStatus(ctx, accepted, nil); err != nil {
		return err
	}
	return e.saveOrder(ctx)
}

// assignPickerAutomatically leaves the order accepted if the setting is off or the store has no active picker.
func (e *editor) assignPickerAutomatically(ctx context.Context) error {
	if !e.tx.Store.AutoAssign {
		return nil
	}
	picker, err := e.tx.AsSystem().GetLeastLoadedPicker(ctx, e.order.StoreID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("choose picker for order %s: %w", e.order.ID, err)
	}
	return e.setPicker(ctx, picker, nil)
}

// pauseIfUnattended pauses the store until its midnight if missedOrderID completes a run of missed orders.
func (s *Service) pauseIfUnattended(ctx context.Context, tx *database.Tx, missedOrderID uuid.UUID) error {
	if !tx.Store.AutoPause {
		return nil
	}
	schedule, err := store.NewSchedule(tx.Store)
	if err != nil || schedule.GetStatus(tx.Now) == api.StoreStatusPaused {
		return err
	}
	missedCount, err := countConsecutiveMisses(ctx, tx, missedOrderID)
	if err != nil || missedCount < autoPauseThreshold {
		return err
	}

	location, err := storetime.LoadLocation(tx.Store.Timezone)
	if err != nil {
		return err
	}
	_, dayEnd := storetime.GetDayBounds(tx.Now, location)
	err = tx.AsSystem().PauseStoreAutomatically(ctx, db.PauseStoreAutomaticallyParams{ID: tx.Store.ID, PausedUntil: &dayEnd, Now: &tx.Now})
	if err != nil {
		return fmt.Errorf("pause store %s: %w", tx.Store.ID, err)
	}
	tx.Publish(live.Event{Type: api.StreamEventTypeStoreChanged})
	return s.Push.NotifyRetailers(ctx, tx, api.PushMessage{Kind: api.PushKindStoreAutoPaused})
}

// countConsecutiveMisses counts back from the latest decided order, up to autoPauseThreshold.
// Orders placed before the last automatic pause do not count, so a resumed store starts from zero.
func countConsecutiveMisses(ctx context.Context, tx *database.Tx, missedOrderID uuid.UUID) (int, error) {
	orders, err := tx.AsSystem().ListLatestDecidedOrders(ctx, db.ListLatestDecidedOrdersParams{
		StoreID: tx.Store.ID, MissedOrderID: missedOrderID, RowLimit: autoPauseThreshold,
	})
	if err != nil {
		return 0, fmt.Errorf("list latest orders of store %s: %w", tx.Store.ID, err)
	}
	lastPausedAt := tx.Store.LastAutoPausedAt
	for index, order := range orders {
		if !order.IsMissed || (lastPausedAt != nil && order.PlacedAt.Before(*lastPausedAt)) {
			return index, nil
		}
	}
	return len(orders), nil
}
