package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	_ "github.com/jackc/pgx/v5/stdlib" // goose needs a database/sql driver.
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"pickbay/server/migrations"
)

// Migrate applies the pending migrations to the database at url.
func Migrate(ctx context.Context, url string) error {
	connection, err := sql.Open("pgx", url)
	if err != nil {
		return fmt.Errorf("open database: %w", err)
	}
	return errors.Join(MigrateConnection(ctx, connection), connection.Close())
}

// MigrateConnection applies the pending migrations under an advisory lock, so instances can start together.
func MigrateConnection(ctx context.Context, connection *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, connection, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
