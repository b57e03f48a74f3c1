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

// lockedWearers maps an IMEI to its wearer.
type lockedWearers map[string]*telemetrydb.LockAvailableWearersRow

// batch collects the rows of one transaction.
type batch struct {
	reports telemetrydb.InsertReportsParams
	fixes   telemetrydb.InsertFixesParams
	cycles  map[uuid.UUID]*vitals.DischargeCycle
	// contactTimes has the newest time of each wearer's records that are not repeats.
	contactTimes map[uuid.UUID]time.Time
}

// storeRecords stores the records whose wearers it can lock without waiting, and returns those wearers.
func (w *Writer) storeRecords(ctx context.Context, tx *postgres.Tx, requests []request) (lockedWearers, error) {
	locked, err := lockAvailableWearers(ctx, tx, requests)
	if err != nil {
		return nil, err
	}
	rows := newBatch(requests, locked)
	if err := w.storeReports(ctx, tx, rows); err != nil {
		return nil, err
	}
	if err := w.storeFixes(ctx, tx, rows); err != nil {
		return nil, err
	}
	return locked, storeContacts(ctx, tx, rows)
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

func newBatch(requests []request, locked lockedWearers) *batch {
	rows := &batch{cycles: map[uuid.UUID]*vitals.DischargeCycle{}, contactTimes: make(map[uuid.UUID]time.Time, len(locked))}
	for _, queued := range requests {
		switch target := locked[queued.IMEI]; {
		case target == nil:
		case queued.Report != nil:
			rows.addReport(target.ID, queued.Record)
			rows.cycles[target.ID] = &vitals.DischargeCycle{
				WearerID: target.ID, LowBatteryReportAt: target.LowBatteryReportAt, WatchReplacedAt: target.WatchReplacedAt,
			}
		case target.CanShareLocation:
			rows.addFix(target.ID, queued.Record)
		default:
			// The coordinates are dropped, but the record shows that the watch is online.
			rows.addContact(target.ID, queued.RecordTime)
		}
	}
	return rows
}

func (b *batch) addReport(wearerID uuid.UUID, record Record) {
	reports, report := &b.reports, record.Report
	reports.WearerIds = append(reports.WearerIds, wearerID)
	reports.RecordTimes = append(reports.RecordTimes, record.RecordTime)
	reports.SentTimes = append(reports.SentTimes, record.SentTime)
	reports.BatteryPcts = append(reports.BatteryPcts, report.BatteryPct)
	reports.Charging = append(reports.Charging, report.Charging)
	reports.WifiConnected = append(reports.WifiConnected, report.WifiConnected)
	reports.WifiNames = append(reports.WifiNames, report.WifiName)
	reports.CellConnected = append(reports.CellConnected, report.CellConnected)
	reports.CellBars = append(reports.CellBars, report.CellBars)
}

func (b *batch) addFix(wearerID uuid.UUID, record Record) {
	fixes, fix := &b.fixes, record.Fix
	// InsertFixes fails on two rows with the same key.
	for index, otherID := range fixes.WearerIds {
		if otherID == wearerID && (fixes.RecordTimes[index].Equal(record.RecordTime) || fixes.SentTimes[index].Equal(record.SentTime)) {
			return
		}
	}
	fixes.WearerIds = append(fixes.WearerIds, wearerID)
	fixes.RecordTimes = append(fixes.RecordTimes, record.RecordTime)
	fixes.SentTimes = append(fixes.SentTimes, record.SentTime)
	fixes.Lats = append(fixes.Lats, fix.Lat)
	fixes.Lngs = append(fixes.Lngs, fix.Lng)
	fixes.AccuraciesM = append(fixes.AccuraciesM, fix.AccuracyM)
	fixes.Sources = append(fixes.Sources, string(fix.Source))
}

func (b *batch) addContact(wearerID uuid.UUID, recordTime time.Time) {
	if recordTime.After(b.contactTimes[wearerID]) {
		b.contactTimes[wearerID] = recordTime
	}
}

func (w *Writer) storeReports(ctx context.Context, tx *postgres.Tx, rows *batch) error {
	if len(rows.reports.WearerIds) == 0 {
		return nil
	}
	inserted, err := telemetrydb.New(tx).InsertReports(ctx, rows.reports)
	if err != nil {
		return fmt.Errorf("insert vitals reports: %w", err)
	}
	wearerIDs := make([]uuid.UUID, len(inserted))
	for index, report := range inserted {
		wearerIDs[index] = report.WearerID
		rows.addContact(report.WearerID, report.ReportedAt)
		level := vitals.BatteryLevel{ReportedAt: report.ReportedAt, BatteryPct: report.BatteryPct, Charging: report.Charging}
		if err := w.vitals.UpdateDischargeCycle(ctx, tx, rows.cycles[report.WearerID], level); err != nil {
			return err
		}
	}
	tx.AfterCommit(func() { w.Announcer.Announce(api.ServerFrameTypeVitalsNew, wearerIDs...) })
	return nil
}

func (w *Writer) storeFixes(ctx context.Context, tx *postgres.Tx, rows *batch) error {
	if len(rows.fixes.WearerIds) == 0 {
		return nil
	}
	inserted, err := telemetrydb.New(tx).InsertFixes(ctx, rows.fixes)
	if err != nil {
		return fmt.Errorf("insert fixes: %w", err)
	}
	wearerIDs, takenAts := make([]uuid.UUID, len(inserted)), make([]time.Time, len(inserted))
	for index, fix := range inserted {
		wearerIDs[index], takenAts[index] = fix.WearerID, fix.TakenAt
		rows.addContact(fix.WearerID, fix.TakenAt)
	}
	tx.AfterCommit(func() { w.Announcer.Announce(api.ServerFrameTypeFixNew, wearerIDs...) })
	return w.alerts.AttachNearestFixes(ctx, tx, wearerIDs, takenAts)
}

func storeContacts(ctx context.Context, tx *postgres.Tx, rows *batch) error {
	if len(rows.contactTimes) == 0 {
		return nil
	}
	var contacts telemetrydb.RecordContactsParams
	for wearerID, recordTime := range rows.contactTimes {
		contacts.WearerIds = append(contacts.WearerIds, wearerID)
		contacts.RecordTimes = append(contacts.RecordTimes, recordTime)
	}
	if err := telemetrydb.New(tx).RecordContacts(ctx, contacts); err != nil {
		return fmt.Errorf("record contacts: %w", err)
	}
	return nil
}
