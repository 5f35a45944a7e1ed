package apitest

import (
	"context"
	"database/sql"
	"net/url"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"pickbay/server/dev/devdb"
	"pickbay/server/internal/database"
	"pickbay/server/migrations"
)

// serverLogin is a NOINHERIT login without rights of its own, like the production login.
const serverLogin = "pickbay_test_server"

// createRolesSQL runs under an advisory lock, because roles are cluster-wide and test packages run in parallel.
const createRolesSQL = `DO $$
DECLARE
	role_name text;
BEGIN
	PERFORM pg_advisory_xact_lock(hashtext('pickbay_test_roles'));
	IF to_regrole('` + serverLogin + `') IS NULL THEN
		CREATE ROLE ` + serverLogin + ` LOGIN NOINHERIT PASSWORD '` + serverLogin + `';
	END IF;
	FOREACH role_name IN ARRAY ARRAY['pickbay_retailer', 'pickbay_picker', 'pickbay_system'] LOOP
		IF to_regrole(role_name) IS NULL THEN
			EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
		END IF;
		IF NOT pg_has_role('` + serverLogin + `', role_name, 'MEMBER') THEN
			EXECUTE format('GRANT %I TO ` + serverLogin + `', role_name);
		END IF;
	END LOOP;
END $$`

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, connection *sql.DB, _ pgtestdb.Config) error {
	return database.MigrateConnection(ctx, connection)
}

// CreateDatabase clones a migrated database for one test, and returns the URLs of its owner and of the server's login.
func CreateDatabase(t testing.TB) (ownerURL, serverURL string) {
	t.Helper()
	cluster, err := pgx.ParseConfig(devdb.GetURL())
	require.NoError(t, err)
	cluster.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), cluster)
	require.NoError(t, err, "start PostgreSQL, or set DATABASE_URL")
	_, err = connection.Exec(t.Context(), createRolesSQL)
	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))

	clone := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      cluster.Host,
		Port:                      strconv.Itoa(int(cluster.Port)),
		User:                      cluster.User,
		Password:                  cluster.Password,
		Database:                  cluster.Database,
		Options:                   "sslmode=disable&synchronous_commit=off",
		ForceTerminateConnections: true,
	}, gooseMigrator{})

	parsed, err := url.Parse(clone.URL())
	require.NoError(t, err)
	parsed.User = url.UserPassword(serverLogin, serverLogin)
	return clone.URL(), parsed.String()
}
