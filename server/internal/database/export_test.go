package database

import "github.com/jackc/pgx/v5/pgxpool"

// GetPool lets a test inspect the state of a pooled connection.
func (d *Database) GetPool() *pgxpool.Pool {
	return d.pool
}
