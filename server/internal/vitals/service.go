package vitals

import (
	"context"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/infra"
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

// GetCurrent returns the vitals of a wearer. The caller has checked the vitals permission.
func (s *Service) GetCurrent(ctx context.Context, target wearer.Wearer) (api.Vitals, error) {
	return api.Vitals{}, nil
}
