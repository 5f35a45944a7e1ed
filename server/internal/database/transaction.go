package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pickbay/server/internal/apperror"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

const rollbackTimeout = 5 * time.Second

// Tx is one transaction on behalf of a Caller.
type Tx struct {
	Caller Caller
	// Store is the locked store, with its revision already incremented. Only WriteStore sets it.
	Store db.Store
	// Now is the transaction's time. WriteStore reads it once it holds the lock.
	Now time.Time

	connection  *pgxpool.Conn
	activeRole  Role
	events      []live.Event
	afterCommit []func()
}

// AsCaller returns queries under the caller's role, for the write that the caller asked for.
func (tx *Tx) AsCaller() *db.Queries {
	return db.New(tx.newExecutor(tx.Caller.Role))
}

// AsSystem returns queries under the system role, for the consequences of the caller's write.
func (tx *Tx) AsSystem() *db.Queries {
	return db.New(tx.newExecutor(RoleSystem))
}

// Publish sends event to the store's streams once the transaction has committed.
func (tx *Tx) Publish(event live.Event) {
	tx.events = append(tx.events, event)
}

// AfterCommit runs callback once the transaction has committed. The callback must not block.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

func (tx *Tx) newExecutor(role Role) executor {
	return executor{sender: tx.connection, queuePreamble: func(batch *pgx.Batch) {
		if tx.activeRole == "" {
			batch.Queue("BEGIN")
		}
		if tx.activeRole != role {
			queueCaller(batch, role, tx.Caller)
			tx.activeRole = role
		}
	}}
}

// WriteStore runs write in a transaction that holds the row lock of the caller's store.
// The lock serialises the store's writes, so write can check and then update without a race.
// A request with an Idempotency-Key gets the stored result of its first attempt.
func WriteStore[T any](ctx context.Context, database *Database, caller Caller, write func(tx *Tx) (T, error)) (T, error) {
	return transact(ctx, database, caller, func(tx *Tx) (result T, err error) {
		tx.Store, err = tx.AsSystem().LockStore(ctx, caller.StoreID)
		if IsNoRows(err) {
			return result, apperror.NewNotFound("store", caller.StoreID)
		}
		if err != nil {
			return result, fmt.Errorf("lock store %s: %w", caller.StoreID, err)
		}
		tx.Now = database.readClock()
		return runOnce(ctx, tx, write)
	})
}

// Write is WriteStore without the store lock and without events, for a write outside any existing store.
func Write[T any](ctx context.Context, database *Database, caller Caller, write func(tx *Tx) (T, error)) (T, error) {
	return transact(ctx, database, caller, func(tx *Tx) (result T, err error) {
		tx.Now = database.readClock()
		if caller.Idempotency != nil {
			if err := tx.AsSystem().LockIdempotencyKey(ctx, caller.Idempotency.getLockID()); err != nil {
				return result, fmt.Errorf("lock idempotency key: %w", err)
			}
		}
		return runOnce(ctx, tx, write)
	})
}

func transact[T any](ctx context.Context, database *Database, caller Caller, run func(tx *Tx) (T, error)) (T, error) {
	var zero T
	connection, err := database.pool.Acquire(ctx)
	if err != nil {
		return zero, fmt.Errorf("acquire connection: %w", err)
	}
	// The pool discards a connection that is released inside a transaction, which covers a panic or a failed rollback.
	defer connection.Release()

	tx := &Tx{Caller: caller, connection: connection}
	result, err := run(tx)
	if err != nil {
		rollbackCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
		defer cancel()
		_, _ = connection.Exec(rollbackCtx, "ROLLBACK")
		return zero, err
	}
	tag, err := connection.Exec(ctx, "COMMIT")
	if err != nil {
		return zero, fmt.Errorf("commit: %w", err)
	}
	if tag.String() == "ROLLBACK" {
		return zero, pgx.ErrTxCommitRollback
	}

	if tx.Store.Revision > 0 {
		database.publisher.Publish(live.Message{StoreID: tx.Store.ID, Revision: tx.Store.Revision, Events: tx.events})
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return result, nil
}

// readClock truncates to milliseconds, which PostgreSQL and JavaScript both represent exactly.
func (d *Database) readClock() time.Time {
	return d.clock.Now().UTC().Truncate(time.Millisecond)
}
