package gateway

import (
	"context"
	"encoding/base64"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/message"
)

type messagePayload struct {
	Text        string `json:"text"`
	AudioBase64 string `json:"audioBase64"`
	At          string `json:"at" validate:"required"`
}

type messageStatusPayload struct {
	MessageID string `json:"messageId" validate:"required"`
	At        string `json:"at" validate:"required"`
}

func (r *Router) handleMessage(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	var payload messagePayload
	if err := r.Validator.Decode(ctx, record.Payload, &payload); err != nil {
		return api.WatchRecordResult{}, err
	}
	sentTime, recordTime, err := r.parseRecordTime("at", payload.At)
	if err != nil {
		return api.WatchRecordResult{}, err
	}
	origin := message.Record{IMEI: record.IMEI, SentTime: sentTime, RecordTime: recordTime}
	hasText, hasBase64, hasPart := payload.Text != "", payload.AudioBase64 != "", len(record.Audio) > 0

	var messageID uuid.UUID
	switch {
	case hasText && !hasBase64 && !hasPart:
		messageID, err = r.Messages.ReceiveText(ctx, origin, payload.Text)
	case hasBase64 && !hasText && !hasPart:
		messageID, err = r.receiveBase64Audio(ctx, origin, payload.AudioBase64)
	case hasPart && !hasText && !hasBase64:
		messageID, err = r.Messages.ReceiveAudio(ctx, origin, record.Audio)
	default:
		err = apperror.NewInvalidField("payload", "must have exactly one of text, audioBase64 and an audio part")
	}
	return api.WatchRecordResult{MessageID: &messageID}, err
}

func (r *Router) receiveBase64Audio(ctx context.Context, origin message.Record, encoded string) (uuid.UUID, error) {
	data, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return uuid.Nil, apperror.NewInvalidField("audioBase64", "must be standard base64: %s", err)
	}
	return r.Messages.ReceiveAudio(ctx, origin, data)
}

func (r *Router) handleDelivered(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, r.recordMessageStatus(ctx, record, api.MessageStatusDelivered)
}

func (r *Router) handleAck(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, r.recordMessageStatus(ctx, record, api.MessageStatusAcknowledged)
}

func (r *Router) recordMessageStatus(ctx context.Context, record Record, status api.MessageStatus) error {
	var payload messageStatusPayload
	if err := r.Validator.Decode(ctx, record.Payload, &payload); err != nil {
		return err
	}
	messageID, err := uuid.Parse(payload.MessageID)
	if err != nil {
		return apperror.NewInvalidField("messageId", "must be a UUID, got %.40q", payload.MessageID)
	}
	_, recordTime, err := r.parseRecordTime("at", payload.At)
	if err != nil {
		return err
	}
	return r.Messages.RecordStatus(ctx, record.IMEI, messageID, status, recordTime)
}
