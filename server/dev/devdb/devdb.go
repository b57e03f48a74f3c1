// Package devdb creates and drops the databases of the dev tools.
package devdb

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"kinbell.app/server/internal/postgres"
)

const connectTimeout = 10 * time.Second

// Ensure creates the database of databaseURL if it is missing, and migrates it.
func Ensure(ctx context.Context, databaseURL string) error {
	err := runOnServer(ctx, databaseURL, func(conn *pgx.Conn, name string) error {
		var exists bool
		if err := conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
			return err
		}
		_, err := conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
		return err
	})
	if err != nil {
		return err
	}
	return postgres.Migrate(databaseURL)
}

// Drop deletes the database of databaseURL if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, func(conn *pgx.Conn, name string) error {
		_, err := conn.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// runOnServer calls run with a connection to the maintenance database and the name in databaseURL.
func runOnServer(ctx context.Context, databaseURL string, run func(conn *pgx.Conn, name string) error) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse the database URL: %w", err)
	}
	name := config.Database
	config.Database, config.ConnectTimeout = "postgres", connectTimeout
	conn, err := pgx.ConnectConfig(ctx, config)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL refused the connection (%s): check the user and password in the database URL", pgError.Message)
	}
	if err != nil {
		return fmt.Errorf("PostgreSQL is not reachable at %s:%d: start it, or set DATABASE_URL (-database for the load tools)", config.Host, config.Port)
	}
	return errors.Join(run(conn, name), conn.Close(ctx))
}
