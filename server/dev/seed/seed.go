// Package seed creates the sample circle of the dev server. It replays months of events through the
// API with the clock set back, so the data follows the rules of the product.
package seed

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/dev/simulator"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/app"
)

const (
	day      = 24 * time.Hour
	timeZone = "America/Chicago"
)

// Server is the instance to seed. Its scheduler must not be running.
type Server struct {
	App       *app.App
	Clock     *fake.Clock
	Gateway   apiclient.Client
	Simulator *simulator.Simulator
}

type event struct {
	at  time.Time
	run func(ctx context.Context) error
}

type seeder struct {
	Server
	// now is the time at which the history ends, in the wearer's time zone.
	now    time.Time
	events []event

	imei     string
	wearerID uuid.UUID
	sessions map[string]api.Session
}

// Run creates the circle. It leaves the clock as it found it.
func Run(ctx context.Context, server Server) error {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	offset := server.Clock.GetOffset()
	defer func() { server.Clock.Advance(offset - server.Clock.GetOffset()) }()

	s := &seeder{Server: server, now: server.Clock.Now().In(location), sessions: map[string]api.Session{}}
	s.scheduleCircle()
	s.scheduleAlerts()
	s.scheduleTelemetry()
	s.scheduleMessages()
	s.scheduleTasks()
	slices.SortStableFunc(s.events, func(a, b event) int { return a.at.Compare(b.at) })
	for _, next := range s.events {
		server.Clock.Advance(next.at.Sub(server.Clock.Now()))
		if err := next.run(ctx); err != nil {
			return fmt.Errorf("replay the event of %s: %w", next.at.Format(time.RFC3339), err)
		}
	}
	return nil
}

// schedule adds an event, unless at is in the future. What the event queues is sent before the clock moves on.
func (s *seeder) schedule(at time.Time, run func(ctx context.Context) error) {
	if !at.After(s.now) {
		s.events = append(s.events, event{at, func(ctx context.Context) error {
			if err := run(ctx); err != nil {
				return err
			}
			return s.App.DrainOutbox(ctx)
		}})
	}
}

// getLocalTime returns a time of day on the wearer's date of daysAgo.
func (s *seeder) getLocalTime(daysAgo, hour, minute int) time.Time {
	return time.Date(s.now.Year(), s.now.Month(), s.now.Day()-daysAgo, hour, minute, 0, 0, s.now.Location())
}

// renewSession returns a client of caller whose access token is valid at the current time.
func (s *seeder) renewSession(ctx context.Context, caller Account) (apiclient.Client, error) {
	client := apiclient.Client{BaseURL: s.Gateway.BaseURL}
	session := s.sessions[caller.Email]
	err := client.Request(ctx, http.MethodPost, "/auth/refresh", apiclient.JSON{"refreshToken": session.RefreshToken}, &session)
	s.sessions[caller.Email], client.Token = session, session.AccessToken
	return client, err
}

func (s *seeder) sendRequest(ctx context.Context, caller Account, method, path string, body, result any) error {
	client, err := s.renewSession(ctx, caller)
	if err != nil {
		return err
	}
	return client.Request(ctx, method, path, body, result)
}

func (s *seeder) getCirclePath() string {
	return "/circles/" + s.wearerID.String()
}
