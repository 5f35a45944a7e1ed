package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

var errWrongPassword = apperror.NewInvalidField("currentPassword", "wrong_password", "currentPassword is wrong")

// ChangePassword replaces the caller's password, and ends every session of the account except the caller's.
func (s *Service) ChangePassword(ctx context.Context, caller database.Caller, change api.PasswordChange) error {
	account, err := s.Database.AsSystem().GetAccountByID(ctx, caller.AccountID)
	if err != nil {
		return fmt.Errorf("read account %s: %w", caller.AccountID, err)
	}
	guess := attempt{limit: signInLimit, email: account.Email, clientKey: "session:" + caller.SessionID.String(), isTrustedClient: true}
	isPasswordCorrect, err := s.verifyPasswordWithinLimit(ctx, guess, account.PasswordHash, change.CurrentPassword)
	if err != nil {
		return err
	}
	if !isPasswordCorrect {
		return errWrongPassword
	}
	hash, err := s.hashNewPassword(change.NewPassword, "newPassword")
	if err != nil {
		return err
	}

	caller.Idempotency = nil // A stored key would keep a fast hash of both passwords.
	_, err = database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (any, error) {
		// A reset or a deactivation may have ended the session while the passwords were hashed.
		callers, err := tx.AsSystem().ListSessionCallers(ctx, []uuid.UUID{caller.SessionID})
		if err != nil {
			return nil, fmt.Errorf("read session: %w", err)
		}
		if len(callers) == 0 {
			return nil, ErrUnauthenticated
		}
		return nil, replacePassword(ctx, tx, account, hash)
	})
	return err
}

// replacePassword activates the account with hash, and discards its link, its other sessions and its failed sign-ins.
func replacePassword(ctx context.Context, tx *database.Tx, account db.Account, hash string) error {
	if err := tx.AsSystem().SetAccountPassword(ctx, db.SetAccountPasswordParams{ID: account.ID, PasswordHash: &hash}); err != nil {
		return fmt.Errorf("save password of account %s: %w", account.ID, err)
	}
	err := tx.AsSystem().DeleteAuthAttempts(ctx, db.DeleteAuthAttemptsParams{Action: signInLimit.action, EmailHash: hashText(account.Email)})
	if err != nil {
		return fmt.Errorf("delete failed sign-ins of account %s: %w", account.ID, err)
	}
	return revokeAccess(ctx, tx, account.ID)
}

// hashNewPassword adds the limit in bytes to the contract's limits, which count characters.
func (s *Service) hashNewPassword(password, field string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.NewInvalidField(field, "password_too_long", "%s is limited to %d bytes", field, maxPasswordBytes)
	}
	return s.HashPassword(password)
}

// HashPassword returns the bcrypt hash of password.
func (s *Service) HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.Config.PasswordHashCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword reports whether password matches hash, which is nil for an account without a password.
func (s *Service) verifyPassword(hash *string, password string) (bool, error) {
	if hash == nil {
		dummyHash, err := s.getDummyHash()
		_ = bcrypt.CompareHashAndPassword([]byte(dummyHash), []byte(password))
		return false, err
	}
	// bcrypt ignores bytes past its limit when it compares.
	isMatch := bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
	return isMatch && len(password) <= maxPasswordBytes, nil
}
