package vitals

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/vitals/vitalsdb"
)

const (
	minRunDuration = time.Hour
	maxRunDuration = 24 * time.Hour
	maxRunReports  = 400
	// gaugeNoisePct is the largest rise that is not taken for a charge between two reports.
	gaugeNoisePct = 2
)

// estimateMinutesLeft extrapolates the discharge run that ends at latestReportAt. It returns nil if
// the run is shorter than minRunDuration or the level has not fallen.
func (s *Service) estimateMinutesLeft(ctx context.Context, wearerID uuid.UUID, latestReportAt time.Time) (*int, error) {
	levels, err := vitalsdb.New(s.DB).ListRecentLevels(ctx, vitalsdb.ListRecentLevelsParams{
		WearerID: wearerID, FromTime: latestReportAt.Add(-maxRunDuration), ToTime: latestReportAt, MaxCount: maxRunReports,
	})
	if err != nil {
		return nil, fmt.Errorf("list recent battery levels: %w", err)
	}
	run := selectDischargeRun(levels)
	if len(run) == 0 {
		return nil, nil
	}
	newest, oldest := run[0], run[len(run)-1]
	duration, usedPct := newest.ReportedAt.Sub(oldest.ReportedAt), oldest.BatteryPct-newest.BatteryPct
	if duration < minRunDuration || usedPct <= 0 {
		return nil, nil
	}
	return new(int(duration.Minutes() * float64(newest.BatteryPct) / float64(usedPct))), nil
}

// selectDischargeRun returns the levels, newest first, that follow the last charge.
func selectDischargeRun(levels []vitalsdb.ListRecentLevelsRow) []vitalsdb.ListRecentLevelsRow {
	highestPct := 0
	for index, level := range levels {
		if level.Charging || level.BatteryPct < highestPct-gaugeNoisePct {
			return levels[:index]
		}
		highestPct = max(highestPct, level.BatteryPct)
	}
	return levels
}
