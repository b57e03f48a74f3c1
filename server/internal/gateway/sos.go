package gateway

import (
	"context"
	"errors"

	"kinbell.app/server/internal/api"
)

func (r *Router) handleSOS(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, errors.ErrUnsupported
}
