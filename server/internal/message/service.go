package message

import (
	"context"
	"github.com/google/uuid"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/wearer"
)

type Service struct {
	infra.Dependencies
	audioDirectory string
}

func NewService(dependencies infra.Dependencies, audioDirectory string) *Service {
	return &Service{dependencies, audioDirectory}
}

func (s *Service) ListJobs() []schedule.Job { return nil }

// GetOverview returns the latest message and the unread count. The caller has checked the message permission.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID, target wearer.Wearer) (*api.Message, int, error) {
	return nil, 0, nil
}

// HandleWatchRemoval is called when the queued commands of a wearer are cancelled.
func (s *Service) HandleWatchRemoval(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer) error {
	return nil
}

// HandleCircleDeletion removes the audio files of a wearer after tx commits.
func (s *Service) HandleCircleDeletion(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer) error {
	return nil
}
