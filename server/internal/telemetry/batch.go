package telemetry

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/telemetry/telemetrydb"
	"kinbell.app/server/internal/vitals"
	"kinbell.app/server/internal/wearer"
)

// lockedWearers maps an IMEI to its wearer.
type lockedWearers map[string]*telemetrydb.LockAvailableWearersRow

// storeRecords stores the records whose wearers it can lock without waiting, and returns those wearers.
func (w *Writer) storeRecords(ctx context.Context, tx *postgres.Tx, requests []request) (lockedWearers, error) {
	locked, err := lockAvailableWearers(ctx, tx, requests)
	if err != nil || len(locked) == 0 {
		return nil, err
	}
	var columns telemetrydb.InsertRecordsParams
	cycles := map[uuid.UUID]*vitals.DischargeCycle{}
	for _, queued := range requests {
		switch target := locked[queued.IMEI]; {
		case target == nil:
		case queued.Report != nil:
			appendReport(&columns, target.ID, queued.Record)
			cycles[target.ID] = &vitals.DischargeCycle{
				WearerID: target.ID, LowBatteryReportAt: target.LowBatteryReportAt, WatchReplacedAt: target.WatchReplacedAt,
			}
		case target.CanShareLocation:
			appendFix(&columns, target.ID, queued.Record)
		default:
			// The coordinates are dropped, but the record shows that the watch is online.
			if _, err := wearer.RecordContact(ctx, tx, queued.IMEI, queued.RecordTime); err != nil {
				return nil, err
			}
		}
	}
	inserted, err := telemetrydb.New(tx).InsertRecords(ctx, columns)
	if err != nil {
		return nil, fmt.Errorf("insert records: %w", err)
	}
	return locked, w.applyEffects(ctx, tx, inserted, cycles)
}

func lockAvailableWearers(ctx context.Context, tx *postgres.Tx, requests []request) (lockedWearers, error) {
	imeis := make([]string, len(requests))
	for index, queued := range requests {
		imeis[index] = queued.IMEI
	}
	wearers, err := telemetrydb.New(tx).LockAvailableWearers(ctx, imeis)
	if err != nil {
		return nil, fmt.Errorf("lock wearers: %w", err)
	}
	locked := make(lockedWearers, len(wearers))
	for index := range wearers {
		locked[wearers[index].IMEI] = &wearers[index]
	}
	return locked, nil
}

func appendReport(columns *telemetrydb.InsertRecordsParams, wearerID uuid.UUID, record Record) {
	columns.ReportWearerIds = append(columns.ReportWearerIds, wearerID)
	columns.ReportTimes = append(columns.ReportTimes, record.RecordTime)
	columns.ReportSentTimes = append(columns.ReportSentTimes, record.SentTime)
	columns.BatteryPcts = append(columns.BatteryPcts, record.Report.BatteryPct)
	columns.Charging = append(columns.Charging, record.Report.Charging)
	columns.WifiConnected = append(columns.WifiConnected, record.Report.WifiConnected)
	columns.WifiNames = append(columns.WifiNames, record.Report.WifiName)
	columns.CellConnected = append(columns.CellConnected, record.Report.CellConnected)
	columns.CellBars = append(columns.CellBars, record.Report.CellBars)
}

// appendFix drops a repeat of a fix in columns, because ON CONFLICT DO UPDATE fails on two rows with one key.
func appendFix(columns *telemetrydb.InsertRecordsParams, wearerID uuid.UUID, record Record) {
	for index, otherID := range columns.FixWearerIds {
		if otherID == wearerID && (columns.FixTimes[index].Equal(record.RecordTime) || columns.FixSentTimes[index].Equal(record.SentTime)) {
			return
		}
	}
	columns.FixWearerIds = append(columns.FixWearerIds, wearerID)
	columns.FixTimes = append(columns.FixTimes, record.RecordTime)
	columns.FixSentTimes = append(columns.FixSentTimes, record.SentTime)
	columns.Lats = append(columns.Lats, record.Fix.Lat)
	columns.Lngs = append(columns.Lngs, record.Fix.Lng)
	columns.AccuraciesM = append(columns.AccuraciesM, record.Fix.AccuracyM)
	columns.Sources = append(columns.Sources, string(record.Fix.Source))
}

// applyEffects queues low-battery pushes, attaches fixes to alerts and announces the new records.
func (w *Writer) applyEffects(ctx context.Context, tx *postgres.Tx, inserted []telemetrydb.InsertRecordsRow, cycles map[uuid.UUID]*vitals.DischargeCycle) error {
	var reportWearerIDs, fixWearerIDs []uuid.UUID
	var fixTimes []time.Time
	for _, record := range inserted {
		if record.IsFix {
			fixWearerIDs, fixTimes = append(fixWearerIDs, record.WearerID), append(fixTimes, record.RecordTime)
			continue
		}
		reportWearerIDs = append(reportWearerIDs, record.WearerID)
		level := vitals.BatteryLevel{ReportedAt: record.RecordTime, BatteryPct: record.BatteryPct, Charging: record.Charging}
		if err := w.vitals.UpdateDischargeCycle(ctx, tx, cycles[record.WearerID], level); err != nil {
			return err
		}
	}
	tx.AfterCommit(func() {
		w.Announcer.Announce(api.ServerFrameTypeVitalsNew, reportWearerIDs...)
		w.Announcer.Announce(api.ServerFrameTypeFixNew, fixWearerIDs...)
	})
	if len(fixWearerIDs) == 0 {
		return nil
	}
	return w.alerts.AttachNearestFixes(ctx, tx, fixWearerIDs, fixTimes)
}
