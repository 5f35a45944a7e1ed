package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

const attemptWindow = 15 * time.Minute

// rateLimit is the number of attempts at one action that any attemptWindow admits.
type rateLimit struct {
	action            string
	errorCode         string
	perEmailAndClient int
	perEmail          int
	perClient         int
}

var (
	signInLimit = rateLimit{action: "sign_in", errorCode: "too_many_attempts", perEmailAndClient: 10, perEmail: 50, perClient: 100}
	resetLimit  = rateLimit{action: "reset", errorCode: "too_many_mails", perEmailAndClient: 3, perEmail: 10, perClient: 30}
	inviteLimit = rateLimit{action: "invite", errorCode: "too_many_mails", perEmailAndClient: 5, perEmail: 10, perClient: 100}
)

// attempt is one try at a limited action, by one client, for one normalised email address.
type attempt struct {
	limit     rateLimit
	email     string
	clientKey string
	// isTrustedClient marks a client that has signed in to the account. Trusted clients are counted
	// apart from the others, so a stranger cannot lock them out.
	isTrustedClient bool
}

// getAddressKey identifies a client by its IPv4 address, or by its IPv6 /64, which one subscriber holds whole.
func getAddressKey(address netip.Addr) string {
	const ipv6PrefixLength = 64
	if address = address.Unmap(); address.Is6() {
		address = netip.PrefixFrom(address, ipv6PrefixLength).Masked().Addr()
	}
	return "address:" + address.String()
}

// verifyPasswordWithinLimit is verifyPassword that records a failure, and reveals no result past the limit.
func (s *Service) verifyPasswordWithinLimit(ctx context.Context, guess attempt, hash *string, password string) (bool, error) {
	// The first check spares the cost of bcrypt. The second, under the lock, stops guesses that ran in parallel.
	if err := guess.checkQuota(ctx, s.Database.AsSystem(), s.Clock.Now()); err != nil {
		return false, err
	}
	isCorrect, err := s.verifyPassword(hash, password)
	if err != nil {
		return false, err
	}
	return database.Write(ctx, s.Database, database.NewSystemCaller(uuid.Nil), func(tx *database.Tx) (bool, error) {
		if isCorrect {
			return true, guess.lockAndCheckQuota(ctx, tx)
		}
		return false, guess.consumeQuota(ctx, tx)
	})
}

// consumeQuota records the attempt, or refuses it if a limit is reached.
func (a attempt) consumeQuota(ctx context.Context, tx *database.Tx) error {
	if err := a.lockAndCheckQuota(ctx, tx); err != nil {
		return err
	}
	err := tx.AsSystem().InsertAuthAttempt(ctx, db.InsertAuthAttemptParams{
		Action:          a.limit.action,
		EmailHash:       hashText(a.email),
		ClientKey:       a.clientKey,
		IsTrustedClient: a.isTrustedClient,
		AttemptedAt:     tx.Now,
	})
	if err != nil {
		return fmt.Errorf("insert %s attempt: %w", a.limit.action, err)
	}
	return nil
}

func (a attempt) lockAndCheckQuota(ctx context.Context, tx *database.Tx) error {
	if err := tx.AsSystem().LockAuthAttempts(ctx, db.LockAuthAttemptsParams{EmailHash: hashText(a.email), ClientKey: a.clientKey}); err != nil {
		return fmt.Errorf("lock %s attempts: %w", a.limit.action, err)
	}
	return a.checkQuota(ctx, tx.AsSystem(), tx.Now)
}

func (a attempt) checkQuota(ctx context.Context, queries *db.Queries, now time.Time) error {
	newestFirst, err := queries.ListAuthAttempts(ctx, db.ListAuthAttemptsParams{
		Action:          a.limit.action,
		EmailHash:       hashText(a.email),
		ClientKey:       a.clientKey,
		IsTrustedClient: a.isTrustedClient,
		WindowStart:     now.Add(-attemptWindow),
	})
	if err != nil {
		return fmt.Errorf("list %s attempts: %w", a.limit.action, err)
	}

	var pairCount, emailCount, clientCount int
	for _, row := range newestFirst {
		if row.IsSameEmail && row.IsSameClient {
			pairCount++
		}
		if row.IsSameEmail {
			emailCount++
		}
		if row.IsSameClient {
			clientCount++
		}
		if pairCount >= a.limit.perEmailAndClient || emailCount >= a.limit.perEmail || clientCount >= a.limit.perClient {
			// Quota is free again once this row has left the window.
			return a.limit.newError(row.AttemptedAt.Add(attemptWindow).Sub(now))
		}
	}
	return nil
}

func (l rateLimit) newError(retryDelay time.Duration) error {
	err := apperror.New(apperror.KindRateLimited, l.errorCode,
		"%s attempts are limited, in %.0f minutes, to %d per account and client, %d per account and %d per client",
		l.action, attemptWindow.Minutes(), l.perEmailAndClient, l.perEmail, l.perClient)
	err.Params = api.MessageParams{"retryAfterMinutes": math.Ceil(retryDelay.Minutes())}
	return err
}

func hashText(text string) []byte {
	hash := sha256.Sum256([]byte(text))
	return hash[:]
}
