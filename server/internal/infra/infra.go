// Package infra bundles the infrastructure that every domain service uses.
package infra

import (
	"log/slog"

	"github.com/prometheus/client_golang/prometheus"

	"kinbell.app/server/internal/clock"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/ratelimit"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/validation"
)

// Dependencies is embedded by the domain services.
type Dependencies struct {
	DB *postgres.DB
	// AlertDB is a separate pool for SOS records and their first pushes.
	AlertDB   *postgres.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	Metrics   prometheus.Registerer
	Validator *validation.Validator
	Limiter   *ratelimit.Limiter
	Outbox    *outbox.Outbox
	Pushes    *push.Queue
	Mails     *mail.Queue
	Commands  *command.Queue
	Announcer *realtime.Announcer
}
