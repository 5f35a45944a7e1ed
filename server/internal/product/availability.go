package product

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/storetime"
)

const availabilityCheckInterval = 5 * time.Second

// SetAvailability switches products together. Switching on skips those without stock.
func (s *Service) SetAvailability(ctx context.Context, caller database.Caller, request api.AvailabilityRequest) (api.AvailabilityResult, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.AvailabilityResult, error) {
		params := db.SetProductsEnabledParams{
			StoreID:    tx.Store.ID,
			ProductIds: request.ProductIds,
			Enabled:    request.Availability == api.AvailabilityAvailable,
			Revision:   tx.Store.Revision,
			Now:        tx.Now,
		}
		if request.Availability == api.AvailabilityUnavailableUntilTomorrow {
			location, err := storetime.LoadLocation(tx.Store.Timezone)
			if err != nil {
				return api.AvailabilityResult{}, err
			}
			_, nextDayStart := storetime.GetDayBounds(tx.Now, location)
			params.DisabledUntil = &nextDayStart
		}
		switchedCount, err := tx.AsCaller().SetProductsEnabled(ctx, params)
		if err != nil {
			return api.AvailabilityResult{}, fmt.Errorf("switch products: %w", err)
		}
		publishChange(tx)
		return api.AvailabilityResult{SwitchedCount: switchedCount}, nil
	})
}

// endTimedUnavailability switches on each product whose disabled_until has passed, if it has stock.
func (s *Service) endTimedUnavailability(ctx context.Context) error {
	storeIDs, err := s.Database.AsSystem().ListStoresWithDueProducts(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list stores with due products: %w", err)
	}
	var errs []error
	for _, storeID := range storeIDs {
		errs = append(errs, s.enableDueProducts(ctx, storeID))
	}
	return errors.Join(errs...)
}

func (s *Service) enableDueProducts(ctx context.Context, storeID uuid.UUID) error {
	_, err := database.WriteStore(ctx, s.Database, database.NewSystemCaller(storeID), func(tx *database.Tx) (struct{}, error) {
		publishChange(tx)
		return struct{}{}, tx.AsSystem().EnableDueProducts(ctx, db.EnableDueProductsParams{
			StoreID: storeID, Revision: tx.Store.Revision, Now: tx.Now,
		})
	})
	if err != nil {
		return fmt.Errorf("enable due products of store %s: %w", storeID, err)
	}
	return nil
}
