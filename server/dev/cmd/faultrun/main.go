// Command faultrun posts SOS records to two production instances while it injects faults, then checks
// that nothing was lost. docs/development.md describes the faults and the checks.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"math"
	"os"
	"os/signal"
	"sync"
	"syscall"
	"time"

	"kinbell.app/server/dev/loadtest"
)

const (
	runTimeout = 10 * time.Minute
	// disableLeaseRecoverySQL makes every lease endless. Retries, which raise failure_count, still work.
	disableLeaseRecoverySQL = `
		CREATE FUNCTION extend_lease() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			IF NEW.due_at > NEW.created_at AND (TG_OP = 'INSERT' OR NEW.failure_count = OLD.failure_count) THEN
				NEW.due_at := NEW.due_at + interval '100 years';
			END IF;
			RETURN NEW;
		END $$;
		CREATE TRIGGER extend_lease BEFORE INSERT OR UPDATE ON outbox FOR EACH ROW EXECUTE FUNCTION extend_lease()`
)

// profile is the size of a run. Each SOS has a watch of its own, so each reminder names one alert.
type profile struct {
	sosCount       int
	telemetryCount int
	observerCount  int
	duration       time.Duration
	// maxFaultsPerPush is how often the relay may fail or stall one push. Three faults use up its
	// attempts, and then only the reminder a minute later reaches the member.
	maxFaultsPerPush int
	settleTimeout    time.Duration
}

var (
	fullProfile  = profile{10_000, 20_000, 400, 100 * time.Second, math.MaxInt, 3 * time.Minute}
	shortProfile = profile{600, 1_200, 120, 16 * time.Second, 1, 25 * time.Second}
)

func main() {
	databaseURL := flag.String("database", "postgres://localhost/kinbell_faultrun", "database that the run drops, creates and drops again")
	isShort := flag.Bool("short", false, "post 600 SOS records instead of 10,000")
	shouldDisableRecovery := flag.Bool("disable-lease-recovery", false, "make leases endless with a database trigger; the run must then fail")
	flag.Parse()
	size := fullProfile
	if *isShort {
		size = shortProfile
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *databaseURL, size, *shouldDisableRecovery)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, databaseURL string, size profile, shouldDisableRecovery bool) (err error) {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	fmt.Printf("Building the server and seeding %d watches\n", size.sosCount)
	environment, err := loadtest.StartEnvironment(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer func() {
		if err != nil {
			err = fmt.Errorf("%w\nThe logs of the instances are in %s", err, environment.Directory)
		}
		err = errors.Join(err, environment.Close(err != nil))
	}()
	if err := seedDatabase(ctx, environment, size); err != nil {
		return err
	}
	if shouldDisableRecovery {
		if _, err := environment.DB.Exec(ctx, disableLeaseRecoverySQL); err != nil {
			return fmt.Errorf("disable lease recovery: %w", err)
		}
	}
	instances := &cluster{environment: environment}
	defer instances.stop()
	if err := instances.start(ctx); err != nil {
		return err
	}
	return runScenario(ctx, instances, size)
}

func runScenario(ctx context.Context, instances *cluster, size profile) error {
	var background sync.WaitGroup
	defer background.Wait()
	backgroundCtx, stopBackground := context.WithCancel(ctx)
	defer stopBackground()

	observers := createObservers(size)
	for _, client := range observers {
		background.Go(func() { client.run(backgroundCtx, instances) })
	}
	for index := range instanceCount {
		background.Go(func() { holdUnreadSocket(backgroundCtx, instances, index, size) })
	}

	fmt.Printf("Posting %d SOS and %d telemetry records over %s\n", size.sosCount, size.telemetryCount, size.duration)
	load := newTraffic(instances, size)
	trafficDone := make(chan struct{})
	background.Go(func() {
		defer close(trafficDone)
		load.run(backgroundCtx)
	})
	if err := injectFaults(ctx, instances, size); err != nil {
		return err
	}
	<-trafficDone
	fmt.Printf("%d requests were retried. Waiting up to %s for the instances to settle\n", load.retryCount.Load(), size.settleTimeout)
	return runChecks(ctx, load, observers)
}
