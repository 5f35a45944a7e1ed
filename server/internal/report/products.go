package report

import (
	"context"
	"fmt"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/storetime"
)

const rankingLength = 5

// GetProductReport ranks the products of a range by sales, and by how often they were unavailable.
func (s *Service) GetProductReport(ctx context.Context, caller database.Caller, from, to time.Time) (api.ProductReport, error) {
	dates, err := storetime.NewDateRange(from, to)
	if err != nil {
		return api.ProductReport{}, err
	}
	monthsStart, monthsEnd := findWholeMonths(dates)
	rows, err := s.Database.As(caller).ListRankedProducts(ctx, db.ListRankedProductsParams{
		StoreID: caller.StoreID, FromDate: from, ToDate: to, MonthsStart: monthsStart, MonthsEnd: monthsEnd, RowLimit: rankingLength,
	})
	if err != nil {
		return api.ProductReport{}, fmt.Errorf("rank products: %w", err)
	}

	report := api.ProductReport{TopProducts: []api.ProductFigures{}, UnavailableProducts: []api.ProductFigures{}}
	for _, row := range rows {
		figures := api.ProductFigures{
			ProductID:        row.ProductID,
			Name:             row.Name,
			Category:         row.Category,
			Deleted:          row.Deleted,
			SoldQty:          row.SoldQty,
			SalesMinor:       row.SalesMinor,
			UnavailableCount: row.UnavailableCount,
		}
		if row.IsTopProduct {
			report.TopProducts = append(report.TopProducts, figures)
		} else {
			report.UnavailableProducts = append(report.UnavailableProducts, figures)
		}
	}
	return report, nil
}

// findWholeMonths returns the half-open range of the calendar months inside dates. Without one, both are dates.From.
func findWholeMonths(dates storetime.DateRange) (start, end time.Time) {
	start = getMonthStart(dates.From.AddDate(0, 0, -1)).AddDate(0, 1, 0)
	end = getMonthStart(dates.To.AddDate(0, 0, 1))
	if !start.Before(end) {
		return dates.From, dates.From
	}
	return start, end
}

func getMonthStart(date time.Time) time.Time {
	return date.AddDate(0, 0, 1-date.Day())
}
