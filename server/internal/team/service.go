// Package team manages a store's pickers and drivers.
package team

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/auth"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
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
	members, err := listMembers(ctx, s.Database.As(caller), db.ListTeamMembersParams{StoreID: caller.StoreID})
	return api.TeamMemberPage{Items: members}, err
}

// ListMemberOrders returns the orders that block the member's deactivation and removal.
func (s *Service) ListMemberOrders(ctx context.Context, caller database.Caller, memberID uuid.UUID) (api.MemberOrderPage, error) {
	queries := s.Database.As(caller)
	member, err := loadMember(ctx, queries, caller.StoreID, memberID)
	if err != nil {
		return api.MemberOrderPage{}, err
	}
	orders, err := listOpenOrders(ctx, queries, member)
	return api.MemberOrderPage{Items: orders}, err
}

func loadMember(ctx context.Context, queries *db.Queries, storeID, memberID uuid.UUID) (api.TeamMember, error) {
	members, err := listMembers(ctx, queries, db.ListTeamMembersParams{StoreID: storeID, MemberID: &memberID})
	if err != nil {
		return api.TeamMember{}, err
	}
	if len(members) == 0 {
		return api.TeamMember{}, apperror.NewNotFound("team member", memberID)
	}
	return members[0], nil
}

func listMembers(ctx context.Context, queries *db.Queries, filter db.ListTeamMembersParams) ([]api.TeamMember, error) {
	rows, err := queries.ListTeamMembers(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list team members: %w", err)
	}
	members := make([]api.TeamMember, len(rows))
	for index, row := range rows {
		members[index] = api.TeamMember{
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
		if row.TeamMember.AccountID != nil {
			members[index].AccountStatus = new(api.AccountStatus(row.AccountStatus))
		}
	}
	return members, nil
}

func listOpenOrders(ctx context.Context, queries *db.Queries, member api.TeamMember) ([]api.MemberOrder, error) {
	rows, err := queries.ListTeamMemberOrders(ctx, db.ListTeamMemberOrdersParams{StoreID: member.StoreID, MemberID: member.ID})
	if err != nil {
		return nil, fmt.Errorf("list orders of team member %s: %w", member.ID, err)
	}
	orders := make([]api.MemberOrder, len(rows))
	for index, row := range rows {
		orders[index] = api.MemberOrder{
			ID:                row.ID,
			Number:            strconv.FormatInt(row.Number, 10),
			CustomerFirstName: row.CustomerFirstName,
			Status:            row.Status,
		}
	}
	return orders, nil
}
