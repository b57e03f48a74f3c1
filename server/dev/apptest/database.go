package apptest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/migrations"
)

const defaultDatabaseURL = "postgres://localhost/postgres"

// CreateDatabase returns the URL of a new migrated database on the server of TEST_DATABASE_URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL)
	db, err := postgres.Open(t.Context(), serverURL, 1)
	require.NoError(t, err, "the tests need PostgreSQL: start it, or set TEST_DATABASE_URL")
	server := db.Config().ConnConfig
	db.Close()
	parsedURL, err := url.Parse(serverURL)
	require.NoError(t, err)

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: parsedURL.Hostname(), Port: cmp.Or(parsedURL.Port(), "5432"), User: server.User, Password: server.Password,
		Database: strings.TrimPrefix(parsedURL.Path, "/"), Options: parsedURL.RawQuery,
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator builds the template that each test database is copied from.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return postgres.Migrate(config.URL())
}
