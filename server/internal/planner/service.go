package planner

import (
	"context"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/wearer"
)

type Service struct {
	infra.Dependencies
}

func NewService(dependencies infra.Dependencies) *Service {
	return &Service{dependencies}
}

func (s *Service) ListJobs() []schedule.Job { return nil }

// SyncWatch queues the schedule for the watch of a wearer.
func (s *Service) SyncWatch(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer) error {
	return nil
}

// HandleTimeZoneChange is called after the time zone of a wearer was updated in tx.
func (s *Service) HandleTimeZoneChange(ctx context.Context, tx *postgres.Tx, previous, updated wearer.Wearer) error {
	return nil
}
