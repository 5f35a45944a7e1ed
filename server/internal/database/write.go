package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"pickbay/server/internal/apperror"
	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

const rollbackTimeout = 5 * time.Second

// WriteStore runs write in a transaction that holds the row lock of the caller's store.
// The lock serialises the store's writes, so write can check and then update without a race.
// A request with an Idempotency-Key gets the stored result of its first attempt.
func WriteStore[T any](ctx context.Context, database *Database, caller Caller, write func(tx *Tx) (T, error)) (T, error) {
	return LoadAndWriteStore(ctx, database, caller, Load{}, write)
}

// Load holds the reads that a write starts with, and the role that they run under.
type Load struct {
	Role  Role
	Reads []Read
}

// LoadAndWriteStore is WriteStore with load between the lock and write. The lock and load share a round trip.
func LoadAndWriteStore[T any](ctx context.Context, database *Database, caller Caller, load Load, write func(tx *Tx) (T, error)) (result T, err error) {
	releaseSlot, err := database.limiter.acquireSlot(ctx, caller.StoreID)
	if err != nil {
		return result, fmt.Errorf("wait for store %s: %w", caller.StoreID, err)
	}
	defer releaseSlot()

	return Write(ctx, database, caller, func(tx *Tx) (result T, err error) {
		if err := tx.lockStore(ctx, load); err != nil {
			return result, err
		}
		tx.Now = database.readClock()
		return write(tx)
	})
}

func (tx *Tx) lockStore(ctx context.Context, load Load) error {
	storeID := tx.Caller.StoreID
	batch := &readBatch{statements: tx.queue}
	batch.queueReads(func(queries *db.Queries) (err error) {
		if tx.Store, err = queries.LockStore(ctx, storeID); IsNoRows(err) {
			return apperror.NewNotFound("store", storeID)
		}
		return err
	})
	if len(load.Reads) > 0 {
		tx.queueRole(load.Role)
		batch.queueReads(load.Reads...)
	}
	if err := batch.selectError(tx.sendQueue(ctx)); err != nil {
		return fmt.Errorf("lock and load store %s: %w", storeID, err)
	}
	return nil
}

// Write is WriteStore without the store lock and without events, for a write outside any existing store.
func Write[T any](ctx context.Context, database *Database, caller Caller, write func(tx *Tx) (T, error)) (T, error) {
	var result T
	err := database.runTransaction(ctx, caller, func(tx *Tx) (err error) {
		if result, err = write(tx); err != nil || caller.Idempotency == nil {
			return err
		}
		return caller.Idempotency.storeResult(ctx, tx, result)
	})
	if err == nil {
		return result, nil
	}
	var replayed T
	if caller.Idempotency != nil {
		err = caller.Idempotency.replayResult(ctx, database.AsSystem(), err, &replayed)
	}
	return replayed, err
}

func (d *Database) runTransaction(ctx context.Context, caller Caller, run func(tx *Tx) error) error {
	connection, err := d.pool.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	// The pool discards a connection that is released inside a transaction, which covers a panic or a failed rollback.
	defer connection.Release()

	tx := &Tx{Caller: caller, Now: d.readClock(), connection: connection, queue: &pgx.Batch{}, activeRole: roleConnectionDefault}
	tx.queue.Queue("BEGIN")
	if err = run(tx); err == nil {
		err = tx.commit(ctx)
	}
	if err != nil {
		rollbackCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
		defer cancel()
		_, _ = connection.Exec(rollbackCtx, "ROLLBACK")
		return err
	}

	if tx.Store.Revision > 0 {
		d.publisher.Publish(live.Message{StoreID: tx.Store.ID, Revision: tx.Store.Revision, Events: tx.events})
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

// readClock truncates to milliseconds, which PostgreSQL and JavaScript both represent exactly.
func (d *Database) readClock() time.Time {
	return d.clock.Now().UTC().Truncate(time.Millisecond)
}
