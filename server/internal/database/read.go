package database

import (
	"cmp"
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"pickbay/server/internal/apperror"
	"pickbay/server/internal/db"
)

var errReadQueued = errors.New("the read is queued, and has no result yet")

// Read calls one generated :one or :many query, and assigns its result. Several reads share a round trip.
//
// A generated query sends and scans in one call, so a Read is called twice: first to queue its statement,
// which fails with errReadQueued, and then to scan the response. It must therefore have no other effect,
// and cannot use the result of an earlier Read as an argument.
type Read func(queries *db.Queries) error

// ReadAll runs reads in one round trip under the caller's role, and returns the first error.
func (d *Database) ReadAll(ctx context.Context, caller Caller, reads ...Read) error {
	batch := &readBatch{statements: newCallerBatch(caller)}
	batch.queueReads(reads...)
	return batch.selectError(d.pool.SendBatch(ctx, batch.statements).Close())
}

// readBatch adds reads to statements. It keeps an apperror.Error, such as that of a missing row, from pgx,
// which would deallocate every prepared statement of a batch that returns an error.
type readBatch struct {
	statements   *pgx.Batch
	firstRefusal error
}

func (b *readBatch) queueReads(reads ...Read) {
	for _, read := range reads {
		_ = read(db.New(readQueuer{batch: b, read: read}))
	}
}

func (b *readBatch) scanResult(read Read, results pgx.BatchResults) error {
	err := read(db.New(resultReader{results: results}))
	if _, isRefusal := errors.AsType[*apperror.Error](err); !isRefusal {
		return err
	}
	b.firstRefusal = cmp.Or(b.firstRefusal, err)
	return nil
}

// selectError returns the first error of the sent batch. pgx stops at sendErr, so any refusal preceded it.
func (b *readBatch) selectError(sendErr error) error {
	return cmp.Or(b.firstRefusal, sendErr)
}

// readQueuer serves the first call of a Read.
type readQueuer struct {
	db.DBTX
	batch *readBatch
	read  Read
}

func (q readQueuer) Query(_ context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	q.batch.statements.Queue(sql, arguments...).Fn = func(results pgx.BatchResults) error {
		return q.batch.scanResult(q.read, results)
	}
	return nil, errReadQueued
}

func (q readQueuer) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	_, err := q.Query(ctx, sql, arguments...)
	return scanFunc(func(...any) error { return err })
}

// resultReader serves the second call of a Read.
type resultReader struct {
	db.DBTX
	results pgx.BatchResults
}

func (r resultReader) Query(context.Context, string, ...any) (pgx.Rows, error) {
	return r.results.Query()
}

func (r resultReader) QueryRow(context.Context, string, ...any) pgx.Row {
	return r.results.QueryRow()
}
