// Package apptest runs the real app on a new database, with fake senders and a stopped clock.
package apptest

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"net/http/httptest"
	"net/netip"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/app"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
)

// GatewayToken authenticates watch records.
const GatewayToken = "test-gateway-token"

// StartTime is the initial time of the clock: a Sunday, 09:00 in Chicago.
var StartTime = time.Date(2027, time.January, 10, 15, 0, 0, 0, time.UTC)

// Server is one instance. Its scheduler is off: jobs run when the clock is advanced.
type Server struct {
	*Environment
	App  *app.App
	http *httptest.Server
}

// Environment is what the instances of one test share.
type Environment struct {
	Config   app.Config
	DB       *postgres.DB
	Clock    *fake.Clock
	Pushes   fake.PushSender
	Mails    fake.MailSender
	Commands fake.CommandSender

	t    testing.TB
	logs logBuffer
}

// StartServer starts an instance on a new database.
func StartServer(t testing.TB) *Server {
	t.Helper()
	environment := &Environment{t: t, Clock: fake.NewStoppedClock(StartTime), Config: app.Config{
		DatabaseURL:         CreateDatabase(t),
		JWTSecret:           "test-jwt-secret-of-at-least-32-bytes",
		GatewayToken:        GatewayToken,
		PublicURL:           "https://kinbell.example",
		AudioDirectory:      t.TempDir(),
		PhoneRegion:         "US",
		TrustedProxies:      []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")},
		MaxConnections:      4,
		MaxAlertConnections: 2,
		BcryptCost:          bcrypt.MinCost,
	}}
	var err error
	environment.DB, err = postgres.Open(t.Context(), environment.Config.DatabaseURL, 2)
	require.NoError(t, err)
	t.Cleanup(environment.DB.Close)
	return environment.StartInstance()
}

// StartInstance starts a further instance with the same database, clock and senders.
func (e *Environment) StartInstance() *Server {
	server := &Server{Environment: e}
	server.start()
	e.t.Cleanup(server.stop)
	return server
}

// Restart stops the instance without waiting for sends in progress, and starts it again.
func (s *Server) Restart() {
	s.stop()
	s.start()
}

func (s *Server) start() {
	var err error
	s.App, err = app.Start(s.t.Context(), s.Config, app.Adapters{
		Clock:      s.Clock,
		Logger:     slog.New(slog.NewTextHandler(io.MultiWriter(&s.logs, s.t.Output()), nil)),
		PushSender: &s.Pushes, MailSender: &s.Mails, CommandSender: &s.Commands,
	})
	require.NoError(s.t, err)
	s.http = httptest.NewServer(s.App.Handler)
}

func (s *Server) stop() {
	s.http.Close()
	ctx, cancel := context.WithCancel(context.Background())
	cancel()
	s.App.Close(ctx)
}

// GetURL returns the base URL of the instance.
func (s *Server) GetURL() string {
	return s.http.URL
}

// AdvanceClock moves the clock, runs every job once and sends what is due.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	// Sends in progress finish first, or their leases would expire and they would be sent twice.
	s.DrainOutbox()
	s.Clock.Advance(duration)
	require.NoError(s.t, s.App.RunDueJobs(s.t.Context()))
}

// DrainOutbox returns once all that is due has been attempted.
func (s *Server) DrainOutbox() {
	s.t.Helper()
	require.NoError(s.t, s.App.DrainOutbox(s.t.Context()))
}

// ListPushes drains the outbox and returns the accepted pushes of pushType.
func (s *Server) ListPushes(pushType push.Type) []fake.Push {
	s.DrainOutbox()
	return slices.DeleteFunc(s.Pushes.List(), func(sent fake.Push) bool { return sent.Data.Type != pushType })
}

// ListMails drains the outbox and returns the accepted mail.
func (s *Server) ListMails() []mail.Message {
	s.DrainOutbox()
	return s.Mails.List()
}

// ListCommands drains the outbox and returns the accepted commands of commandType.
func (s *Server) ListCommands(commandType command.Type) []command.Command {
	s.DrainOutbox()
	return slices.DeleteFunc(s.Commands.List(), func(sent command.Command) bool { return sent.Type != commandType })
}

// ReportTo makes later failures go to t. A fuzz target calls it to reuse one server for all inputs.
func (e *Environment) ReportTo(t testing.TB) {
	e.t = t
}

// ExecSQL runs a statement on the test database.
func (e *Environment) ExecSQL(sql string, arguments ...any) {
	e.t.Helper()
	_, err := e.DB.Exec(e.t.Context(), sql, arguments...)
	require.NoError(e.t, err)
}

// CountRows returns the row count of a table.
func (e *Environment) CountRows(table string) int {
	e.t.Helper()
	var rowCount int
	require.NoError(e.t, e.DB.QueryRow(e.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

// GetLogs returns what all instances have logged.
func (e *Environment) GetLogs() string {
	e.logs.mutex.Lock()
	defer e.logs.mutex.Unlock()
	return e.logs.buffer.String()
}

// RunConcurrently calls run with each index below count, all at once, and returns the results by index.
func RunConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	var calls sync.WaitGroup
	for index := range count {
		calls.Go(func() { results[index] = run(index) })
	}
	calls.Wait()
	return results
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}
