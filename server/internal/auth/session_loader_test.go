package auth

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/internal/db"
)

// fakeSessionQuery blocks each statement until the test sends its rows.
type fakeSessionQuery struct {
	requests  chan []uuid.UUID
	responses chan []db.ListSessionCallersRow
}

func newFakeSessionQuery() (fakeSessionQuery, *sessionLoader) {
	query := fakeSessionQuery{requests: make(chan []uuid.UUID), responses: make(chan []db.ListSessionCallersRow)}
	return query, newSessionLoader(func(_ context.Context, sessionIDs []uuid.UUID) ([]db.ListSessionCallersRow, error) {
		query.requests <- sessionIDs
		return <-query.responses, nil
	})
}

func startLoad(ctx context.Context, loader *sessionLoader, sessionID uuid.UUID) <-chan error {
	result := make(chan error, 1)
	go func() {
		_, err := loader.loadSession(ctx, sessionID)
		result <- err
	}()
	synctest.Wait()
	return result
}

func TestRequestsThatArriveDuringAStatementShareTheNextOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		query, loader := newFakeSessionQuery()
		firstID, secondID, thirdID := uuid.New(), uuid.New(), uuid.New()
		for _, sessionID := range []uuid.UUID{firstID, secondID, thirdID} {
			startLoad(t.Context(), loader, sessionID)
		}

		assert.Equal(t, []uuid.UUID{firstID}, <-query.requests)
		query.responses <- nil
		assert.Equal(t, []uuid.UUID{secondID, thirdID}, <-query.requests)
		query.responses <- nil
	})
}

func TestRequestGetsNoResultOfAStatementThatStartedBeforeIt(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		query, loader := newFakeSessionQuery()
		sessionID := uuid.New()
		resultBeforeSignOut := startLoad(t.Context(), loader, sessionID)
		<-query.requests
		resultAfterSignOut := startLoad(t.Context(), loader, sessionID)

		query.responses <- []db.ListSessionCallersRow{{SessionID: sessionID}}
		<-query.requests
		query.responses <- nil

		require.NoError(t, <-resultBeforeSignOut)
		assert.ErrorIs(t, <-resultAfterSignOut, ErrUnauthenticated)
	})
}

func TestCancelledRequestDoesNotCancelItsSharedStatement(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	statementErrs := make(chan error)
	loader := newSessionLoader(func(ctx context.Context, _ []uuid.UUID) ([]db.ListSessionCallersRow, error) {
		statementErrs <- ctx.Err()
		return nil, nil
	})

	_, err := loader.loadSession(ctx, uuid.New())

	require.ErrorIs(t, err, context.Canceled)
	assert.NoError(t, <-statementErrs)
}

func TestFailedStatementIsNotReportedAsAnEndedSession(t *testing.T) {
	statementErr := errors.New("connection refused")
	loader := newSessionLoader(func(context.Context, []uuid.UUID) ([]db.ListSessionCallersRow, error) { return nil, statementErr })

	_, err := loader.loadSession(t.Context(), uuid.New())

	assert.Equal(t, statementErr, err)
}
