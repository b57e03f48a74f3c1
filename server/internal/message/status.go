package message

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/message/messagedb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/wearer"
)

// statusOrder is the direction in which a status moves. Failed precedes delivered because the
// gateway can deliver a command whose response was lost.
var statusOrder = []api.MessageStatus{
	api.MessageStatusSent, api.MessageStatusFailed, api.MessageStatusDelivered, api.MessageStatusAcknowledged,
}

// RecordStatus applies a delivered or ack record. It fails with not_found unless messageID was sent
// to the wearer of the watch.
func (s *Service) RecordStatus(ctx context.Context, imei string, messageID uuid.UUID, status api.MessageStatus, recordTime time.Time) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := wearer.RecordContact(ctx, tx, imei, recordTime)
		if err != nil {
			return err
		}
		return s.advanceStatus(ctx, tx, locked, messageID, status, recordTime)
	})
}

// HandleWatchRemoval marks the undelivered messages as failed. It is called when the queued
// commands of a wearer are cancelled.
func (s *Service) HandleWatchRemoval(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer) error {
	messageIDs, err := messagedb.New(tx).FailUndeliveredMessages(ctx, locked.ID)
	if err != nil {
		return fmt.Errorf("fail undelivered messages: %w", err)
	}
	for _, messageID := range messageIDs {
		change := api.MessageStatusChange{ID: messageID, WearerID: locked.ID, Status: api.MessageStatusFailed}
		if err := realtime.Publish(ctx, tx, locked.ID, api.ServerFrameTypeMessageStatus, change); err != nil {
			return err
		}
	}
	return nil
}

// advanceStatus changes nothing unless status follows the stored one in statusOrder.
func (s *Service) advanceStatus(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, messageID uuid.UUID, status api.MessageStatus, changeTime time.Time) error {
	row, err := getMessage(ctx, tx, messageID)
	if err != nil {
		return err
	}
	stored := row.Message
	if stored.WearerID != locked.ID || stored.IsFromWearer {
		return apperror.NewNotFound()
	}
	if slices.Index(statusOrder, status) <= slices.Index(statusOrder, api.MessageStatus(stored.Status)) {
		return nil
	}

	change := api.MessageStatusChange{ID: messageID, WearerID: locked.ID, Status: status}
	if status == api.MessageStatusAcknowledged {
		// A watch with a slow clock must not acknowledge a message before it was sent.
		change.AcknowledgedAt = new(slices.MaxFunc([]time.Time{changeTime, stored.CreatedAt}, time.Time.Compare))
		if err := s.pushAcknowledgement(ctx, tx, locked, stored); err != nil {
			return err
		}
	}
	err = messagedb.New(tx).UpdateStatus(ctx, messagedb.UpdateStatusParams{ID: messageID, Status: string(status), AcknowledgedAt: change.AcknowledgedAt})
	if err != nil {
		return fmt.Errorf("update status of message %s: %w", messageID, err)
	}
	return realtime.Publish(ctx, tx, locked.ID, api.ServerFrameTypeMessageStatus, change)
}

func (s *Service) pushAcknowledgement(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, stored messagedb.Message) error {
	if stored.SenderUserID == nil {
		return nil
	}
	_, err := s.Pushes.Enqueue(ctx, tx, push.Notification{
		Type: push.TypeMessageAcknowledged, WearerID: locked.ID, OnlyUserID: *stored.SenderUserID,
		Title: wearer.GetFirstName(locked.Name) + " acknowledged your message", Body: formatPushBody(*stored.Body),
	})
	return err
}
