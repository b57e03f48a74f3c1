package main

import (
	"context"
	"fmt"

	"kinbell.app/server/internal/postgres"
)

// stateStore keeps JSON values in the dev database, so that dropping the database resets them.
type stateStore struct {
	db *postgres.DB
}

func (s stateStore) createTable(ctx context.Context) error {
	_, err := s.db.Exec(ctx, "CREATE TABLE IF NOT EXISTS dev_state (key text PRIMARY KEY, value jsonb NOT NULL)")
	return err
}

// load leaves value unchanged if key was never saved.
func (s stateStore) load(ctx context.Context, key string, value any) error {
	err := s.db.QueryRow(ctx, "SELECT value FROM dev_state WHERE key = $1", key).Scan(value)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("load dev state %q: %w", key, err)
	}
	return nil
}

func (s stateStore) save(ctx context.Context, key string, value any) error {
	_, err := s.db.Exec(ctx, "INSERT INTO dev_state VALUES ($1, $2) ON CONFLICT (key) DO UPDATE SET value = excluded.value", key, value)
	if err != nil {
		return fmt.Errorf("save dev state %q: %w", key, err)
	}
	return nil
}
