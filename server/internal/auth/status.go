package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// SetAccountSuspended applies or lifts an operator's suspension, and returns the account's resulting status.
// A deactivated picker's account stays suspended until their retailer reactivates them.
func (s *Service) SetAccountSuspended(ctx context.Context, email string, isSuspended bool) (api.AccountStatus, error) {
	account, err := s.Database.AsSystem().GetAccountByEmail(ctx, NormalizeEmail(email))
	if database.IsNoRows(err) {
		return "", apperror.NewNotFound("account", email)
	}
	if err != nil {
		return "", fmt.Errorf("read account: %w", err)
	}
	return database.WriteStore(ctx, s.Database, database.NewSystemCaller(account.StoreID), func(tx *database.Tx) (api.AccountStatus, error) {
		update := db.SetAccountSuspendedAtParams{ID: account.ID}
		if isSuspended {
			update.SuspendedAt = &tx.Now
		}
		if err := tx.AsSystem().SetAccountSuspendedAt(ctx, update); err != nil {
			return "", fmt.Errorf("save suspension of account %s: %w", account.ID, err)
		}
		if isSuspended && account.Role == api.AccountRoleRetailer {
			// Nobody could accept the store's orders, so every one would be missed.
			if err := tx.AsSystem().PauseStoreIndefinitely(ctx, account.StoreID); err != nil {
				return "", fmt.Errorf("pause store %s: %w", account.StoreID, err)
			}
		}
		tx.Publish(live.Event{Type: api.StreamEventTypeTeamChanged})
		return s.SyncAccountStatus(ctx, tx, account.ID)
	})
}

// SyncAccountStatus derives the account's status from its suspension, its team member and its password, and returns it.
// An account that is not active loses its sessions and its link, and an invited one gets a new invite.
func (s *Service) SyncAccountStatus(ctx context.Context, tx *database.Tx, accountID uuid.UUID) (api.AccountStatus, error) {
	status, err := tx.AsSystem().RecomputeAccountStatus(ctx, accountID)
	if err != nil {
		return "", fmt.Errorf("update status of account %s: %w", accountID, err)
	}
	if status == api.AccountStatusActive {
		return status, nil
	}
	if err := revokeAccess(ctx, tx, accountID); err != nil {
		return "", err
	}
	if status == api.AccountStatusInvited {
		return status, s.SendInvite(ctx, tx, accountID)
	}
	return status, nil
}

// revokeAccess deletes the account's link, and ends its sessions other than the caller's own.
func revokeAccess(ctx context.Context, tx *database.Tx, accountID uuid.UUID) error {
	if err := tx.AsSystem().DeleteAccountLink(ctx, accountID); err != nil {
		return fmt.Errorf("delete link of account %s: %w", accountID, err)
	}
	return endAccountSessions(ctx, tx, accountID)
}
