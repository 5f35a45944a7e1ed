// Package catalog imports a store's products from CSV and .xlsx files, and exports them as CSV.
//
// A file passes through four steps: readTable finds its cells, interpretTable finds its products,
// planImport compares those with the store's, and ConfirmImport writes the stored plan.
package catalog

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"

	"pickbay/server/internal/service"
)

const (
	importLifetime      = 24 * time.Hour
	expiryCheckInterval = time.Hour
	// maxConcurrentPreviews bounds an instance's memory: a preview holds its whole file several times over.
	maxConcurrentPreviews = 2
)

// Service imports and exports products.
type Service struct {
	service.Dependencies
	previewSemaphore *semaphore.Weighted
}

// NewService returns the catalog service, and registers its background work.
func NewService(dependencies service.Dependencies) *Service {
	s := &Service{Dependencies: dependencies, previewSemaphore: semaphore.NewWeighted(maxConcurrentPreviews)}
	s.Tasks.RegisterPeriodicJob("delete expired imports", expiryCheckInterval, s.deleteExpiredImports)
	return s
}

func (s *Service) deleteExpiredImports(ctx context.Context) error {
	return s.Database.AsSystem().DeleteExpiredImports(ctx, s.Clock.Now().Add(-importLifetime))
}
