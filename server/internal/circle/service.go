package circle

import (
	"context"
	"github.com/google/uuid"
	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/message"
	"kinbell.app/server/internal/pairing"
	"kinbell.app/server/internal/planner"
	"kinbell.app/server/internal/postgres"
)

type Service struct {
	infra.Dependencies
	pairings *pairing.Service
	alerts   *alert.Service
	messages *message.Service
	planner  *planner.Service
}

func NewService(dependencies infra.Dependencies, pairings *pairing.Service, alerts *alert.Service, messages *message.Service, planner *planner.Service) *Service {
	return &Service{dependencies, pairings, alerts, messages, planner}
}

// LeaveAll removes a user from every circle, or fails with last_admin naming the circles that prevent it.
func (s *Service) LeaveAll(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error { return nil }
