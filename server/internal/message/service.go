// Package message keeps the thread between a circle and its wearer.
package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/audio"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/message/messagedb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/wearer"
)

// maxPushBodyLength keeps a push far below the providers' limit of 4096 bytes.
const maxPushBodyLength = 120

// Service sends, receives and lists messages.
type Service struct {
	infra.Dependencies
	audioFiles audio.Store
}

// NewService registers the hooks of the sendMessage command.
func NewService(dependencies infra.Dependencies, audioDirectory string) *Service {
	s := &Service{dependencies, audio.Store{Directory: audioDirectory}}
	s.Commands.SetPayloadBuilder(command.TypeSendMessage, s.buildCommandPayload)
	s.Outbox.OnFinish(string(command.TypeSendMessage), s.finishCommand)
	return s
}

// ListJobs returns the job that removes the audio files left by a crash.
func (s *Service) ListJobs() []schedule.Job {
	return []schedule.Job{schedule.NewRetentionJob("audio file cleanup", s.deleteDueAudioFiles)}
}

// getMessage fails with not_found for an unknown id.
func getMessage(ctx context.Context, db postgres.Querier, id uuid.UUID) (messagedb.GetMessageRow, error) {
	row, err := messagedb.New(db).GetMessage(ctx, id)
	if postgres.IsNoRows(err) {
		return row, apperror.NewNotFound()
	}
	if err != nil {
		return row, fmt.Errorf("get message %s: %w", id, err)
	}
	return row, nil
}

// insertMessage stores a message in the thread of locked and publishes message:new.
func insertMessage(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, values messagedb.InsertMessageParams) (api.Message, error) {
	values.WearerID = locked.ID
	if err := messagedb.New(tx).InsertMessage(ctx, values); err != nil {
		return api.Message{}, fmt.Errorf("insert message: %w", err)
	}
	row, err := getMessage(ctx, tx, values.ID)
	if err != nil {
		return api.Message{}, err
	}
	inserted := convertMessage(row, locked)
	return inserted, realtime.Publish(ctx, tx, locked.ID, api.ServerFrameTypeMessageNew, inserted)
}

func convertMessage(row messagedb.GetMessageRow, target wearer.Wearer) api.Message {
	stored := row.Message
	converted := api.Message{
		ID: stored.ID, WearerID: stored.WearerID, IsFromWearer: stored.IsFromWearer,
		SenderUserID: stored.SenderUserID, SenderName: getMemberName(row),
		Kind: api.MessageKindText, Body: stored.Body, DurationSec: stored.DurationSec,
		Status: api.MessageStatus(stored.Status), CreatedAt: stored.CreatedAt, AcknowledgedAt: stored.AcknowledgedAt,
	}
	if stored.IsFromWearer {
		converted.SenderName = target.Name
	}
	if stored.AudioFileName != nil {
		converted.Kind = api.MessageKindAudio
		converted.AudioURL = new("/messages/" + stored.ID.String() + "/audio")
	}
	return converted
}

func getMemberName(row messagedb.GetMessageRow) string {
	if row.SenderName == nil {
		return access.FormerMemberName
	}
	return *row.SenderName
}

func formatPushBody(text string) string {
	if runes := []rune(text); len(runes) > maxPushBodyLength {
		return string(runes[:maxPushBodyLength-1]) + "…"
	}
	return text
}
