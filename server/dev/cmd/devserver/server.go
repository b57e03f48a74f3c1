package main

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"net/netip"
	"slices"
	"sync"
	"time"

	"golang.org/x/crypto/bcrypt"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/dev/devdb"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/dev/simulator"
	"kinbell.app/server/internal/app"
	"kinbell.app/server/internal/postgres"
)

const (
	clockOffsetKey = "clockOffsetNanoseconds"
	closeTimeout   = 2 * time.Second
)

type devServer struct {
	db    *postgres.DB
	state devdb.State
	app   *app.App
	// privateServer serves the simulator and the seed before the public listener is served.
	privateServer *httptest.Server
	gateway       apiclient.Client
	simulator     *simulator.Simulator

	pushes   fake.PushSender
	mails    fake.MailSender
	commands fake.CommandSender

	clock      *fake.Clock
	clockMutex sync.Mutex
}

// start does not start the scheduler or the automatic reports. Call close even if it fails.
func (s *devServer) start(ctx context.Context, settings settings) (err error) {
	if err := s.openDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	s.privateServer = httptest.NewUnstartedServer(nil)
	s.gateway = apiclient.Client{BaseURL: "http://" + s.privateServer.Listener.Addr().String(), Token: settings.GatewayToken}
	if s.simulator, err = simulator.Load(ctx, s.gateway, s.clock, s.state); err != nil {
		return err
	}
	s.commands.Intercept(s.simulator.HandleCommand)

	s.app, err = app.Start(ctx, createAppConfig(settings), app.Adapters{
		Clock: s.clock, Logger: slog.Default(), PushSender: &s.pushes, MailSender: &s.mails, CommandSender: &s.commands,
	})
	if err != nil {
		return err
	}
	s.privateServer.Config.Handler = s.app.Handler
	s.privateServer.Start()

	if settings.shouldSeed {
		if err := s.seedOnce(ctx); err != nil {
			return err
		}
	}
	if !slices.ContainsFunc(s.simulator.ListWatches(), func(watch simulator.Watch) bool { return !watch.IsPaired() }) {
		if _, err := s.simulator.AddWatch(ctx); err != nil {
			slog.Warn("no unpaired watch was added", "error", err)
		}
	}
	return nil
}

// openDatabase also applies the advances of earlier runs, so that time never goes backward for a database.
func (s *devServer) openDatabase(ctx context.Context, databaseURL string) (err error) {
	if err := devdb.Ensure(ctx, databaseURL); err != nil {
		return err
	}
	if s.db, err = postgres.Open(ctx, databaseURL, 1); err != nil {
		return err
	}
	if s.state, err = devdb.OpenState(ctx, s.db); err != nil {
		return err
	}
	var offset time.Duration
	err = s.state.Load(ctx, clockOffsetKey, &offset)
	s.clock = fake.NewRunningClock()
	s.clock.Advance(offset)
	return err
}

func (s *devServer) close() {
	if s.privateServer != nil {
		s.privateServer.Close()
	}
	if s.app != nil {
		ctx, cancel := context.WithTimeout(context.Background(), closeTimeout)
		defer cancel()
		s.app.Close(ctx)
	}
	if s.db != nil {
		s.db.Close()
	}
}

// AdvanceClock implements simulator.Controls.
func (s *devServer) AdvanceClock(ctx context.Context, duration time.Duration) error {
	s.clockMutex.Lock()
	defer s.clockMutex.Unlock()
	// Sends in progress finish first, or their leases would expire and they would be sent twice.
	if err := s.app.DrainOutbox(ctx); err != nil {
		return err
	}
	if err := s.state.Save(ctx, clockOffsetKey, s.clock.GetOffset()+duration); err != nil {
		return err
	}
	s.clock.Advance(duration)
	// A watch that reports every minute must not count as offline after the jump.
	s.simulator.SendAutomaticReports(ctx)
	return s.app.RunDueJobs(ctx)
}

func createAppConfig(settings settings) app.Config {
	return app.Config{
		DatabaseURL:    settings.DatabaseURL,
		JWTSecret:      "dev-jwt-secret-of-at-least-32-bytes",
		GatewayToken:   settings.GatewayToken,
		PublicURL:      settings.publicURL,
		AudioDirectory: settings.AudioDirectory,
		PhoneRegion:    "US",
		// The end-to-end tests send X-Forwarded-For, so that they do not share rate limits.
		TrustedProxies:      []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8"), netip.MustParsePrefix("::1/128")},
		MaxConnections:      4,
		MaxAlertConnections: 2,
		BcryptCost:          bcrypt.MinCost,
	}
}
