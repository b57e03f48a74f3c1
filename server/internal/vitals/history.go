package vitals

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/vitals/vitalsdb"
)

type bucket = vitalsdb.ListHistoryBucketsRow

// A bucket is shorter than OfflineThreshold, so no gap can lie inside one.
var historyRanges = map[api.HistoryRange]struct {
	duration      time.Duration
	bucketMinutes int
}{
	api.HistoryRangeN24H: {24 * time.Hour, 10},
	api.HistoryRangeN7D:  {7 * 24 * time.Hour, 30},
}

// GetBatteryHistory returns the last level of each bucket to a member with the vitals permission.
func (s *Service) GetBatteryHistory(ctx context.Context, userID, wearerID uuid.UUID, rangeName api.HistoryRange) (api.BatteryHistory, error) {
	if _, err := access.Require(ctx, s.DB, userID, wearerID, access.Vitals); err != nil {
		return api.BatteryHistory{}, err
	}
	historyRange, ok := historyRanges[rangeName]
	if !ok {
		return api.BatteryHistory{}, apperror.NewInvalidField("range", "must be 24h or 7d, got %.40q", rangeName)
	}
	to := s.Clock.Now()
	from := to.Add(-historyRange.duration)
	buckets, err := vitalsdb.New(s.DB).ListHistoryBuckets(ctx, vitalsdb.ListHistoryBucketsParams{
		WearerID: wearerID, FromTime: from, ToTime: to, BucketMinutes: historyRange.bucketMinutes,
	})
	if err != nil {
		return api.BatteryHistory{}, fmt.Errorf("list battery history: %w", err)
	}
	points := make([]api.BatteryPoint, len(buckets))
	for index, current := range buckets {
		points[index] = api.BatteryPoint{At: current.LastReportAt, BatteryPct: current.LastBatteryPct}
	}
	return api.BatteryHistory{From: from, To: to, Points: points, Gaps: listGaps(buckets, from, to), ChargingPeriods: listChargingPeriods(buckets)}, nil
}

func isGap(from, to time.Time) bool {
	return to.Sub(from) > OfflineThreshold
}

func listGaps(buckets []bucket, from, to time.Time) []api.Period {
	gaps := []api.Period{}
	previousReportAt := from
	for _, current := range buckets {
		if isGap(previousReportAt, current.FirstReportAt) {
			gaps = append(gaps, api.Period{From: previousReportAt, To: current.FirstReportAt})
		}
		previousReportAt = current.LastReportAt
	}
	if isGap(previousReportAt, to) {
		gaps = append(gaps, api.Period{From: previousReportAt, To: to})
	}
	return gaps
}

// listChargingPeriods extends a period to the report that follows it, unless a gap lies between them.
func listChargingPeriods(buckets []bucket) []api.Period {
	periods := []api.Period{}
	for index, current := range buckets {
		if !current.HasCharging {
			continue
		}
		end := current.LastChargingAt
		if end.Equal(current.LastReportAt) && index+1 < len(buckets) && !isGap(end, buckets[index+1].FirstReportAt) {
			end = buckets[index+1].FirstReportAt
		}
		if last := len(periods) - 1; last >= 0 && periods[last].To.Equal(current.FirstChargingAt) {
			periods[last].To = end
		} else {
			periods = append(periods, api.Period{From: current.FirstChargingAt, To: end})
		}
	}
	return periods
}
