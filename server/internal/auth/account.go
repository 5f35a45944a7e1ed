package auth

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/mail"
	"pickbay/server/internal/money"
)

// Invitee describes an account to create.
type Invitee struct {
	StoreID uuid.UUID
	Role    api.AccountRole
	Name    string
	Email   string
	// EmailField names the request field that a refusal of Email refers to.
	EmailField string
}

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// InviteAccount creates an account with the status invited, and returns its ID.
func (s *Service) InviteAccount(ctx context.Context, tx *database.Tx, invitee Invitee) (uuid.UUID, error) {
	email := NormalizeEmail(invitee.Email)
	if !mail.IsValidAddress(email) {
		return uuid.Nil, apperror.NewInvalidField(invitee.EmailField, "invalid_email", "%s is not an email address", invitee.EmailField)
	}
	accountID := database.NewID()
	err := tx.AsSystem().InsertAccount(ctx, db.InsertAccountParams{
		ID:          accountID,
		StoreID:     invitee.StoreID,
		Email:       email,
		Role:        invitee.Role,
		DisplayName: strings.TrimSpace(invitee.Name),
		CreatedAt:   tx.Now,
	})
	if database.ViolatesConstraint(err, "accounts_email_unique") {
		return uuid.Nil, apperror.NewInvalidField(invitee.EmailField, "email_taken", "%s belongs to another account", invitee.EmailField)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert account: %w", err)
	}
	return accountID, nil
}

// GetAccount returns the account of a session, with that device's push token.
func (s *Service) GetAccount(ctx context.Context, sessionID uuid.UUID) (api.Account, error) {
	row, err := s.Database.AsSystem().GetSessionAccount(ctx, sessionID)
	if database.IsNoRows(err) {
		return api.Account{}, ErrUnauthenticated
	}
	if err != nil {
		return api.Account{}, fmt.Errorf("read account: %w", err)
	}
	return api.Account{
		ID:          row.Account.ID,
		Email:       row.Account.Email,
		Role:        row.Account.Role,
		StoreID:     row.Account.StoreID,
		Status:      row.Account.Status,
		DisplayName: row.Account.DisplayName,
		CreatedAt:   row.Account.CreatedAt,
		PushToken:   row.PushToken,
		StoreName:   row.StoreName,
		Timezone:    row.Timezone,
		Currency:    money.GetCurrency(row.Currency),
	}, nil
}

// SetPushToken saves or clears the push token of a session.
func (s *Service) SetPushToken(ctx context.Context, sessionID uuid.UUID, pushToken *string) (api.Account, error) {
	err := s.Database.AsSystem().SetSessionPushToken(ctx, db.SetSessionPushTokenParams{ID: sessionID, PushToken: pushToken})
	if err != nil {
		return api.Account{}, fmt.Errorf("save push token: %w", err)
	}
	return s.GetAccount(ctx, sessionID)
}
