// Command devserver runs the app with fake senders, a movable clock and the watch simulator.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"kinbell.app/server/dev/devdb"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/app"
	"kinbell.app/server/internal/httpserver"
	"kinbell.app/server/internal/postgres"
)

type settings struct {
	HTTPAddress  string `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	DatabaseURL  string `env:"DATABASE_URL" envDefault:"postgres://localhost/kinbell_dev"`
	GatewayToken string `env:"GATEWAY_TOKEN" envDefault:"dev-gateway-token"`
}

func main() {
	flag.Bool("seed", true, "create the sample circle if the database does not have it")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	if err := devdb.Ensure(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	db, err := postgres.Open(ctx, settings.DatabaseURL, 1)
	if err != nil {
		return err
	}
	defer db.Close()
	server := &devServer{state: stateStore{db}, clock: fake.NewRunningClock()}
	if err := server.restoreClock(ctx); err != nil {
		return err
	}

	logger := slog.Default()
	publicURL := fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port)
	server.app, err = app.Start(ctx, createConfig(settings, publicURL), app.Adapters{
		Clock: server.clock, Logger: logger, PushSender: &server.pushes, MailSender: &server.mails, CommandSender: &server.commands,
	})
	if err != nil {
		return err
	}
	defer server.app.Close(ctx)
	server.app.StartScheduler()
	fmt.Printf("Dev server: %s\n", publicURL)
	return httpserver.Serve(ctx, listener, server.createHandler(), logger)
}

func createConfig(settings settings, publicURL string) app.Config {
	return app.Config{
		DatabaseURL:    settings.DatabaseURL,
		JWTSecret:      "dev-jwt-secret-of-at-least-32-bytes",
		GatewayToken:   settings.GatewayToken,
		PublicURL:      publicURL,
		AudioDirectory: ".data/audio",
		PhoneRegion:    "US",
		// The end-to-end tests send X-Forwarded-For, so that they do not share rate limits.
		TrustedProxies:      []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8"), netip.MustParsePrefix("::1/128")},
		MaxConnections:      4,
		MaxAlertConnections: 2,
		BcryptCost:          bcrypt.MinCost,
	}
}
