// Package store manages stores, their opening hours and their status.
package store

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/auth"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/money"
	"pickbay/server/internal/service"
	"pickbay/server/internal/storetime"
	"pickbay/server/internal/task"
)

// Service manages stores.
type Service struct {
	service.Dependencies
	auth *auth.Service
}

// NewService returns the store service, and registers its background work.
func NewService(dependencies service.Dependencies, authService *auth.Service) *Service {
	s := &Service{Dependencies: dependencies, auth: authService}
	task.RegisterHandler(s.Tasks, resumeTaskType, s.resumeIfDue)
	s.Tasks.RegisterPeriodicJob("resume stores", resumeCheckInterval, s.resumeDueStores)
	return s
}

// CreateStore creates a store without hours, and invites its retailer.
func (s *Service) CreateStore(ctx context.Context, caller database.Caller, request api.NewStore) (api.Store, error) {
	if _, err := storetime.LoadLocation(request.Timezone); err != nil {
		return api.Store{}, apperror.NewInvalidField("timezone", "invalid", "timezone %q is not an IANA name", request.Timezone)
	}
	currencyCode := strings.ToUpper(request.Currency)
	if !money.IsKnownCurrency(currencyCode) {
		return api.Store{}, apperror.NewInvalidField("currency", "invalid", "currency %q is not an ISO 4217 code", request.Currency)
	}

	return database.Write(ctx, s.Database, caller, func(tx *database.Tx) (api.Store, error) {
		store, err := tx.AsSystem().InsertStore(ctx, db.InsertStoreParams{
			ID:             database.NewID(),
			Name:           strings.TrimSpace(request.Name),
			Timezone:       request.Timezone,
			Currency:       currencyCode,
			FeeBasisPoints: request.FeeBasisPoints,
			CreatedAt:      tx.Now,
		})
		if database.ViolatesConstraint(err, "stores_timezone") {
			return api.Store{}, apperror.NewInvalidField("timezone", "invalid", "timezone %q must be a current IANA name such as Europe/Berlin", request.Timezone)
		}
		if err != nil {
			return api.Store{}, fmt.Errorf("insert store: %w", err)
		}
		_, err = s.auth.InviteAccount(ctx, tx, auth.Invitee{
			StoreID:    store.ID,
			Role:       api.AccountRoleRetailer,
			Name:       request.RetailerName,
			Email:      request.RetailerEmail,
			EmailField: "retailerEmail",
		})
		if err != nil {
			return api.Store{}, err
		}
		return PresentStore(store, tx.Now)
	})
}

// GetStore returns the caller's store with its current status.
func (s *Service) GetStore(ctx context.Context, caller database.Caller) (api.Store, error) {
	store, err := LoadStore(ctx, s.Database.As(caller), caller.StoreID)
	if err != nil {
		return api.Store{}, err
	}
	return PresentStore(store, s.Clock.Now())
}

// LoadStore reads a store's row.
func LoadStore(ctx context.Context, queries *db.Queries, storeID uuid.UUID) (db.Store, error) {
	store, err := queries.GetStore(ctx, storeID)
	if database.IsNoRows(err) {
		return db.Store{}, apperror.NewNotFound("store", storeID)
	}
	if err != nil {
		return db.Store{}, fmt.Errorf("read store %s: %w", storeID, err)
	}
	return store, nil
}

// PresentStore returns store as it is at now: a pause or busy mode that has ended reads as off.
func PresentStore(store db.Store, now time.Time) (api.Store, error) {
	schedule, err := NewSchedule(store)
	if err != nil {
		return api.Store{}, err
	}
	return schedule.presentStore(now), nil
}

func (s Schedule) presentStore(now time.Time) api.Store {
	store := s.store
	result := api.Store{
		ID:                 store.ID,
		Name:               store.Name,
		Timezone:           store.Timezone,
		Currency:           money.GetCurrency(store.Currency),
		FeeBasisPoints:     store.FeeBasisPoints,
		Status:             s.GetStatus(now),
		AcceptingOrders:    s.IsAcceptingOrders(now),
		StatusChangesAt:    s.FindNextStatusChange(now),
		ClosedToday:        s.isClosedToday(now),
		PreparationMinutes: store.PreparationMinutes,
		EstimatedMinutes:   GetEstimatedMinutes(store, now),
	}
	if s.isPaused(now) {
		result.Paused, result.PausedUntil = true, store.PausedUntil
	}
	if busyMinutes := getBusyMinutes(store, now); busyMinutes > 0 {
		result.BusyMode, result.BusyExtraMinutes, result.BusyUntil = true, busyMinutes, store.BusyUntil
	}
	result.LocalTimes = api.StoreLocalTimes{
		Today:           types.Date{Time: storetime.GetDate(now, s.location)},
		StatusChangesAt: s.formatLocalTime(result.StatusChangesAt),
		PausedUntil:     s.formatLocalTime(result.PausedUntil),
		BusyUntil:       s.formatLocalTime(result.BusyUntil),
	}
	return result
}

func (s Schedule) formatLocalTime(instant *time.Time) *string {
	if instant == nil {
		return nil
	}
	return new(instant.In(s.location).Format(localDateTimeLayout))
}
