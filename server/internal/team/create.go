package team

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/auth"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// maxMemberCount bounds GET /team, which has one page.
const maxMemberCount = 500

var errDriverEmail = apperror.NewInvalidField("email", "driver_has_no_email", "a driver has no account, and so no email")

// phonePattern admits the Unicode spaces, dashes and direction marks of a number that was pasted from Contacts.
var phonePattern = regexp.MustCompile(`^[\pZ\p{Cf}(]*\+?([\pZ\p{Cf}\p{Pd}()./]*[0-9]){6,15}[\pZ\p{Cf})]*$`)

// CreateMember adds a driver, or a picker with an invited account.
func (s *Service) CreateMember(ctx context.Context, caller database.Caller, request api.NewTeamMember) (api.TeamMember, error) {
	hasEmail := request.Email != nil && strings.TrimSpace(*request.Email) != ""
	switch {
	case request.Role == api.MemberRolePicker && !hasEmail:
		return api.TeamMember{}, apperror.NewInvalidField("email", "required", "email is required for a picker")
	case request.Role == api.MemberRoleDriver && hasEmail:
		return api.TeamMember{}, errDriverEmail
	}
	if err := validatePhone(request.Phone); err != nil {
		return api.TeamMember{}, err
	}

	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.TeamMember, error) {
		if err := checkCapacity(ctx, tx); err != nil {
			return api.TeamMember{}, err
		}
		member := db.InsertTeamMemberParams{
			ID:      database.NewID(),
			StoreID: caller.StoreID,
			Role:    request.Role,
			Name:    strings.TrimSpace(request.Name),
			Phone:   strings.TrimSpace(request.Phone),
		}
		if request.Role == api.MemberRolePicker {
			accountID, err := s.auth.InviteAccount(ctx, tx, auth.Invitee{
				StoreID:    caller.StoreID,
				Role:       api.AccountRolePicker,
				Name:       member.Name,
				Email:      *request.Email,
				EmailField: "email",
			})
			if err != nil {
				return api.TeamMember{}, err
			}
			member.AccountID = &accountID
		}
		if err := tx.AsCaller().InsertTeamMember(ctx, member); err != nil {
			return api.TeamMember{}, fmt.Errorf("insert team member: %w", err)
		}
		tx.Publish(live.Event{Type: api.StreamEventTypeTeamChanged})
		return loadMember(ctx, tx.AsCaller(), caller.StoreID, member.ID)
	})
}

func validatePhone(phone string) error {
	if !phonePattern.MatchString(phone) {
		return apperror.NewInvalidField("phone", "invalid_phone", "phone must have 6 to 15 digits and no letters")
	}
	return nil
}

func checkCapacity(ctx context.Context, tx *database.Tx) error {
	members, err := listMembers(ctx, tx.AsCaller(), db.ListTeamMembersParams{StoreID: tx.Store.ID})
	if err != nil {
		return err
	}
	if len(members) >= maxMemberCount {
		return apperror.NewInvalidField("name", "team_full", "a store is limited to %d team members", maxMemberCount)
	}
	return nil
}
