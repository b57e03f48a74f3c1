package message

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/message/messagedb"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/ratelimit"
	"kinbell.app/server/internal/wearer"
)

var sendRateLimit = ratelimit.Rule{Name: "message send", Limit: 60, Window: time.Minute}

// CommandPayload is the payload of a sendMessage command.
type CommandPayload struct {
	MessageID  uuid.UUID `json:"messageId"`
	Text       string    `json:"text"`
	SenderName string    `json:"senderName"`
	SentAt     time.Time `json:"sentAt"`
}

// queuedPayload holds only the id, so that the outbox keeps no name of a deleted account.
type queuedPayload struct {
	MessageID uuid.UUID `json:"messageId"`
}

// SendMessage stores a message under the client's messageID and queues it for the watch. A retry
// returns the stored message in its current status.
func (s *Service) SendMessage(ctx context.Context, userID, messageID uuid.UUID, request api.SendMessageRequest) (api.Message, error) {
	if err := s.Limiter.Count(ctx, sendRateLimit, userID.String()); err != nil {
		return api.Message{}, err
	}
	var sent api.Message
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := access.LockWearer(ctx, tx, userID, uuid.UUID(request.WearerID), access.Message)
		if err != nil {
			return err
		}
		existing, err := getMessage(ctx, tx, messageID)
		if apperror.HasCode(err, api.ErrorCodeNotFound) {
			sent, err = s.queueMessage(ctx, tx, locked, userID, messageID, request.Text)
			return err
		}
		if err != nil {
			return err
		}
		if sender := existing.Message.SenderUserID; sender == nil || *sender != userID || existing.Message.WearerID != locked.ID {
			return newUsedIDError()
		}
		sent = convertMessage(existing, locked)
		return nil
	})
	// The lock does not cover a concurrent send with the same id to another circle.
	if postgres.IsUniqueViolation(err) {
		err = newUsedIDError()
	}
	return sent, err
}

func (s *Service) queueMessage(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, userID, messageID uuid.UUID, text string) (api.Message, error) {
	if !locked.CanReceiveMessages {
		return api.Message{}, apperror.New(api.ErrorCodeMessagesDisabled, "the receiveMessages right of the watch is off")
	}
	if locked.WatchIMEI == nil {
		return api.Message{}, apperror.New(api.ErrorCodeWatchNotPaired, "the circle has no watch")
	}
	now := s.Clock.Now()
	queued, err := insertMessage(ctx, tx, locked, messagedb.InsertMessageParams{
		ID: messageID, SenderUserID: &userID, Body: &text, Status: string(api.MessageStatusSent), CreatedAt: now, ReceivedAt: now,
	})
	if err != nil {
		return api.Message{}, err
	}
	return queued, s.Commands.Enqueue(ctx, tx, locked, command.TypeSendMessage, queuedPayload{messageID})
}

// buildCommandPayload drops the command if the watch has the message or may no longer receive it.
func (s *Service) buildCommandPayload(ctx context.Context, wearerID uuid.UUID, queued json.RawMessage) (any, error) {
	messageID, err := decodeMessageID(queued)
	if err != nil {
		return nil, err
	}
	row, err := getMessage(ctx, s.DB, messageID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil, outbox.ErrObsolete
	}
	if err != nil {
		return nil, err
	}
	target, err := wearer.Get(ctx, s.DB, wearerID)
	if err != nil {
		return nil, err
	}
	if !target.CanReceiveMessages || row.Message.Status != string(api.MessageStatusSent) {
		return nil, outbox.ErrObsolete
	}
	return CommandPayload{MessageID: messageID, Text: *row.Message.Body, SenderName: getMemberName(row), SentAt: row.Message.CreatedAt}, nil
}

// finishCommand marks the message of a rejected, expired or dropped command as failed.
func (s *Service) finishCommand(ctx context.Context, tx *postgres.Tx, job outbox.Job, wasSent bool) error {
	if wasSent {
		return nil
	}
	payload, err := outbox.DecodePayload[command.Payload](job)
	if err != nil {
		return err
	}
	messageID, err := decodeMessageID(payload.Queued)
	if err != nil {
		return err
	}
	locked, err := wearer.Lock(ctx, tx, job.SubjectID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.advanceStatus(ctx, tx, locked, messageID, api.MessageStatusFailed, s.Clock.Now())
}

func decodeMessageID(queued json.RawMessage) (uuid.UUID, error) {
	var payload queuedPayload
	if err := json.Unmarshal(queued, &payload); err != nil {
		return uuid.Nil, fmt.Errorf("decode sendMessage payload: %w", err)
	}
	return payload.MessageID, nil
}

func newUsedIDError() error {
	return apperror.NewInvalidField("id", "is the id of another message")
}
