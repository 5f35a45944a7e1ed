// Package auth manages accounts, passwords and sessions.
package auth

import (
	"sync"

	"pickbay/server/internal/service"
)

// Service manages accounts, passwords and sessions.
type Service struct {
	service.Dependencies
	// getDummyHash supplies the hash that is compared when an account has none, so that timing reveals no address.
	getDummyHash func() (string, error)
}

// NewService returns the auth service.
func NewService(dependencies service.Dependencies) *Service {
	s := &Service{Dependencies: dependencies}
	s.getDummyHash = sync.OnceValues(func() (string, error) { return s.HashPassword("dummy") })
	return s
}
