// Package app wires one server instance. Entry points differ only in the Adapters that they pass.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"sync"

	"github.com/prometheus/client_golang/prometheus"

	"kinbell.app/server/internal/clock"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/ratelimit"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/telemetry"
	"kinbell.app/server/internal/validation"
)

// Config holds the settings of an instance. Only TrustedProxies may be empty.
type Config struct {
	DatabaseURL  string
	JWTSecret    string
	GatewayToken string
	// PublicURL is the base of links in mail.
	PublicURL      string
	AudioDirectory string
	// PhoneRegion is the ISO 3166 region of phone numbers that come without a country code.
	PhoneRegion         string
	TrustedProxies      []netip.Prefix
	MaxConnections      int32
	MaxAlertConnections int32
	BcryptCost          int
}

// Adapters connect an instance to the outside.
type Adapters struct {
	Clock         clock.Clock
	Logger        *slog.Logger
	PushSender    push.Sender
	MailSender    mail.Sender
	CommandSender command.Sender
}

// App is a running instance.
type App struct {
	Handler http.Handler
	Metrics *prometheus.Registry
	Jobs    []schedule.Job

	dependencies infra.Dependencies
	hub          *realtime.Hub
	telemetry    *telemetry.Writer
	workers      sync.WaitGroup
	workerCtx    context.Context
	stopWorkers  context.CancelFunc
}

// Start connects to a migrated database and starts the workers, except for the scheduler.
func Start(ctx context.Context, config Config, adapters Adapters) (*App, error) {
	a := &App{Metrics: prometheus.NewRegistry()}
	var err error
	if a.dependencies, err = openDependencies(ctx, config, adapters, a.Metrics); err != nil {
		return nil, err
	}
	a.wireServices(config)

	a.workerCtx, a.stopWorkers = context.WithCancel(context.WithoutCancel(ctx))
	for _, run := range []func(context.Context){a.hub.Run, a.telemetry.Run, a.dependencies.Announcer.Run, a.dependencies.Outbox.Run} {
		a.workers.Go(func() { run(a.workerCtx) })
	}
	if err := a.hub.WaitUntilReady(ctx); err != nil {
		a.Close(ctx)
		return nil, err
	}
	return a, nil
}

// StartScheduler runs each job at its interval until Close.
func (a *App) StartScheduler() {
	a.workers.Go(func() { schedule.Run(a.workerCtx, a.dependencies.Logger, a.Jobs) })
}

// RunDueJobs runs every job once and sends all that is due in the outbox.
func (a *App) RunDueJobs(ctx context.Context) error {
	for _, job := range a.Jobs {
		if err := job.Run(ctx); err != nil {
			return fmt.Errorf("run job %q: %w", job.Name, err)
		}
	}
	return a.DrainOutbox(ctx)
}

// DrainOutbox returns once all that is due in the outbox has been attempted.
func (a *App) DrainOutbox(ctx context.Context) error {
	return a.dependencies.Outbox.Drain(ctx)
}

// Close stops the workers and closes the sockets. Sends in progress may finish until ctx is done.
// Stop serving Handler first.
func (a *App) Close(ctx context.Context) {
	a.stopWorkers()
	a.workers.Wait()
	a.dependencies.Outbox.Shutdown(ctx)
	a.dependencies.AlertDB.Close()
	a.dependencies.DB.Close()
}

func openDependencies(ctx context.Context, config Config, adapters Adapters, metrics prometheus.Registerer) (infra.Dependencies, error) {
	validator, err := validation.New(config.PhoneRegion)
	if err != nil {
		return infra.Dependencies{}, err
	}
	db, err := postgres.Open(ctx, config.DatabaseURL, config.MaxConnections)
	if err != nil {
		return infra.Dependencies{}, err
	}
	alertDB, err := db.OpenHotPathPool(context.WithoutCancel(ctx), config.MaxAlertConnections)
	if err != nil {
		db.Close()
		return infra.Dependencies{}, err
	}
	jobs := outbox.New(db, alertDB, adapters.Clock, adapters.Logger, metrics)
	return infra.Dependencies{
		DB:        db,
		AlertDB:   alertDB,
		Clock:     adapters.Clock,
		Logger:    adapters.Logger,
		Metrics:   metrics,
		Validator: validator,
		Limiter:   ratelimit.NewLimiter(db, adapters.Clock),
		Outbox:    jobs,
		Pushes:    push.NewQueue(jobs, adapters.PushSender),
		Mails:     mail.NewQueue(jobs, adapters.MailSender),
		Commands:  command.NewQueue(jobs, adapters.CommandSender),
		Announcer: realtime.NewAnnouncer(db, adapters.Logger),
	}, nil
}
