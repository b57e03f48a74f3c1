package alert

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/alert/alertdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/wearer"
)

// Times of an open alert, from its receipt.
const (
	mailDelay             = 3 * time.Minute
	shortReminderInterval = time.Minute
	shortReminderPeriod   = 15 * time.Minute
	longReminderInterval  = 5 * time.Minute
	reminderPeriod        = 24 * time.Hour
)

// Times of an unresolved alert, from its acknowledgement.
const (
	handlerReminderDelay  = 30 * time.Minute
	everyoneReminderDelay = 60 * time.Minute
)

func getReminderInterval(alertType api.AlertType, age time.Duration) time.Duration {
	if alertType == api.AlertTypeEmergency && age < shortReminderPeriod {
		return shortReminderInterval
	}
	return longReminderInterval
}

func (s *Service) escalateDueAlerts(ctx context.Context) error {
	for {
		wearerIDs, err := alertdb.New(s.DB).ListWearersWithDueSteps(ctx, s.Clock.Now())
		if err != nil || len(wearerIDs) == 0 {
			return err
		}
		// One failing wearer must not hold up the rest of the batch.
		var failures []error
		for _, wearerID := range wearerIDs {
			failures = append(failures, s.DB.Transact(ctx, func(tx *postgres.Tx) error { return s.escalateWearer(ctx, tx, wearerID) }))
		}
		if err := errors.Join(failures...); err != nil {
			return err
		}
	}
}

// escalateWearer reads the due steps again under the lock, so that only one instance takes each.
func (s *Service) escalateWearer(ctx context.Context, tx *postgres.Tx, wearerID uuid.UUID) error {
	target, err := wearer.Lock(ctx, tx, wearerID)
	if err != nil {
		return ignoreNotFound(err)
	}
	rows, err := alertdb.New(tx).ListEscalatingAlerts(ctx, wearerID)
	if err != nil {
		return fmt.Errorf("list escalating alerts: %w", err)
	}
	now := s.Clock.Now()
	var open, acknowledged []alertdb.NamedAlert
	for _, row := range rows {
		if isDue(row.MailDueAt, now) {
			if err := s.mailCircle(ctx, tx, target, convertSummary(row)); err != nil {
				return err
			}
		}
		if api.AlertStatus(row.Status) == api.AlertStatusOpen {
			open = append(open, row)
		} else if isDue(row.ReminderDueAt, now) {
			acknowledged = append(acknowledged, row)
		}
	}
	if slices.ContainsFunc(open, func(row alertdb.NamedAlert) bool { return isDue(row.ReminderDueAt, now) }) {
		if err := s.remindOfOpenAlerts(ctx, tx, open, now); err != nil {
			return err
		}
	}
	return s.remindOfAcknowledgedAlerts(ctx, tx, acknowledged, now)
}

func (s *Service) mailCircle(ctx context.Context, tx *postgres.Tx, target wearer.Wearer, summary api.AlertSummary) error {
	if err := alertdb.New(tx).ClearMailDue(ctx, summary.ID); err != nil {
		return fmt.Errorf("clear mail due time: %w", err)
	}
	return s.Mails.EnqueueAlert(ctx, tx, target.ID, summary.ID, formatTitle(summary), composeMailText(target, summary))
}

// remindOfOpenAlerts sends one push for all open alerts of a wearer, about the most urgent, and
// gives them one common due time for the next.
func (s *Service) remindOfOpenAlerts(ctx context.Context, tx *postgres.Tx, open []alertdb.NamedAlert, now time.Time) error {
	var active []alertdb.NamedAlert
	var activeIDs, expiredIDs []uuid.UUID
	for _, row := range open {
		if now.Sub(row.ReceivedAt) > reminderPeriod {
			expiredIDs = append(expiredIDs, row.ID)
		} else {
			active, activeIDs = append(active, row), append(activeIDs, row.ID)
		}
	}
	if err := setReminderDue(ctx, tx, nil, expiredIDs...); err != nil || len(active) == 0 {
		return err
	}
	mostUrgent := convertSummary(active[0])
	dueAt := now.Add(getReminderInterval(mostUrgent.Type, now.Sub(mostUrgent.ReceivedAt)))
	if err := setReminderDue(ctx, tx, &dueAt, activeIDs...); err != nil {
		return err
	}
	first := slices.MinFunc(active, func(a, b alertdb.NamedAlert) int { return a.PressedAt.Compare(b.PressedAt) })
	text := composeReminderPush(mostUrgent, len(active), now.Sub(first.PressedAt))
	_, err := s.Pushes.Enqueue(ctx, tx, text.createNotification(push.TypeAlertReminder, mostUrgent))
	return err
}

// remindOfAcknowledgedAlerts sends one push per audience, so alerts handled together give one reminder.
func (s *Service) remindOfAcknowledgedAlerts(ctx context.Context, tx *postgres.Tx, due []alertdb.NamedAlert, now time.Time) error {
	isReminded := map[uuid.UUID]bool{}
	for _, row := range due {
		summary := convertSummary(row)
		everyoneDueAt := row.AcknowledgedAt.Add(everyoneReminderDelay)
		isForEveryone := isDue(&everyoneDueAt, now)
		notification := composeUnresolvedPush(summary, isForEveryone).createNotification(push.TypeAlertUnresolved, summary)
		nextDueAt := &everyoneDueAt
		if isForEveryone {
			nextDueAt = nil
		} else if row.HandledByUserID != nil {
			notification.OnlyUserID = *row.HandledByUserID
		}
		if err := setReminderDue(ctx, tx, nextDueAt, row.ID); err != nil {
			return err
		}
		hasAudience := isForEveryone || row.HandledByUserID != nil
		if hasAudience && !isReminded[notification.OnlyUserID] {
			isReminded[notification.OnlyUserID] = true
			if _, err := s.Pushes.Enqueue(ctx, tx, notification); err != nil {
				return err
			}
		}
	}
	return nil
}

func setReminderDue(ctx context.Context, tx *postgres.Tx, dueAt *time.Time, alertIDs ...uuid.UUID) error {
	if len(alertIDs) == 0 {
		return nil
	}
	if err := alertdb.New(tx).SetReminderDue(ctx, alertdb.SetReminderDueParams{Ids: alertIDs, DueAt: dueAt}); err != nil {
		return fmt.Errorf("set reminder due time: %w", err)
	}
	return nil
}

func isDue(dueAt *time.Time, now time.Time) bool {
	return dueAt != nil && !dueAt.After(now)
}

// ignoreNotFound is for background work whose circle may have been deleted.
func ignoreNotFound(err error) error {
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	return err
}
