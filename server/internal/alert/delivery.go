package alert

import (
	"context"
	"time"

	"kinbell.app/server/internal/alert/alertdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/wearer"
)

// The functions of this file run when the outbox finishes a job, so the timeline says "sent" only
// of what a sender accepted.

func (s *Service) finishFirstPush(ctx context.Context, tx *postgres.Tx, job outbox.Job, wasSent bool) error {
	payload, err := outbox.DecodePayload[push.Payload](job)
	if err != nil {
		return err
	}
	if wasSent {
		return s.recordEvent(ctx, tx, *payload.Data.WearerID, job.SubjectID, api.AlertEventKindSent, payload.UserID)
	}
	// The lock makes the last of several failing pushes see that the others have finished.
	target, err := wearer.Lock(ctx, tx, *payload.Data.WearerID)
	if err != nil {
		return ignoreNotFound(err)
	}
	return ignoreNotFound(s.mailIfNoPushWasSent(ctx, tx, target, job))
}

func (s *Service) mailIfNoPushWasSent(ctx context.Context, tx *postgres.Tx, target wearer.Wearer, failedJob outbox.Job) error {
	hasPendingPush, err := outbox.HasOtherJobs(ctx, tx, failedJob)
	if err != nil || hasPendingPush {
		return err
	}
	hasSentPush, err := alertdb.New(tx).HasEventSince(ctx, alertdb.HasEventSinceParams{
		AlertID: failedJob.SubjectID, Kind: string(api.AlertEventKindSent), Since: time.Time{},
	})
	if err != nil || hasSentPush {
		return err
	}
	row, err := getAlert(ctx, tx, failedJob.SubjectID)
	if err != nil || row.MailDueAt == nil {
		return err
	}
	return s.mailCircle(ctx, tx, target, convertSummary(row))
}

func (s *Service) finishReminderPush(ctx context.Context, tx *postgres.Tx, job outbox.Job, wasSent bool) error {
	payload, err := outbox.DecodePayload[push.Payload](job)
	if err != nil || !wasSent {
		return err
	}
	target, err := wearer.Lock(ctx, tx, *payload.Data.WearerID)
	if err != nil {
		return ignoreNotFound(err)
	}
	s.announceTimeline(tx, target.ID)
	// The pushes of one round share their creation time.
	return alertdb.New(tx).CountReminderRound(ctx, alertdb.CountReminderRoundParams{WearerID: target.ID, RoundAt: job.CreatedAt})
}

func (s *Service) finishMail(ctx context.Context, tx *postgres.Tx, job outbox.Job, wasSent bool) error {
	payload, err := outbox.DecodePayload[mail.Payload](job)
	if err != nil || !wasSent {
		return err
	}
	return s.recordEvent(ctx, tx, payload.Recipient.WearerID, job.SubjectID, api.AlertEventKindMailed, payload.Recipient.UserID)
}
