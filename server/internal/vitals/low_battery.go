package vitals

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/vitals/vitalsdb"
	"kinbell.app/server/internal/wearer"
)

const (
	lowBatteryPct = 15
	rechargedPct  = 25
)

// BatteryLevel is the battery part of a vitals report.
type BatteryLevel struct {
	ReportedAt time.Time
	BatteryPct int
	Charging   bool
}

func (l BatteryLevel) isLow() bool {
	return l.BatteryPct <= lowBatteryPct && !l.Charging
}

func (l BatteryLevel) startsCycle() bool {
	return l.BatteryPct >= rechargedPct || (l.BatteryPct > lowBatteryPct && l.Charging)
}

// DischargeCycle holds the columns of a locked wearer that decide on the low-battery push.
type DischargeCycle struct {
	WearerID           uuid.UUID
	LowBatteryReportAt *time.Time
	WatchReplacedAt    *time.Time
}

func (c *DischargeCycle) isOfPresentWatch(reportedAt time.Time) bool {
	return c.WatchReplacedAt == nil || !reportedAt.Before(*c.WatchReplacedAt)
}

// UpdateDischargeCycle applies a report that tx has just inserted, and queues one low-battery push
// per cycle. Most reports change nothing and cost no query.
func (s *Service) UpdateDischargeCycle(ctx context.Context, tx *postgres.Tx, cycle *DischargeCycle, level BatteryLevel) error {
	isNotified := cycle.LowBatteryReportAt != nil && cycle.isOfPresentWatch(*cycle.LowBatteryReportAt)
	switch {
	case isNotified && level.startsCycle() && level.ReportedAt.After(*cycle.LowBatteryReportAt):
		cycle.LowBatteryReportAt = nil
		if err := vitalsdb.New(tx).ClearLowBattery(ctx, cycle.WearerID); err != nil {
			return fmt.Errorf("start discharge cycle: %w", err)
		}
	case !isNotified && level.isLow() && cycle.isOfPresentWatch(level.ReportedAt):
		return s.notifyLowBattery(ctx, tx, cycle, level)
	}
	return nil
}

func (s *Service) notifyLowBattery(ctx context.Context, tx *postgres.Tx, cycle *DischargeCycle, level BatteryLevel) error {
	name, err := vitalsdb.New(tx).MarkLowBattery(ctx, vitalsdb.MarkLowBatteryParams{WearerID: cycle.WearerID, ReportedAt: level.ReportedAt})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("mark low battery: %w", err)
	}
	cycle.LowBatteryReportAt = &level.ReportedAt
	_, err = s.Pushes.Enqueue(ctx, tx, push.Notification{
		Type:     push.TypeBatteryLow,
		WearerID: cycle.WearerID,
		Title:    fmt.Sprintf("%s's watch battery is low", wearer.GetFirstName(name)),
		Body:     fmt.Sprintf("%d%% left. It needs charging soon so that the SOS button keeps working.", level.BatteryPct),
	})
	return err
}
