// Package devdb creates the databases of development, tests and benchmarks.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"pickbay/server/internal/database"
)

const (
	defaultURL            = "postgres://localhost:5432/pickbay_dev"
	duplicateDatabaseCode = "42P04"
)

// GetURL returns DATABASE_URL, or the development database on localhost.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// Prepare creates the database at databaseURL if it is missing, migrates it, and lets its login assume the server's roles.
func Prepare(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	err = execOnCluster(ctx, databaseURL, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	if pgError, ok := errors.AsType[*pgconn.PgError](err); err != nil && (!ok || pgError.Code != duplicateDatabaseCode) {
		return err
	}
	if err := database.Migrate(ctx, databaseURL); err != nil {
		return err
	}
	return execOnCluster(ctx, databaseURL, `DO $$ BEGIN
		IF NOT current_setting('is_superuser')::boolean THEN
			GRANT pickbay_retailer, pickbay_picker, pickbay_system TO CURRENT_USER;
		END IF;
	END $$`)
}

// CreateThrowaway prepares a database with a random name, and returns its URL and a function that drops it.
func CreateThrowaway(ctx context.Context) (databaseURL string, drop func() error, err error) {
	parsed, err := url.Parse(GetURL())
	if err != nil {
		return "", nil, errors.New("DATABASE_URL is not a URL")
	}
	name := "pickbay_throwaway_" + strings.ToLower(rand.Text())
	parsed.Path = "/" + name
	drop = func() error {
		return execOnCluster(context.WithoutCancel(ctx), GetURL(), "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
	}
	return parsed.String(), drop, Prepare(ctx, parsed.String())
}

// execOnCluster runs sql in the maintenance database of the cluster at databaseURL.
func execOnCluster(ctx context.Context, databaseURL, sql string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot sign in to PostgreSQL at %s:%d as %s; start it, or set DATABASE_URL to a login that may create databases and roles",
			config.Host, config.Port, config.User)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, sql)
	return err
}
