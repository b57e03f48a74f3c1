package location

import (
	"context"
	"kinbell.app/server/internal/api"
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

// GetLatestFix returns nil without a fix or with sharing off. The caller has checked the location permission.
func GetLatestFix(ctx context.Context, db postgres.Querier, target wearer.Wearer) (*api.Fix, error) {
	return nil, nil
}
