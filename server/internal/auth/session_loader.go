package auth

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"pickbay/server/internal/db"
)

const sessionQueryTimeout = 5 * time.Second

// sessionLoader reads the sessions of concurrent requests in one statement. Requests that arrive while a statement
// runs share the next one, so no request waits for a timer, and none gets a result that is older than itself.
type sessionLoader struct {
	listCallers listCallersFunc
	// statementSlot admits one statement at a time.
	statementSlot chan struct{}

	mutex     sync.Mutex
	nextBatch *sessionBatch
}

type listCallersFunc func(ctx context.Context, sessionIDs []uuid.UUID) ([]db.ListSessionCallersRow, error)

type sessionBatch struct {
	sessionIDs []uuid.UUID
	// done is closed once rows and err are set.
	done chan struct{}
	rows map[uuid.UUID]db.ListSessionCallersRow
	err  error
}

func newSessionLoader(listCallers listCallersFunc) *sessionLoader {
	return &sessionLoader{listCallers: listCallers, statementSlot: make(chan struct{}, 1)}
}

// loadSession returns ErrUnauthenticated if the session has ended or its account is not active.
func (l *sessionLoader) loadSession(ctx context.Context, sessionID uuid.UUID) (db.ListSessionCallersRow, error) {
	batch := l.joinBatch(ctx, sessionID)
	select {
	case <-ctx.Done():
		return db.ListSessionCallersRow{}, ctx.Err()
	case <-batch.done:
	}
	row, isFound := batch.rows[sessionID]
	if batch.err == nil && !isFound {
		return row, ErrUnauthenticated
	}
	return row, batch.err
}

func (l *sessionLoader) joinBatch(ctx context.Context, sessionID uuid.UUID) *sessionBatch {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.nextBatch == nil {
		l.nextBatch = &sessionBatch{done: make(chan struct{}), rows: map[uuid.UUID]db.ListSessionCallersRow{}}
		go l.runBatch(context.WithoutCancel(ctx), l.nextBatch)
	}
	l.nextBatch.sessionIDs = append(l.nextBatch.sessionIDs, sessionID)
	return l.nextBatch
}

func (l *sessionLoader) runBatch(ctx context.Context, batch *sessionBatch) {
	defer close(batch.done)
	l.statementSlot <- struct{}{}
	defer func() { <-l.statementSlot }()

	l.mutex.Lock()
	l.nextBatch = nil
	l.mutex.Unlock()

	ctx, cancel := context.WithTimeout(ctx, sessionQueryTimeout)
	defer cancel()
	rows, err := l.listCallers(ctx, batch.sessionIDs)
	for _, row := range rows {
		batch.rows[row.SessionID] = row
	}
	batch.err = err
}
