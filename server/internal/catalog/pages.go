package catalog

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/paging"
)

const rowsPerPage = 100

// ListRows returns one page of the rows that have an outcome.
func (s *Service) ListRows(ctx context.Context, caller database.Caller, importID uuid.UUID, params api.ListImportRowsParams) (api.ImportRowPage, error) {
	afterIndex, err := paging.DecodeCursor(params.Cursor, int32(-1))
	if err != nil {
		return api.ImportRowPage{}, err
	}
	queries := s.Database.As(caller)
	if _, err := queries.GetImport(ctx, db.GetImportParams{StoreID: caller.StoreID, ID: importID}); err != nil {
		return api.ImportRowPage{}, wrapImportError(err, importID)
	}
	pages, err := queries.ListImportPages(ctx, db.ListImportPagesParams{
		StoreID: caller.StoreID, ImportID: importID, Outcome: string(params.Outcome), AfterIndex: afterIndex, RowLimit: 2,
	})
	if err != nil {
		return api.ImportRowPage{}, wrapImportError(err, importID)
	}
	pages, nextCursor, err := paging.SplitPage(pages, 1, func(page db.ListImportPagesRow) int32 { return page.PageIndex })
	if err != nil {
		return api.ImportRowPage{}, err
	}
	rows, err := decodePages(pages)
	return api.ImportRowPage{Items: rows, NextCursor: nextCursor}, err
}

func saveRows(ctx context.Context, tx *database.Tx, importID uuid.UUID, rows rowsByOutcome) error {
	params := db.InsertImportPagesParams{StoreID: tx.Caller.StoreID, ImportID: importID}
	for outcome, outcomeRows := range rows {
		for pageIndex, page := range slices.Collect(slices.Chunk(outcomeRows, rowsPerPage)) {
			content, err := json.Marshal(page)
			if err != nil {
				return fmt.Errorf("encode import page: %w", err)
			}
			params.Outcomes = append(params.Outcomes, string(outcome))
			params.PageIndexes = append(params.PageIndexes, int32(pageIndex))
			params.Contents = append(params.Contents, content)
		}
	}
	if err := tx.AsCaller().InsertImportPages(ctx, params); err != nil {
		return fmt.Errorf("insert pages of import %s: %w", importID, err)
	}
	return nil
}

// loadRows returns every row that has one of outcomes.
func (s *Service) loadRows(ctx context.Context, caller database.Caller, importID uuid.UUID, outcomes []api.ImportOutcome) (rowsByOutcome, error) {
	rows := rowsByOutcome{}
	for _, outcome := range outcomes {
		pages, err := s.Database.As(caller).ListImportPages(ctx, db.ListImportPagesParams{
			StoreID: caller.StoreID, ImportID: importID, Outcome: string(outcome), AfterIndex: -1, RowLimit: maxRowCount / rowsPerPage,
		})
		if err != nil {
			return nil, wrapImportError(err, importID)
		}
		if rows[outcome], err = decodePages(pages); err != nil {
			return nil, err
		}
	}
	return rows, nil
}

func decodePages(pages []db.ListImportPagesRow) ([]api.ImportRow, error) {
	rows := make([]api.ImportRow, 0, len(pages)*rowsPerPage)
	for _, page := range pages {
		var pageRows []api.ImportRow
		if err := json.Unmarshal(page.Content, &pageRows); err != nil {
			return nil, fmt.Errorf("decode import page %d: %w", page.PageIndex, err)
		}
		rows = append(rows, pageRows...)
	}
	return rows, nil
}
