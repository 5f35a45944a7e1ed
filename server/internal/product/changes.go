package product

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/paging"
	"pickbay/server/internal/store"
)

// changeKey orders changes. Revisions commit in order, so a product that changes between two pages moves to a later page.
type changeKey struct {
	Revision int64
	ID       uuid.UUID
}

// ListChanges returns one page of the products that were added, changed or deleted after params.SinceRevision.
func (s *Service) ListChanges(ctx context.Context, caller database.Caller, params api.ListProductChangesParams) (api.ProductChangePage, error) {
	firstKey := changeKey{}
	if params.SinceRevision != nil {
		firstKey = changeKey{Revision: *params.SinceRevision, ID: uuid.Max}
	}
	afterKey, err := paging.DecodeCursor(params.Cursor, firstKey)
	if err != nil {
		return api.ProductChangePage{}, err
	}
	queries := s.Database.As(caller)
	storeRow, err := store.LoadStore(ctx, queries, caller.StoreID)
	if err != nil {
		return api.ProductChangePage{}, err
	}
	if afterKey.Revision > storeRow.Revision {
		return api.ProductChangePage{}, apperror.NewConflict("revision_unknown",
			"revision %d is ahead of the store's revision %d", afterKey.Revision, storeRow.Revision)
	}

	limit := paging.GetLimit(params.Limit, defaultPageSize)
	rows, err := queries.ListProductChanges(ctx, db.ListProductChangesParams{
		StoreID: caller.StoreID, AfterRevision: afterKey.Revision, AfterID: afterKey.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.ProductChangePage{}, fmt.Errorf("list product changes: %w", err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, limit, func(row db.Product) changeKey {
		return changeKey{Revision: row.Revision, ID: row.ID}
	})
	page := api.ProductChangePage{Items: []api.Product{}, DeletedIds: []uuid.UUID{}, Revision: afterKey.Revision, NextCursor: nextCursor}
	for _, row := range rows {
		page.Revision = row.Revision
		if row.DeletedAt != nil {
			page.DeletedIds = append(page.DeletedIds, row.ID)
		} else {
			page.Items = append(page.Items, presentProduct(row, storeRow.Currency))
		}
	}
	return page, err
}
