package device

import (
	"context"
	"github.com/google/uuid"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
)

type Service struct {
	infra.Dependencies
}

func NewService(dependencies infra.Dependencies) *Service {
	return &Service{dependencies}
}

// RemoveOfSessions deletes the devices of sessions that are about to end.
func (s *Service) RemoveOfSessions(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, sessionIDs ...uuid.UUID) error {
	return nil
}

// RemoveOfUser deletes all devices of a user, except that of keptSessionID unless it is zero.
func (s *Service) RemoveOfUser(ctx context.Context, tx *postgres.Tx, userID, keptSessionID uuid.UUID) error {
	return nil
}
