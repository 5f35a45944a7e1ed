package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"pickbay/server/internal/apitest"
	"pickbay/server/internal/database"
)

func TestInstancesThatMigrateTogetherApplyEachMigrationOnce(t *testing.T) {
	t.Parallel()
	ownerURL, _ := apitest.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), ownerURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return database.Migrate(t.Context(), ownerURL) })
	}
	require.NoError(t, instances.Wait())

	var repeatedCount int
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) - count(DISTINCT version_id) FROM goose_db_version").Scan(&repeatedCount))
	assert.Zero(t, repeatedCount)
}
