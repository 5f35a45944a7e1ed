package database

import (
	"context"
	"fmt"
	"time"

	"pickbay/server/internal/db"
)

const (
	// IdempotencyCleanupInterval is the time between two calls of DeleteExpiredIdempotencyKeys.
	IdempotencyCleanupInterval = 10 * time.Minute

	idempotencyKeyLifetime = 7 * 24 * time.Hour
	cleanupBatchSize       = 5000
)

// DeleteExpiredIdempotencyKeys deletes in batches, so that no transaction runs long.
func (d *Database) DeleteExpiredIdempotencyKeys(ctx context.Context) error {
	params := db.DeleteIdempotencyKeysParams{CreatedBefore: d.clock.Now().Add(-idempotencyKeyLifetime), RowLimit: cleanupBatchSize}
	for {
		rowCount, err := d.AsSystem().DeleteIdempotencyKeys(ctx, params)
		if err != nil {
			return fmt.Errorf("delete expired idempotency keys: %w", err)
		}
		if rowCount < cleanupBatchSize {
			return nil
		}
	}
}
