package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// Authenticate returns the caller behind accessToken. It reads the session on every request,
// so ending a session takes effect at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (database.Caller, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return database.Caller{}, err
	}
	row, err := s.sessionLoader.loadSession(ctx, claims.SessionID)
	if err != nil {
		return database.Caller{}, fmt.Errorf("read session: %w", err)
	}

	caller := database.Caller{Role: database.RolePicker, StoreID: row.StoreID, AccountID: row.AccountID, SessionID: claims.SessionID}
	if row.Role == api.AccountRoleRetailer {
		caller.Role = database.RoleRetailer
	}
	if row.MemberID != nil {
		caller.MemberID = *row.MemberID
	}
	return caller, nil
}

// RefreshSession rotates refreshToken. A token that was superseded twice may be stolen, and ends its session.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (api.Session, error) {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return api.Session{}, err
	}
	now := s.Clock.Now()
	rowCount, err := s.Database.AsSystem().RotateSession(ctx, db.RotateSessionParams{
		ID:                  claims.SessionID,
		PresentedGeneration: claims.Generation,
		Now:                 now,
		ExpiresAt:           now.Add(sessionLifetime),
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("rotate session: %w", err)
	}
	if rowCount == 0 {
		if err := s.endSession(ctx, claims.SessionID); err != nil {
			return api.Session{}, err
		}
		return api.Session{}, ErrUnauthenticated
	}
	return s.issueTokens(ctx, claims.SessionID, claims.Generation+1)
}

// Logout ends the session of refreshToken.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return err
	}
	return s.endSession(ctx, claims.SessionID)
}

// endAccountSessions ends the account's sessions and streams, except the caller's own session.
func endAccountSessions(ctx context.Context, tx *database.Tx, accountID uuid.UUID) error {
	sessionIDs, err := tx.AsSystem().DeleteAccountSessions(ctx,
		db.DeleteAccountSessionsParams{AccountID: accountID, KeptSessionID: tx.Caller.SessionID})
	if err != nil {
		return fmt.Errorf("delete sessions of account %s: %w", accountID, err)
	}
	if len(sessionIDs) > 0 {
		tx.Publish(live.Event{EndedSessionIDs: sessionIDs})
	}
	return nil
}

func (s *Service) endSession(ctx context.Context, sessionID uuid.UUID) error {
	storeID, err := s.Database.AsSystem().GetSessionStoreID(ctx, sessionID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read session: %w", err)
	}
	_, err = database.WriteStore(ctx, s.Database, database.NewSystemCaller(storeID), func(tx *database.Tx) (any, error) {
		tx.Publish(live.Event{EndedSessionIDs: []uuid.UUID{sessionID}})
		return nil, tx.AsSystem().DeleteSession(ctx, sessionID)
	})
	return err
}

func (s *Service) issueTokens(ctx context.Context, sessionID uuid.UUID, generation int32) (api.Session, error) {
	account, err := s.GetAccount(ctx, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	accessToken, err := s.signToken(tokenClaims{SessionID: sessionID, Role: account.Role}, accessAudience, accessTokenLifetime)
	if err != nil {
		return api.Session{}, err
	}
	refreshToken, err := s.signToken(tokenClaims{SessionID: sessionID, Generation: generation}, refreshAudience, sessionLifetime)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, Account: account}, nil
}
