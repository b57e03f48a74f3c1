// Command kinbell is the production server. docs/operations.md describes its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"kinbell.app/server/internal/account"
	"kinbell.app/server/internal/clock"
	"kinbell.app/server/internal/config"
	"kinbell.app/server/internal/postgres"
)

const usage = `usage:
  kinbell [serve]                      apply pending migrations, then serve
  kinbell migrate                      apply pending migrations
  kinbell publish-terms VERSION FILE   publish the text of FILE as the current terms`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx, os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 0, len(arguments) == 1 && arguments[0] == "serve":
		return serve(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrate()
	case len(arguments) == 3 && arguments[0] == "publish-terms":
		return publishTerms(ctx, arguments[1], arguments[2])
	default:
		return errors.New(usage)
	}
}

func migrate() error {
	settings, err := config.Load[config.Database](os.Environ())
	if err != nil {
		return err
	}
	return postgres.Migrate(settings.DatabaseURL)
}

func publishTerms(ctx context.Context, version, path string) error {
	settings, err := config.Load[config.Database](os.Environ())
	if err != nil {
		return err
	}
	body, err := os.ReadFile(path)
	if err != nil {
		return fmt.Errorf("read the terms: %w", err)
	}
	db, err := postgres.Open(ctx, settings.DatabaseURL, 1)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := account.PublishTerms(ctx, db, clock.System{}.Now(), version, string(body)); err != nil {
		return err
	}
	fmt.Printf("Published version %s of the terms.\n", version)
	return nil
}
