package store

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/db"
	"pickbay/server/internal/paging"
)

const listBatchSize = 250

// ListAcceptingStores returns one page of the stores that take orders now.
// It filters through Schedule rather than in SQL, so the list and order placement share one rule.
func (s *Service) ListAcceptingStores(ctx context.Context, params api.ListMarketplaceStoresParams) (api.StorePage, error) {
	afterID, err := paging.DecodeCursor(params.Cursor, uuid.Nil)
	if err != nil {
		return api.StorePage{}, err
	}
	limit := paging.GetLimit(params.Limit, paging.DefaultLimit)
	stores, err := s.findAcceptingStores(ctx, afterID, int(limit)+1)
	if err != nil {
		return api.StorePage{}, err
	}
	items, nextCursor, err := paging.SplitPage(stores, limit, func(store api.Store) uuid.UUID { return store.ID })
	return api.StorePage{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) findAcceptingStores(ctx context.Context, afterID uuid.UUID, maxCount int) ([]api.Store, error) {
	now := s.Clock.Now()
	stores := []api.Store{}
	for {
		rows, err := s.Database.AsSystem().ListStoresAfter(ctx, db.ListStoresAfterParams{AfterID: afterID, RowLimit: listBatchSize})
		if err != nil {
			return nil, fmt.Errorf("list stores after %s: %w", afterID, err)
		}
		for _, row := range rows {
			schedule, err := NewSchedule(row)
			if err != nil {
				return nil, err
			}
			if schedule.IsAcceptingOrders(now) {
				stores = append(stores, schedule.presentStore(now))
			}
			if len(stores) == maxCount {
				return stores, nil
			}
		}
		if len(rows) < listBatchSize {
			return stores, nil
		}
		afterID = rows[len(rows)-1].ID
	}
}
