package order

import (
	"context"
	"fmt"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
	"pickbay/server/internal/store"
	"pickbay/server/internal/storetime"
)

// GetAutomation returns the automation settings of the caller's store.
func (s *Service) GetAutomation(ctx context.Context, caller database.Caller) (api.Automation, error) {
	queries := s.Database.As(caller)
	row, err := store.LoadStore(ctx, queries, caller.StoreID)
	if err != nil {
		return api.Automation{}, err
	}
	return loadAutomation(ctx, queries, row, s.Clock.Now())
}

// UpdateAutomation changes the settings that update names. Orders that are already placed are unaffected.
func (s *Service) UpdateAutomation(ctx context.Context, caller database.Caller, update api.AutomationUpdate) (api.Automation, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.Automation, error) {
		row, err := tx.AsCaller().UpdateAutomation(ctx, db.UpdateAutomationParams{
			ID: caller.StoreID, AutoAccept: update.AutoAccept, AutoAssign: update.AutoAssign, AutoPause: update.AutoPause,
		})
		if err != nil {
			return api.Automation{}, fmt.Errorf("update automation of store %s: %w", caller.StoreID, err)
		}
		tx.Publish(live.Event{Type: api.StreamEventTypeStoreChanged})
		return loadAutomation(ctx, tx.AsCaller(), row, tx.Now)
	})
}

func loadAutomation(ctx context.Context, queries *db.Queries, row db.Store, now time.Time) (api.Automation, error) {
	location, err := storetime.LoadLocation(row.Timezone)
	if err != nil {
		return api.Automation{}, err
	}
	dayStart, _ := storetime.GetDayBounds(now, location)
	missedCount, err := queries.CountMissedOrders(ctx, db.CountMissedOrdersParams{StoreID: row.ID, Since: dayStart})
	if err != nil {
		return api.Automation{}, fmt.Errorf("count missed orders of store %s: %w", row.ID, err)
	}
	automation := api.Automation{
		AutoAccept: row.AutoAccept, AutoAssign: row.AutoAssign, AutoPause: row.AutoPause, MissedTodayCount: missedCount,
	}
	if row.AutoPaused && now.Before(*row.PausedUntil) {
		automation.AutoPausedUntil = row.PausedUntil
	}
	return automation, nil
}
