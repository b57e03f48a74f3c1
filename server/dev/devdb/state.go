package devdb

import (
	"context"
	"encoding/json"
	"fmt"

	"kinbell.app/server/internal/postgres"
)

// State keeps JSON values in the dev database, so that dropping the database resets them.
type State struct {
	db *postgres.DB
}

// OpenState creates the table of the values if it is missing.
func OpenState(ctx context.Context, db *postgres.DB) (State, error) {
	_, err := db.Exec(ctx, "CREATE TABLE IF NOT EXISTS dev_state (key text PRIMARY KEY, value jsonb NOT NULL)")
	return State{db}, err
}

// Load leaves value unchanged if key was never saved.
func (s State) Load(ctx context.Context, key string, value any) error {
	var data []byte
	err := s.db.QueryRow(ctx, "SELECT value FROM dev_state WHERE key = $1", key).Scan(&data)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load dev state %q: %w", key, err)
	}
	return json.Unmarshal(data, value)
}

// Save replaces the value of key.
func (s State) Save(ctx context.Context, key string, value any) error {
	data, err := json.Marshal(value)
	if err == nil {
		_, err = s.db.Exec(ctx, "INSERT INTO dev_state VALUES ($1, $2) ON CONFLICT (key) DO UPDATE SET value = excluded.value", key, data)
	}
	if err != nil {
		return fmt.Errorf("save dev state %q: %w", key, err)
	}
	return nil
}
