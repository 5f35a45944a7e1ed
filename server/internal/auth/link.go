package auth

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

var linkLifetimes = map[api.LinkPurpose]time.Duration{
	api.LinkPurposeInvite: 7 * 24 * time.Hour,
	api.LinkPurposeReset:  time.Hour,
}

var errLinkInvalid = apperror.New(apperror.KindNotFound, "link_invalid", "the token is unknown, used, revoked or expired")

// RequestPasswordReset mails a reset link, or a new invite if the account has no password yet.
// Its result does not depend on whether email has an account.
func (s *Service) RequestPasswordReset(ctx context.Context, email string, clientIP netip.Addr) error {
	email, err := parseEmail(email, "email")
	if err != nil {
		return err
	}
	_, err = database.Write(ctx, s.Database, database.NewSystemCaller(uuid.Nil), func(tx *database.Tx) (any, error) {
		account, err := tx.AsSystem().GetAccountByEmailForShare(ctx, email)
		if err != nil && !database.IsNoRows(err) {
			return nil, fmt.Errorf("read account: %w", err)
		}
		request := attempt{limit: resetLimit, email: email, clientKey: getAddressKey(clientIP)}
		if err := request.consumeQuota(ctx, tx); err != nil {
			return nil, err
		}
		switch account.Status {
		case api.AccountStatusActive:
			return nil, s.issueLink(ctx, tx, account.ID, api.LinkPurposeReset)
		case api.AccountStatusInvited:
			return nil, s.issueLink(ctx, tx, account.ID, api.LinkPurposeInvite)
		default:
			return nil, nil
		}
	})
	return err
}

// InspectLink describes the link of token, and leaves it valid.
func (s *Service) InspectLink(ctx context.Context, token string) (api.AccountLink, error) {
	link, err := loadValidLink(ctx, s.Database.AsSystem(), token, s.Clock.Now())
	return api.AccountLink{Purpose: link.Purpose, Email: link.Account.Email, Role: link.Account.Role, StoreName: link.StoreName}, err
}

// RedeemLink sets the password of the link's account, and uses the link up.
func (s *Service) RedeemLink(ctx context.Context, redemption api.AccountLinkRedemption) error {
	link, err := loadValidLink(ctx, s.Database.AsSystem(), redemption.Token, s.Clock.Now())
	if err != nil {
		return err
	}
	hash, err := s.hashNewPassword(redemption.Password, "password")
	if err != nil {
		return err
	}
	_, err = database.WriteStore(ctx, s.Database, database.NewSystemCaller(link.Account.StoreID), func(tx *database.Tx) (any, error) {
		// Another request may have used or revoked the link while the password was hashed.
		if _, err := loadValidLink(ctx, tx.AsSystem(), redemption.Token, tx.Now); err != nil {
			return nil, err
		}
		tx.Publish(live.Event{Type: api.StreamEventTypeTeamChanged})
		return nil, replacePassword(ctx, tx, link.Account, hash)
	})
	return err
}

// issueLink replaces the account's link with one whose token the mail task will generate.
func (s *Service) issueLink(ctx context.Context, tx *database.Tx, accountID uuid.UUID, purpose api.LinkPurpose) error {
	linkID := database.NewID()
	err := tx.AsSystem().ReplaceAccountLink(ctx, db.ReplaceAccountLinkParams{
		ID:        linkID,
		AccountID: accountID,
		Purpose:   purpose,
		ExpiresAt: tx.Now.Add(linkLifetimes[purpose]),
	})
	if err != nil {
		return fmt.Errorf("save %s link of account %s: %w", purpose, accountID, err)
	}
	return s.Outbox.EnqueueMail(ctx, tx, linkMailKind, linkID)
}

func loadValidLink(ctx context.Context, queries *db.Queries, token string, now time.Time) (db.GetValidAccountLinkRow, error) {
	link, err := queries.GetValidAccountLink(ctx, db.GetValidAccountLinkParams{TokenHash: hashText(token), Now: now})
	if database.IsNoRows(err) {
		return link, errLinkInvalid
	}
	if err != nil {
		return link, fmt.Errorf("read account link: %w", err)
	}
	return link, nil
}
