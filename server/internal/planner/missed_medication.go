package planner

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/planner/plannerdb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/wearer"
)

const (
	missedCheckBatchSize = 200
	// maxMissedPushAge keeps a server that was down for days from sending a push for each of them.
	maxMissedPushAge = 24 * time.Hour
)

// runMissedChecks pages by keyset, so a check that fails delays none of the others.
func (s *Service) runMissedChecks(ctx context.Context) error {
	page := plannerdb.ListDueMissedChecksParams{Now: s.Clock.Now(), BatchSize: missedCheckBatchSize}
	var lastFailure error
	for {
		checks, err := plannerdb.New(s.DB).ListDueMissedChecks(ctx, page)
		if err != nil {
			return errors.Join(lastFailure, fmt.Errorf("list due missed checks: %w", err))
		}
		for _, check := range checks {
			err := s.DB.Transact(ctx, func(tx *postgres.Tx) error { return s.runMissedCheck(ctx, tx, check.WearerID, check.ID) })
			// not_found means that the circle was deleted after the list was read.
			if err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
				lastFailure = fmt.Errorf("check task version %s: %w", check.ID, err)
			}
			page.AfterCheckAt, page.AfterID = check.CheckAt, check.ID
		}
		if len(checks) < missedCheckBatchSize {
			return lastFailure
		}
	}
}

// runMissedCheck moves the check of a version past now, in the transaction that queues its pushes.
func (s *Service) runMissedCheck(ctx context.Context, tx *postgres.Tx, wearerID, versionID uuid.UUID) error {
	locked, err := wearer.Lock(ctx, tx, wearerID)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	row, err := plannerdb.New(tx).GetVersionWithDueMissedCheck(ctx, plannerdb.GetVersionWithDueMissedCheckParams{ID: versionID, Now: now})
	if postgres.IsNoRows(err) {
		// Another instance ran the check while this one waited for the lock.
		return nil
	}
	if err != nil {
		return fmt.Errorf("get version: %w", err)
	}
	checked, err := loadVersion(row.TaskVersion)
	if err != nil {
		return err
	}
	date, missedAt := checked.getMissedCheck(*checked.MissedCheckDate)
	for ; date != nil && !missedAt.After(now); date, missedAt = checked.getMissedCheck(date.Add(day)) {
		if now.Sub(*missedAt) >= maxMissedPushAge || checked.getDueAt(*date).Before(row.TaskCreatedAt) {
			continue
		}
		if err := s.notifyUnlessDone(ctx, tx, locked, checked, *date); err != nil {
			return err
		}
	}
	return setMissedCheck(ctx, tx, versionID, date, missedAt)
}

// skipMissedCheck moves the check past a completed occurrence, which leaves the job only the
// unconfirmed ones among the many that share a due time.
func skipMissedCheck(ctx context.Context, tx *postgres.Tx, completed occurrence) error {
	if completed.MissedCheckDate == nil || !completed.MissedCheckDate.Equal(completed.date) {
		return nil
	}
	date, checkAt := completed.getMissedCheck(completed.date.Add(day))
	return setMissedCheck(ctx, tx, completed.ID, date, checkAt)
}

func setMissedCheck(ctx context.Context, tx *postgres.Tx, versionID uuid.UUID, date, checkAt *time.Time) error {
	if err := plannerdb.New(tx).SetMissedCheck(ctx, plannerdb.SetMissedCheckParams{ID: versionID, MissedCheckDate: date, MissedCheckAt: checkAt}); err != nil {
		return fmt.Errorf("set next missed check: %w", err)
	}
	return nil
}

func (s *Service) notifyUnlessDone(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, medication version, date time.Time) error {
	isDone, err := plannerdb.New(tx).HasCompletion(ctx, plannerdb.HasCompletionParams{WearerID: locked.ID, Date: date, TaskID: medication.TaskID})
	if err != nil {
		return fmt.Errorf("look up completion: %w", err)
	}
	if isDone {
		return nil
	}
	layout := "3:04 PM"
	if !date.Equal(getLocalDate(s.Clock.Now(), medication.location)) {
		layout = "3:04 PM on Monday"
	}
	firstName := wearer.GetFirstName(locked.Name)
	_, err = s.Pushes.Enqueue(ctx, tx, push.Notification{
		Type: push.TypeTaskMissed, WearerID: locked.ID,
		Title: firstName + "’s medication",
		Body:  fmt.Sprintf("“%s”, due at %s, was not confirmed on the watch.", medication.Title, medication.getWallClock(date).Format(layout)),
	})
	if err != nil {
		return err
	}
	// Many wearers share a due time, and a NOTIFY in each of their commits would delay alerts.
	tx.AfterCommit(func() { s.Announcer.Announce(api.ServerFrameTypeTaskUpdate, locked.ID) })
	return nil
}
