package httpapi

import (
	"context"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
)

func (h *handlers) CheckLiveness(context.Context, CheckLivenessRequestObject) (CheckLivenessResponseObject, error) {
	return CheckLiveness204Response{}, nil
}

// CheckReadiness pings the alert pool: an instance whose shared pool is busy can still take an SOS.
func (h *handlers) CheckReadiness(ctx context.Context, _ CheckReadinessRequestObject) (CheckReadinessResponseObject, error) {
	if !h.Hub.IsListening() || h.AlertDB.Ping(ctx) != nil {
		return nil, apperror.New(api.ErrorCodeUnavailable, "the database or the event listener is not connected")
	}
	return CheckReadiness204Response{}, nil
}
