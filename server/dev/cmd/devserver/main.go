// Command devserver runs the app with fake senders, a movable clock and the watch simulator.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"kinbell.app/server/dev/devdb"
	"kinbell.app/server/internal/httpserver"
)

type settings struct {
	HTTPAddress    string `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	DatabaseURL    string `env:"DATABASE_URL" envDefault:"postgres://localhost/kinbell_dev"`
	GatewayToken   string `env:"GATEWAY_TOKEN" envDefault:"dev-gateway-token"`
	AudioDirectory string `env:"AUDIO_DIRECTORY" envDefault:".data/audio"`

	publicURL  string
	shouldSeed bool
}

func main() {
	shouldSeed := flag.Bool("seed", true, "create the sample circle if the database does not have it")
	shouldReset := flag.Bool("reset", false, "drop the database first")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *shouldSeed, *shouldReset)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, shouldSeed, shouldReset bool) error {
	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	// Listening first fails early if another dev server is running. Requests wait until Serve.
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	settings.publicURL, settings.shouldSeed = fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port), shouldSeed
	if shouldReset {
		if err := devdb.Drop(ctx, settings.DatabaseURL); err != nil {
			return err
		}
	}

	server := &devServer{}
	defer server.close()
	if err := server.start(ctx, settings); err != nil {
		return err
	}
	server.app.StartScheduler()
	go server.simulator.Run(ctx)
	fmt.Printf("Dev server: %s (watch simulator at /dev/)\n", settings.publicURL)
	return httpserver.Serve(ctx, listener, server.createHandler(), slog.Default())
}
