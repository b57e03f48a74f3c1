// Package summary combines the data of all domains for the Home screen.
package summary

import (
	"context"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/location"
	"kinbell.app/server/internal/message"
	"kinbell.app/server/internal/vitals"
	"kinbell.app/server/internal/wearer"
)

// Service builds summaries.
type Service struct {
	infra.Dependencies
	circles  *circle.Service
	alerts   *alert.Service
	vitals   *vitals.Service
	messages *message.Service
}

// NewService creates a Service.
func NewService(dependencies infra.Dependencies, circles *circle.Service, alerts *alert.Service, vitals *vitals.Service, messages *message.Service) *Service {
	return &Service{dependencies, circles, alerts, vitals, messages}
}

// Get returns the parts of the summary that userID has the rights for.
func (s *Service) Get(ctx context.Context, userID, wearerID uuid.UUID) (api.CircleSummary, error) {
	target, permissions, err := access.GetWearer(ctx, s.DB, userID, wearerID, access.Member)
	if err != nil {
		return api.CircleSummary{}, err
	}
	var summary api.CircleSummary
	for _, permission := range permissions {
		if err := s.loadPart(ctx, &summary, access.Permission(permission), userID, target); err != nil {
			return api.CircleSummary{}, err
		}
	}
	return summary, nil
}

// loadPart sets the fields of summary that permission makes visible.
func (s *Service) loadPart(ctx context.Context, summary *api.CircleSummary, permission access.Permission, userID uuid.UUID, target wearer.Wearer) (err error) {
	switch permission {
	case access.Member:
		summary.Circle, err = s.circles.Get(ctx, userID, target.ID)
	case access.Message:
		summary.LatestMessage, summary.UnreadMessageCount, err = s.messages.GetOverview(ctx, userID, target)
	case access.Location:
		summary.Fix, err = location.GetLatestFix(ctx, s.DB, target)
	case access.Vitals:
		summary.Vitals = &api.Vitals{}
		*summary.Vitals, err = s.vitals.GetCurrent(ctx, target)
	case access.Alerts:
		summary.LastAlert, err = s.alerts.GetLatest(ctx, target.ID)
	case access.Admin:
		err = s.loadAdminPart(ctx, summary, userID, target.ID)
	case access.PlanEdit:
	}
	return err
}

func (s *Service) loadAdminPart(ctx context.Context, summary *api.CircleSummary, userID, wearerID uuid.UUID) error {
	members, err := s.circles.ListMembers(ctx, userID, wearerID)
	if err != nil {
		return err
	}
	setup, err := s.circles.GetSetupProgress(ctx, userID, wearerID)
	summary.Members, summary.Setup = &members.Items, &setup
	return err
}
