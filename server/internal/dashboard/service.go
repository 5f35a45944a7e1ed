// Package dashboard summarises a store's current day.
package dashboard

import (
	"context"
	"fmt"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/service"
	"pickbay/server/internal/store"
	"pickbay/server/internal/storetime"
)

// Service builds the dashboard.
type Service struct {
	service.Dependencies
}

// NewService returns the dashboard service.
func NewService(dependencies service.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// GetDashboard returns the status and today's figures of the caller's store.
func (s *Service) GetDashboard(ctx context.Context, caller database.Caller) (api.Dashboard, error) {
	queries := s.Database.As(caller)
	storeRow, err := store.LoadStore(ctx, queries, caller.StoreID)
	if err != nil {
		return api.Dashboard{}, err
	}
	now := s.Clock.Now()
	currentStore, err := store.PresentStore(storeRow, now)
	if err != nil {
		return api.Dashboard{}, err
	}
	location, err := storetime.LoadLocation(storeRow.Timezone)
	if err != nil {
		return api.Dashboard{}, err
	}
	dayStart, dayEnd := storetime.GetDayBounds(now, location)
	figures, err := queries.GetDashboardFigures(ctx, db.GetDashboardFiguresParams{
		StoreID: caller.StoreID, DayStart: dayStart, Today: storetime.GetDate(now, location),
	})
	if err != nil {
		return api.Dashboard{}, fmt.Errorf("read dashboard figures: %w", err)
	}

	return api.Dashboard{
		Store: currentStore,
		Counts: api.OrderCounts{
			Pending:    figures.PendingCount,
			Preparing:  figures.PreparingCount,
			Packed:     figures.PackedCount,
			Dispatched: figures.DispatchedCount,
			Cancelled:  figures.CancelledCount,
		},
		EarningsTodayMinor: figures.NetMinor,
		Setup: api.SetupProgress{
			HasHours:    figures.HasHours,
			HasProducts: figures.HasProducts,
			HasPicker:   figures.HasPicker,
			HasOrders:   figures.HasOrders,
		},
		DayEndsAt: dayEnd,
	}, nil
}
