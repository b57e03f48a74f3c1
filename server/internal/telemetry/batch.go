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
)

// storeRecords stores the records whose wearers it can lock without waiting, and returns the set of their IMEIs.
func (w *Writer) storeRecords(ctx context.Context, tx *postgres.Tx, requests []request) (map[string]bool, error) {
	var columns telemetrydb.InsertRecordsParams
	for _, queued := range requests {
		if queued.Report != nil {
			appendReport(&columns, queued.Record)
		} else {
			appendFix(&columns, queued.Record)
		}
	}
	rows, err := telemetrydb.New(tx).InsertRecords(ctx, columns)
	if err != nil {
		return nil, fmt.Errorf("insert records: %w", err)
	}
	isStored := make(map[string]bool, len(rows))
	for _, row := range rows {
		isStored[row.IMEI] = true
	}
	return isStored, w.applyEffects(ctx, tx, rows)
}

func appendReport(columns *telemetrydb.InsertRecordsParams, record Record) {
	columns.ReportImeis = append(columns.ReportImeis, record.IMEI)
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
func appendFix(columns *telemetrydb.InsertRecordsParams, record Record) {
	for index, imei := range columns.FixImeis {
		if imei == record.IMEI && (columns.FixTimes[index].Equal(record.RecordTime) || columns.FixSentTimes[index].Equal(record.SentTime)) {
			return
		}
	}
	columns.FixImeis = append(columns.FixImeis, record.IMEI)
	columns.FixTimes = append(columns.FixTimes, record.RecordTime)
	columns.FixSentTimes = append(columns.FixSentTimes, record.SentTime)
	columns.Lats = append(columns.Lats, record.Fix.Lat)
	columns.Lngs = append(columns.Lngs, record.Fix.Lng)
	columns.AccuraciesM = append(columns.AccuraciesM, record.Fix.AccuracyM)
	columns.Sources = append(columns.Sources, string(record.Fix.Source))
}

// applyEffects queues low-battery pushes, attaches fixes to alerts and announces the new records.
func (w *Writer) applyEffects(ctx context.Context, tx *postgres.Tx, rows []telemetrydb.InsertRecordsRow) error {
	var reportWearerIDs, fixWearerIDs []uuid.UUID
	var fixTimes []time.Time
	cycles := map[uuid.UUID]*vitals.DischargeCycle{}
	for _, row := range rows {
		switch {
		case row.RecordTime == nil:
			// The wearer has no new record.
		case *row.IsFix:
			fixWearerIDs, fixTimes = append(fixWearerIDs, row.WearerID), append(fixTimes, *row.RecordTime)
		default:
			reportWearerIDs = append(reportWearerIDs, row.WearerID)
			if cycles[row.WearerID] == nil {
				cycles[row.WearerID] = &vitals.DischargeCycle{
					WearerID: row.WearerID, LowBatteryReportAt: row.LowBatteryReportAt, WatchReplacedAt: row.WatchReplacedAt,
				}
			}
			level := vitals.BatteryLevel{ReportedAt: *row.RecordTime, BatteryPct: *row.BatteryPct, Charging: *row.Charging}
			if err := w.vitals.UpdateDischargeCycle(ctx, tx, cycles[row.WearerID], level); err != nil {
				return err
			}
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
