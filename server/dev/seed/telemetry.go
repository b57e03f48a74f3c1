package seed

import (
	"context"
	"math"
	"time"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/internal/api"
)

// The battery follows a daily cycle that ends at the level of a new simulated watch.
const (
	reportInterval   = 20 * time.Minute
	hoursSinceCharge = 5.5
	dischargeHours   = 22.0
	drainPctPerHour  = 3.3

	gapStartAge = 18 * time.Hour
	gapEndAge   = 16 * time.Hour
)

func (s *seeder) scheduleTelemetry() {
	for age := 7 * day; age > 0; age -= reportInterval {
		if age >= gapStartAge || age <= gapEndAge {
			s.scheduleVitals(s.now.Add(-age))
		}
	}
	s.schedule(s.now.Add(-3*time.Minute), func(ctx context.Context) error { return s.Simulator.PostLocation(ctx, s.imei) })
}

// scheduleVitals bypasses schedule, because a report above the low-battery level queues nothing to send.
func (s *seeder) scheduleVitals(at time.Time) {
	cycleHours := math.Mod(24+math.Mod(hoursSinceCharge-s.now.Sub(at).Hours(), 24), 24)
	isCharging := cycleHours > dischargeHours
	drainedPct := cycleHours * drainPctPerHour
	if isCharging {
		drainedPct = dischargeHours * drainPctPerHour * (24 - cycleHours) / (24 - dischargeHours)
	}
	s.events = append(s.events, event{at, func(ctx context.Context) error {
		payload := apiclient.BuildVitalsPayload(int(math.Round(100-drainedPct)), isCharging, at)
		_, err := s.Gateway.PostRecord(ctx, s.imei, api.WatchRecordTypeVitals, payload)
		return err
	}})
}
