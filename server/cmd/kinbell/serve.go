package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/http/pprof"
	"os"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"kinbell.app/server/internal/app"
	"kinbell.app/server/internal/clock"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/config"
	"kinbell.app/server/internal/httpserver"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
)

// closeTimeout is the time that sends in progress get after the last request has finished.
const closeTimeout = 10 * time.Second

func serve(ctx context.Context) error {
	settings, err := config.Load[config.Server](os.Environ())
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.AudioDirectory, 0o750); err != nil {
		return fmt.Errorf("create AUDIO_DIRECTORY: %w", err)
	}
	if err := postgres.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	instance, err := app.Start(ctx, settings.GetAppConfig(), app.Adapters{
		Clock:         clock.System{},
		Logger:        logger,
		PushSender:    push.NewRelaySender(settings.GetRelayConfig(), clock.System{}),
		MailSender:    mail.NewSMTPSender(settings.GetSMTPConfig()),
		CommandSender: command.NewGatewaySender(settings.WatchGatewayURL, settings.GetCommandToken()),
	})
	if err != nil {
		return err
	}
	defer func() {
		closeCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), closeTimeout)
		defer cancel()
		instance.Close(closeCtx)
		logger.Info("stopped")
	}()
	instance.StartScheduler()

	apiListener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	logger.Info("listening", "http_address", apiListener.Addr().String(), "metrics_address", metricsListener.Addr().String())

	servers, serveCtx := errgroup.WithContext(ctx)
	servers.Go(func() error { return httpserver.Serve(serveCtx, apiListener, instance.Handler, logger) })
	servers.Go(func() error {
		return httpserver.Serve(serveCtx, metricsListener, createMetricsHandler(instance.Metrics), logger)
	})
	return servers.Wait()
}

func createMetricsHandler(metrics *prometheus.Registry) http.Handler {
	metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
