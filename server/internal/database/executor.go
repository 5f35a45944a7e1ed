package database

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const setCallerSQL = `SELECT set_config('role', $1, true),
	set_config('pickbay.store_id', $2, true), set_config('pickbay.member_id', $3, true)`

func queueCaller(batch *pgx.Batch, role Role, caller Caller) {
	batch.Queue(setCallerSQL, string(role), formatSetting(caller.StoreID), formatSetting(caller.MemberID))
}

// newCallerBatch returns a batch whose further statements run as caller.
func newCallerBatch(caller Caller) *pgx.Batch {
	batch := &pgx.Batch{}
	if isConnectionDefault := caller.Role == RoleSystem && caller.StoreID == uuid.Nil; !isConnectionDefault {
		queueCaller(batch, caller.Role, caller)
	}
	return batch
}

type batchSender interface {
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// executor implements db.DBTX. It sends each statement in one round trip together with its preamble:
// the BEGIN, the queued statements or the change of role that must precede it.
type executor struct {
	sender       batchSender
	takePreamble func() *pgx.Batch
}

// sendStatement returns results that are positioned at the statement's own result.
func (e executor) sendStatement(ctx context.Context, sql string, arguments []any) (pgx.BatchResults, error) {
	batch := e.takePreamble()
	preambleLength := batch.Len()
	batch.Queue(sql, arguments...)

	results := e.sender.SendBatch(ctx, batch)
	for range preambleLength {
		if _, err := results.Exec(); err != nil {
			_ = results.Close() // Close repeats err.
			return nil, err
		}
	}
	return results, nil
}

func (e executor) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	results, err := e.sendStatement(ctx, sql, arguments)
	if err != nil {
		return pgconn.CommandTag{}, err
	}
	tag, err := results.Exec()
	return tag, closeResults(results, err)
}

func (e executor) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	results, err := e.sendStatement(ctx, sql, arguments)
	if err != nil {
		return nil, err
	}
	rows, err := results.Query()
	if err != nil {
		return nil, closeResults(results, err)
	}
	return &batchRows{Rows: rows, results: results}, nil
}

func (e executor) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	return scanFunc(func(destinations ...any) error {
		results, err := e.sendStatement(ctx, sql, arguments)
		if err != nil {
			return err
		}
		return closeResults(results, results.QueryRow().Scan(destinations...))
	})
}

// closeResults returns statementErr if it is set, and otherwise any error of the implicit commit.
func closeResults(results pgx.BatchResults, statementErr error) error {
	closeErr := results.Close()
	if statementErr != nil {
		return statementErr
	}
	return closeErr
}

type scanFunc func(destinations ...any) error

func (scan scanFunc) Scan(destinations ...any) error {
	return scan(destinations...)
}

// batchRows closes its batch after the last row.
type batchRows struct {
	pgx.Rows
	results  pgx.BatchResults
	closeErr error
}

func (r *batchRows) Next() bool {
	if r.Rows.Next() {
		return true
	}
	r.Close()
	return false
}

func (r *batchRows) Close() {
	if r.results != nil {
		r.Rows.Close()
		r.closeErr = r.results.Close()
		r.results = nil
	}
}

func (r *batchRows) Err() error {
	return errors.Join(r.Rows.Err(), r.closeErr)
}
