package invite

import (
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/schedule"
)

type Service struct {
	infra.Dependencies
	circles *circle.Service
}

func NewService(dependencies infra.Dependencies, circles *circle.Service) *Service {
	return &Service{dependencies, circles}
}

func (s *Service) ListJobs() []schedule.Job { return nil }
