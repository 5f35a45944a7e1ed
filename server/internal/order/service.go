// Package order implements an order's life cycle, from placement to completion.
package order

import (
	"pickbay/server/internal/service"
	"pickbay/server/internal/task"
)

// Service manages orders.
type Service struct {
	service.Dependencies
}

// NewService returns the order service, and registers its background work.
func NewService(dependencies service.Dependencies) *Service {
	s := &Service{Dependencies: dependencies}
	task.RegisterHandler(s.Tasks, expiryTaskType, s.cancelIfExpired)
	s.Tasks.RegisterPeriodicJob("cancel expired orders", expiryCheckInterval, s.cancelExpiredOrders)
	return s
}
