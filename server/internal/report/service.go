// Package report summarises a range of store days from the stored totals.
package report

import (
	"context"
	"fmt"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/service"
	"pickbay/server/internal/storetime"
)

// Service builds reports.
type Service struct {
	service.Dependencies
}

// NewService returns the report service.
func NewService(dependencies service.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// GetReport returns the figures of a range and of the range before it.
func (s *Service) GetReport(ctx context.Context, caller database.Caller, from, to time.Time) (api.Report, error) {
	dates, err := storetime.NewDateRange(from, to)
	if err != nil {
		return api.Report{}, err
	}
	current, previous := newPeriod(dates), newPeriod(dates.GetPrevious())
	selectPeriod := func(date time.Time) *period {
		if date.Before(from) {
			return previous
		}
		return current
	}

	queries := s.Database.As(caller)
	params := db.ListDailyLedgerTotalsParams{StoreID: caller.StoreID, FromDate: previous.dates.From, ToDate: to}
	ledgerRows, err := queries.ListDailyLedgerTotals(ctx, params)
	if err != nil {
		return api.Report{}, fmt.Errorf("list daily ledger totals: %w", err)
	}
	for _, row := range ledgerRows {
		selectPeriod(row.Date).setLedgerTotals(row)
	}
	orderRows, err := queries.ListDailyOrderTotals(ctx, db.ListDailyOrderTotalsParams(params))
	if err != nil {
		return api.Report{}, fmt.Errorf("list daily order totals: %w", err)
	}
	for _, row := range orderRows {
		selectPeriod(row.Date).addOrderTotals(row)
	}

	return api.Report{
		Current:       current.sumDays(),
		Previous:      previous.sumDays(),
		Days:          current.days,
		Cancellations: current.listCancellations(),
	}, nil
}
