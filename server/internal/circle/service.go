// Package circle manages wearers, their watches and their members.
package circle

import (
	"context"

	"github.com/google/uuid"

	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/message"
	"kinbell.app/server/internal/pairing"
	"kinbell.app/server/internal/planner"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime"
)

// Service manages circles.
type Service struct {
	infra.Dependencies
	pairings *pairing.Service
	alerts   *alert.Service
	messages *message.Service
	planner  *planner.Service
}

// NewService creates a Service and registers the payload builder of updateRights.
func NewService(dependencies infra.Dependencies, pairings *pairing.Service, alerts *alert.Service, messages *message.Service, planner *planner.Service) *Service {
	service := &Service{dependencies, pairings, alerts, messages, planner}
	dependencies.Commands.SetPayloadBuilder(command.TypeUpdateRights, service.buildRightsPayload)
	return service
}

// PublishUpdate makes the open apps of the current members refetch the circle when tx commits.
func PublishUpdate(ctx context.Context, tx *postgres.Tx, wearerID uuid.UUID) error {
	return realtime.PublishChange(ctx, tx, wearerID, api.ServerFrameTypeCircleUpdate)
}
