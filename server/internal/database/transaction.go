package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"pickbay/server/internal/db"
	"pickbay/server/internal/live"
)

// roleConnectionDefault is a transaction's role until it sets one: the system, across all stores.
// It differs from the zero Role, so that PostgreSQL refuses an omitted role.
const roleConnectionDefault Role = "connection default"

// Tx is one transaction on behalf of a Caller.
type Tx struct {
	Caller Caller
	// Store is the locked store, with its revision already incremented. Write leaves it zero.
	Store db.Store
	// Now is the transaction's time. WriteStore reads it once it holds the lock.
	Now time.Time

	connection *pgxpool.Conn
	// queue holds the statements that travel with the next round trip, and activeRole is the role after them.
	queue       *pgx.Batch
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

// QueueAsSystem is AsSystem for an :exec query, which then returns nil at once. The statement travels with
// the next one, or with the commit, which reports its error. That saves a round trip.
func (tx *Tx) QueueAsSystem() *db.Queries {
	return tx.queueAs(RoleSystem)
}

// QueueAsCaller is QueueAsSystem under the caller's role.
func (tx *Tx) QueueAsCaller() *db.Queries {
	return tx.queueAs(tx.Caller.Role)
}

// Publish sends event to the store's streams once the transaction has committed.
func (tx *Tx) Publish(event live.Event) {
	tx.events = append(tx.events, event)
}

// AfterCommit runs callback once the transaction has committed. The callback must not block.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

func (tx *Tx) queueAs(role Role) *db.Queries {
	return db.New(queueingExecutor{executor: tx.newExecutor(role), tx: tx, role: role})
}

func (tx *Tx) newExecutor(role Role) executor {
	return executor{sender: tx.connection, takePreamble: func() *pgx.Batch {
		tx.queueRole(role)
		return tx.takeQueue()
	}}
}

func (tx *Tx) queueRole(role Role) {
	if tx.activeRole != role {
		queueCaller(tx.queue, role, tx.Caller)
		tx.activeRole = role
	}
}

func (tx *Tx) takeQueue() *pgx.Batch {
	queue := tx.queue
	tx.queue = &pgx.Batch{}
	return queue
}

func (tx *Tx) sendQueue(ctx context.Context) error {
	return tx.connection.SendBatch(ctx, tx.takeQueue()).Close()
}

// queueingExecutor queues a statement without a result, and runs any other at once.
type queueingExecutor struct {
	executor
	tx   *Tx
	role Role
}

func (e queueingExecutor) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	e.tx.queueRole(e.role)
	e.tx.queue.Queue(sql, arguments...)
	return pgconn.CommandTag{}, nil
}

func (tx *Tx) commit(ctx context.Context) error {
	tx.queue.Queue("COMMIT").Exec(func(tag pgconn.CommandTag) error {
		if tag.String() == "ROLLBACK" {
			return pgx.ErrTxCommitRollback
		}
		return nil
	})
	if err := tx.sendQueue(ctx); err != nil {
		return fmt.Errorf("commit: %w", err)
	}
	return nil
}
