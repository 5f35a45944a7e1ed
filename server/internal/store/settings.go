package store

import (
	"context"
	"fmt"
	"slices"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
	"pickbay/server/internal/storetime"
)

var busyMinuteChoices = []int32{10, 20, 30}

// settingsEditor applies an update to a copy of the store's row, and collects every field error.
type settingsEditor struct {
	store       db.Store
	now         time.Time
	location    *time.Location
	fieldErrors []api.FieldError
}

// UpdateStore saves every field of update, or none if any is invalid.
func (s *Service) UpdateStore(ctx context.Context, caller database.Caller, update api.StoreUpdate) (api.Store, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.Store, error) {
		store, err := s.applyUpdate(ctx, tx, update)
		if err != nil {
			return api.Store{}, err
		}
		return PresentStore(store, tx.Now)
	})
}

func (s *Service) applyUpdate(ctx context.Context, tx *database.Tx, update api.StoreUpdate) (db.Store, error) {
	location, err := storetime.LoadLocation(tx.Store.Timezone)
	if err != nil {
		return db.Store{}, err
	}
	e := &settingsEditor{store: tx.Store, now: tx.Now, location: location}
	e.setPause(update)
	e.setBusyMode(update)
	e.setClosedToday(update.ClosedToday)
	if update.PreparationMinutes != nil {
		e.store.PreparationMinutes = *update.PreparationMinutes
	}
	if err := e.setWeeklyHours(update.Hours); err != nil {
		return db.Store{}, err
	}
	if err := e.setSpecialDates(update.SpecialDates); err != nil {
		return db.Store{}, err
	}
	if len(e.fieldErrors) > 0 {
		return db.Store{}, apperror.NewInvalid(e.fieldErrors...)
	}

	s.scheduleResume(tx, e.store.PausedUntil)
	s.scheduleResume(tx, e.store.BusyUntil)
	return e.store, saveSettings(ctx, tx, e.store)
}

func saveSettings(ctx context.Context, tx *database.Tx, store db.Store) error {
	err := tx.AsCaller().UpdateStoreSettings(ctx, db.UpdateStoreSettingsParams{
		ID:                 store.ID,
		PreparationMinutes: store.PreparationMinutes,
		WeeklyHours:        store.WeeklyHours,
		SpecialDates:       store.SpecialDates,
		Paused:             store.Paused,
		PausedUntil:        store.PausedUntil,
		BusyExtraMinutes:   store.BusyExtraMinutes,
		BusyUntil:          store.BusyUntil,
		ClosedTodayDate:    store.ClosedTodayDate,
	})
	if err != nil {
		return fmt.Errorf("update settings of store %s: %w", store.ID, err)
	}
	tx.Publish(live.Event{Type: api.StreamEventTypeStoreChanged})
	return nil
}

func (e *settingsEditor) setPause(update api.StoreUpdate) {
	end := endRequest{instant: update.PausedUntil, local: update.PausedUntilLocal, minutes: update.PausedForMinutes}
	switch {
	case update.Paused == nil:
		if end.countFields() > 0 {
			e.addError("paused", "required", nil, "paused is required with a resume time")
		}
	case *update.Paused:
		e.store.Paused, e.store.PausedUntil = true, e.resolveEnd("pausedUntil", end)
	default:
		e.store.Paused, e.store.PausedUntil = false, nil
	}
}

func (e *settingsEditor) setBusyMode(update api.StoreUpdate) {
	end := endRequest{instant: update.BusyUntil, local: update.BusyUntilLocal, minutes: update.BusyForMinutes}
	switch {
	case update.BusyMode == nil:
		if end.countFields() > 0 || update.BusyExtraMinutes != nil {
			e.addError("busyMode", "required", nil, "busyMode is required with busyExtraMinutes or an end time")
		}
	case !*update.BusyMode:
		e.store.BusyExtraMinutes, e.store.BusyUntil = 0, nil
	case update.BusyExtraMinutes == nil || !slices.Contains(busyMinuteChoices, *update.BusyExtraMinutes):
		e.addError("busyExtraMinutes", "invalid", nil, "busyExtraMinutes must be one of %v when busyMode is true", busyMinuteChoices)
	default:
		e.store.BusyExtraMinutes, e.store.BusyUntil = *update.BusyExtraMinutes, e.resolveEnd("busyUntil", end)
	}
}

func (e *settingsEditor) setClosedToday(closedToday *bool) {
	switch {
	case closedToday == nil:
	case *closedToday:
		e.store.ClosedTodayDate = new(storetime.GetDate(e.now, e.location))
	default:
		e.store.ClosedTodayDate = nil
	}
}

func (e *settingsEditor) addError(field, code string, params api.MessageParams, format string, arguments ...any) {
	fieldError := apperror.NewFieldError(field, code, format, arguments...)
	fieldError.Params = params
	e.fieldErrors = append(e.fieldErrors, fieldError)
}
