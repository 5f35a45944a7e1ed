// Package auth manages accounts, passwords and sessions.
package auth

import (
	"context"
	"errors"
	"sync"
	"time"

	"pickbay/server/internal/service"
)

const cleanupInterval = 10 * time.Minute

// Service manages accounts, passwords and sessions.
type Service struct {
	service.Dependencies
	sessionLoader *sessionLoader
	// getDummyHash supplies the hash that is compared when an account has none, so that timing reveals no address.
	getDummyHash func() (string, error)
}

// NewService returns the auth service.
func NewService(dependencies service.Dependencies) *Service {
	s := &Service{Dependencies: dependencies}
	s.sessionLoader = newSessionLoader(s.Database.AsSystem().ListSessionCallers)
	s.getDummyHash = sync.OnceValues(func() (string, error) { return s.HashPassword("dummy") })
	s.Outbox.RegisterKind(linkMailKind, s.composeLinkMail)
	s.Tasks.RegisterPeriodicJob("delete expired sessions, links and attempts", cleanupInterval, s.deleteExpiredRows)
	return s
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	queries, now := s.Database.AsSystem(), s.Clock.Now()
	return errors.Join(
		queries.DeleteExpiredSessions(ctx, now),
		queries.DeleteExpiredAccountLinks(ctx, now),
		queries.DeleteExpiredAuthAttempts(ctx, now.Add(-attemptWindow)),
	)
}
