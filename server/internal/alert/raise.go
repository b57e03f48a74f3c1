package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/alert/alertdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/wearer"
)

const (
	maxTimeAhead = 5 * time.Minute
	maxTimeAge   = 7 * 24 * time.Hour
	// repeatWindow is how long a record with a replaced time counts as a gateway retry. After it, a
	// watch with a reset clock can alert again.
	repeatWindow  = time.Minute
	maxBatteryAge = time.Hour
)

// Press is an SOS record.
type Press struct {
	IMEI string
	Type api.AlertType
	// SentTime is zero if the time of the record is missing or unreadable.
	SentTime time.Time
	// SentTimeKey identifies the time as sent, even if it is unreadable.
	SentTimeKey string
	// Position is nil without usable coordinates.
	Position *Position
}

// Position is a pair of coordinates in degrees.
type Position struct {
	Lat, Lng float64
}

// Raise creates the alert for press with its pushes, or finds the alert that press repeats.
func (s *Service) Raise(ctx context.Context, press Press) (uuid.UUID, error) {
	release, err := s.raiseGate.acquire(ctx, press.IMEI)
	if err != nil {
		return uuid.Nil, err
	}
	defer release()

	now := s.Clock.Now()
	isTimeReplaced := press.SentTime.After(now.Add(maxTimeAhead)) || press.SentTime.Before(now.Add(-maxTimeAge))
	pressedAt := press.SentTime
	if isTimeReplaced || pressedAt.After(now) {
		pressedAt = now
	}
	// Version 7 ids grow with time, which orders alerts that have the same pressedAt.
	newID, err := uuid.NewV7()
	if err != nil {
		return uuid.Nil, fmt.Errorf("create alert id: %w", err)
	}

	var alertID uuid.UUID
	err = s.AlertDB.Transact(ctx, func(tx *postgres.Tx) error {
		target, err := wearer.RecordContact(ctx, tx, press.IMEI, pressedAt)
		if err != nil {
			return err
		}
		alertID, err = alertdb.New(tx).InsertAlertUnlessRepeated(ctx, alertdb.InsertAlertUnlessRepeatedParams{
			ID: newID, WearerID: target.ID, Type: string(press.Type), PressedAt: pressedAt, ReceivedAt: now,
			RecordKey:      fmt.Sprintf("%s/%s/%s", press.IMEI, press.Type, press.SentTimeKey),
			IsTimeReplaced: isTimeReplaced,
			RepeatSince:    now.Add(-repeatWindow),
			BatterySince:   pressedAt.Add(-maxBatteryAge),
			MailDueAt:      now.Add(mailDelay),
			ReminderDueAt:  now.Add(getReminderInterval(press.Type, 0)),
		})
		if err != nil {
			return fmt.Errorf("insert alert: %w", err)
		}
		if alertID != newID {
			return nil
		}
		summary := api.AlertSummary{
			ID: alertID, WearerID: target.ID, WearerName: target.Name, Type: press.Type,
			Status: api.AlertStatusOpen, PressedAt: pressedAt, ReceivedAt: now,
			WearerUTCOffsetMinutes: getUTCOffsetMinutes(target.TimeZone, pressedAt),
		}
		if err := s.locateWearer(ctx, tx, target, summary, press.Position); err != nil {
			return err
		}
		return s.notifyCircle(ctx, tx, target, summary)
	})
	return alertID, err
}

// AttachNearestFixes gives each alert pressed within 5 minutes of times[i] of wearerIDs[i] its
// nearest stored fix. tx must have locked the wearers. Apps learn of it from the event of the fix.
func (s *Service) AttachNearestFixes(ctx context.Context, tx *postgres.Tx, wearerIDs []uuid.UUID, times []time.Time) error {
	return alertdb.New(tx.Pipeline()).AttachNearestFixes(ctx, alertdb.AttachNearestFixesParams{WearerIds: wearerIDs, Times: times, Now: s.Clock.Now()})
}

func (s *Service) locateWearer(ctx context.Context, tx *postgres.Tx, target wearer.Wearer, summary api.AlertSummary, position *Position) error {
	if !target.CanShareLocation {
		return nil
	}
	if err := s.Commands.Enqueue(ctx, tx, target, command.TypeRequestLocation, struct{}{}); err != nil {
		return err
	}
	if position == nil {
		return s.AttachNearestFixes(ctx, tx, []uuid.UUID{target.ID}, []time.Time{summary.PressedAt})
	}
	tx.AfterCommit(func() { s.Announcer.Announce(api.ServerFrameTypeFixNew, target.ID) })
	return alertdb.New(tx.Pipeline()).StoreOwnFix(ctx, alertdb.StoreOwnFixParams{
		ID: summary.ID, WearerID: target.ID, PressedAt: summary.PressedAt, Lat: position.Lat, Lng: position.Lng,
	})
}

func (s *Service) notifyCircle(ctx context.Context, tx *postgres.Tx, target wearer.Wearer, summary api.AlertSummary) error {
	deviceCount, err := s.Pushes.Enqueue(ctx, tx, composeFirstPush(target, summary).createNotification(push.TypeAlertNew, summary))
	if err != nil {
		return err
	}
	if deviceCount == 0 {
		if err := s.mailCircle(ctx, tx, target, summary); err != nil {
			return err
		}
	}
	return realtime.Publish(ctx, tx, target.ID, api.ServerFrameTypeAlertNew, summary)
}
