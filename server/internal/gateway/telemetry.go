package gateway

import (
	"context"
	"errors"

	"kinbell.app/server/internal/api"
)

func (r *Router) handleLocation(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, errors.ErrUnsupported
}

func (r *Router) handleVitals(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, errors.ErrUnsupported
}
