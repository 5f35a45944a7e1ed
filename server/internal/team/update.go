package team

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/auth"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// UpdateMember edits, deactivates or reactivates a member. A picker's account follows the change.
func (s *Service) UpdateMember(ctx context.Context, caller database.Caller, memberID uuid.UUID, update api.TeamMemberUpdate) (api.TeamMember, error) {
	if update.Phone != nil {
		if err := validatePhone(*update.Phone); err != nil {
			return api.TeamMember{}, err
		}
	}
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.TeamMember, error) {
		member, err := loadMember(ctx, tx.AsCaller(), caller.StoreID, memberID)
		if err != nil {
			return api.TeamMember{}, err
		}
		if update.Active != nil && !*update.Active {
			if err := checkNoOpenOrders(ctx, tx, member); err != nil {
				return api.TeamMember{}, err
			}
		}
		err = tx.AsCaller().UpdateTeamMember(ctx, db.UpdateTeamMemberParams{
			ID:     memberID,
			Name:   trimOptional(update.Name),
			Phone:  trimOptional(update.Phone),
			Active: update.Active,
		})
		if err != nil {
			return api.TeamMember{}, fmt.Errorf("update team member %s: %w", memberID, err)
		}
		if err := s.updateAccount(ctx, tx, member, update); err != nil {
			return api.TeamMember{}, err
		}
		tx.Publish(live.Event{Type: api.StreamEventTypeTeamChanged})
		return loadMember(ctx, tx.AsCaller(), caller.StoreID, memberID)
	})
}

// RemoveMember takes a member off the team for good, and frees a picker's email address.
func (s *Service) RemoveMember(ctx context.Context, caller database.Caller, memberID uuid.UUID) error {
	_, err := database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (any, error) {
		member, err := loadMember(ctx, tx.AsCaller(), caller.StoreID, memberID)
		if err != nil {
			return nil, err
		}
		if err := checkNoOpenOrders(ctx, tx, member); err != nil {
			return nil, err
		}
		if err := tx.AsCaller().RemoveTeamMember(ctx, db.RemoveTeamMemberParams{ID: memberID, RemovedAt: &tx.Now}); err != nil {
			return nil, fmt.Errorf("remove team member %s: %w", memberID, err)
		}
		tx.Publish(live.Event{Type: api.StreamEventTypeTeamChanged})
		if member.AccountID == nil {
			return nil, nil
		}
		return nil, s.auth.ReleaseEmail(ctx, tx, *member.AccountID)
	})
	return err
}

// ResendInvite revokes a picker's invite and mails a new one.
func (s *Service) ResendInvite(ctx context.Context, caller database.Caller, memberID uuid.UUID) error {
	_, err := database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (any, error) {
		member, err := loadMember(ctx, tx.AsCaller(), caller.StoreID, memberID)
		if err != nil {
			return nil, err
		}
		if member.AccountID == nil {
			return nil, apperror.NewConflict("not_invited", "a driver has no account")
		}
		return nil, s.auth.SendInvite(ctx, tx, *member.AccountID)
	})
	return err
}

// updateAccount applies update to the member's account. previous is the member before the update.
func (s *Service) updateAccount(ctx context.Context, tx *database.Tx, previous api.TeamMember, update api.TeamMemberUpdate) error {
	if previous.AccountID == nil {
		if update.Email != nil {
			return errDriverEmail
		}
		return nil
	}
	if err := tx.AsSystem().CopyMemberNameToAccount(ctx, previous.ID); err != nil {
		return fmt.Errorf("rename account of team member %s: %w", previous.ID, err)
	}
	switch {
	case update.Email != nil && auth.NormalizeEmail(*update.Email) != *previous.Email:
		return s.auth.ChangeEmail(ctx, tx, *previous.AccountID, *update.Email, "email")
	case update.Active != nil && *update.Active != previous.Active:
		_, err := s.auth.SyncAccountStatus(ctx, tx, *previous.AccountID)
		return err
	default:
		return nil
	}
}

func checkNoOpenOrders(ctx context.Context, tx *database.Tx, member api.TeamMember) error {
	orders, err := listOpenOrders(ctx, tx.AsCaller(), member)
	if err != nil || len(orders) == 0 {
		return err
	}
	numbers := make([]string, len(orders))
	for index, order := range orders {
		numbers[index] = order.Number
	}
	conflict := apperror.NewConflict("member_has_orders", "orders %s must be reassigned first", strings.Join(numbers, ", "))
	conflict.Params = api.MessageParams{"orderNumbers": numbers}
	return conflict
}

func trimOptional(text *string) *string {
	if text == nil {
		return nil
	}
	return new(strings.TrimSpace(*text))
}
