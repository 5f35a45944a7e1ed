package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"pickbay/server/internal/database"
	"pickbay/server/internal/task"
)

// The status never depends on a resume having run. A resume clears the ended setting and tells the store's devices.
const (
	resumeTaskType      = "store:resume"
	resumeCheckInterval = 5 * time.Second
)

// errNotDue rolls back the transaction of a resume that found nothing to do.
var errNotDue = errors.New("store has no pause or busy mode past its end")

// resumeDueStores clears every pause and busy mode whose end has passed. It does not depend on Redis.
func (s *Service) resumeDueStores(ctx context.Context) error {
	storeIDs, err := s.Database.AsSystem().ListStoresDueToResume(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list stores due to resume: %w", err)
	}
	var errs []error
	for _, storeID := range storeIDs {
		errs = append(errs, s.resumeIfDue(ctx, storeID))
	}
	return errors.Join(errs...)
}

func (s *Service) scheduleResume(tx *database.Tx, end *time.Time) {
	if end == nil {
		return
	}
	tx.AfterCommit(func() {
		s.Tasks.Schedule(task.Task{
			Type:    resumeTaskType,
			ID:      fmt.Sprintf("%s:%d", tx.Store.ID, end.UnixMilli()),
			Payload: tx.Store.ID,
			RunAt:   *end,
		})
	})
}

func (s *Service) resumeIfDue(ctx context.Context, storeID uuid.UUID) error {
	_, err := database.WriteStore(ctx, s.Database, database.NewSystemCaller(storeID), func(tx *database.Tx) (struct{}, error) {
		store := tx.Store
		hasPauseEnded, hasBusyModeEnded := !isBeforeEnd(tx.Now, store.PausedUntil), !isBeforeEnd(tx.Now, store.BusyUntil)
		if !hasPauseEnded && !hasBusyModeEnded {
			return struct{}{}, errNotDue
		}
		if hasPauseEnded {
			store.Paused, store.PausedUntil = false, nil
		}
		if hasBusyModeEnded {
			store.BusyExtraMinutes, store.BusyUntil = 0, nil
		}
		return struct{}{}, saveSettings(ctx, tx, store)
	})
	if errors.Is(err, errNotDue) {
		return nil
	}
	return err
}
