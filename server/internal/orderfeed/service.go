// Package orderfeed gives the marketplace a resumable feed of order changes.
//
// A trigger queues each change in the transaction that makes it. Changes are numbered only after they have
// committed, under one lock, so a cursor never passes a change that commits late.
package orderfeed

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/paging"
	"pickbay/server/internal/service"
)

const (
	retentionPeriod     = 30 * 24 * time.Hour
	maintenanceInterval = time.Minute
	// publishBatchSize exceeds the largest page, so a queue that is not drained implies hasMore.
	publishBatchSize = 1000
)

// feedCursor identifies the last entry that was read. A restored database reuses sequence numbers, with a later PublishedAt.
type feedCursor struct {
	SequenceNumber int64
	PublishedAt    time.Time
}

// Service numbers, lists and expires order changes.
type Service struct {
	service.Dependencies
}

// NewService returns the feed service, and registers its periodic job.
func NewService(dependencies service.Dependencies) *Service {
	s := &Service{Dependencies: dependencies}
	s.Tasks.RegisterPeriodicJob("maintain order feed", maintenanceInterval, s.maintainFeed)
	return s
}

// ListChanges returns the changes after the cursor, or from the oldest retained change without one.
func (s *Service) ListChanges(ctx context.Context, params api.ListOrderFeedParams) (api.OrderFeedPage, error) {
	return writeFeed(ctx, s, func(tx *database.Tx) (api.OrderFeedPage, error) {
		if _, err := publishChanges(ctx, tx); err != nil {
			return api.OrderFeedPage{}, err
		}
		return readPage(ctx, tx.AsSystem(), params)
	})
}

func readPage(ctx context.Context, queries *db.Queries, params api.ListOrderFeedParams) (api.OrderFeedPage, error) {
	bounds, err := queries.GetOrderFeedBounds(ctx)
	if err != nil {
		return api.OrderFeedPage{}, fmt.Errorf("read bounds of order feed: %w", err)
	}
	cursor, err := paging.DecodeCursor(params.Cursor, feedCursor{SequenceNumber: bounds.FirstNumber - 1})
	if err != nil {
		return api.OrderFeedPage{}, err
	}
	if cursor.SequenceNumber != bounds.FirstNumber-1 {
		if err := checkCursorEntry(ctx, queries, cursor); err != nil {
			return api.OrderFeedPage{}, err
		}
	}
	rows, err := queries.ListOrderFeed(ctx, db.ListOrderFeedParams{
		AfterNumber: cursor.SequenceNumber, RowLimit: paging.GetLimit(params.Limit, paging.DefaultLimit),
	})
	if err != nil {
		return api.OrderFeedPage{}, fmt.Errorf("list order feed: %w", err)
	}

	entries := make([]api.OrderFeedEntry, len(rows))
	for index, row := range rows {
		entries[index] = presentEntry(row)
		cursor = feedCursor{SequenceNumber: row.SequenceNumber, PublishedAt: row.PublishedAt}
	}
	nextCursor, err := paging.EncodeCursor(cursor)
	return api.OrderFeedPage{Items: entries, NextCursor: nextCursor, HasMore: cursor.SequenceNumber < bounds.LastNumber}, err
}

// checkCursorEntry refuses a cursor whose entry has expired, or was lost when the database was restored.
func checkCursorEntry(ctx context.Context, queries *db.Queries, cursor feedCursor) error {
	hasEntry, err := queries.HasOrderFeedEntry(ctx, db.HasOrderFeedEntryParams(cursor))
	if err != nil {
		return fmt.Errorf("find order feed entry %d: %w", cursor.SequenceNumber, err)
	}
	if !hasEntry {
		return apperror.NewConflict("cursor_expired",
			"cursor is outside the retained changes; read the open orders again and restart without a cursor")
	}
	return nil
}

// maintainFeed drains the queue, so that it stays short while nobody reads, and deletes expired changes.
func (s *Service) maintainFeed(ctx context.Context) error {
	for isDrained := false; !isDrained; {
		var err error
		isDrained, err = writeFeed(ctx, s, func(tx *database.Tx) (bool, error) {
			if err := tx.AsSystem().DeleteExpiredOrderChanges(ctx, tx.Now.Add(-retentionPeriod)); err != nil {
				return false, fmt.Errorf("delete expired order changes: %w", err)
			}
			rowCount, err := publishChanges(ctx, tx)
			return rowCount < publishBatchSize, err
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// writeFeed runs write in a transaction that holds the feed's lock. Order writes never take that lock.
func writeFeed[T any](ctx context.Context, s *Service, write func(tx *database.Tx) (T, error)) (T, error) {
	return database.Write(ctx, s.Database, database.NewSystemCaller(uuid.Nil), func(tx *database.Tx) (result T, err error) {
		if err := tx.AsSystem().LockOrderFeed(ctx); err != nil {
			return result, fmt.Errorf("lock order feed: %w", err)
		}
		return write(tx)
	})
}

func publishChanges(ctx context.Context, tx *database.Tx) (rowCount int64, err error) {
	rowCount, err = tx.AsSystem().PublishOrderChanges(ctx, db.PublishOrderChangesParams{RowLimit: publishBatchSize, Now: tx.Now})
	if err != nil {
		return 0, fmt.Errorf("publish order changes: %w", err)
	}
	return rowCount, nil
}

func presentEntry(row db.OrderFeed) api.OrderFeedEntry {
	return api.OrderFeedEntry{
		SequenceNumber:   row.SequenceNumber,
		StoreID:          row.StoreID,
		OrderID:          row.OrderID,
		Number:           strconv.FormatInt(row.Number, 10),
		Revision:         row.Revision,
		Status:           api.OrderStatus(row.Status),
		TotalMinor:       row.TotalMinor,
		ReadyBy:          row.ReadyBy,
		CancelReasonCode: (*api.CancelReasonCode)(row.CancelReasonCode),
	}
}
