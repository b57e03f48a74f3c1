package alert

import (
	"context"
	"github.com/google/uuid"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/wearer"
	"time"
)

type Service struct {
	infra.Dependencies
}

func NewService(dependencies infra.Dependencies) *Service {
	return &Service{dependencies}
}

func (s *Service) ListJobs() []schedule.Job { return nil }

func (s *Service) ListActive(ctx context.Context, wearerID uuid.UUID) ([]api.AlertSummary, error) {
	return []api.AlertSummary{}, nil
}
func (s *Service) GetLatest(ctx context.Context, wearerID uuid.UUID) (*api.AlertSummary, error) {
	return nil, nil
}
func (s *Service) HandleMemberLoss(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, userID uuid.UUID) error {
	return nil
}
func (s *Service) AttachNearestFixes(ctx context.Context, tx *postgres.Tx, wearerIDs []uuid.UUID, takenAts []time.Time) error {
	return nil
}
