// Package vitals serves the battery and connectivity of a watch, and notifies its circle of problems.
package vitals

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/vitals/vitalsdb"
	"kinbell.app/server/internal/wearer"
)

const (
	// OfflineThreshold is the time without any record after which a watch is offline.
	OfflineThreshold = 60 * time.Minute
	retentionPeriod  = 30 * 24 * time.Hour
)

// Service reads vitals reports. Package telemetry stores them.
type Service struct {
	infra.Dependencies
}

// NewService creates a Service.
func NewService(dependencies infra.Dependencies) *Service {
	return &Service{dependencies}
}

// ListJobs returns the connectivity and retention jobs.
func (s *Service) ListJobs() []schedule.Job {
	return []schedule.Job{
		{Name: "watch connectivity", Interval: connectivityInterval, Run: s.checkConnectivity},
		schedule.NewRetentionJob("vitals retention", func(ctx context.Context, batchSize int) (int64, error) {
			cutoff := s.Clock.Now().Add(-retentionPeriod)
			return vitalsdb.New(s.DB).DeleteExpiredReports(ctx, vitalsdb.DeleteExpiredReportsParams{Cutoff: cutoff, BatchSize: batchSize})
		}),
	}
}

// Get returns the vitals of a wearer to a member with the vitals permission.
func (s *Service) Get(ctx context.Context, userID, wearerID uuid.UUID) (api.Vitals, error) {
	target, _, err := access.GetWearer(ctx, s.DB, userID, wearerID, access.Vitals)
	if err != nil {
		return api.Vitals{}, err
	}
	return s.GetCurrent(ctx, target)
}

// GetCurrent returns the vitals of a wearer's present watch. The caller has checked the vitals permission.
func (s *Service) GetCurrent(ctx context.Context, target wearer.Wearer) (api.Vitals, error) {
	if target.LastReportAt == nil {
		return api.Vitals{}, nil
	}
	now := s.Clock.Now()
	current := api.Vitals{HasWatch: true, LastReportAt: target.LastReportAt, IsOffline: now.Sub(*target.LastReportAt) >= OfflineThreshold}
	report, err := vitalsdb.New(s.DB).GetLatestReport(ctx, target.ID)
	if postgres.IsNoRows(err) {
		return current, nil
	}
	if err != nil {
		return api.Vitals{}, fmt.Errorf("get latest vitals report: %w", err)
	}
	current.Report = new(api.VitalsReport(report))
	if !report.Charging && now.Sub(report.ReportedAt) < OfflineThreshold {
		current.EstimatedMinutesLeft, err = s.estimateMinutesLeft(ctx, target.ID, report.ReportedAt)
	}
	return current, err
}
