// Package devdb creates and drops the databases of the dev tools.
package devdb

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"kinbell.app/server/internal/postgres"
)

const connectTimeout = 10 * time.Second

// Ensure creates the database of databaseURL if it is missing, and migrates it.
func Ensure(ctx context.Context, databaseURL string) error {
	err := execOnServer(ctx, databaseURL, "CREATE DATABASE %s")
	if pgError, ok := errors.AsType[*pgconn.PgError](err); err != nil && (!ok || pgError.Code != pgerrcode.DuplicateDatabase) {
		return err
	}
	return postgres.Migrate(databaseURL)
}

// Drop deletes the database of databaseURL if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return execOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// execOnServer runs statementFormat, with the name of the database, on the maintenance database.
func execOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := config.Database
	config.Database, config.ConnectTimeout = "postgres", connectTimeout
	conn, err := pgx.ConnectConfig(ctx, config)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL refused the connection (%s): check the user and password in DATABASE_URL", pgError.Message)
	}
	if err != nil {
		return fmt.Errorf("PostgreSQL is not reachable at %s:%d: start it, or set DATABASE_URL", config.Host, config.Port)
	}
	_, err = conn.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{databaseName}.Sanitize()))
	return errors.Join(err, conn.Close(ctx))
}
