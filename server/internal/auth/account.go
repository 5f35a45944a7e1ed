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

// InviteAccount creates an account with the status invited, mails its invite, and returns its ID.
func (s *Service) InviteAccount(ctx context.Context, tx *database.Tx, invitee Invitee) (uuid.UUID, error) {
	email, err := parseEmail(invitee.Email, invitee.EmailField)
	if err != nil {
		return uuid.Nil, err
	}
	accountID := database.NewID()
	err = tx.AsSystem().InsertAccount(ctx, db.InsertAccountParams{
		ID:          accountID,
		StoreID:     invitee.StoreID,
		Email:       email,
		Role:        invitee.Role,
		DisplayName: strings.TrimSpace(invitee.Name),
		CreatedAt:   tx.Now,
	})
	if err != nil {
		return uuid.Nil, convertEmailWriteError(err, invitee.EmailField)
	}
	return accountID, s.SendInvite(ctx, tx, accountID)
}

// SendInvite revokes the account's link and mails a new invite. The account must have the status invited.
func (s *Service) SendInvite(ctx context.Context, tx *database.Tx, accountID uuid.UUID) error {
	account, err := tx.AsSystem().GetAccountByID(ctx, accountID)
	if err != nil {
		return fmt.Errorf("read account %s: %w", accountID, err)
	}
	if account.Status != api.AccountStatusInvited {
		return apperror.NewConflict("not_invited", "the account's status is %s", account.Status)
	}
	invite := attempt{limit: inviteLimit, email: account.Email, clientKey: "store:" + account.StoreID.String()}
	if err := invite.consumeQuota(ctx, tx); err != nil {
		return err
	}
	return s.issueLink(ctx, tx, accountID, api.LinkPurposeInvite)
}

// ChangeEmail moves the account to another address, which the request field named field holds.
// Nothing shows that the same person owns that address, so the account loses its password and is invited again.
func (s *Service) ChangeEmail(ctx context.Context, tx *database.Tx, accountID uuid.UUID, email, field string) error {
	email, err := parseEmail(email, field)
	if err != nil {
		return err
	}
	if err := tx.AsSystem().ReplaceAccountEmail(ctx, db.ReplaceAccountEmailParams{ID: accountID, Email: email}); err != nil {
		return convertEmailWriteError(err, field)
	}
	_, err = s.SyncAccountStatus(ctx, tx, accountID)
	return err
}

// ReleaseEmail erases the address and password of a removed member's account, so the address can be invited again.
// The row stays, because order events and support tickets refer to it.
func (s *Service) ReleaseEmail(ctx context.Context, tx *database.Tx, accountID uuid.UUID) error {
	return s.ChangeEmail(ctx, tx, accountID, accountID.String()+"@removed.invalid", "email")
}

func parseEmail(email, field string) (string, error) {
	email = NormalizeEmail(email)
	_, domain, _ := strings.Cut(email, "@")
	if !mail.IsValidAddress(email) || !strings.Contains(domain, ".") {
		return "", apperror.NewInvalidField(field, "invalid_email", "%s is not an email address", field)
	}
	return email, nil
}

func convertEmailWriteError(err error, field string) error {
	if database.ViolatesConstraint(err, "accounts_email_unique") {
		return apperror.NewInvalidField(field, "email_taken", "%s belongs to another account", field)
	}
	return fmt.Errorf("write account: %w", err)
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
