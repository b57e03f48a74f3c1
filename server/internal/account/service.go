// Package account manages users, their passwords and sessions, and the terms that they accept.
package account

import (
	"context"
	"runtime"

	"kinbell.app/server/internal/account/accountdb"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/device"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/schedule"
)

// Config holds the settings of a Service.
type Config struct {
	JWTSecret string
	// PublicURL is the base of the reset link.
	PublicURL  string
	BcryptCost int
}

// Service serves the routes under /auth, /terms and /me.
type Service struct {
	infra.Dependencies
	publicURL string
	hasher    *passwordHasher
	tokens    tokenCodec
	circles   *circle.Service
	devices   *device.Service
}

// NewService creates a Service.
func NewService(dependencies infra.Dependencies, config Config, circles *circle.Service, devices *device.Service) *Service {
	return &Service{
		Dependencies: dependencies,
		publicURL:    config.PublicURL,
		hasher:       newPasswordHasher(config.BcryptCost, runtime.GOMAXPROCS(0)),
		tokens:       tokenCodec{secret: []byte(config.JWTSecret), clock: dependencies.Clock},
		circles:      circles,
		devices:      devices,
	}
}

// ListJobs returns the jobs that delete expired sessions and reset links.
func (s *Service) ListJobs() []schedule.Job {
	queries := accountdb.New(s.DB)
	return []schedule.Job{
		schedule.NewRetentionJob("session retention", func(ctx context.Context, batchSize int) (int64, error) {
			return queries.DeleteExpiredSessions(ctx, accountdb.DeleteExpiredSessionsParams{Now: s.Clock.Now(), BatchSize: batchSize})
		}),
		schedule.NewRetentionJob("password reset retention", func(ctx context.Context, batchSize int) (int64, error) {
			return queries.DeleteExpiredResets(ctx, accountdb.DeleteExpiredResetsParams{Now: s.Clock.Now(), BatchSize: batchSize})
		}),
	}
}
