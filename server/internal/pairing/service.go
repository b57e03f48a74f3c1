package pairing

import (
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/schedule"
)

type Service struct {
	infra.Dependencies
}

func NewService(dependencies infra.Dependencies) *Service {
	return &Service{dependencies}
}

func (s *Service) ListJobs() []schedule.Job { return nil }
