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
	"kinbell.app/server/internal/realtime"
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
	now, queries := s.Clock.Now(), plannerdb.New(tx)
	row, err := queries.GetVersionWithDueMissedCheck(ctx, plannerdb.GetVersionWithDueMissedCheckParams{ID: versionID, Now: now})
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
	if err := queries.SetMissedCheck(ctx, plannerdb.SetMissedCheckParams{ID: versionID, MissedCheckDate: date, MissedCheckAt: missedAt}); err != nil {
		return fmt.Errorf("set next check: %w", err)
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
	return realtime.PublishChange(ctx, tx, locked.ID, api.ServerFrameTypeTaskUpdate)
}
