package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

const (
	progressLifetime = time.Minute
	redisTimeout     = time.Second
)

// progressReporter passes a confirmation's progress to Redis, where other instances can read it before the commit.
type progressReporter chan int

// reportPercent drops the value while Redis is slow, because the caller holds the store's lock.
func (r progressReporter) reportPercent(percent int) {
	select {
	case r <- percent:
	default:
	}
}

// Close stops the reporter.
func (r progressReporter) Close() {
	close(r)
}

func (s *Service) startProgressReporter(ctx context.Context, storeID, importID uuid.UUID) progressReporter {
	reporter := make(progressReporter, 1)
	go func() {
		for percent := range reporter {
			redisCtx, cancel := context.WithTimeout(ctx, redisTimeout)
			s.Redis.Set(redisCtx, s.getProgressKey(storeID, importID), percent, progressLifetime) // A lost value only delays the display.
			cancel()
		}
	}()
	return reporter
}

// GetProgress returns 100 for a confirmed import, and 0 if none is running or Redis is unreachable.
func (s *Service) GetProgress(ctx context.Context, caller database.Caller, importID uuid.UUID) (api.ImportProgress, error) {
	stored, err := s.Database.As(caller).GetImport(ctx, db.GetImportParams{StoreID: caller.StoreID, ID: importID})
	if err != nil {
		return api.ImportProgress{}, wrapImportError(err, importID)
	}
	if stored.Result != nil {
		return api.ImportProgress{Percent: 100}, nil
	}
	redisCtx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	percent, _ := s.Redis.Get(redisCtx, s.getProgressKey(caller.StoreID, importID)).Int()
	return api.ImportProgress{Percent: percent}, nil
}

func (s *Service) getProgressKey(storeID, importID uuid.UUID) string {
	return fmt.Sprintf("%s:import-progress:%s:%s", s.Config.RedisNamespace, storeID, importID)
}
