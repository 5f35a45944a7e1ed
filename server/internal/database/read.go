package database

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"pickbay/server/internal/db"
)

var errReadQueued = errors.New("the read is queued, and has no result yet")

// Read calls one generated :one or :many query, and assigns its result. Several reads share a round trip.
//
// A generated query sends and scans in one call, so a Read is called twice: first to queue its statement,
// which fails with errReadQueued, and then to scan the response.
type Read func(queries *db.Queries) error

// ReadAll runs reads in one round trip under the caller's role, and returns the first error.
func (d *Database) ReadAll(ctx context.Context, caller Caller, reads ...Read) error {
	batch := newCallerBatch(caller)
	queueReads(batch, reads...)
	return d.pool.SendBatch(ctx, batch).Close()
}

func queueReads(batch *pgx.Batch, reads ...Read) {
	for _, read := range reads {
		_ = read(db.New(readQueuer{batch: batch, read: read}))
	}
}

// readQueuer serves the first call of a Read.
type readQueuer struct {
	db.DBTX
	batch *pgx.Batch
	read  Read
}

func (q readQueuer) Query(_ context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	q.batch.Queue(sql, arguments...).Fn = func(results pgx.BatchResults) error {
		return q.read(db.New(resultReader{results: results}))
	}
	return nil, errReadQueued
}

func (q readQueuer) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	_, err := q.Query(ctx, sql, arguments...) //nolint:sqlclosecheck // There are no rows to close.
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
