// Package location serves the position of a wearer and asks the watch for a new one.
package location

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/location/locationdb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/wearer"
)

const retentionPeriod = 30 * 24 * time.Hour

// Service reads fixes. Package telemetry stores them.
type Service struct {
	infra.Dependencies
}

// NewService creates a Service.
func NewService(dependencies infra.Dependencies) *Service {
	return &Service{dependencies}
}

// ListJobs returns the retention job.
func (s *Service) ListJobs() []schedule.Job {
	return []schedule.Job{schedule.NewRetentionJob("fix retention", func(ctx context.Context, batchSize int) (int64, error) {
		cutoff := s.Clock.Now().Add(-retentionPeriod)
		return locationdb.New(s.DB).DeleteExpiredFixes(ctx, locationdb.DeleteExpiredFixesParams{Cutoff: cutoff, BatchSize: batchSize})
	})}
}

// Get returns the latest fix and locate request to a member with the location permission.
func (s *Service) Get(ctx context.Context, userID, wearerID uuid.UUID) (api.Location, error) {
	target, _, err := access.GetWearer(ctx, s.DB, userID, wearerID, access.Location)
	if err != nil || !target.CanShareLocation {
		return api.Location{}, err
	}
	fix, err := GetLatestFix(ctx, s.DB, target)
	if err != nil {
		return api.Location{}, err
	}
	request, err := getLocateRequest(ctx, s.DB, wearerID, fix)
	return api.Location{IsSharingEnabled: true, Fix: fix, LocateRequest: request}, err
}

// GetLatestFix returns nil without a fix or with sharing off. The caller has checked the location permission.
func GetLatestFix(ctx context.Context, db postgres.Querier, target wearer.Wearer) (*api.Fix, error) {
	if !target.CanShareLocation {
		return nil, nil
	}
	fix, err := locationdb.New(db).GetLatestFix(ctx, target.ID)
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get latest fix: %w", err)
	}
	return &api.Fix{Lat: fix.Lat, Lng: fix.Lng, AccuracyM: fix.AccuracyM, Source: (*api.FixSource)(fix.Source), TakenAt: fix.TakenAt}, nil
}
