package account

import (
	"context"
	"errors"
	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/device"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/schedule"
)

type Service struct {
	infra.Dependencies
	config  Config
	circles *circle.Service
	devices *device.Service
}

func NewService(dependencies infra.Dependencies, config Config, circles *circle.Service, devices *device.Service) *Service {
	return &Service{dependencies, config, circles, devices}
}

func (s *Service) ListJobs() []schedule.Job { return nil }

type Config struct {
	JWTSecret  string
	PublicURL  string
	BcryptCost int
}

// Authenticate returns the caller of an access token, or fails with unauthorized.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (access.Principal, error) {
	return access.Principal{}, errors.ErrUnsupported
}
