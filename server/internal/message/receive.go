package message

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/audio"
	"kinbell.app/server/internal/message/messagedb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/validation"
	"kinbell.app/server/internal/wearer"
)

const (
	maxWatchTextLength = 1000
	// maxRecordAge keeps the messages of a watch with a reset clock at the end of the thread.
	maxRecordAge = 7 * 24 * time.Hour
)

// Record is the origin of a message from a watch.
type Record struct {
	IMEI string
	// SentTime is the time as sent. RecordTime is never in the future.
	SentTime, RecordTime time.Time
}

// ReceiveText stores text from a watch, cleaned and cut to 1,000 characters, and returns the message id.
func (s *Service) ReceiveText(ctx context.Context, record Record, text string) (uuid.UUID, error) {
	runes := []rune(validation.TrimText(validation.RemoveControlCharacters(text)))
	if len(runes) == 0 {
		return uuid.Nil, apperror.NewInvalidField("text", "must not be blank")
	}
	body := string(runes[:min(len(runes), maxWatchTextLength)])
	values := messagedb.InsertMessageParams{ID: uuid.New(), Body: &body, RecordHash: hashRecord(record, []byte(body))}
	return s.storeWatchMessage(ctx, record, values, formatPushBody(body))
}

// ReceiveAudio stores a clip from a watch and returns the message id.
func (s *Service) ReceiveAudio(ctx context.Context, record Record, data []byte) (uuid.UUID, error) {
	clip, err := audio.Inspect(data)
	if err != nil {
		return uuid.Nil, err
	}
	fileName := uuid.NewString() + clip.Extension
	// This removes the file unless a committed message refers to it.
	defer s.tryDeleteAudioFiles(ctx, fileName)
	// The file is written before the transaction, so that a slow disk does not hold the wearer's lock.
	if err := s.writeAudioFile(ctx, fileName, data); err != nil {
		return uuid.Nil, err
	}
	values := messagedb.InsertMessageParams{ID: uuid.New(), AudioFileName: &fileName, DurationSec: &clip.DurationSec, RecordHash: hashRecord(record, data)}
	return s.storeWatchMessage(ctx, record, values, fmt.Sprintf("Voice message (%d:%02d)", clip.DurationSec/60, clip.DurationSec%60))
}

// storeWatchMessage returns the id of the existing message for a repeated record.
func (s *Service) storeWatchMessage(ctx context.Context, record Record, values messagedb.InsertMessageParams, pushBody string) (uuid.UUID, error) {
	values.IsFromWearer, values.Status = true, string(api.MessageStatusDelivered)
	values.CreatedAt, values.ReceivedAt = record.RecordTime, s.Clock.Now()
	if values.ReceivedAt.Sub(values.CreatedAt) > maxRecordAge {
		values.CreatedAt = values.ReceivedAt
	}
	messageID := values.ID
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := wearer.RecordContact(ctx, tx, record.IMEI, record.RecordTime)
		if err != nil {
			return err
		}
		existingID, err := messagedb.New(tx).GetMessageIDByRecordHash(ctx, messagedb.GetMessageIDByRecordHashParams{WearerID: locked.ID, RecordHash: values.RecordHash})
		if !postgres.IsNoRows(err) {
			messageID = existingID
			return err
		}
		if values.AudioFileName != nil {
			if err := keepAudioFile(ctx, tx, locked, *values.AudioFileName); err != nil {
				return err
			}
		}
		if _, err := insertMessage(ctx, tx, locked, values); err != nil {
			return err
		}
		_, err = s.Pushes.Enqueue(ctx, tx, push.Notification{Type: push.TypeMessageNew, WearerID: locked.ID, Title: locked.Name, Body: pushBody})
		return err
	})
	return messageID, err
}

// hashRecord includes the content, so that two messages within one tick of the watch's clock both count.
func hashRecord(record Record, content []byte) []byte {
	hash := sha256.New()
	hash.Write([]byte(record.SentTime.Format(time.RFC3339Nano)))
	hash.Write(content)
	return hash.Sum(nil)
}
