// Package migrations embeds the SQL files that build the database schema.
package migrations

import "embed"

// Files holds the migrations in the layout of golang-migrate.
//
//go:embed *.sql
var Files embed.FS
