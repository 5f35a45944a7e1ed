// Package team manages a store's pickers and drivers.
package team

import (
	"context"
	"fmt"

	"pickbay/server/api"
	"pickbay/server/internal/auth"
	"pickbay/server/internal/database"
	"pickbay/server/internal/service"
)

// Service manages team members.
type Service struct {
	service.Dependencies
	auth *auth.Service
}

// NewService returns the team service.
func NewService(dependencies service.Dependencies, authService *auth.Service) *Service {
	return &Service{Dependencies: dependencies, auth: authService}
}

// ListMembers returns every member of the caller's store, by name.
func (s *Service) ListMembers(ctx context.Context, caller database.Caller) (api.TeamMemberPage, error) {
	rows, err := s.Database.As(caller).ListTeamMembers(ctx, caller.StoreID)
	if err != nil {
		return api.TeamMemberPage{}, fmt.Errorf("list team members: %w", err)
	}
	page := api.TeamMemberPage{Items: make([]api.TeamMember, len(rows))}
	for index, row := range rows {
		page.Items[index] = api.TeamMember{
			ID:             row.TeamMember.ID,
			StoreID:        row.TeamMember.StoreID,
			Role:           row.TeamMember.Role,
			Name:           row.TeamMember.Name,
			Phone:          row.TeamMember.Phone,
			AccountID:      row.TeamMember.AccountID,
			Active:         row.TeamMember.Active,
			Email:          row.Email,
			OpenOrderCount: row.OpenOrderCount,
		}
	}
	return page, nil
}
