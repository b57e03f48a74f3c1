package gateway

import (
	"context"
	"errors"

	"kinbell.app/server/internal/api"
)

func (r *Router) handleMessage(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, errors.ErrUnsupported
}

func (r *Router) handleDelivered(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, errors.ErrUnsupported
}

func (r *Router) handleAck(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, errors.ErrUnsupported
}
