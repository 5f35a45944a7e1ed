package auth

import (
	"context"
	"fmt"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

var errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials", "email or password is wrong")

// Login starts a session. It reveals an account's status or role only to someone who knows its password.
func (s *Service) Login(ctx context.Context, request api.LoginRequest) (api.Session, error) {
	queries := s.Database.AsSystem()
	account, err := queries.GetAccountByEmail(ctx, NormalizeEmail(request.Email))
	if err != nil && !database.IsNoRows(err) {
		return api.Session{}, fmt.Errorf("read account: %w", err)
	}
	isPasswordCorrect, err := s.verifyPassword(account.PasswordHash, request.Password)
	switch {
	case err != nil:
		return api.Session{}, err
	case !isPasswordCorrect:
		return api.Session{}, errInvalidCredentials
	case account.Status != api.AccountStatusActive:
		return api.Session{}, apperror.New(apperror.KindForbidden, "inactive", "the account's status is %s", account.Status)
	case account.Role != request.Role:
		return api.Session{}, apperror.New(apperror.KindForbidden, "wrong_role", "the account's role is %s", account.Role)
	}

	sessionID := database.NewID()
	rowCount, err := queries.InsertSession(ctx, db.InsertSessionParams{
		ID:           sessionID,
		AccountID:    account.ID,
		PasswordHash: account.PasswordHash,
		ExpiresAt:    s.Clock.Now().Add(sessionLifetime),
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("insert session: %w", err)
	}
	if rowCount == 0 {
		return api.Session{}, errInvalidCredentials
	}
	return s.issueTokens(ctx, sessionID, 0)
}
