package auth

import (
	"context"
	"fmt"
	"net/netip"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

var errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials", "email or password is wrong")

// Login starts a session. It reveals an account's status or role only to someone who knows its password.
func (s *Service) Login(ctx context.Context, request api.LoginRequest, clientIP netip.Addr) (api.Session, error) {
	email := NormalizeEmail(request.Email)
	account, err := s.Database.AsSystem().GetAccountByEmail(ctx, email)
	if err != nil && !database.IsNoRows(err) {
		return api.Session{}, fmt.Errorf("read account: %w", err)
	}
	guess := attempt{limit: signInLimit, email: email, clientKey: getAddressKey(clientIP)}
	deviceID, isKnownDevice := s.identifyDevice(request.DeviceTokens, account.ID)
	if isKnownDevice {
		guess.clientKey, guess.isTrustedClient = "device:"+deviceID, true
	}
	isPasswordCorrect, err := s.verifyPasswordWithinLimit(ctx, guess, account.PasswordHash, request.Password)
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

	session, err := s.startSession(ctx, account)
	if err != nil {
		return api.Session{}, err
	}
	deviceClaims := tokenClaims{RegisteredClaims: jwt.RegisteredClaims{ID: deviceID, Subject: account.ID.String()}}
	session.DeviceToken, err = s.signToken(deviceClaims, deviceAudience, deviceTokenLifetime)
	return session, err
}

// identifyDevice returns the ID in the device token that was issued for accountID, or a new ID if there is none.
func (s *Service) identifyDevice(deviceTokens []string, accountID uuid.UUID) (deviceID string, isKnown bool) {
	for _, token := range deviceTokens {
		if claims, err := s.parseToken(token, deviceAudience); err == nil && claims.Subject == accountID.String() {
			return claims.ID, true
		}
	}
	return uuid.NewString(), false
}

func (s *Service) startSession(ctx context.Context, account db.Account) (api.Session, error) {
	sessionID := database.NewID()
	rowCount, err := s.Database.AsSystem().InsertSession(ctx, db.InsertSessionParams{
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
