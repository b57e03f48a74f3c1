package gateway

import (
	"context"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/planner"
)

type taskDonePayload struct {
	TaskID string `json:"taskId" mod:"trim" validate:"required"`
	Date   string `json:"date" mod:"trim" validate:"required"`
	At     string `json:"at" mod:"trim" validate:"required"`
}

func (r *Router) handleTaskDone(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	var payload taskDonePayload
	if err := r.Validator.Decode(ctx, record.Payload, &payload); err != nil {
		return api.WatchRecordResult{}, err
	}
	taskID, err := uuid.Parse(payload.TaskID)
	if err != nil {
		return api.WatchRecordResult{}, apperror.NewInvalidField("taskId", "must be a UUID, got %.40q", payload.TaskID)
	}
	sentAt, doneAt, err := r.parseRecordTime("at", payload.At)
	if err != nil {
		return api.WatchRecordResult{}, err
	}
	completion := planner.Completion{IMEI: record.IMEI, TaskID: taskID, Date: payload.Date, DoneAt: doneAt, SentAt: sentAt}
	return api.WatchRecordResult{}, r.Planner.CompleteOccurrence(ctx, completion)
}
